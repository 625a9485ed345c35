import { useNavigation } from '@react-navigation/native'
import { useMemo } from 'react'
import { useDispatch } from 'react-redux'
import { readOutlook } from '../../../../store/study'
import { formatCount, formatDay, formatNumber, formatPercent, localDay } from '../../../../tools/format'
import { daysBetween } from '../../../../tools/study/editions'
import { summarize } from '../../../../tools/study/progress'
import { Button, Fact, Icon, Inline, Meter, Panel, Row, Section, Stack, Text } from '../../../../ui'
import { PassChance } from '../../components/PassChance'
import { useProgress, useStudy } from '../../components/StudyScope'

export function Coaching ({ now, examDay }) {
  const dispatch = useDispatch()
  const navigation = useNavigation()
  const { edition, pool } = useStudy()
  const progress = useProgress()
  // The coach reads progress and the exam day from the store; they are named here so that a change reads it again.
  const { outlook } = useMemo(() => ({ progress, examDay, outlook: dispatch(readOutlook(edition, now)) }), [dispatch, edition, now, progress, examDay])
  const { attempts, accuracy, missed } = summarize(progress, pool.questions)
  const { answeredToday, answersToday, answersLeft, minutesLeft } = outlook

  return (
    <>
      <Stack padded gap={2} style={{ paddingTop: 0 }}>
        <Panel>
          <PassChance outlook={outlook} />
          <Stack gap={0.75}>
            <Inline spread>
              <Text variant="labelLarge">Today: {formatNumber(answeredToday)} of {formatCount(answersToday, 'answer')}</Text>
              <Text variant="bodyMedium" muted>{answersLeft > 0 ? `about ${minutesLeft} min to go` : 'Target reached'}</Text>
            </Inline>
            <Meter parts={[{ fraction: answersLeft > 0 ? answeredToday / answersToday : 1, color: answersLeft > 0 ? 'primary' : 'allowed' }]} />
          </Stack>
          <Button label="Study" icon="play" onPress={() => navigation.navigate('Round')} />
          <Button kind="text" icon="calendar" label={examDateLabel(examDay, localDay(now))} style={{ marginVertical: -8 }} onPress={() => navigation.navigate('ExamDate')} />
        </Panel>
        <Inline gap={2}>
          <Fact label="Answered" value={formatNumber(attempts)} />
          <Fact label="Correct" value={accuracy === null ? '–' : formatPercent(accuracy)} />
          <Fact label="Missed" value={formatNumber(missed)} />
        </Inline>
      </Stack>
      {outlook.hasEvidence && (
        <Section flush title="Where study buys the most">
          {outlook.bestGroups.map(({ group }) => (
            <Row key={group} right={<Icon name="play-circle-outline" color="primary" />} onPress={() => navigation.navigate('Round', { group })}>
              <Text variant="bodyMedium" numberOfLines={2}><Text variant="monoBold" color="primary">{group} </Text>{pool.groupsById.get(group).title}</Text>
            </Row>
          ))}
        </Section>
      )}
    </>
  )
}

function examDateLabel (examDay, today) {
  if (!examDay) return 'Set your exam date'
  const days = daysBetween(today, examDay)
  if (days < 0) return 'Exam date has passed: change it'
  return days === 0 ? 'Exam today' : `Exam ${formatDay(examDay)}, in ${formatCount(days, 'day')}`
}

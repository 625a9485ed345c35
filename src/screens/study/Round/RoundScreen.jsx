import { View } from 'react-native'
import { useStyles } from '../../../styles'
import { Button, Icon, Screen, Text, useAppBar } from '../../../ui'
import { Choices } from '../components/Choices'
import { Explanation } from '../components/Explanation'
import { QuestionCaption } from '../components/QuestionCaption'
import { QuestionStem } from '../components/QuestionStem'
import { studyScreen } from '../components/StudyScope'
import { useRevealScroll } from '../components/useRevealScroll'
import { RoundSummary } from './components/RoundSummary'
import { useRound } from './useRound'

export default studyScreen(function RoundScreen ({ route }) {
  const styles = useStyles(stylesFor)
  const { group, missed } = route.params ?? {}
  const round = useRound({ group, missed })
  const scroll = useRevealScroll()
  useAppBar({ title: missed ? 'Missed review' : group && `Study ${group}` })
  if (round.isOver) return <RoundSummary round={round} missed={missed} />

  const { turns, length, turn: { question, order, picked, correct } } = round
  const isAnswered = correct !== undefined

  const footer = isAnswered
    ? (
        <View style={styles.verdict}>
          <Verdict picked={picked} correct={correct} />
          <Button grow label={turns.length < length ? 'Next' : 'Finish'} onPress={round.advance} />
        </View>
      )
    : <Button kind="outlined" label="I don’t know" style={styles.skip} onPress={() => round.answer(null)} />

  return (
    <Screen resetKey={turns.length} footer={footer} {...scroll.screenProps}>
      <View aria-hidden style={styles.steps}>
        {Array.from({ length }, (_, index) => <View key={index} style={[styles.step, styles[stepLook(turns[index])]]} />)}
      </View>
      <QuestionCaption question={question} position={`${turns.length} of ${length}`} />
      <QuestionStem question={question} />
      <View onLayout={scroll.onChoicesLayout}>
        <Choices question={question} order={order} picked={picked} isRevealed={isAnswered} onPick={isAnswered ? undefined : round.answer} />
      </View>
      {isAnswered && <View onLayout={correct ? undefined : scroll.reveal}><Explanation question={question} /></View>}
    </Screen>
  )
})

function Verdict ({ picked, correct }) {
  const styles = useStyles(stylesFor)
  const wrong = picked === null ? ['lightbulb-on-outline', 'tertiary', 'Now you know'] : ['close-circle', 'error', 'Not quite']
  const [icon, color, words] = correct ? ['check-circle', 'allowed', 'Correct'] : wrong
  return (
    <View role="alert" style={styles.words}>
      <Icon name={icon} color={color} />
      <Text variant="titleSmall" color={color}>{words}</Text>
    </View>
  )
}

function stepLook (turn) {
  if (turn?.correct === undefined) return turn ? 'current' : 'ahead'
  return turn.correct ? 'right' : 'wrong'
}

const stylesFor = ({ colors, space }) => ({
  steps: { flexDirection: 'row', gap: 3 },
  step: { flex: 1, height: 6, borderRadius: 3 },
  ahead: { backgroundColor: colors.surfaceVariant },
  current: { backgroundColor: colors.primary },
  right: { backgroundColor: colors.allowed },
  wrong: { backgroundColor: colors.error },
  // Away from where Next lies, so that a double tap on Next cannot skip a question.
  skip: { alignSelf: 'flex-start' },
  verdict: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', gap: space(1) },
  words: { minWidth: 140, flexDirection: 'row', alignItems: 'center', gap: space(1) }
})

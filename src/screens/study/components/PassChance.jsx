import { useStyles } from '../../../styles'
import { formatCount } from '../../../tools/format'
import { formatChance } from '../../../tools/study/chance'
import { Fact, Inline, Notice, Stack, Text } from '../../../ui'
import { useStudy } from './StudyScope'

export function PassChance ({ outlook: { hasEvidence, answersUntilEvidence, chanceNow, chanceOnDay, likelyScore, ready } }) {
  const styles = useStyles(stylesFor)
  const { examLength, passMark } = useStudy().pool
  if (!hasEvidence) {
    return (
      <Stack gap={0.5}>
        <Text variant="titleLarge">Find out where you stand</Text>
        <Text variant="bodyMedium" muted>Too few answers to tell your chance of passing yet. It shows after {formatCount(answersUntilEvidence, 'more answer')}.</Text>
      </Stack>
    )
  }
  return (
    <Stack>
      <Inline gap={2} style={styles.halves}>
        <Stack style={styles.half}><Fact variant="displaySmall" color={ready ? 'allowed' : 'primary'} label="Chance of passing now" value={formatChance(chanceNow)} /></Stack>
        {chanceOnDay !== null && (
          <Stack style={styles.half}><Fact variant="displaySmall" color="onSurfaceVariant" label="On exam day, with no more study" value={formatChance(chanceOnDay)} /></Stack>
        )}
      </Inline>
      {/* The chance stays near zero for the first days, while the score already moves. */}
      <Text variant="bodyMedium">Likely score today: {Math.round(likelyScore)} of {examLength}. A pass is {passMark}.</Text>
      {ready && <Notice tone="good">You are ready for the exam.</Notice>}
    </Stack>
  )
}

const stylesFor = ({ fontScale }) => ({
  halves: { alignItems: 'flex-start' },
  half: { flexGrow: 1, flexBasis: 100 * fontScale }
})

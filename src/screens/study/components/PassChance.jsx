import { useStyles } from '../../../styles'
import { formatCount } from '../../../tools/format'
import { formatChance } from '../../../tools/study/chance'
import { Fact, Inline, Notice, Stack, Text } from '../../../ui'

export function PassChance ({ outlook: { hasEvidence, answersUntilEvidence, chanceNow, chanceOnDay, ready } }) {
  const styles = useStyles(stylesFor)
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
      {ready && <Notice tone="good">You are ready for the exam.</Notice>}
    </Stack>
  )
}

const stylesFor = ({ fontScale }) => ({
  halves: { alignItems: 'flex-start' },
  half: { flexGrow: 1, flexBasis: 100 * fontScale }
})

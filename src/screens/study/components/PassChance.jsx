import { formatCount } from '../../../tools/format'
import { formatChance } from '../../../tools/study/chance'
import { Fact, Inline, Notice, Stack, Text } from '../../../ui'

export function PassChance ({ outlook: { hasEvidence, answersUntilEvidence, chanceNow, chanceOnDay, ready } }) {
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
      <Inline gap={2} style={{ alignItems: 'flex-start' }}>
        <Fact variant="displaySmall" color={ready ? 'allowed' : 'primary'} label="Chance of passing now" value={formatChance(chanceNow)} />
        {chanceOnDay !== null && <Fact variant="displaySmall" color="onSurfaceVariant" label={'On exam day, if you\nstop studying now'} value={formatChance(chanceOnDay)} />}
      </Inline>
      {ready && <Notice tone="good">You are ready for the exam.</Notice>}
    </Stack>
  )
}

import { useTheme } from '../../../../styles'
import { localClock, utcClock } from '../../../../tools/contests/times'
import { Panel, Stack, Text, useNow } from '../../../../ui'

// A timer that fired once a second could be almost a second late, and would now and then skip one.
const TICK_MS = 200

export function Clocks () {
  const now = useNow(TICK_MS)
  return (
    <Panel>
      <Clock zone="UTC" face={utcClock(now)} variant="displaySmall" />
      <Clock zone="Local" face={localClock(now)} variant="monoLarge" />
    </Panel>
  )
}

function Clock ({ zone, face, variant }) {
  const { fonts } = useTheme()
  return (
    <Stack gap={0} accessible>
      <Text variant={variant} maxFontSizeMultiplier={1.15} style={{ fontFamily: fonts.monoLarge.fontFamily }}>{face.withSeconds}</Text>
      <Text variant="bodyMedium" muted>{zone} · {face.date}</Text>
    </Stack>
  )
}

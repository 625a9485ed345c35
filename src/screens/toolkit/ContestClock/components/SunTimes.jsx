import { localClock, MINUTE_MS, utcClock } from '../../../../tools/contests/times'
import { gridCenter } from '../../../../tools/geo/grid'
import { isDaylight, sunTimes } from '../../../../tools/geo/sun'
import { Icon, Inline, Stack, Text } from '../../../../ui'

export function SunTimes ({ homeGrid, now }) {
  const home = gridCenter(homeGrid)
  const { sunrise, sunset } = sunTimes(home, now)
  if (!sunrise || !sunset) return <Text variant="bodyMedium" muted>The sun does not {isDaylight(home, now) ? 'set' : 'rise'} at {homeGrid} today.</Text>
  return (
    <Stack>
      <SunEvent icon="weather-sunset-up" name={`Sunrise at ${homeGrid}`} time={sunrise} />
      <SunEvent icon="weather-sunset-down" name={`Sunset at ${homeGrid}`} time={sunset} />
    </Stack>
  )
}

function SunEvent ({ icon, name, time }) {
  const nearestMinute = Math.round(time / MINUTE_MS) * MINUTE_MS
  return (
    <Inline spread accessible style={{ rowGap: 0 }}>
      <Inline>
        <Icon name={icon} size={20} color="tertiary" />
        <Text variant="bodyMedium">{name}</Text>
      </Inline>
      <Text variant="monoSmall">{utcClock(nearestMinute).hoursMinutes} UTC · {localClock(nearestMinute).hoursMinutes}&nbsp;local</Text>
    </Inline>
  )
}

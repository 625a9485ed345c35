import { formatDistance } from '../../../../tools/format'
import { compassPoint } from '../../../../tools/geo/greatCircle'
import { Fact, Inline, Panel, Text } from '../../../../ui'

export function PathFigures ({ path, distanceUnit }) {
  const { km, bearing, returnBearing, longPathKm, longPathBearing, isAntipodal } = path
  const otherUnit = distanceUnit === 'km' ? 'mi' : 'km'
  const noBearing = isAntipodal ? 'These grids are on opposite sides of the Earth, so every direction leads there.' : 'This is the same square, so there is no bearing.'
  return (
    <Panel>
      <Inline gap={2}>
        <Fact variant="headlineMedium" label={formatDistance(km, otherUnit)} value={formatDistance(km, distanceUnit)} />
        {bearing !== null && <Fact variant="headlineMedium" label="From true north" value={`${bearing}° ${compassPoint(bearing)}`} />}
      </Inline>
      <Text variant="bodyMedium" muted>
        {bearing === null ? noBearing : `Long path ${formatDistance(longPathKm, distanceUnit)} at ${longPathBearing}°\nBearing back ${returnBearing}°`}
      </Text>
    </Panel>
  )
}

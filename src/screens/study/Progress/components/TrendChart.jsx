import { useState } from 'react'
import { View } from 'react-native'
import Svg, { Circle, Line, Polyline } from 'react-native-svg'
import { useTheme } from '../../../../styles'
import { formatDay, localDay } from '../../../../tools/format'
import { Inline, Panel, Text } from '../../../../ui'

const HEIGHT = 110
const INSET = 6

// `points` are [{ at, value }] with values from 0 to 1.
export function TrendChart ({ title, points, format, goal, whenEmpty }) {
  const { colors } = useTheme()
  const [width, setWidth] = useState(0)
  const ordered = [...points].sort((a, b) => a.at - b.at)
  const first = ordered[0]
  const last = ordered[ordered.length - 1]
  const x = ({ at }) => last.at === first.at ? width / 2 : INSET + (width - 2 * INSET) * (at - first.at) / (last.at - first.at)
  const y = ({ value }) => INSET + (HEIGHT - 2 * INSET) * (1 - value)
  const rule = (value, props) => <Line x1={0} x2={width} y1={y({ value })} y2={y({ value })} stroke={colors.outlineVariant} {...props} />
  const day = point => formatDay(localDay(point.at))

  return (
    <Panel gap={0.75}>
      <Inline spread>
        <Text role="heading" variant="titleSmall" color="primary">{title}</Text>
        {last && <Text variant="labelLarge">Latest: {format(last.value)}</Text>}
      </Inline>
      {!last && <Text variant="bodyMedium" muted>{whenEmpty}</Text>}
      {last && (
        <>
          <View accessible role="img" aria-label={`${title}: ${format(first.value)} on ${day(first)}, ${format(last.value)} on ${day(last)}`} style={{ height: HEIGHT }} onLayout={event => setWidth(event.nativeEvent.layout.width)}>
            <Svg width={width} height={HEIGHT}>
              {rule(0)}
              {rule(1)}
              {rule(goal.value, { stroke: colors.allowed, strokeDasharray: '5 4' })}
              <Polyline points={ordered.map(point => `${x(point)},${y(point)}`).join(' ')} fill="none" stroke={colors.primary} strokeWidth={2} strokeLinejoin="round" />
              {ordered.map((point, index) => <Circle key={index} cx={x(point)} cy={y(point)} r={3.5} fill={point.value >= goal.value ? colors.allowed : colors.primary} />)}
            </Svg>
          </View>
          <Inline spread>
            <Text variant="bodySmall" muted>{day(first) === day(last) ? day(last) : `${day(first)} to ${day(last)}`}</Text>
            <Text variant="bodySmall" color="allowed">Dashes mark {goal.label}</Text>
          </Inline>
        </>
      )}
    </Panel>
  )
}

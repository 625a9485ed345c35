import { View } from 'react-native'
import Svg, { Path } from 'react-native-svg'
import { useStyles, useTheme } from '../../../../styles'
import { formatEdge } from '../../../../tools/bands/plan'
import { fractionOf, rulerMarks, staggerLabels } from '../../../../tools/bands/tuning'
import { Text } from '../../../../ui'

const RULER_HEIGHT = 26
const DIGIT_WIDTH = 7.9
const LABEL_HEIGHT = 18
const LABEL_ROWS = 2

// The room under the ruler's marks, which the cursor's knob stays above.
export const labelsHeight = fontScale => LABEL_ROWS * LABEL_HEIGHT * fontScale

export function Ruler ({ edges, scale, width }) {
  const styles = useStyles(stylesFor)
  const { colors, fontScale } = useTheme()
  const rowHeight = LABEL_HEIGHT * fontScale
  const labels = staggerLabels(
    edges.map(mhz => ({ text: formatEdge(mhz), center: fractionOf(scale, mhz) * width, width: formatEdge(mhz).length * DIGIT_WIDTH * fontScale })),
    { width, rows: LABEL_ROWS, overhang: 18, gap: 6 }
  )
  const line = (x, from, to) => `M${Math.min(width - 0.5, Math.max(0.5, x))} ${from}V${to}`
  const marks = rulerMarks(scale).map(({ at, major }) => line(at * width, major ? 7 : 10, major ? 19 : 16))
  const leaders = labels.map(({ center, row }) => line(center, 4, RULER_HEIGHT + row * rowHeight))

  return (
    <View>
      <Svg width={width} height={RULER_HEIGHT + labelsHeight(fontScale)}>
        <Path d={marks.join('')} stroke={colors.outline} strokeOpacity={0.7} />
        <Path d={leaders.join('')} stroke={colors.onSurface} />
      </Svg>
      {labels.map(({ text, left, row }) => <Text key={text} variant="monoSmall" style={[styles.label, { left, top: RULER_HEIGHT + row * rowHeight }]}>{text}</Text>)}
    </View>
  )
}

const stylesFor = ({ colors }) => ({ label: { position: 'absolute', backgroundColor: colors.background } })

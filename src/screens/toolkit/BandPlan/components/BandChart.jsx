import { useState } from 'react'
import { View } from 'react-native'
import { useStyles } from '../../../../styles'
import { edgesOf } from '../../../../tools/bands/plan'
import { Cursor } from './Cursor'
import { PrivilegeLane, UseLane } from './Lanes'
import { Ruler } from './Ruler'

export function BandChart ({ band, lanes, scale, tuner, view }) {
  const styles = useStyles(stylesFor)
  const [width, setWidth] = useState(0)
  return (
    <View testID="band-chart" style={styles.chart} onLayout={event => setWidth(event.nativeEvent.layout.width)}>
      {/* The cursor and the lists below say all of this in words. */}
      <View aria-hidden style={styles.lanes}>
        {lanes.map(lane => <PrivilegeLane key={lane.mode} lane={lane} scale={scale} width={width} />)}
        <UseLane band={band} scale={scale} width={width} />
        <Ruler edges={edgesOf(lanes)} scale={scale} width={width} />
      </View>
      <Cursor scale={scale} width={width} tuner={tuner} view={view} />
    </View>
  )
}

const stylesFor = ({ space }) => ({
  // Leaves room for a finger outside the band's ends, clear of the system's back gesture.
  chart: { marginHorizontal: space(1) },
  lanes: { gap: space(0.5) }
})

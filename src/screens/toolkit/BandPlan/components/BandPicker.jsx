import { useCallback, useEffect, useRef } from 'react'
import { ScrollView, View } from 'react-native'
import { TOUCH_TARGET, useStyles } from '../../../../styles'
import { BANDS } from '../../../../tools/bands/chart'
import { hasPrivileges } from '../../../../tools/bands/plan'
import { Icon, Text, Touchable } from '../../../../ui'

export function BandPicker ({ band, view, onChange }) {
  const styles = useStyles(stylesFor)
  const scroll = useRef(null)
  const layout = useRef({ width: 0, centers: {} }).current

  const centerChosen = useCallback(animated => {
    if (layout.width && layout.centers[band.id]) scroll.current?.scrollTo({ x: Math.max(0, layout.centers[band.id] - layout.width / 2), animated })
  }, [layout, band])
  useEffect(() => centerChosen(true), [centerChosen])

  function measureStrip ({ nativeEvent }) {
    layout.width = nativeEvent.layout.width
    centerChosen(false)
  }

  function measureBand (id, { x, width }) {
    layout.centers[id] = x + width / 2
    if (id === band.id) centerChosen(false)
  }

  return (
    <ScrollView ref={scroll} horizontal showsHorizontalScrollIndicator={false} keyboardShouldPersistTaps="handled" onLayout={measureStrip}>
      <View role="radiogroup" aria-label="Band" style={styles.strip}>
        {BANDS.map(option => {
          const isChosen = option === band
          const isClosed = view.shownClass !== 'none' && !hasPrivileges(option, view.shownClass, view.homeGrid)
          const ink = isChosen ? 'appBar' : 'onAppBarMuted'
          return (
            <View key={option.id} onLayout={({ nativeEvent }) => measureBand(option.id, nativeEvent.layout)}>
              <Touchable role="radio" aria-checked={isChosen} aria-label={isClosed ? `${option.name}, closed` : option.name} style={styles.target} onPress={() => onChange(option)}>
                <View style={[styles.key, isChosen && styles.chosen]}>
                  {isClosed && <Icon name="lock-outline" size={13} color={ink} />}
                  <Text variant="titleSmall" color={ink}>{option.name}</Text>
                </View>
              </Touchable>
            </View>
          )
        })}
      </View>
    </ScrollView>
  )
}

const stylesFor = ({ colors, space }) => ({
  strip: { flexDirection: 'row', paddingHorizontal: space(1) },
  target: { minHeight: TOUCH_TARGET, minWidth: TOUCH_TARGET, justifyContent: 'center' },
  key: { flexDirection: 'row', alignItems: 'center', gap: space(0.25), paddingHorizontal: space(1.25), paddingVertical: space(0.5), borderRadius: 4 },
  chosen: { backgroundColor: colors.tabIndicator }
})

import { View } from 'react-native'
import { TOUCH_TARGET, useStyles } from '../../../../styles'
import { Text, Touchable } from '../../../../ui'
import { FacePlate } from '../../components/FacePlate'

export function ModeTabs ({ options, value, onChange }) {
  const styles = useStyles(stylesFor)
  return (
    <FacePlate>
      <View role="radiogroup" aria-label="Mode" style={styles.tabs}>
        {options.map(option => {
          const isChosen = option.value === value
          return (
            <Touchable key={option.value} role="radio" aria-label={option.label} aria-checked={isChosen} style={[styles.tab, isChosen && styles.chosen]} onPress={() => onChange(option.value)}>
              <Text variant="labelLarge" color={isChosen ? 'onAppBar' : 'onAppBarMuted'}>{option.label}</Text>
            </Touchable>
          )
        })}
      </View>
    </FacePlate>
  )
}

const stylesFor = ({ colors, fontScale }) => ({
  tabs: { flexDirection: 'row', flexWrap: 'wrap' },
  tab: {
    flexGrow: 1,
    // Large text goes two by two, so that no tab is left on a line of its own.
    minWidth: fontScale > 1.15 ? '50%' : TOUCH_TARGET,
    minHeight: TOUCH_TARGET,
    alignItems: 'center',
    justifyContent: 'center',
    borderBottomWidth: 4,
    borderBottomColor: 'transparent'
  },
  chosen: { borderBottomColor: colors.tabIndicator }
})

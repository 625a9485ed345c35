import { View } from 'react-native'
import { TOUCH_TARGET, useStyles } from '../../../../styles'
import { Icon, Inline, Tag, Text, Touchable } from '../../../../ui'

export function QuestionGrid ({ items, onOpen }) {
  const styles = useStyles(stylesFor)
  const answered = items.filter(item => item.answer !== null).length
  return (
    <>
      <Inline>
        <Tag icon="check" label={`${answered} answered`} />
        <Tag tone="closed" icon="minus" label={`${items.length - answered} blank`} />
        <Tag tone="caution" icon="flag" label={`${items.filter(item => item.isFlagged).length} flagged`} />
      </Inline>
      <View style={styles.grid}>
        {items.map(({ slot, answer, isFlagged }, place) => (
          <Touchable
            key={slot}
            aria-label={`Question ${place + 1}, ${answer === null ? 'blank' : 'answered'}${isFlagged ? ', flagged' : ''}`}
            style={[styles.cell, answer !== null && styles.answered]}
            onPress={() => onOpen(place)}
          >
            <Text variant="monoBold" color={answer === null ? 'onSurfaceVariant' : 'onPrimaryContainer'}>{place + 1}</Text>
            <View style={styles.marks}>
              <Icon name={answer === null ? 'minus' : 'check'} size={14} />
              {isFlagged && <Icon name="flag" size={14} color="tertiary" />}
            </View>
          </Touchable>
        ))}
      </View>
    </>
  )
}

const stylesFor = ({ colors, radius, fontScale }) => ({
  grid: { flexDirection: 'row', flexWrap: 'wrap', gap: 8 },
  cell: { width: Math.max(TOUCH_TARGET + 3, 34 * fontScale), minHeight: TOUCH_TARGET, alignItems: 'center', justifyContent: 'center', borderRadius: radius, borderWidth: 1, borderColor: colors.outline },
  answered: { backgroundColor: colors.primaryContainer, borderColor: colors.primary },
  marks: { flexDirection: 'row' }
})

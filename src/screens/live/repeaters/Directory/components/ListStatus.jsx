import { useNavigation } from '@react-navigation/native'
import { useEffect, useState } from 'react'
import { watchOnline } from '../../../../../platform/network'
import { STARTER } from '../../../../../store/repeaters'
import { TOUCH_TARGET, useStyles } from '../../../../../styles'
import { formatDay, localDay } from '../../../../../tools/format'
import { SOURCE_NAMES } from '../../../../../tools/repeaters/listing'
import { Icon, Inline, Notice, Text, Touchable } from '../../../../../ui'

// Past this, the nearest row is probably across a state line.
const COVERED_KM = 40

function gapInStarter ({ found, isDamaged }) {
  if (isDamaged) return 'The downloaded list could not be read, so this is the built-in one.'
  if (STARTER.total === 0) return 'This build has no built-in repeaters.'
  const isUncovered = found && !found.everywhere && !(found.nearestKm <= COVERED_KM)
  return isUncovered ? `The built-in list has little or nothing here: it covers ${STARTER.states.length} states.` : null
}

// Which lists answered and how old they are, and the offer of the full one.
export function ListStatus ({ answer }) {
  const styles = useStyles(stylesFor)
  const navigation = useNavigation()
  const [isOnline, setIsOnline] = useState(true)
  useEffect(() => watchOnline(setIsOnline), [])

  const { download } = answer
  const gap = !download && gapInStarter(answer)
  const day = download ? localDay(download.fetchedAt) : STARTER.listedOn
  const credit = [download && SOURCE_NAMES.hearham, STARTER.total > 0 && SOURCE_NAMES.ard].filter(Boolean).join(' and ')
  return (
    <>
      {!isOnline && <Notice tone="caution" icon="cloud-off-outline">{day ? 'Offline – showing saved data' : 'No saved data yet – connect to load'}</Notice>}
      {gap && <Notice tone="caution" icon="map-marker-question-outline" action={{ label: 'Download the full list', onPress: () => navigation.navigate('RepeaterLists', { download: true }) }}>{gap}</Notice>}
      {day && (
        <Touchable accessibilityHint="Opens the repeater lists" style={styles.stamp} onPress={() => navigation.navigate('RepeaterLists')}>
          <Text variant="bodySmall" muted style={styles.words}>
            {credit}{download ? '' : `, ${STARTER.states.length} states`}. Last updated {formatDay(day)}.
          </Text>
          <Inline gap={0.5}>
            <Icon name={download ? 'refresh' : 'download'} size={20} color="primary" />
            <Text variant="labelLarge" color="primary">{download ? 'Update' : 'Get more'}</Text>
          </Inline>
        </Touchable>
      )}
    </>
  )
}

const stylesFor = ({ colors, space, radius }) => ({
  stamp: {
    minHeight: TOUCH_TARGET,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    gap: space(0.5),
    paddingHorizontal: space(1.5),
    paddingVertical: space(0.75),
    borderRadius: radius,
    backgroundColor: colors.elevation.level1
  },
  words: { flexGrow: 1, flexShrink: 1, flexBasis: 150 }
})

import { useNavigation } from '@react-navigation/native'
import { View } from 'react-native'
import { useStyles } from '../../../../styles'
import { gridCenter } from '../../../../tools/geo/grid'
import { isDaylight } from '../../../../tools/geo/sun'
import { usableBandsIn } from '../../../../tools/live/tailoring'
import { Inline, Notice, Section, Tag, Text, useNow } from '../../../../ui'
import { useStation } from '../../../../ui/radio/useStation'

const PERIODS = { day: 'Day', night: 'Night' }

export function BandConditions ({ conditions }) {
  const navigation = useNavigation()
  const station = useStation()
  const now = useNow(60000)
  const periodNow = station.homeGrid && (isDaylight(gridCenter(station.homeGrid), now) ? 'day' : 'night')
  const hasClass = station.licenseClass !== 'none'
  const toSettings = { label: 'Settings', onPress: () => navigation.navigate('Settings') }

  return (
    <Section title="Band conditions">
      {periodNow
        ? <Notice icon={periodNow === 'day' ? 'white-balance-sunny' : 'weather-night'}>It is {periodNow} at {station.homeGrid} now.</Notice>
        : <Notice action={toSettings}>Set your grid to see whether it is day or night there.</Notice>}
      {!hasClass && <Notice action={toSettings}>Set your license class to see which bands are yours.</Notice>}
      <View>
        {conditions.map(ratings => (
          <GroupRow key={ratings.group} ratings={ratings} periodNow={periodNow} usableBands={hasClass ? usableBandsIn(ratings.group, station) : null} />
        ))}
      </View>
    </Section>
  )
}

function GroupRow ({ ratings, periodNow, usableBands }) {
  const styles = useStyles(stylesFor)
  return (
    <View style={styles.row}>
      <Inline spread>
        <Text variant="monoBold">{ratings.group.replace('-', '–')}</Text>
        <Inline gap={0.5}>
          {Object.entries(PERIODS).map(([period, name]) => {
            const isNow = period === periodNow
            const label = isNow ? `${name} (now)` : name
            const rating = ratings[period] ?? 'No report'
            return (
              <View key={period} accessible role="group" aria-label={`${ratings.group}, ${label}: ${rating}`} style={[styles.cell, isNow && styles.now]}>
                <Text variant="bodySmall" color={isNow ? 'onPrimaryContainer' : 'onSurfaceVariant'}>{label}</Text>
                <Text variant="titleMedium" color={isNow ? 'onPrimaryContainer' : 'onSurface'}>{rating}</Text>
              </View>
            )
          })}
        </Inline>
      </Inline>
      {usableBands && (
        <Inline>
          {usableBands.length > 0
            ? <Tag tone="good" icon="check-circle" label={`Yours: ${usableBands.join(', ')}`} />
            : <Tag tone="closed" icon="lock-outline" label="Not for your class" />}
        </Inline>
      )}
    </View>
  )
}

const stylesFor = ({ colors, space, radius }) => ({
  row: { gap: space(0.5), paddingVertical: space(1), borderBottomWidth: 1, borderBottomColor: colors.outlineVariant },
  cell: { minWidth: space(11), alignItems: 'center', paddingHorizontal: space(1), paddingVertical: space(0.25), borderRadius: radius },
  now: { backgroundColor: colors.primaryContainer }
})

import { useMemo, useState } from 'react'
import { findTowns } from '../../../../store/repeaters'
import { formatCount } from '../../../../tools/format'
import { gridAt, gridCenter } from '../../../../tools/geo/grid'
import { parseGrid } from '../../../../tools/input'
import { EmptyState, GpsButton, Row, Screen, SearchField, Stack } from '../../../../ui'
import { useStation } from '../../../../ui/radio/useStation'
import { useAnswer } from '../components/useAnswer'
import { usePlace } from '../components/usePlace'

export default function PlaceScreen ({ navigation }) {
  const { homeGrid } = useStation()
  const { setPlace, setGpsPlace } = usePlace()
  const [text, setText] = useState('')
  const answer = useAnswer(useMemo(() => findTowns(text), [text]))
  const towns = answer?.found ?? []
  const grid = parseGrid(text)
  const hasTyped = text.trim() !== ''

  const thenLeave = choose => place => {
    choose(place)
    // A GPS fix can arrive after the user has left.
    if (navigation.isFocused()) navigation.goBack()
  }
  const choose = thenLeave(setPlace)

  return (
    <Screen flush>
      <Stack padded gap={1.5}>
        <SearchField label="Town or grid" onSearch={setText} />
        {!hasTyped && <GpsButton onLocated={thenLeave(setGpsPlace)} />}
      </Stack>
      {!hasTyped && homeGrid && <Row icon="home-outline" title={`Home grid ${homeGrid}`} onPress={() => choose(null)} />}
      {grid.value && <Row icon="grid" title={`Grid ${grid.value}`} onPress={() => choose({ name: grid.value, ...gridCenter(grid.value) })} />}
      {towns.map(({ name, lat, lon, count }) => (
        <Row key={`${name} ${lat} ${lon}`} icon="city-variant-outline" title={name} description={`${formatCount(count, 'repeater')} · ${gridAt({ lat, lon })}`} onPress={() => choose({ name, lat, lon })} />
      ))}
      {hasTyped && !grid.value && towns.length === 0 && (/^\s*[a-z]{2}\d/i.test(text)
        ? <EmptyState icon="grid" title="Not a grid yet" message={grid.error} />
        : (
            <EmptyState
              icon="map-search-outline"
              title="No such town in the list"
              message="It knows the towns that have a repeater. Try a larger one nearby, or a grid."
              action={answer?.download ? null : { label: 'Download the full list', onPress: () => navigation.navigate('RepeaterLists', { download: true }) }}
            />
          ))}
    </Screen>
  )
}

import { groupBy } from '../collections.js'
import { formatMHz } from '../format.js'
import { bandName, BANDS, chartFor } from './chart.js'
import { formatPower } from './privileges.js'

export const listed = words => words.length > 1 ? `${words.slice(0, -1).join(', ')} and ${words[words.length - 1]}` : words[0]

// Joins neighbors that touch and have the same key.
export function mergeRuns (segments, keyOf) {
  const runs = []
  for (const segment of segments) {
    const last = runs[runs.length - 1]
    if (last?.highMHz === segment.lowMHz && keyOf(last) === keyOf(segment)) last.highMHz = segment.highMHz
    else runs.push({ ...segment })
  }
  return runs
}

// Each segment of the higher class, with the modes and power that the lower one has there.
function compare (fromClass, toClass, homeGrid) {
  const before = chartFor(fromClass, homeGrid).segments
  return chartFor(toClass, homeGrid).segments.map((segment, index) => ({
    ...segment,
    had: before[index],
    // Image follows phone nearly everywhere, and would only lengthen the lines.
    added: segment.modes.filter(mode => mode !== 'image' && !before[index].modes.includes(mode))
  }))
}

function describeAdded (segments) {
  const gains = segments.filter(({ added }) => added.length > 0)
  const what = ({ added }) => added.includes('phone') ? 'phone' : listed(added)
  return mergeRuns(gains, what).map(run => `${what(run)} ${formatMHz(run.lowMHz)}–${formatMHz(run.highMHz)}`)
}

const isNewBand = segments => segments.every(({ had }) => had.modes.length === 0)
const isWholeBand = segments => segments.every(({ modes, closedLabel }) => modes.length > 0 || closedLabel)

// What an upgrade adds on one band, in a sentence, or null.
export function bandGains (bandId, fromClass, toClass, homeGrid) {
  const segments = compare(fromClass, toClass, homeGrid).filter(({ band }) => band === bandId)
  if (segments.every(({ added }) => added.length === 0)) return null
  if (isNewBand(segments) && isWholeBand(segments)) return 'the whole band'
  const stronger = segments.find(({ had, maxWatts }) => had.maxWatts && had.maxWatts < maxWatts)
  return listed([...describeAdded(segments), ...stronger ? [`${formatPower(stronger)} in place of ${stronger.had.maxWatts} W`] : []])
}

// Short lines on what passing an exam would add. Empty when the new class is no higher.
export function upgradeGains (fromClass, toClass) {
  const all = compare(fromClass, toClass)
  const byBand = [...groupBy(all, ({ band }) => band)].filter(([, segments]) => segments.some(({ added }) => added.length > 0))
  const whole = byBand.filter(([, segments]) => isNewBand(segments) && isWholeBand(segments)).map(([band]) => band)
  const belowSixMeters = BANDS.filter(({ id, lowMHz }) => whole.includes(id) && lowMHz < 50).map(({ name }) => name)
  const stronger = all.find(({ had, maxWatts }) => had.maxWatts && had.maxWatts < maxWatts)
  return [
    whole.includes('2m') && 'Every band from 6 m up, including 2 m and 70 cm repeaters',
    belowSixMeters.length > 0 && `All of ${listed(belowSixMeters)}`,
    ...byBand.filter(([band]) => !whole.includes(band)).map(([band, segments]) => `${bandName(band)}: ${describeAdded(segments).join(', ')}`),
    stronger && `Up to ${formatPower(stronger)} where you now have ${stronger.had.maxWatts} W`
  ].filter(Boolean)
}

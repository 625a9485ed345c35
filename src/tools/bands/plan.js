import { POOLS } from '../classes.js'
import { formatMHz } from '../format.js'
import { BANDS, chartFor, segmentsTouching } from './chart.js'
import { callingFrequenciesOf, callingFrequencyAt, commonUseAt } from './customs.js'
import { signalOf } from './signal.js'
import { mergeRuns } from './upgrade.js'
import { judgeDial } from './verdict.js'

// What the band plan shows. A `view` is { ownClass, shownClass, homeGrid }: the two classes differ in a preview.
export const LANES = ['CW', 'data', 'phone']

const segmentsOf = (band, licenseClass, homeGrid) => chartFor(licenseClass, homeGrid).segments.filter(segment => segment.band === band.id)
const mhzAway = (band, mhz) => Math.max(band.lowMHz - mhz, mhz - band.highMHz, 0)

export const bandById = id => BANDS.find(band => band.id === id)
export const nearestBand = mhz => BANDS.reduce((nearest, band) => mhzAway(band, mhz) < mhzAway(nearest, mhz) ? band : nearest)
export const hasPrivileges = (band, licenseClass, homeGrid) => segmentsOf(band, licenseClass, homeGrid).some(({ modes }) => modes.length > 0)

// Above HF, hams drop the trailing zeros of an edge.
export const formatEdge = mhz => mhz < 30 ? formatMHz(mhz) : String(mhz)

// One lane per mode, each a list of blocks: 'yours', 'added' by the previewed class, or 'locked' with the class that it `needs`.
export function lanesOf (band, { ownClass, shownClass, homeGrid }) {
  const has = (licenseClass, index, mode) => segmentsOf(band, licenseClass, homeGrid)[index].modes.includes(mode)
  return LANES.map(mode => {
    const blocks = segmentsOf(band, shownClass, homeGrid).flatMap(({ lowMHz, highMHz, openModes, modes, maxWatts, unit }, index) => {
      if (!openModes.includes(mode)) return []
      if (modes.includes(mode)) return { lowMHz, highMHz, state: has(ownClass, index, mode) ? 'yours' : 'added', maxWatts, unit }
      return { lowMHz, highMHz, state: 'locked', needs: POOLS.find(licenseClass => has(licenseClass, index, mode)) ?? null }
    })
    return { mode, blocks: mergeRuns(blocks, ({ state, needs, maxWatts }) => `${state} ${needs} ${maxWatts}`) }
  })
}

// The band in words: runs with the same modes and power, and for a closed one the class that it `needs`.
export function segmentListOf (band, { ownClass, shownClass, homeGrid }) {
  const modesOf = (licenseClass, index) => segmentsOf(band, licenseClass, homeGrid)[index].modes
  const segments = segmentsOf(band, shownClass, homeGrid).map((segment, index) => {
    if (segment.modes.length > 0) return { ...segment, state: modesOf(ownClass, index).length < segment.modes.length ? 'added' : 'yours' }
    return { ...segment, modes: segment.openModes, state: 'locked', needs: POOLS.find(licenseClass => modesOf(licenseClass, index).length > 0) ?? null }
  })
  return mergeRuns(segments, ({ state, needs, modes, maxWatts }) => `${state} ${needs} ${modes} ${maxWatts}`)
}

export function edgesOf (lanes) {
  const edges = lanes.flatMap(({ blocks }) => blocks.flatMap(({ lowMHz, highMHz }) => [lowMHz, highMHz]))
  return [...new Set(edges)].sort((a, b) => a - b)
}

// A place to start on a band: its FM or SSB meeting point if the class may use it, else any that it may, else the middle.
export function startingFrequency (band, licenseClass, homeGrid) {
  const calling = callingFrequenciesOf(band.id).filter(({ listenOnly }) => !listenOnly)
  const voiceFirst = [...['FM', 'SSB', 'USB'].flatMap(voice => calling.filter(({ mode }) => mode === voice)), ...calling]
  const usable = voiceFirst.find(({ mhz, mode }) => judgeDial({ mhz, mode, licenseClass, homeGrid }).usable)
  const { lowMHz, highMHz } = segmentsOf(band, licenseClass, homeGrid).pop()
  return (usable ?? voiceFirst[0])?.mhz ?? Math.round((lowMHz + highMHz) * 5e3) / 1e4
}

// The mode that stands for each lane at a dial frequency: the one asked about, else what is customary there.
function modesAt (mhz, askedMode, use) {
  const modes = { CW: 'CW', data: 'DATA', phone: use?.phoneMode ?? 'SSB' }
  const kind = signalOf(askedMode, mhz)?.kind
  return LANES.includes(kind) ? { ...modes, [kind]: askedMode.trim().toUpperCase() } : modes
}

// What happens at a frequency by custom, in a few words.
export function customAt (mhz, homeGrid) {
  const calling = callingFrequencyAt(mhz)
  if (calling) return calling.listenOnly ? `${calling.name}: listen only` : calling.name
  if (segmentsTouching(chartFor('none', homeGrid), mhz).length === 0) return 'Outside US ham bands'
  return commonUseAt(mhz)?.use ?? 'No set use'
}

export function readoutAt (mhz, { ownClass, shownClass, homeGrid }, askedMode) {
  const calling = callingFrequencyAt(mhz)
  const use = commonUseAt(mhz)
  const modes = modesAt(mhz, askedMode || calling?.mode, use)
  const judge = (mode, licenseClass) => judgeDial({ mhz, mode, licenseClass, homeGrid })
  const rows = LANES.map(lane => {
    const mode = modes[lane]
    const verdict = judge(mode, shownClass)
    const state = !verdict.usable ? 'locked' : judge(mode, ownClass).usable ? 'yours' : 'added'
    const sentAs = mode === 'SSB' || mode === 'DATA' ? signalOf(mode, mhz).sideband : mode
    return { lane, sentAs, state, verdict }
  })
  const segments = segmentsTouching(chartFor(shownClass, homeGrid), mhz)
  const conditions = segments.flatMap(segment => segment.conditions)
  const usableRows = rows.filter(({ verdict }) => verdict.usable)
  const citedRows = usableRows.length > 0 ? rows.filter(({ verdict }) => verdict.usable || verdict.status === 'spills') : rows
  return {
    rows,
    imageToo: judge('SSTV', shownClass).usable,
    conditions: conditions.filter(({ text }, index) => conditions.findIndex(other => other.text === text) === index),
    cites: [...new Set(citedRows.flatMap(({ verdict }) => verdict.cite.split('; ')))].sort()
  }
}

// '97.305(c)(3)' as the rule reader wants it.
export function ruleOf (cite) {
  const [, id, paragraph] = cite.match(/^([\d.]+)(.*)$/)
  return paragraph ? { id, paragraph } : { id }
}

import { groupBy } from '../collections.js'
import { formatCount } from '../format.js'
import { disagreementsOf } from './cautions.js'
import { channelOf, hasAnalogMode } from './channel.js'
import { receiveOnlyReason } from './chirp.js'

const NAMED_CALLS = 3
const FAR_KM = 1e6

// The nearest `count` of [{ repeater, km }], in their given order.
export function nearestOf (entries, count) {
  const kept = new Set([...entries].sort((one, other) => (one.km ?? FAR_KM) - (other.km ?? FAR_KM)).slice(0, count))
  return entries.filter(entry => kept.has(entry)).map(({ repeater }) => repeater)
}

function remarksOn (repeater, station) {
  const { send, unreadTone } = channelOf(repeater)
  const receiveOnly = receiveOnlyReason(repeater, station)
  return [
    receiveOnly && `receive only: ${receiveOnly}`,
    unreadTone && !send && 'with no tone set, since the listed one is doubtful',
    disagreementsOf(repeater).length > 0 && 'where sources differ; the comment gives both values',
    !hasAnalogMode(repeater) && 'digital only, which an FM radio cannot use'
  ].filter(Boolean)
}

// What the user should know before loading the file, a sentence for each kind of channel.
export function exportRemarks (repeaters, station) {
  const remarks = repeaters.flatMap(repeater => remarksOn(repeater, station).map(remark => ({ remark, call: repeater.call || 'no call' })))
  return [...groupBy(remarks, ({ remark }) => remark)].map(([remark, some]) => {
    const calls = [...new Set(some.map(({ call }) => call))]
    return `${formatCount(some.length, 'channel')} ${remark} (${calls.slice(0, NAMED_CALLS).join(', ')}${calls.length > NAMED_CALLS ? ' and others' : ''})`
  })
}

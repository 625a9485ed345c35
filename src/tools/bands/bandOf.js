import envelopes from '../../data/bandEnvelopes.json' with { type: 'json' }

export const toWholeHz = mhz => Math.round(mhz * 1e6) / 1e6

// The ADIF band name, such as '20m', or null. These are worldwide envelopes: privilegeAt knows the US edges.
// A binary search, since lists call it several times a row.
export function bandOf (mhz) {
  let first = 0
  let end = envelopes.length
  while (first < end) {
    const middle = (first + end) >> 1
    const envelope = envelopes[middle]
    if (mhz > envelope.highMHz) first = middle + 1
    else if (mhz >= envelope.lowMHz) return envelope.band
    else end = middle
  }
  return null
}

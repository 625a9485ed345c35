import envelopes from '../../data/bandEnvelopes.json' with { type: 'json' }

// The ADIF band name, such as '20m', or null. These are worldwide envelopes: privilegeAt knows the US edges.
export const bandOf = mhz => envelopes.find(({ lowMHz, highMHz }) => mhz >= lowMHz && mhz <= highMHz)?.band ?? null

import customs from '../../data/bandCustoms.json' with { type: 'json' }

const CALLING_BY_MHZ = new Map(customs.callingFrequencies.map(calling => [calling.mhz, calling]))

export const callingFrequencyAt = mhz => CALLING_BY_MHZ.get(mhz)
export const callingFrequenciesOf = bandId => customs.callingFrequencies.filter(({ band }) => band === bandId)
export const commonUsesOf = bandId => customs.uses.filter(({ band }) => band === bandId)

// On the edge between two uses, the upper one.
export const commonUseAt = mhz => customs.uses.filter(({ lowMHz, highMHz }) => mhz >= lowMHz && mhz <= highMHz).pop()

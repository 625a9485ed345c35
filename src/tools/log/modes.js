import submodesByMode from '../../data/adifModes.json' with { type: 'json' }

export const COMMON_MODES = ['SSB', 'FM', 'CW', 'FT8', 'FT4', 'DMR']

const OTHER_NAMES = { FUSION: 'C4FM', YSF: 'C4FM', PACKET: 'PKT', APRS: 'PKT', NFM: 'FM', JS8CALL: 'JS8', BPSK31: 'PSK31', PACTOR: 'PAC', DV: 'DIGITALVOICE' }

// On the air, but missing from the tables of ADIF 3.1.4, whose SUBMODE may hold any text.
const UNLISTED_SUBMODES = { DIGITALVOICE: ['P25', 'NXDN'], MFSK: ['FT2'] }

const spelling = name => name.toUpperCase().replace(/[\s-]/g, '')

const ADIF_MODES = new Map(Object.entries(submodesByMode).flatMap(([mode, submodes]) => [
  [spelling(mode), { mode }],
  ...[...submodes, ...UNLISTED_SUBMODES[mode] ?? []].map(submode => [spelling(submode), { mode, submode }])
]))

// The { mode, submode } under which ADIF 3.1.4 files a mode as hams write it, or undefined.
export function adifModeOf (name) {
  const spelled = spelling(name)
  return ADIF_MODES.get(OTHER_NAMES[spelled] ?? spelled)
}

// Only modes that ADIF knows, since the upload services refuse a record with any other.
export function parseMode (typed) {
  const text = typed.trim()
  if (!text) return { error: 'Enter a mode, like SSB or FT8' }
  const known = adifModeOf(text)
  return known ? { value: known.submode ?? known.mode } : { error: `“${text}” is not a mode that logs accept. Name the exact one, like SSB, FT8 or PSK31` }
}

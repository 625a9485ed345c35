// What an operating mode puts on the air: its kind under 97.305, and how far it reaches from the dial, in kHz.
const around = (kind, halfKHz, traits) => ({ kind, fromKHz: -halfKHz, toKHz: halfKHz, ...traits })
const upper = (kind, traits) => ({ kind, fromKHz: 0, toKHz: 3, sideband: 'USB', ...traits })
const lower = (kind, traits) => ({ kind, fromKHz: -3, toKHz: 0, sideband: 'LSB', ...traits })

const USB = upper('phone')
const LSB = lower('phone')
const WIDE_FM = { wideFm: true }

// Custom puts lower sideband on 160, 80 and 40 m only.
const usesLowerSideband = mhz => (mhz > 1 && mhz < 5) || (mhz > 6 && mhz < 9)
const bySideband = (below, above) => mhz => usesLowerSideband(mhz) ? below : above
const always = signal => () => signal

const NARROW_AT_1500_HZ = { kind: 'data', fromKHz: 1.4, toKHz: 1.6, sideband: 'USB' }
const SOUND_CARD = upper('data')
const HF_PACKET = around('data', 0.3)
const FM_PACKET = around('data', 8)

const FAMILIES = [
  ['CW', always(around('CW', 0.075))],
  ['SSB PHONE PH VOICE FREEDV', bySideband(LSB, USB)],
  ['USB', always(USB)],
  ['LSB', always(LSB)],
  ['AM', always(around('phone', 3))],
  ['FM WFM', always(around('phone', 8, WIDE_FM))],
  ['NFM FMN', always(around('phone', 5.5))],
  ['DMR DSTAR DV YSF C4FM FUSION DN P25 NXDN M17 DIGITALVOICE', always(around('phone', 6.25))],
  // All of 2200 m is narrower than a sound card's passband, so its signals gather at 1,500 Hz.
  ['DATA DIGI DIGITAL FT8 FT4 FST4 JS8 JT65 JT9 Q65 MSK144 MFSK PSK PSK31 PSK63 BPSK31 OLIVIA CONTESTI THOR DOMINO MT63 HELL VARA ARDOP PACTOR WINLINK',
    mhz => mhz < 0.2 ? NARROW_AT_1500_HZ : SOUND_CARD],
  ['WSPR FST4W', always(NARROW_AT_1500_HZ)],
  // The dial shows the mark tone, and the space tone lies 170 Hz below.
  ['RTTY', always({ kind: 'data', fromKHz: -0.25, toKHz: 0.08 })],
  ['PACKET PKT APRS AX25', mhz => mhz < 29 ? HF_PACKET : FM_PACKET],
  ['SSTV FAX', bySideband(lower('image'), upper('image'))],
  ['ATV TV', always({ kind: 'image', fromKHz: -1250, toKHz: 4750 })]
]
const SIGNALS = new Map(FAMILIES.flatMap(([names, signalAt]) => names.split(' ').map(name => [name, signalAt])))

const widthOf = ({ fromKHz, toKHz }) => toKHz - fromKHz

// Null for an empty or unknown mode. Of several, as in 'DMR/FM', the widest counts.
export function signalOf (mode, mhz) {
  if (!mode) return null
  const signalAt = SIGNALS.get(mode)
  if (signalAt) return signalAt(mhz)
  const names = mode.toUpperCase().replace(/\b(D|FT|P|PSK)[- ](?=STAR|\d)/g, '$1').replace(/\b[UL]SB-D\w*|\bDATA-[UL]\w*/g, 'DATA').split(/[^A-Z\d]+/)
  const signals = names.filter(name => SIGNALS.has(name)).map(name => SIGNALS.get(name)(mhz))
  return signals.sort((a, b) => widthOf(b) - widthOf(a))[0] ?? null
}

export const shiftedBy = (mhz, kHz) => Math.round(mhz * 1e6 + kHz * 1e3) / 1e6

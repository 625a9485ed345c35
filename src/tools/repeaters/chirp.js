import { writeCsv } from '../csv.js'
import { disagreementsOf } from './cautions.js'
import { channelOf, classMayTransmit, digitalCodesOf, workingMode } from './channel.js'
import { oneLine } from './cells.js'
import { isCrossBand } from './offsets.js'
import { formatTone } from './tones.js'

// Older CHIRP holds locations up to 999, and few radios hold more.
export const MOST_CHANNELS = 999
export const CHIRP_MODES = { FM: 'FM', NFM: 'NFM', AM: 'AM', DMR: 'DMR', 'D-STAR': 'DV', YSF: 'DN', P25: 'P25', NXDN: 'NXDN', Packet: 'FM' }

const LONGEST_COMMENT = 200

// CHIRP refuses blank cells, so the ones that the Tone column does not select hold its own fillers.
const EMPTY_CHANNEL = {
  Location: '',
  Name: '',
  Frequency: '',
  Duplex: '',
  Offset: '0.000000',
  Tone: '',
  rToneFreq: '88.5',
  cToneFreq: '88.5',
  DtcsCode: '023',
  DtcsPolarity: 'NN',
  RxDtcsCode: '023',
  CrossMode: 'Tone->Tone',
  Mode: 'FM',
  TStep: '5.00',
  Skip: '',
  Comment: '',
  URCALL: '',
  RPT1CALL: '',
  RPT2CALL: '',
  DVCODE: ''
}

// Why this repeater goes into the radio without a transmit frequency, or null.
export function receiveOnlyReason (repeater, { licenseClass, homeGrid } = {}) {
  const { inputDoubt, transmitMHz } = channelOf(repeater)
  if (inputDoubt) return 'doubtful input'
  if (transmitMHz == null) return 'saved to listen only'
  if (!CHIRP_MODES[workingMode(repeater)]) return 'mode unknown to CHIRP'
  const hasClass = licenseClass && licenseClass !== 'none'
  return hasClass && !classMayTransmit(repeater, { licenseClass, homeGrid }) ? 'not for your class' : null
}

function duplexCells (repeater, { transmitMHz }) {
  if (isCrossBand(repeater)) return { Duplex: 'split', Offset: transmitMHz.toFixed(6) }
  const { offsetMHz } = repeater
  return { Duplex: offsetMHz > 0 ? '+' : offsetMHz < 0 ? '-' : '', Offset: Math.abs(offsetMHz).toFixed(6) }
}

const kindOf = access => access?.toneHz ? 'Tone' : access?.dcs ? 'DTCS' : ''
const polarityOf = access => access?.dcs?.endsWith('I') ? 'R' : 'N'

function toneCells ({ send, squelch: listed }, toneSquelch) {
  // CHIRP has no send-only DCS but Cross, which old versions misread and many radios lack.
  // So where the repeater is listed as sending its code back, plain DTCS is the safer setting.
  const sameCode = send?.dcs && send.dcs.slice(0, 3) === listed?.dcs?.slice(0, 3)
  const squelch = toneSquelch || sameCode ? listed : null
  const cells = {
    DtcsPolarity: polarityOf(send) + polarityOf(squelch),
    ...(send?.toneHz && { rToneFreq: formatTone(send.toneHz), cToneFreq: formatTone(send.toneHz) }),
    ...(send?.dcs && { DtcsCode: send.dcs.slice(0, 3) }),
    ...(squelch?.toneHz && { cToneFreq: formatTone(squelch.toneHz) }),
    ...(squelch?.dcs && { RxDtcsCode: squelch.dcs.slice(0, 3) })
  }
  if (sameCode) return { ...cells, Tone: 'DTCS' }
  if (!squelch && !send?.dcs) return { ...cells, Tone: kindOf(send) }
  if (send?.toneHz && send.toneHz === squelch.toneHz) return { ...cells, Tone: 'TSQL' }
  return { ...cells, Tone: 'Cross', CrossMode: `${kindOf(send)}->${kindOf(squelch)}` }
}

// A radio refuses a frequency that is off its tuning step.
function stepOf (mhz) {
  const hz = Math.round(mhz * 1e6)
  return (([5000, 12500, 6250, 2500].find(step => hz % step === 0) ?? 5000) / 1000).toFixed(2)
}

function commentOf (repeater, { send, unreadTone }, receiveOnly) {
  const remarks = [
    repeater.city,
    receiveOnly && `Receive only: ${receiveOnly}`,
    unreadTone && !send && 'Tone doubtful, none set',
    repeater.burstHz && `${repeater.burstHz} Hz burst`,
    repeater.mode && repeater.mode !== 'FM' && repeater.mode,
    ...digitalCodesOf(repeater),
    ...disagreementsOf(repeater).map(({ setting, values }) => `Lists differ on ${setting}: ${values.map(({ text }) => text.replace('−', '-')).join(' or ')}`),
    repeater.offAir && 'Listed off air',
    repeater.restriction,
    (repeater.source ?? 'own') === 'own' && repeater.notes
  ]
  return oneLine(remarks.filter(Boolean).join('; '), LONGEST_COMMENT)
}

// Receive squelch stays open unless `toneSquelch` asks for the tones that the repeaters are listed as sending.
export function writeChirpCsv (repeaters, { toneSquelch = false, ...station } = {}) {
  const rows = repeaters.map((repeater, index) => {
    const channel = channelOf(repeater)
    const receiveOnly = receiveOnlyReason(repeater, station)
    return Object.values({
      ...EMPTY_CHANNEL,
      Location: index + 1,
      Name: oneLine(repeater.call, LONGEST_COMMENT),
      Frequency: channel.receiveMHz.toFixed(6),
      ...(receiveOnly ? { Duplex: 'off' } : duplexCells(repeater, channel)),
      ...toneCells(channel, toneSquelch),
      Mode: CHIRP_MODES[workingMode(repeater)] ?? 'FM',
      TStep: stepOf(channel.receiveMHz),
      Comment: commentOf(repeater, channel, receiveOnly)
    })
  })
  return writeCsv([Object.keys(EMPTY_CHANNEL), ...rows])
}

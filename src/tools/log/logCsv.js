import { writeCsv } from '../csv.js'
import { formatMHz } from '../format.js'
import { ownStationOf, utcPartsOf } from './qso.js'

const HEADER = ['Call', 'Date (UTC)', 'Time (UTC)', 'Band', 'Frequency (MHz)', 'Mode', 'RST sent', 'RST received', 'Grid', 'Park', 'My call', 'My grid', 'Notes']

// Without it Excel reads UTF-8 as Latin-1.
const BYTE_ORDER_MARK = '\ufeff'

function row (qso, station) {
  const { date, time } = utcPartsOf(qso)
  const { myCall, myGrid } = ownStationOf(qso, station)
  return [qso.call, date, time, qso.band, formatMHz(qso.freqMHz), qso.mode, qso.rstSent, qso.rstRcvd, qso.grid, qso.parkRef, myCall, myGrid, qso.notes]
}

export const writeLogCsv = (qsos, station = {}) => BYTE_ORDER_MARK + writeCsv([HEADER, ...qsos.map(qso => row(qso, station))])

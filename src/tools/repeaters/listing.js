import { bandOf } from '../bands/bandOf.js'
import { mergeDuplicates } from './merge.js'
import { isRepeaterBand } from './offsets.js'
import { isBelievablePosition } from './position.js'

export const SOURCE_NAMES = { hearham: 'hearham.com', ard: 'Amateur Repeater Directory', own: 'Your entry' }

export const LONGEST_CALL = 30
export const LONGEST_CITY = 80
export const LONGEST_NOTES = 1000

export const clipped = (text, longest) => text.length > longest ? `${text.slice(0, longest - 1)}…` : text

export const oneLine = (cell, longest) => clipped(String(cell ?? '').replace(/\s+/g, ' ').trim(), longest)

// NaN for an empty cell, which Number() would read as 0.
export const numberIn = cell => typeof cell === 'number' ? cell : typeof cell === 'string' && cell.trim() ? Number(cell) : NaN

export const degreesIn = cell => Math.round(numberIn(cell) * 1e5) / 1e5

function reasonToReject (repeater) {
  if (!(repeater?.outputMHz > 0)) return 'unreadable'
  if (!isRepeaterBand(bandOf(repeater.outputMHz))) return 'notAmateur'
  return isBelievablePosition(repeater) ? null : 'noPosition'
}

// Every row ends as one repeater or as one { row, reason }: unreadable, notAmateur, noPosition or duplicate.
export function readListing (rows, readRow) {
  const rowOf = new Map()
  const rejected = []
  for (const row of rows) {
    const repeater = row && typeof row === 'object' ? readRow(row) : null
    const reason = reasonToReject(repeater)
    if (reason) rejected.push({ row, reason })
    else rowOf.set(repeater, row)
  }
  const { repeaters, duplicates } = mergeDuplicates([...rowOf.keys()])
  for (const duplicate of duplicates) rejected.push({ row: rowOf.get(duplicate), reason: 'duplicate' })
  return { repeaters, rejected }
}

import { formatNumber, localDay } from '../format.js'
import { isObject, isTime, listOf } from './checks.js'
import { isPortableRow, portableRows } from './setAside.js'
import { badSettingsOf, carriedSettingsOf } from './settings.js'
import { editionOf, isGraded, kindOf } from './tables.js'

export const LARGEST_BACKUP_MEGABYTES = 50
const LARGEST_BACKUP = LARGEST_BACKUP_MEGABYTES * 1024 * 1024
const FORMAT = 'ham-radio-toolkit-backup'
const VERSION = 1

const PARTS = {
  createdAt: isTime,
  settings: isObject,
  tables: tables => isObject(tables) && Object.values(tables).every(Array.isArray),
  setAside: listOf(isPortableRow)
}

// Gives a function that says what is wrong with each next record of a table, or null. Writing and reading share it.
// `rules` is { largestRecord, isAskable(editionId, questionId) }.
function faultFinder (table, { largestRecord, isAskable }) {
  const kind = kindOf(table)
  const ids = new Set()
  return (record, json) => {
    if (!kind || !isObject(record)) return 'cannot be read'
    const field = kind.badFieldOf(record)
    if (field) return `has a bad “${field}”`
    if (json.length > largestRecord) return 'is too large'
    if (kind.name === 'exams' && !isGraded(record) && !record.questionIds.some(id => isAskable(editionOf(table), id))) return 'has no question of its pool'
    if (ids.has(record.id)) return 'repeats an earlier ID'
    ids.add(record.id)
    return null
  }
}

// In ASCII a character is a byte, and no app on the way can misread the encoding.
const toAscii = json => json.replace(/[\u0080-\uffff]/g, letter => `\\u${letter.charCodeAt(0).toString(16).padStart(4, '0')}`)

// `phone` is { settings, tables: { name: records }, setAside: [{ key, text }] }. A record that a restore would refuse
// travels as a set-aside row, so that it neither blocks the backup nor is lost. `unusable` counts those.
export function writeBackup (phone, now, rules) {
  const unusable = []
  const tables = Object.entries(phone.tables).flatMap(([table, records]) => {
    const faultOf = faultFinder(table, rules)
    const lines = []
    for (const record of records) {
      const json = JSON.stringify(record)
      if (faultOf(record, json)) unusable.push({ key: `records/${table}`, text: json })
      else lines.push(json)
    }
    return lines.length > 0 ? [`${JSON.stringify(table)}:[\n${lines.join(',\n')}\n]`] : []
  })
  const head = JSON.stringify({ format: FORMAT, version: VERSION, createdAt: new Date(now).toISOString(), settings: carriedSettingsOf(phone.settings) })
  const setAside = JSON.stringify(portableRows(phone.setAside.concat(unusable)))
  const text = toAscii(`${head.slice(0, -1)},\n"tables":{\n${tables.join(',\n')}\n},\n"setAside":${setAside}}\n`)
  if (text.length > LARGEST_BACKUP) {
    throw new Error(`No backup was made: your data is over the ${LARGEST_BACKUP_MEGABYTES} MB that a restore accepts. Export the log as ADIF to keep it safe, and reset study progress that you no longer need.`)
  }
  return { name: `ham-toolkit-backup-${localDay(now)}.json`, mimeType: 'application/json', text, unusable: unusable.length }
}

function damageIn (file, rules) {
  const part = Number.isInteger(file.version) && file.version >= 1 ? Object.keys(PARTS).find(name => !PARTS[name](file[name])) : 'version'
  if (part) return `its “${part}” cannot be read`
  const [setting] = badSettingsOf(file.settings)
  if (setting) return `the setting “${setting}” cannot be read`
  for (const [table, records] of Object.entries(file.tables)) {
    if (!kindOf(table)) return `it has an unknown table, “${table.slice(0, 40)}”`
    const faultOf = faultFinder(table, rules)
    for (let at = 0; at < records.length; at++) {
      const fault = faultOf(records[at], JSON.stringify(records[at]))
      if (fault) return `entry ${formatNumber(at + 1)} of ${kindOf(table).label.toLowerCase()} ${fault}`
    }
  }
  return null
}

// Gives { backup: { createdAt, settings, tables, setAside } }, every record of it checked, or { error }.
export function readBackup ({ name, text }, rules) {
  const refused = reason => ({ error: `${name} ${reason}. Nothing was changed.` })
  const foreign = refused('is not a Ham Radio Toolkit backup')
  if (text.length > LARGEST_BACKUP) return refused(`is larger than the ${LARGEST_BACKUP_MEGABYTES} MB limit`)

  let file
  try {
    // Trimming also drops a byte order mark.
    file = JSON.parse(text.trim())
  } catch {
    if (!text.trim()) return refused('is empty')
    return text.includes(FORMAT) ? refused('is damaged: it is cut short or garbled') : foreign
  }
  if (file?.format !== FORMAT) return foreign
  if (file.version > VERSION) return refused('was made by a newer version of the app. Update the app to restore it')
  const damage = damageIn(file, rules)
  if (damage) return refused(`is damaged: ${damage}`)
  return { backup: { createdAt: file.createdAt, settings: carriedSettingsOf(file.settings), tables: file.tables, setAside: file.setAside } }
}

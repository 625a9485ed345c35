import { sumOf } from '../collections.js'
import { rowsMissingFrom } from './setAside.js'
import { settingsToFill } from './settings.js'
import { editionOf, isGraded, kindOf, KINDS } from './tables.js'

const byId = records => new Map(records.map(record => [record.id, record]))
const isLater = (theirs, mine) => theirs.updatedAt > mine.updatedAt

// Grading counts an exam's answers as attempts, so a graded exam never goes back to being under way.
const isLaterExam = (theirs, mine) => isGraded(theirs) === isGraded(mine) ? isLater(theirs, mine) : isGraded(theirs)

// Attempts are never edited. Only an exam graded on both phones has two sets under the same IDs, and they go with the exam that wins.
function attemptRule (table, here, backup) {
  const exams = `exams-${editionOf(table)}`
  const mine = byId(here.tables[exams] ?? [])
  const winners = (backup.tables[exams] ?? []).filter(exam => mine.has(exam.id) && isLaterExam(exam, mine.get(exam.id)))
  const replaced = new Set(winners.flatMap(exam => exam.questionIds.map((_, slot) => `${exam.id}-${slot}`)))
  return ({ id }) => replaced.has(id)
}

// Merges by time without sorting, since a clock may have been set back. A record on both sides is a meeting point:
// what either side holds before it stays before it.
export function interleave (mine, theirs, timeField) {
  const myIds = new Set(mine.map(({ id }) => id))
  const theirIds = new Set(theirs.map(({ id }) => id))
  const merged = []
  let next = 0
  for (const record of theirs) {
    const isShared = myIds.has(record.id)
    const goesFirst = isShared ? () => theirIds.has(record.id) : own => !theirIds.has(own.id) && own[timeField] <= record[timeField]
    while (next < mine.length && goesFirst(mine[next])) {
      theirIds.delete(mine[next].id)
      merged.push(mine[next++])
    }
    if (!isShared) merged.push(record)
  }
  return merged.concat(mine.slice(next))
}

// Removing and putting an ID moves it to the end, so only what follows the first difference is written again.
function changeInto (merged, mine) {
  const firstMoved = merged.findIndex((record, at) => record !== mine[at])
  return { remove: mine.slice(firstMoved).map(({ id }) => id), put: merged.slice(firstMoved) }
}

function mergeTable (table, here, backup) {
  const kind = kindOf(table)
  const [mine, theirs] = [here.tables[table] ?? [], backup.tables[table]]
  const wins = kind.name === 'attempts' ? attemptRule(table, here, backup) : kind.name === 'exams' ? isLaterExam : isLater
  const myCopies = byId(mine)
  const taken = theirs.filter(record => !myCopies.has(record.id) || wins(record, myCopies.get(record.id)))
  const replaced = byId(taken.filter(({ id }) => myCopies.has(id)))
  const counts = { kind, added: taken.length - replaced.size, newer: replaced.size, kept: theirs.length - taken.length }
  if (taken.length === 0) return counts
  if (!kind.timeField) return { ...counts, change: { table, put: taken } }
  return { ...counts, change: { table, ...changeInto(interleave(mine.filter(({ id }) => !replaced.has(id)), theirs, kind.timeField), mine) } }
}

// What restoring would do. `here` is this phone, as { settings, tables, setAside }.
export function planRestore (here, backup, defaultSettings) {
  const merges = Object.keys(backup.tables).map(table => mergeTable(table, here, backup))
  const counts = KINDS.map(kind => {
    const total = count => sumOf(merges.filter(merge => merge.kind === kind), merge => merge[count])
    return { label: kind.label, added: total('added'), newer: total('newer'), kept: total('kept') }
  })
  const changes = merges.map(({ change }) => change).filter(Boolean)
  const settings = settingsToFill(here.settings, backup.settings, defaultSettings)
  const setAside = rowsMissingFrom(here.setAside, backup.setAside)
  return {
    changes,
    settings,
    setAside,
    counts: counts.filter(({ added, newer, kept }) => added + newer + kept > 0),
    changesNothing: changes.length + Object.keys(settings).length + setAside.length === 0
  }
}

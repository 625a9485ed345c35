import { foldCall } from '../input/call.js'

// Past this many changed contacts, sorting again is quicker than placing each one.
const FEW_CHANGES = 4

// Times are all written by toISOString, so they sort as text.
function newestFirst (a, b) {
  if (a.timeOnUtc !== b.timeOnUtc) return a.timeOnUtc < b.timeOnUtc ? 1 : -1
  if (a.createdAt !== b.createdAt) return a.createdAt < b.createdAt ? 1 : -1
  return a.id === b.id ? 0 : a.id < b.id ? 1 : -1
}

function placeOf (qso, ordered) {
  let low = 0
  let high = ordered.length
  while (low < high) {
    const middle = (low + high) >> 1
    if (newestFirst(ordered[middle], qso) < 0) low = middle + 1
    else high = middle
  }
  return low
}

const onChangedPages = (pages, others) => pages.filter((page, number) => page !== others[number]).flat()

function missingFrom (qsos, others) {
  const present = new Set(others)
  return qsos.filter(qso => !present.has(qso))
}

// Gives a function from the log's storage pages to its contacts, newest first. It remembers the last answer and
// compares only the pages that changed, so a save does not sort the log again.
export function createLogOrder () {
  let pages = []
  let ordered = []

  function reorder (nextPages) {
    const before = onChangedPages(pages, nextPages)
    const after = onChangedPages(nextPages, pages)
    const added = after.length - before.length > FEW_CHANGES ? after : missingFrom(after, before)
    const removed = added.length > FEW_CHANGES ? [] : missingFrom(before, after)
    if (added.length + removed.length > FEW_CHANGES) return nextPages.flat().reverse().sort(newestFirst)

    const next = ordered.slice()
    if (added.length === 1 && removed.length === 1 && newestFirst(added[0], removed[0]) === 0) {
      next[placeOf(removed[0], next)] = added[0]
      return next
    }
    for (const qso of removed) next.splice(placeOf(qso, next), 1)
    for (const qso of added) next.splice(placeOf(qso, next), 0, qso)
    return next
  }

  return nextPages => {
    if (nextPages !== pages) ordered = reorder(nextPages)
    pages = nextPages
    return ordered
  }
}

export function searchLog (qsos, typed) {
  const part = foldCall(typed)
  return part ? qsos.filter(qso => qso.call.includes(part)) : qsos
}

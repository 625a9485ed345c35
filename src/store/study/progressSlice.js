import { NO_PROGRESS, withAttempts } from '../../tools/study/progress'
import { joinPages, tableOpened, tablesChanged } from '../records'

// Per edition, since the NCVEC reuses question IDs.
const ATTEMPTS = 'attempts-'
export const attemptsTable = edition => ATTEMPTS + edition.id
export const examsTable = edition => `exams-${edition.id}`
export const bookmarksTable = edition => `bookmarks-${edition.id}`

// `rewrites` counts the changes that were not a plain append, after which the coach must start over.
function follow (state, { table, pages, appended }) {
  if (!table.startsWith(ATTEMPTS)) return state
  const before = state[table]
  const progress = appended
    ? { ...withAttempts(before, appended), rewrites: before.rewrites }
    : { ...withAttempts(NO_PROGRESS, joinPages(pages)), rewrites: (before?.rewrites ?? 0) + 1 }
  return { ...state, [table]: progress }
}

// Derived from the attempts and never stored.
export function progressReducer (state = {}, action) {
  if (tableOpened.match(action)) return follow(state, action.payload)
  return tablesChanged.match(action) ? action.payload.reduce(follow, state) : state
}

export const selectProgress = (state, edition) => state.progress[attemptsTable(edition)] ?? NO_PROGRESS

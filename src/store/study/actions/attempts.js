import { commitRecords, deleteRecord, newId, saveRecord } from '../../records'
import { saveSettings, selectSettings } from '../../settings'
import { attemptsTable, bookmarksTable, examsTable } from '../progressSlice'

// `source` is 'drill' or 'flash'; `skipped` is "I don't know".
export const recordAnswer = (edition, { questionId, correct, source, skipped }) => async dispatch => {
  const attempt = { id: newId(), questionId, correct, source, at: Date.now(), ...(skipped && { skipped }) }
  await dispatch(commitRecords([{ table: attemptsTable(edition), put: [attempt] }]))
  return attempt
}

export const undoAnswer = (edition, attemptId) => deleteRecord(attemptsTable(edition), attemptId)

export const setBookmark = (edition, id, isMarked) => isMarked ? saveRecord(bookmarksTable(edition), { id }) : deleteRecord(bookmarksTable(edition), id)

export const resetProgress = edition => commitRecords(open => Promise.all([attemptsTable(edition), examsTable(edition)].map(async table => (
  { table, remove: (await open(table)).pages().flat().map(({ id }) => id) }
))))

export const setExamDay = (pool, day) => (dispatch, getState) => dispatch(saveSettings({ examDays: { ...selectSettings(getState()).examDays, [pool]: day } }))

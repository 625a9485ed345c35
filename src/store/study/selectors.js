import { createSelector } from '@reduxjs/toolkit'
import { editionInForce } from '../../tools/study/editions'
import { selectPages, selectRecords } from '../records'
import { selectActivePool, selectSettings } from '../settings'
import { EDITIONS } from './content'
import { attemptsTable, bookmarksTable, examsTable } from './progressSlice'

export const selectExamDay = (state, pool) => selectSettings(state).examDays[pool] ?? null

export function selectEdition (state, today) {
  const pool = selectActivePool(state)
  return editionInForce(EDITIONS, { pool, today, examDay: selectExamDay(state, pool) })
}

export const selectExams = (state, edition) => selectRecords(state, examsTable(edition))
export const selectOpenExam = (state, edition) => selectExams(state, edition).find(exam => exam.state === 'inProgress')

export const selectBookmarks = createSelector(
  (state, edition) => selectRecords(state, bookmarksTable(edition)),
  bookmarks => new Set(bookmarks.map(({ id }) => id))
)

// Reads from the end, so that the cost does not grow with the table.
export function selectLatestAttempts (state, edition, count) {
  const pages = selectPages(state, attemptsTable(edition)) ?? []
  let first = pages.length
  let held = 0
  while (first > 0 && held < count) held += pages[--first].length
  return [].concat(...pages.slice(first)).slice(Math.max(0, held - count))
}

import { formatDay } from '../format.js'

const EXAM_HOUR = 12

// Days are 'YYYY-MM-DD'. The edition to study is the one in force on exam day, or today with no exam ahead.
export function editionInForce (editions, { pool, today, examDay }) {
  const day = examDay > today ? examDay : today
  const oldestFirst = editions.filter(edition => edition.pool === pool).sort((a, b) => a.validFrom < b.validFrom ? -1 : 1)
  return oldestFirst.filter(edition => edition.validFrom <= day).pop() ?? oldestFirst[0]
}

export const editionYears = ({ validFrom, validTo }) => `${validFrom.slice(0, 4)}–${validTo.slice(0, 4)}`

export function editionWarning ({ validTo }, { today, examDay }) {
  if (today > validTo) return `This pool ended on ${formatDay(validTo)}. Exams now use a newer one, which this version of the app does not have. Update the app before you rely on it.`
  if (examDay > validTo) return `This pool ends on ${formatDay(validTo)}, before your exam. Your exam will use the next one, which this version of the app does not have.`
  return null
}

export function examTime (examDay) {
  const [year, month, date] = examDay.split('-').map(Number)
  return new Date(year, month - 1, date, EXAM_HOUR).getTime()
}

export const daysBetween = (fromDay, toDay) => Math.round((Date.parse(toDay) - Date.parse(fromDay)) / 86400000)

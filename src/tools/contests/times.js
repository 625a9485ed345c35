import { formatCount, formatDay, formatDuration, localDay, twoDigits } from '../format.js'

export const MINUTE_MS = 60000
const MINUTES_A_DAY = 24 * 60
const WEEKDAYS = ['Sun', 'Mon', 'Tue', 'Wed', 'Thu', 'Fri', 'Sat']

const clockFace = (weekday, day, parts) => ({
  weekday: WEEKDAYS[weekday],
  date: `${WEEKDAYS[weekday]}, ${formatDay(day)}`,
  hoursMinutes: parts.slice(0, 2).map(twoDigits).join(':'),
  withSeconds: parts.map(twoDigits).join(':')
})

export function utcClock (time) {
  const date = new Date(time)
  return clockFace(date.getUTCDay(), date.toISOString().slice(0, 10), [date.getUTCHours(), date.getUTCMinutes(), date.getUTCSeconds()])
}

// In the phone's time zone.
export function localClock (time) {
  const date = new Date(time)
  return clockFace(date.getDay(), localDay(time), [date.getHours(), date.getMinutes(), date.getSeconds()])
}

export function formatWait (ms) {
  const minutes = Math.ceil(ms / MINUTE_MS)
  return minutes >= 2 * MINUTES_A_DAY ? formatCount(Math.floor(minutes / MINUTES_A_DAY), 'day') : formatDuration(minutes)
}

import { LICENSE_CLASSES, POOLS } from '../classes.js'
import { LAST_LESSON } from '../morse/drills.js'
import { checkMorseSpeeds, morseFields } from '../morse/settings.js'
import { isDay, isFilledText, isGrid, isObject, oneOf, orNull, wholeBetween } from './checks.js'

const MORSE_CHECKS = Object.entries(morseFields({})).map(([name, { parse }]) => [name, value => typeof value === 'number' && parse(String(value)).value === value])

// Only what is listed here leaves the phone. The lookup service stays behind with its password.
export const CARRIED_SETTINGS = {
  callsign: orNull(isFilledText),
  licenseClass: oneOf(LICENSE_CLASSES),
  homeGrid: orNull(isGrid),
  activePool: orNull(oneOf(POOLS)),
  examDays: days => isObject(days) && Object.entries(days).every(([pool, day]) => POOLS.includes(pool) && orNull(isDay)(day)),
  ...Object.fromEntries(MORSE_CHECKS),
  morseLesson: wholeBetween(1, LAST_LESSON),
  distanceUnit: oneOf(['mi', 'km']),
  theme: oneOf(['system', 'light', 'dark'])
}

export const badSettingsOf = settings => Object.keys(CARRIED_SETTINGS).filter(name => settings[name] !== undefined && !CARRIED_SETTINGS[name](settings[name]))

export const carriedSettingsOf = settings => Object.fromEntries(Object.entries(CARRIED_SETTINGS)
  .filter(([name, check]) => check(settings[name]))
  .map(([name]) => [name, settings[name]]))

// The backup's settings that this phone still has at their defaults.
export function settingsToFill (here, { examDays = {}, ...theirs }, defaults) {
  const fill = Object.fromEntries(Object.entries(theirs).filter(([name, value]) => here[name] === defaults[name] && value !== here[name]))
  const filled = { ...here, ...fill }
  // A pool picked under another class would point at the wrong exam.
  if (filled.licenseClass !== theirs.licenseClass) delete fill.activePool
  if (checkMorseSpeeds(filled).morseEffWpm) {
    delete fill.morseCharWpm
    delete fill.morseEffWpm
  }
  const newDays = Object.entries(examDays).filter(([pool, day]) => day && !(pool in here.examDays))
  if (newDays.length > 0) fill.examDays = { ...here.examDays, ...Object.fromEntries(newDays) }
  return fill
}

import { parseGrid } from '../input/grid.js'

const TIME = /^\d{4}-\d\d-\d\dT\d\d:\d\d:\d\d\.\d{3}Z$/
const YEAR_10000 = Date.UTC(10000, 0, 1)

export const isObject = value => typeof value === 'object' && value !== null && !Array.isArray(value)
export const isText = value => typeof value === 'string'
export const isFilledText = value => isText(value) && value !== ''
export const isBoolean = value => typeof value === 'boolean'

export const matching = pattern => value => isText(value) && pattern.test(value)
export const between = (lowest, highest) => value => typeof value === 'number' && value >= lowest && value <= highest
export const wholeBetween = (lowest, highest) => value => Number.isInteger(value) && value >= lowest && value <= highest
export const oneOf = choices => value => choices.includes(value)
export const orEmpty = check => value => value == null || check(value)
export const orNull = check => value => value === null || check(value)
export const listOf = check => value => Array.isArray(value) && value.every(check)

// Exactly as toISOString writes it, since times are compared as text.
export const isTime = value => isText(value) && TIME.test(value) && !Number.isNaN(Date.parse(value))
export const isDay = value => isText(value) && isTime(`${value}T00:00:00.000Z`)
export const isEpochMs = between(0, YEAR_10000 - 1)
export const isGrid = value => isText(value) && parseGrid(value).value === value

export const allDistinct = values => new Set(values).size === values.length

// Gives a function that names the first field to fail its check. Fields with no check are let through.
export function badFieldFinder (checks) {
  const names = Object.keys(checks)
  return record => {
    for (let at = 0; at < names.length; at++) {
      if (!checks[names[at]](record[names[at]], record)) return names[at]
    }
    return null
  }
}

export function shaped (checks) {
  const badFieldOf = badFieldFinder(checks)
  return value => isObject(value) && badFieldOf(value) === null
}

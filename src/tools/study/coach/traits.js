import { TRAIT_PRIORS } from './fitted.js'

// Places in the list of traits, in the order of TRAIT_PRIORS.
export const [RECALL, EARLY_FADING, LATE_FADING, PRACTICE, STREAK, SURPRISE, HEAD_START, GUESS, SLIP, KNOWLEDGE] = Object.keys(TRAIT_PRIORS).map((_, place) => place)

const BLIND_GUESS = 0.22
const BEST_GUESS = 0.65
const WORST_SLIP = 0.5

export const logistic = logOdds => 1 / (1 + Math.exp(-logOdds))

function describeTraits (means, covariance) {
  // Whatever the data say, time never helps and practice never harms.
  means[EARLY_FADING] = Math.min(means[EARLY_FADING], -0.02)
  means[LATE_FADING] = Math.min(means[LATE_FADING], -0.05)
  means[PRACTICE] = Math.max(means[PRACTICE], 0.1)
  const guessing = logistic(means[GUESS])
  const slipping = logistic(means[SLIP])
  return {
    means,
    covariance,
    guess: BLIND_GUESS + (BEST_GUESS - BLIND_GUESS) * guessing,
    guessSlope: (BEST_GUESS - BLIND_GUESS) * guessing * (1 - guessing),
    slip: WORST_SLIP * slipping,
    slipSlope: WORST_SLIP * slipping * (1 - slipping)
  }
}

export function newTraits () {
  const priors = Object.values(TRAIT_PRIORS)
  return describeTraits(priors.map(([mean]) => mean), priors.map(([, spread], row) => priors.map((_, column) => row === column ? spread ** 2 : 0)))
}

export function dot (left, right) {
  let sum = 0
  for (let place = left.length - 1; place >= 0; place--) sum += left[place] * right[place]
  return sum
}

// Each trait's covariance with a forecast that changes with the traits by `slopes`.
export const covarianceWith = (traits, slopes) => traits.covariance.map(row => dot(row, slopes))

// One step of an extended Kalman filter. `noise` is the variance that the answer would have with the traits known.
export function correctTraits (traits, slopes, error, noise) {
  const pull = covarianceWith(traits, slopes)
  const variance = noise + dot(slopes, pull)
  const means = traits.means.slice()
  const covariance = traits.covariance.map((oldRow, place) => {
    const gain = pull[place] / variance
    const row = oldRow.slice()
    for (let column = row.length - 1; column >= 0; column--) row[column] -= gain * pull[column]
    means[place] += gain * error
    return row
  })
  return describeTraits(means, covariance)
}

// People change, and study elsewhere: a share of what was learned about them gives way to the doubt held at the start.
export function loosenTraits (traits, share) {
  const start = newTraits().covariance
  return { ...traits, covariance: traits.covariance.map((row, place) => row.map((value, column) => value + share * (start[place][column] - value))) }
}

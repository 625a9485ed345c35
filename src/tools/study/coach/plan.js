import { knownChance, topicOdds } from './beliefs.js'
import { chanceOfPassing, forecastGroups } from './forecast.js'
import { afterPlannedShowing, recallOn } from './memory.js'

const AIMED_CHANCE = 0.95
const FEWEST_A_DAY = 10
const ROUNDED_TO = 5
const SAMPLED_QUESTIONS = 60
const MOST_SHOWINGS = 5

function neededShare (groupCount, passMark) {
  let [low, high] = [0, 1]
  while (high - low > 0.002) {
    const share = (low + high) / 2
    if (chanceOfPassing(new Array(groupCount).fill(share), passMark) < AIMED_CHANCE) low = share
    else high = share
  }
  return high
}

function recallAfterShowings (memory, means, day, daysLeft, showings) {
  let planned = memory
  for (let showing = 0; showing < showings; showing++) planned = afterPlannedShowing(planned, means, day + daysLeft * (showing + 0.5) / showings)
  return recallOn(planned, means, day + daysLeft)
}

// Each further showing of each sampled question, as what it costs in answers and adds to the share right, best first.
function possibleSteps (pool, beliefs, day, daysLeft) {
  const { traits, memories } = beliefs
  const sampleSize = Math.min(SAMPLED_QUESTIONS, pool.entries.length)
  const standsFor = pool.entries.length / sampleSize
  const steps = []
  for (let sample = 0; sample < sampleSize; sample++) {
    const { index, group, worth } = pool.entries[Math.floor(sample * standsFor)]
    const unknown = 1 - knownChance(memories[index], traits, topicOdds(pool, beliefs, group))
    const stake = standsFor * worth / pool.groups.length * unknown * (1 - traits.slip - traits.guess)
    let before = recallOn(memories[index], traits.means, day + daysLeft)
    for (let showings = 1; showings <= MOST_SHOWINGS; showings++) {
      const after = recallAfterShowings(memories[index], traits.means, day, daysLeft, showings)
      // One answer or two reveal a question that was known all along, and it is not asked again.
      steps.push({ answers: standsFor * (showings === 1 ? 1 : (1 + unknown) / 2), gain: stake * (after - before) })
      before = after
    }
  }
  return steps.sort((a, b) => b.gain / b.answers - a.gain / a.answers)
}

// The answers a day that should bring the pass chance to AIMED_CHANCE.
export function dailyAnswers (pool, beliefs, day, daysLeft, passMark) {
  const { groupMeans } = forecastGroups(pool, beliefs, day + daysLeft)
  let shortfall = neededShare(groupMeans.length, passMark) - groupMeans.reduce((sum, mean) => sum + mean, 0) / groupMeans.length
  let answers = 0
  for (const step of possibleSteps(pool, beliefs, day, daysLeft)) {
    if (shortfall <= 0) break
    shortfall -= step.gain
    answers += step.answers
  }
  const perDay = answers / Math.max(1, Math.floor(daysLeft))
  return Math.max(FEWEST_A_DAY, Math.ceil(perDay / ROUNDED_TO) * ROUNDED_TO)
}

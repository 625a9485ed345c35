import { knownChance, topicOdds } from './beliefs.js'
import { CHOICE } from './fitted.js'
import { afterPlannedShowing, recallOn, UNSEEN } from './memory.js'

// Ranking the pool is the costly step, and a few answers or minutes change it little.
const RANKING_LASTS_ANSWERS = 4
const RANKING_LASTS_DAYS = 5 / 1440
const RESTING_QUESTIONS = 5
const TIE_BREAK = 0.02

// What asking each question on `day` should add to the exam score.
export function rankQuestions (pool, beliefs, day, daysLeft) {
  const { traits, memories } = beliefs
  const { means } = traits
  const aimDay = day + Math.min(daysLeft, CHOICE.longestHorizon)
  const unseenGain = CHOICE.unseenWeight * recallOn(afterPlannedShowing(UNSEEN, means, day), means, aimDay)
  const odds = pool.groups.map((_, group) => topicOdds(pool, beliefs, group))
  return pool.entries.map(({ index, group, worth }) => {
    const memory = memories[index]
    const stake = worth ** CHOICE.worthPower * (1 - knownChance(memory, traits, odds[group]))
    if (memory === UNSEEN) return stake * unseenGain
    const gain = recallOn(afterPlannedShowing(memory, means, day), means, aimDay) - recallOn(memory, means, aimDay)
    return stake * Math.max(gain, 1e-6) * (1 - recallOn(memory, means, day)) ** CHOICE.restWeight
  })
}

export function createChooser (pool, beliefs, random) {
  const tieBreaks = pool.entries.map(() => 1 + TIE_BREAK * random())
  const resting = []
  let ranking = null

  function currentGains (day, daysLeft) {
    const isStale = !ranking || beliefs.answers - ranking.answers >= RANKING_LASTS_ANSWERS || Math.abs(day - ranking.day) > RANKING_LASTS_DAYS
    if (isStale) ranking = { day, answers: beliefs.answers, gains: rankQuestions(pool, beliefs, day, daysLeft) }
    return ranking.gains
  }

  function best (entries, gains, exclude) {
    let chosen = null
    let mostGain = -1
    for (let place = 0; place < entries.length; place++) {
      const entry = entries[place]
      const gain = gains[entry.index] * tieBreaks[entry.index]
      if (gain > mostGain && !resting.includes(entry) && !exclude?.has(entry.id)) {
        chosen = entry
        mostGain = gain
      }
    }
    return chosen
  }

  return {
    noteAsked (entry) {
      if (resting.push(entry) > RESTING_QUESTIONS) resting.shift()
    },
    choose (entries, day, daysLeft, exclude) {
      const gains = currentGains(day, daysLeft)
      const longestRested = isAllowed => entries.filter(isAllowed).sort((a, b) => resting.lastIndexOf(a) - resting.lastIndexOf(b))[0]
      return best(entries, gains, exclude) ?? longestRested(entry => !exclude?.has(entry.id)) ?? best(entries, gains) ?? longestRested(() => true)
    }
  }
}

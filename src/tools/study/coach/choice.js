import { rankQuestions } from './ranking.js'

// Ranking the pool is the costly step, and a few answers or minutes change it little.
const RANKING_LASTS_ANSWERS = 8
const RANKING_LASTS_DAYS = 10 / 1440
const RESTING_QUESTIONS = 12
const TIE_BREAK = 0.1

export function createChooser (pool, beliefs, random) {
  const tieBreaks = pool.entries.map(() => 1 + TIE_BREAK * random())
  // How many answers there had been when each question was last asked.
  const askedAt = pool.entries.map(() => -Infinity)
  let ranking = null

  function currentUsefulness (day, daysLeft) {
    const isStale = !ranking || beliefs.answers - ranking.answers >= RANKING_LASTS_ANSWERS || Math.abs(day - ranking.day) > RANKING_LASTS_DAYS
    if (isStale) ranking = { day, answers: beliefs.answers, usefulness: rankQuestions(pool, beliefs, day, daysLeft) }
    return ranking.usefulness
  }

  // A question asked just now scores below zero, and the lower the later, so it comes only when nothing else is left.
  function best (entries, usefulness, exclude) {
    const restedBefore = beliefs.answers - RESTING_QUESTIONS
    let chosen = null
    let bestScore = -Infinity
    for (let place = 0; place < entries.length; place++) {
      const { index, id } = entries[place]
      const score = askedAt[index] > restedBefore ? -askedAt[index] : usefulness[index] * tieBreaks[index]
      if (score > bestScore && !exclude?.has(id)) {
        chosen = id
        bestScore = score
      }
    }
    return chosen
  }

  return {
    noteAsked (entry) {
      askedAt[entry.index] = beliefs.answers
    },

    choose (entries, day, daysLeft, exclude) {
      const usefulness = currentUsefulness(day, daysLeft)
      return best(entries, usefulness, exclude) ?? best(entries, usefulness)
    }
  }
}

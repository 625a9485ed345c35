import { advanceClock, NEW_CLOCK } from './clock.js'
import { MEMORY } from './fitted.js'
import { afterShowing, earlyFading, lateFading, recallOn, UNSEEN } from './memory.js'
import { copyTraits, correctTraits, KNOWLEDGE, loosenTraits, newTraits } from './traits.js'

// People mark a card "known" on seeing an answer that they could not have picked, and the other way round.
const SELF_MARKED = { guess: 0.55, slip: 0.15, weight: 0.25 }
// A long record says plenty about the traits, so an ever thinner sample of it corrects them. That keeps opening quick.
const isSampled = answers => answers <= 1500 || answers % (answers <= 3000 ? 3 : 29) === 0
const LONG_BREAK_DAYS = 5
const LOOSENING_DAYS = 200
const SKIP_HABIT_KEPT = 0.97

export function newBeliefs (pool) {
  const newTopic = spread => ({ lead: 0, variance: spread ** 2 })
  return {
    clock: NEW_CLOCK,
    answers: 0,
    gradedAnswers: 0,
    skips: 0,
    wrongGuesses: 1,
    traits: newTraits(),
    memories: pool.entries.map(() => UNSEEN),
    groups: pool.groups.map(() => newTopic(MEMORY.groupSpread)),
    subelements: Array.from({ length: pool.subelementCount }, () => newTopic(MEMORY.subelementSpread))
  }
}

export function copyBeliefs (beliefs) {
  const { traits, memories, groups, subelements } = beliefs
  return { ...beliefs, traits: copyTraits(traits), memories: memories.slice(), groups: groups.slice(), subelements: subelements.slice() }
}

// The odds that a question of this group was known before study, leaving its own answers aside.
export function topicOdds (pool, beliefs, group) {
  return Math.exp(beliefs.traits.means[KNOWLEDGE] + beliefs.subelements[pool.groups[group].subelement].lead + beliefs.groups[group].lead)
}

// A right first answer is weighed against the guess rate as it is estimated now, not as it was then.
export function knownChance (memory, traits, odds) {
  const known = odds * memory.knownRatio
  return known / (known + (memory.headStart === 1 ? traits.guess : 1))
}

export const rightChance = ({ slip, guess }, known, recall) => 1 - slip - (1 - slip - guess) * (1 - known) * (1 - recall)

// How the chance of a right answer changes with each trait, in the order of TRAIT_PRIORS.
export function answerSlopes (memory, traits, day, known, recall) {
  const unsure = (1 - known) * (1 - recall)
  const atStake = (1 - traits.slip - traits.guess) * unsure
  const byRecall = atStake * recall
  const byKnowledge = atStake * known
  const gap = day - memory.lastDay
  return [
    byRecall,
    byRecall * earlyFading(memory, gap),
    byRecall * lateFading(memory, gap),
    byRecall * memory.logPractice,
    byRecall * memory.streak,
    byRecall * memory.surprise,
    traits.guessSlope * (unsure - memory.headStart * byKnowledge / traits.guess),
    traits.slipSlope * (unsure - 1),
    byKnowledge
  ]
}

function correctTopic (topic, slope, error, variance) {
  const gain = topic.variance * slope / variance
  return { lead: topic.lead + gain * error, variance: topic.variance * (1 - gain * slope) }
}

function correctCandidate (pool, beliefs, entry, { known, recall, error, noise }) {
  const { traits, groups, subelements } = beliefs
  const { subelement } = pool.groups[entry.group]
  const slopes = answerSlopes(beliefs.memories[entry.index], traits, beliefs.clock.day, known, recall)
  const slope = slopes[KNOWLEDGE]
  const variance = noise + slope * slope * (groups[entry.group].variance + subelements[subelement].variance)
  beliefs.traits = correctTraits(traits, slopes, error, variance)
  groups[entry.group] = correctTopic(groups[entry.group], slope, error, variance)
  subelements[subelement] = correctTopic(subelements[subelement], slope, error, variance)
}

// Someone who says "I don't know" instead of guessing has fewer lucky answers. An exam offers no such button.
function guessRate (beliefs, source) {
  const { guess } = beliefs.traits
  if (source === 'flash') return SELF_MARKED.guess
  if (source === 'exam') return guess
  return guess * beliefs.wrongGuesses / (beliefs.wrongGuesses + beliefs.skips * (1 - guess))
}

export function learnFromAttempt (pool, beliefs, entry, { correct, skipped, source, at }) {
  const lastDay = beliefs.clock.day
  const { day } = beliefs.clock = advanceClock(beliefs.clock, at)
  if (day - lastDay > LONG_BREAK_DAYS) beliefs.traits = loosenTraits(beliefs.traits, 1 - Math.exp((lastDay - day) / LOOSENING_DAYS))
  const { traits } = beliefs
  const memory = beliefs.memories[entry.index]
  const isGraded = source !== 'flash'
  const isRight = correct && !skipped
  const guess = guessRate(beliefs, source)
  const slip = isGraded ? traits.slip : Math.max(traits.slip, SELF_MARKED.slip)
  const recall = recallOn(memory, traits.means, day)

  beliefs.answers++
  if (isGraded) beliefs.gradedAnswers++
  if (isGraded && !isRight && source !== 'exam') {
    beliefs.skips = SKIP_HABIT_KEPT * beliefs.skips + (skipped ? 1 : 0)
    beliefs.wrongGuesses = Math.max(1, SKIP_HABIT_KEPT * beliefs.wrongGuesses + (skipped ? 0 : 1))
  }
  if (isSampled(beliefs.answers)) {
    const known = knownChance(memory, traits, topicOdds(pool, beliefs, entry.group))
    const forecast = rightChance({ slip, guess }, known, recall)
    const noise = forecast * (1 - forecast) / (isGraded ? 1 : SELF_MARKED.weight)
    correctCandidate(pool, beliefs, entry, { known, recall, error: (isRight ? 1 : 0) - forecast, noise })
  }

  const ifRecalled = isRight ? 1 - slip : slip
  const ifStudied = recall * ifRecalled + (1 - recall) * (isRight ? guess : 1 - guess)
  const startsRight = memory === UNSEEN && isRight && isGraded
  const knownRatio = memory.knownRatio * ifRecalled / ifStudied * (startsRight ? traits.guess : 1)
  beliefs.memories[entry.index] = afterShowing(memory, day, recall, recall * ifRecalled / ifStudied, knownRatio, startsRight ? 1 : memory.headStart)
}

import { advanceClock, NEW_CLOCK } from './clock.js'
import { MEMORY } from './fitted.js'
import { addRecallSlopes, afterShowing, recallOn, UNSEEN } from './memory.js'
import { correctTraits, GUESS, KNOWLEDGE, loosenTraits, newTraits, SLIP } from './traits.js'

// People mark a card "known" on seeing an answer that they could not have picked, and the other way round.
const SELF_MARKED = { guess: 0.55, slip: 0.15, weight: 0.25 }
// A long record says plenty about the traits, so past this point only a sample corrects them. That keeps opening quick.
const FULLY_WEIGHED_ANSWERS = 2500
const SAMPLING_STEP = 13
const LOOSEN_EVERY = 100
const LOOSEN_SHARE = 0.002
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

export const copyBeliefs = beliefs => ({ ...beliefs, memories: beliefs.memories.slice(), groups: beliefs.groups.slice(), subelements: beliefs.subelements.slice() })

// The odds that a question of this group was known before study, leaving its own answers aside.
export function topicOdds (pool, beliefs, group) {
  return Math.exp(beliefs.traits.means[KNOWLEDGE] + beliefs.subelements[pool.groups[group].subelement].lead + beliefs.groups[group].lead)
}

// A right first answer is weighed against the guess rate as it is estimated now, not as it was then.
export function knownChance (memory, traits, odds) {
  const known = odds * memory.knownRatio
  return known / (known + (memory.headStart === 1 ? traits.guess : 1))
}

// Adds `scale` times the slope of the chance of a right answer to each trait's place in `slopes`.
export function addAnswerSlopes (slopes, memory, traits, day, known, recall, scale) {
  const span = 1 - traits.slip - traits.guess
  const unsure = (1 - known) * (1 - recall)
  const knowledgeSlope = scale * span * known * unsure
  addRecallSlopes(slopes, memory, day, scale * span * unsure * recall)
  slopes[GUESS] += traits.guessSlope * (scale * unsure - memory.headStart * knowledgeSlope / traits.guess)
  slopes[SLIP] -= scale * traits.slipSlope * (1 - unsure)
  slopes[KNOWLEDGE] += knowledgeSlope
}

function correctTopic (topic, slope, error, variance) {
  const gain = topic.variance * slope / variance
  return { lead: topic.lead + gain * error, variance: topic.variance * (1 - gain * slope) }
}

function correctCandidate (pool, beliefs, entry, { known, recall, error, noise }) {
  const { traits, groups, subelements } = beliefs
  const { subelement } = pool.groups[entry.group]
  const slopes = traits.means.map(() => 0)
  addAnswerSlopes(slopes, beliefs.memories[entry.index], traits, beliefs.clock.day, known, recall, 1)
  const slope = slopes[KNOWLEDGE]
  const variance = noise + slope * slope * (groups[entry.group].variance + subelements[subelement].variance)
  beliefs.traits = correctTraits(traits, slopes, error, variance)
  groups[entry.group] = correctTopic(groups[entry.group], slope, error, variance)
  subelements[subelement] = correctTopic(subelements[subelement], slope, error, variance)
  if (beliefs.answers % LOOSEN_EVERY === 0) beliefs.traits = loosenTraits(beliefs.traits, LOOSEN_SHARE)
}

// Someone who says "I don't know" instead of guessing has fewer lucky answers. An exam offers no such button.
function guessRate (beliefs, source) {
  const { guess } = beliefs.traits
  if (source === 'flash') return SELF_MARKED.guess
  if (source === 'exam') return guess
  return guess * beliefs.wrongGuesses / (beliefs.wrongGuesses + beliefs.skips * (1 - guess))
}

export function learnFromAttempt (pool, beliefs, entry, { correct, skipped, source, at }) {
  const { day } = beliefs.clock = advanceClock(beliefs.clock, at)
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
  if (beliefs.answers <= FULLY_WEIGHED_ANSWERS || beliefs.answers % SAMPLING_STEP === 0) {
    const known = knownChance(memory, traits, topicOdds(pool, beliefs, entry.group))
    const forecast = 1 - slip - (1 - slip - guess) * (1 - known) * (1 - recall)
    const noise = forecast * (1 - forecast) / (isGraded ? 1 : SELF_MARKED.weight)
    correctCandidate(pool, beliefs, entry, { known, recall, error: (isRight ? 1 : 0) - forecast, noise })
  }

  const ifRecalled = isRight ? 1 - slip : slip
  const ifStudied = recall * ifRecalled + (1 - recall) * (isRight ? guess : 1 - guess)
  const startsRight = memory === UNSEEN && isRight && isGraded
  const knownRatio = memory.knownRatio * ifRecalled / ifStudied * (startsRight ? traits.guess : 1)
  beliefs.memories[entry.index] = afterShowing(memory, day, recall, recall * ifRecalled / ifStudied, knownRatio, startsRight ? 1 : memory.headStart)
}

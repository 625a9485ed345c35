import { MEMORY } from './fitted.js'
import { EARLY_FADING, LATE_FADING, PRACTICE, RECALL, STREAK, SURPRISE } from './traits.js'

// A question was either known before study began, or is recalled from the times that its answer was shown.
// This is what its answers so far say about both. A memory is never changed, only replaced.
export const UNSEEN = {
  lastDay: 0,
  practice: 0, // times shown, where a repeat after a short gap counts for little
  logPractice: 0,
  streak: 0, // spaced recalls since the last lapse
  surprise: 0, // how much better than forecast its recent answers were
  provenGap: 0, // the gap that it has lately survived
  earlyDelay: 1,
  lateDelay: 1,
  headStart: 0, // 1 when its first answer was right
  knownRatio: 1 // how much likelier its answers are if it was known all along
}

const MOST_KNOWN_RATIO = 1000

// Forgetting has two stages. Both begin later for a question that has lasted before.
export const earlyFading = (memory, gap) => Math.log((gap + memory.earlyDelay) / (1 + memory.earlyDelay))
export const lateFading = (memory, gap) => Math.log(1 + gap / memory.lateDelay)

export function recallOn (memory, means, day) {
  if (memory === UNSEEN) return 0
  const gap = day - memory.lastDay
  const logOdds = means[RECALL] + means[EARLY_FADING] * earlyFading(memory, gap) + means[LATE_FADING] * lateFading(memory, gap) +
    means[PRACTICE] * memory.logPractice + means[STREAK] * memory.streak + means[SURPRISE] * memory.surprise
  return 1 / (1 + Math.exp(-logOdds))
}

// `recall` was the forecast, and `recalled` is the chance, given the answer, that it came from memory.
export function afterShowing (memory, day, recall, recalled, knownRatio, headStart) {
  const gap = memory === UNSEEN ? 0 : day - memory.lastDay
  const spacing = gap / (gap + MEMORY.spacedGap)
  const practice = memory === UNSEEN ? 1 : memory.practice + spacing + MEMORY.massedCredit * (1 - spacing)
  const streak = recalled * (memory.streak + spacing / (1 + memory.streak / MEMORY.streakSoft)) + (1 - recalled) * MEMORY.streakKept * memory.streak
  const provenGap = recalled * (gap > memory.provenGap ? gap : memory.provenGap) + (1 - recalled) * MEMORY.provenKept * (gap + memory.provenGap)
  return {
    lastDay: day,
    practice,
    logPractice: Math.log(practice),
    streak,
    surprise: MEMORY.surpriseKept * memory.surprise + recalled - recall,
    provenGap,
    earlyDelay: MEMORY.shortestGap + MEMORY.provenShare * provenGap,
    lateDelay: MEMORY.lateGap * (1 + MEMORY.streakDelay * streak * streak + MEMORY.practiceDelay * (practice - 1)),
    headStart,
    knownRatio: knownRatio < MOST_KNOWN_RATIO ? knownRatio : MOST_KNOWN_RATIO
  }
}

// The average memory after one more showing, for planning.
export function afterPlannedShowing (memory, means, day) {
  const recall = recallOn(memory, means, day)
  return afterShowing(memory, day, recall, recall, memory.knownRatio, memory.headStart)
}

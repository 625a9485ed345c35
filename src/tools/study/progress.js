import { sumOf } from '../collections.js'

const STREAK_TO_CLEAR = 2
export const NO_PROGRESS = { recorded: 0, byQuestion: {} }
const UNSEEN = { attempts: 0, correct: 0, streak: 0, isMissed: false }

// A question left blank in an exam is missed, but was not answered.
export function withAttempts (progress, attempts) {
  const byQuestion = { ...progress.byQuestion }
  for (const { questionId, correct, blank } of attempts) {
    const before = byQuestion[questionId] ?? UNSEEN
    const streak = correct ? before.streak + 1 : 0
    byQuestion[questionId] = {
      attempts: before.attempts + (blank ? 0 : 1),
      correct: before.correct + (correct ? 1 : 0),
      streak,
      isMissed: !correct || (before.isMissed && streak < STREAK_TO_CLEAR)
    }
  }
  return { recorded: progress.recorded + attempts.length, byQuestion }
}

export const standingOf = (progress, question) => progress.byQuestion[question.id] ?? UNSEEN

export const missedAmong = (progress, questions) => questions.filter(question => standingOf(progress, question).isMissed)

export function summarize (progress, questions) {
  const standings = questions.map(question => standingOf(progress, question))
  const attempts = sumOf(standings, standing => standing.attempts)
  const missed = standings.filter(standing => standing.isMissed).length
  return {
    total: questions.length,
    attempts,
    accuracy: attempts ? sumOf(standings, standing => standing.correct) / attempts : null,
    unseen: standings.filter(standing => standing.attempts === 0).length,
    right: standings.filter(standing => standing.attempts > 0 && !standing.isMissed).length,
    missed
  }
}

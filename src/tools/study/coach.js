import { learnFromAttempt, newBeliefs } from './coach/beliefs.js'
import { createChooser } from './coach/choice.js'
import { advanceClock, DAY_MS, localDayOf } from './coach/clock.js'
import { createDiary } from './coach/diary.js'
import { forecastGroups, passChanceIfOff, passChanceOf } from './coach/forecast.js'
import { dailyAnswers } from './coach/plan.js'
import { indexPool } from './coach/pool.js'

const ANSWERS_FOR_EVIDENCE = 40
const CARDS_PER_ANSWER = 4
const READY_CHANCE = 0.9
// "Ready" must hold even if the forecast is this many standard deviations too kind, and after a night's forgetting.
const READY_MARGIN = 1.5
const READY_LASTS_DAYS = 0.5
// With no date the plan aims at three weeks from the first answer, and from then on at a few days ahead.
const UNDATED = { days: 21, fewestDays: 5, mostAnswers: 100 }
const MOST_ANSWERS_A_DAY = 300
const BEST_GROUPS = 3

const answersUntilEvidence = ({ answers, gradedAnswers }) => Math.max(0, Math.ceil(ANSWERS_FOR_EVIDENCE - gradedAnswers - (answers - gradedAnswers) / CARDS_PER_ANSWER))
const studyDay = (beliefs, at) => advanceClock(beliefs.clock, at).day

// The method is in docs/coach.md. Times are epoch milliseconds.
export function createCoach ({ questions, passMark, examAt = null, attempts = [], random = Math.random }) {
  if (!questions?.length) throw new Error('The coach needs at least one question.')
  const pool = indexPool(questions)
  const beliefs = newBeliefs(pool)
  const diary = createDiary(beliefs)
  const chooser = createChooser(pool, beliefs, random)
  let target = null

  const isExamAhead = at => examAt !== null && examAt >= at
  const daysLeft = (at, held = beliefs) => isExamAhead(at) ? (examAt - at) / DAY_MS : Math.max(UNDATED.fewestDays, UNDATED.days - studyDay(held, at))
  const forecastAt = (at, daysLater = 0) => forecastGroups(pool, beliefs, studyDay(beliefs, at) + daysLater)

  function record (attempt) {
    const entry = pool.byId.get(attempt.questionId)
    if (!entry || !Number.isFinite(attempt.at)) return
    // Earlier days' answers can arrive late, from a backup or an exam that ran out overnight.
    if (attempt.at < target?.start) target = null
    diary.noteAttempt(attempt.at)
    learnFromAttempt(pool, beliefs, entry, attempt)
    chooser.noteAsked(entry)
  }

  function next (now, { group, exclude } = {}) {
    const { entries } = pool.groups.find(({ id }) => id === group) ?? pool
    return chooser.choose(entries, studyDay(beliefs, now), daysLeft(now), exclude)
  }

  // Worked out from the beliefs held at midnight, so that today's answers do not move it.
  function answersToday (now) {
    const { start } = localDayOf(now)
    if (target?.start !== start) {
      const morning = diary.morningOf(now)
      const answers = dailyAnswers(pool, morning, studyDay(morning, start), daysLeft(start, morning), passMark)
      target = { start, answers: Math.min(answers, isExamAhead(start) ? MOST_ANSWERS_A_DAY : UNDATED.mostAnswers) }
    }
    return target.answers
  }

  // A group's `pointsToGain` is the part of its one exam question that is expected to be lost.
  function outlook (now) {
    const hasEvidence = answersUntilEvidence(beliefs) === 0
    const today = forecastAt(now)
    const onDay = isExamAhead(now) ? forecastAt(now, daysLeft(now)) : null
    const chanceNow = passChanceOf(today, passMark)
    const isSafe = forecast => passChanceIfOff(forecast, passMark, -READY_MARGIN) >= READY_CHANCE
    return {
      hasEvidence,
      answersUntilEvidence: answersUntilEvidence(beliefs),
      chanceNow,
      likelyScore: today.groupMeans.reduce((sum, mean) => sum + mean),
      chanceOnDay: onDay && passChanceOf(onDay, passMark),
      ready: beliefs.gradedAnswers >= ANSWERS_FOR_EVIDENCE && chanceNow >= READY_CHANCE && isSafe(onDay ?? forecastAt(now, READY_LASTS_DAYS)),
      answersToday: answersToday(now),
      bestGroups: (onDay ?? today).groupMeans
        .map((mean, group) => ({ group: pool.groups[group].id, pointsToGain: 1 - mean }))
        .sort((a, b) => b.pointsToGain - a.pointsToGain)
        .slice(0, BEST_GROUPS)
    }
  }

  function history () {
    return diary.studyDays().map(evening => ({
      at: evening.clock.at,
      chance: answersUntilEvidence(evening) > 0 ? null : passChanceOf(forecastGroups(pool, evening, evening.clock.day), passMark)
    }))
  }

  attempts.forEach(record)
  return { next, record, passChance: at => passChanceOf(forecastAt(at), passMark), outlook, history }
}

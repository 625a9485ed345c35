import fc from 'fast-check'
import { seededRandom } from '../random.js'
import { createCoach } from './coach.js'
import { DAY_MS } from './coach/clock.js'
import { chanceOfPassing } from './coach/forecast.js'

const START = new Date(2027, 0, 4, 9).getTime()
const ANSWER_MS = 15000
const onDay = day => START + day * DAY_MS

const makeGroup = (group, size) => Array.from({ length: size }, (_, place) => ({ id: group + String(place + 1).padStart(2, '0'), group, subelement: group.slice(0, 2) }))
const questions = [...'1234567'].flatMap(subelement => [...'ABCDE'].flatMap(letter => makeGroup(`T${subelement}${letter}`, 11)))

const open = options => createCoach({ questions, passMark: 26, examAt: onDay(14), attempts: [], random: seededRandom(1), ...options })

function drill (coach, count, from, isRight, extra) {
  return Array.from({ length: count }, (_, asked) => {
    const at = from + asked * ANSWER_MS
    const questionId = coach.next(at)
    const attempt = { questionId, correct: isRight(questionId), source: 'drill', at, ...extra }
    coach.record(attempt)
    return attempt
  })
}

function rightBy (chance) {
  const random = seededRandom(7)
  return () => random() < chance
}

// Gets half of the new questions right, and any that was shown before.
function quickLearner () {
  const isKnown = rightBy(0.5)
  const shown = new Set()
  return id => shown.has(id) || (shown.add(id) && isKnown())
}

function studyDays (coach, days, perDay, isRight) {
  return Array.from({ length: days }, (_, day) => drill(coach, perDay, onDay(day), isRight)).flat()
}

describe('the pass chance', () => {
  it('follows exactly from the group means', () => {
    expect(chanceOfPassing(new Array(35).fill(0.7), 26)).toBeCloseTo(0.3646, 4)
    expect(chanceOfPassing([0.5, 0.2, 0.9], 2)).toBeCloseTo(0.55, 12)
    expect(chanceOfPassing([1, 1], 3)).toBe(0)
  })

  it('is held back until there is evidence, and a card counts for a quarter of an answer', () => {
    const coach = open()
    expect(coach.outlook(START)).toMatchObject({ hasEvidence: false, answersUntilEvidence: 40, ready: false })
    drill(coach, 40, START, () => true, { source: 'flash' })
    expect(coach.outlook(START)).toMatchObject({ hasEvidence: false, answersUntilEvidence: 30 })
    drill(coach, 30, onDay(0.1), () => true, { source: 'anything else' })
    expect(coach.outlook(onDay(0.2))).toMatchObject({ hasEvidence: true, answersUntilEvidence: 0 })
  })

  it('calls an expert ready after a few rounds, and never certain', () => {
    const coach = open()
    drill(coach, 60, START, () => true)
    expect(coach.outlook(onDay(0.1)).ready).toBe(true)
    drill(coach, 3000, onDay(1), () => true)
    expect(coach.passChance(onDay(1.6))).toBe(0.99)
  })

  it.each([[0.25, 0.01], [0.5, 0.1], [0.7, 0.7]])('is not fooled by someone who stays at %p right', (accuracy, mostChance) => {
    const coach = open()
    studyDays(coach, 13, 100, rightBy(accuracy))
    const outlook = coach.outlook(onDay(13))
    expect(outlook.chanceNow).toBeLessThan(mostChance)
    expect(outlook.ready).toBe(false)
  })

  it('trusts self-marked cards less, and never says ready on cards alone', () => {
    const [graded, marked] = [open(), open()]
    drill(graded, 40, START, () => true)
    drill(marked, 40, START, () => true, { source: 'flash' })
    expect(marked.passChance(onDay(1))).toBeLessThan(graded.passChance(onDay(1)) - 0.2)
    drill(marked, 800, onDay(1), () => true, { source: 'flash' })
    expect(marked.outlook(onDay(1.2)).ready).toBe(false)
  })

  it('credits the right answers of someone who says "I don\'t know" instead of guessing', () => {
    const attempts = drill(open(), 150, START, rightBy(0.6))
    const skipping = attempts.map(attempt => ({ ...attempt, skipped: !attempt.correct }))
    expect(open({ attempts: skipping }).passChance(onDay(2))).toBeGreaterThan(open({ attempts }).passChance(onDay(2)) + 0.05)
  })

  it('falls over a break', () => {
    const coach = open({ examAt: onDay(40) })
    studyDays(coach, 5, 100, quickLearner())
    const { chanceNow, chanceOnDay } = coach.outlook(onDay(5))
    expect(chanceOnDay).toBeLessThan(chanceNow - 0.05)
    expect(coach.passChance(onDay(40))).toBeCloseTo(chanceOnDay, 9)
  })
})

describe('the next question', () => {
  it('moves past a topic that is already known, and names the weak ones', () => {
    const coach = open()
    const isRight = rightBy(0.35)
    const asked = studyDays(coach, 3, 100, id => id.startsWith('T3') || isRight())
    expect(asked.filter(({ questionId }) => questionId.startsWith('T3')).length).toBeLessThan(300 / 7 / 2)
    const { bestGroups } = coach.outlook(onDay(3))
    expect(bestGroups.filter(({ group, pointsToGain }) => !group.startsWith('T3') && pointsToGain > 0.4 && pointsToGain < 1)).toHaveLength(3)
  })

  it('comes first from a small group, where it is worth more', () => {
    expect(open({ questions: [...makeGroup('T1A', 14), ...makeGroup('T1B', 6)], passMark: 2 }).next(START)).toMatch(/^T1B/)
  })

  it('keeps to a group and outside the excluded set while it can', () => {
    const coach = open()
    const exclude = new Set()
    for (let asked = 0; asked < 11; asked++) exclude.add(coach.next(START, { group: 'T5B', exclude }))
    expect([...exclude].sort()).toEqual(makeGroup('T5B', 11).map(({ id }) => id))
    expect(coach.next(START, { group: 'T5B', exclude })).toMatch(/^T5B/)
    expect(coach.next(START, { group: 'no such group' })).toMatch(/^T/)
  })

  it('is not one that was just asked, even in a tiny pool', () => {
    const asked = drill(open({ questions: makeGroup('T1A', 3), passMark: 1 }), 9, START, () => false).map(({ questionId }) => questionId)
    expect(new Set(asked.slice(0, 3)).size).toBe(3)
    expect(asked.slice(3)).toEqual(asked.slice(0, 6))
  })
})

describe('the daily target', () => {
  it('holds still through the local day, also when the app is reopened', () => {
    const coach = open()
    const learner = quickLearner()
    const attempts = studyDays(coach, 3, 40, learner)
    const { answersToday } = coach.outlook(new Date(2027, 0, 7, 0, 5).getTime())
    attempts.push(...drill(coach, 200, onDay(3), learner))
    const lateEvening = new Date(2027, 0, 7, 23, 55).getTime()
    expect(coach.outlook(lateEvening).answersToday).toBe(answersToday)
    expect(open({ attempts }).outlook(lateEvening).answersToday).toBe(answersToday)
    const restored = open({ attempts: [] })
    restored.outlook(lateEvening)
    attempts.forEach(restored.record)
    expect(restored.outlook(lateEvening).answersToday).toBe(answersToday)
    expect(coach.outlook(onDay(4)).answersToday).toBeLessThan(answersToday)
  })

  it('is higher for a nearer exam, and takes a past date as none', () => {
    const target = examAt => open({ examAt }).outlook(START).answersToday
    expect(target(onDay(5))).toBeGreaterThan(2 * target(onDay(30)))
    expect(open({ examAt: onDay(-3) }).outlook(START)).toEqual({ ...open({ examAt: null }).outlook(START), chanceOnDay: null })
  })
})

describe('the record', () => {
  it('gives the same beliefs on reopening, whatever was asked of the coach in between', () => {
    const coach = open()
    const attempts = studyDays(coach, 40, 90, rightBy(0.75))
    const stranger = { questionId: 'X9Z99', correct: true, source: 'drill', at: onDay(900) }
    const reopened = open({ attempts: [stranger, ...attempts] })
    expect(reopened.outlook(onDay(40))).toEqual(coach.outlook(onDay(40)))
    expect(reopened.history()).toEqual(coach.history())
  })

  it('takes no break from a clock that is set back and then put right', () => {
    const attempts = studyDays(open(), 4, 80, quickLearner())
    const setBack = attempts.map((attempt, place) => place >= 100 && place < 120 ? { ...attempt, at: attempt.at - 365 * DAY_MS } : attempt)
    const chance = open({ attempts }).passChance(onDay(4))
    expect(open({ attempts: setBack }).passChance(onDay(4))).toBeCloseTo(chance, 2)
    expect(open({ attempts }).passChance(onDay(-50))).toBe(open({ attempts }).passChance(attempts.at(-1).at))
  })

  it('is charted by the end of each study day, as the chance stood then', () => {
    expect(open().history()).toEqual([])
    const attempts = studyDays(open(), 3, 25, rightBy(0.8))
    const pointAfter = count => ({ at: attempts[count - 1].at, chance: open({ attempts: attempts.slice(0, count) }).passChance(attempts[count - 1].at) })
    expect(open({ attempts }).history()).toEqual([{ ...pointAfter(25), chance: null }, pointAfter(50), pointAfter(75)])
  })

  it('is charted in at most 40 points from the first day to the last', () => {
    const coach = open({ examAt: null })
    const attempts = studyDays(coach, 200, 1, () => true)
    const times = coach.history().map(({ at }) => at)
    expect(times.length).toBeGreaterThanOrEqual(20)
    expect(times.length).toBeLessThanOrEqual(40)
    expect([times[0], times.at(-1)]).toEqual([START, attempts.at(-1).at])
  })

  it('gives sound figures for any attempts at any times', () => {
    const time = fc.oneof(fc.integer({ min: -400, max: 400 }).map(onDay), fc.integer({ min: 0, max: 99 }).map(count => START + count * ANSWER_MS))
    const attempt = fc.record({
      questionId: fc.constantFrom(...questions.slice(0, 30).map(({ id }) => id)),
      correct: fc.boolean(),
      skipped: fc.boolean(),
      source: fc.constantFrom('flash', 'exam', 'drill'),
      at: time
    })
    fc.assert(fc.property(fc.array(attempt, { maxLength: 200, size: 'max' }), fc.option(time), time, (attempts, examAt, now) => {
      const coach = open({ attempts, examAt })
      const { chanceNow, answersToday } = coach.outlook(now)
      expect(chanceNow).toBeGreaterThanOrEqual(0)
      expect(chanceNow).toBeLessThan(1)
      expect(answersToday).toBeGreaterThanOrEqual(10)
      expect(answersToday).toBeLessThanOrEqual(300)
      expect(questions.map(({ id }) => id)).toContain(coach.next(now))
      const times = coach.history().map(({ at }) => at)
      expect(times).toEqual([...new Set(times)].sort((a, b) => a - b))
    }), { numRuns: 40 })
  })

  it('needs a pool', () => {
    expect(() => open({ questions: [] })).toThrow('at least one question')
  })
})

import { copyBeliefs } from './beliefs.js'
import { localDayOf } from './clock.js'

const MOST_POINTS = 40

// Keeps the beliefs as they stood at the end of study days: the latest, and an evenly thinned set for the chart.
export function createDiary (beliefs) {
  let today = { start: 0, end: 0 }
  let thisMorning = null
  let evenings = []
  let dayCount = 0
  let step = 1

  const isToday = at => at >= today.start && at < today.end

  return {
    // To be called before the attempt changes the beliefs.
    noteAttempt (at) {
      if (isToday(at)) return
      today = localDayOf(at)
      thisMorning = copyBeliefs(beliefs)
      if (beliefs.answers > 0 && dayCount++ % step === 0) evenings.push(thisMorning)
      if (evenings.length >= MOST_POINTS) {
        evenings = evenings.filter((_, place) => place % 2 === 0)
        step *= 2
      }
    },

    morningOf: at => isToday(at) ? thisMorning : beliefs,

    // Oldest first. A day that a clock set back has put in the future of a later one is left out.
    studyDays () {
      if (beliefs.answers === 0) return []
      return evenings.reduceRight((later, evening) => evening.clock.at < localDayOf(later[0].clock.at).start ? [evening, ...later] : later, [beliefs])
    }
  }
}

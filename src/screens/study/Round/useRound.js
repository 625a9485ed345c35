import { useState } from 'react'
import { useDispatch, useStore } from 'react-redux'
import { coachFor, recordAnswer, selectProgress } from '../../../store/study'
import { shuffled } from '../../../tools/random'
import { choiceOrder } from '../../../tools/study/exam'
import { missedAmong, standingOf } from '../../../tools/study/progress'
import { useStudy } from '../components/StudyScope'
import { useOneAtATime } from '../components/useOneAtATime'

const ROUND_LENGTH = 10

// A round of the coach's choices, from the whole pool or one `group`, or of `missed` questions.
// A turn is { question, order }, and once answered { picked, correct } too; `picked` is null for "I don't know".
export function useRound ({ group, missed }) {
  const dispatch = useDispatch()
  const store = useStore()
  const save = useOneAtATime()
  const { edition, pool } = useStudy()

  function withNextTurn ({ queue, length, turns }) {
    const exclude = new Set(turns.map(turn => turn.question.id))
    const question = queue?.[turns.length] ?? pool.questionsById.get(dispatch(coachFor(edition)).next(Date.now(), { group, exclude }))
    return { queue, length, turns: [...turns, { question, order: choiceOrder(question, Math.random) }] }
  }

  function begin () {
    const progress = selectProgress(store.getState(), edition)
    const streakOf = question => standingOf(progress, question).streak
    const queue = missed && shuffled(missedAmong(progress, pool.questions), Math.random).sort((a, b) => streakOf(a) - streakOf(b))
    const length = Math.min(ROUND_LENGTH, (queue || pool.groupsById.get(group)?.questions || pool.questions).length)
    return length > 0 ? withNextTurn({ queue, length, turns: [] }) : { length, turns: [], isOver: true }
  }

  const [round, setRound] = useState(begin)
  const turn = round.turns[round.turns.length - 1]

  return {
    ...round,
    turn,
    answer: picked => save(async () => {
      const correct = picked === turn.question.correctIndex
      await dispatch(recordAnswer(edition, { questionId: turn.question.id, correct, source: 'drill', skipped: picked === null }))
      setRound({ ...round, turns: [...round.turns.slice(0, -1), { ...turn, picked, correct }] })
    }),
    advance: () => setRound(round.turns.length < round.length ? withNextTurn(round) : { ...round, isOver: true }),
    restart: () => setRound(begin())
  }
}

import { useEffect } from 'react'
import { useDispatch } from 'react-redux'
import { finishExam } from '../../../store/study'
import { isOverdue } from '../../../tools/study/exam'
import { useFeedback } from '../../../ui'
import { useStudy } from './StudyScope'

// Grades an exam whose time is up. If that cannot be saved, the next tick tries again.
export function useExpiry (exam, now) {
  const dispatch = useDispatch()
  const { tryTo } = useFeedback()
  const { edition } = useStudy()
  useEffect(() => {
    if (exam && isOverdue(exam, now)) tryTo(() => dispatch(finishExam(edition, exam.id)))
  }, [dispatch, tryTo, edition, exam, now])
}

import { useSelector } from 'react-redux'
import { selectExams } from '../../../store/study'
import { studyScreen, useStudy } from '../components/StudyScope'
import { Results } from './components/Results'
import { Sitting } from './components/Sitting'

export default studyScreen(function ExamScreen ({ route }) {
  const { edition } = useStudy()
  const exam = useSelector(state => selectExams(state, edition).find(({ id }) => id === route.params.id))
  if (!exam) return null
  return exam.state === 'inProgress' ? <Sitting exam={exam} /> : <Results exam={exam} />
})

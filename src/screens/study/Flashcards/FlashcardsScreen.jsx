import { useState } from 'react'
import { ChoiceChips, Stack, useContentInsets } from '../../../ui'
import { studyScreen, useStudy } from '../components/StudyScope'
import { Deck } from './components/Deck'

export default studyScreen(function FlashcardsScreen ({ route }) {
  const { pool } = useStudy()
  const { paddingLeft, paddingRight } = useContentInsets()
  const [filter, setFilter] = useState(route.params?.filter ?? 'all')
  const [shuffles, setShuffles] = useState(0)
  const filters = [
    { value: 'all', label: 'All' },
    { value: 'missed', label: 'Missed' },
    { value: 'bookmarked', label: 'Bookmarked' },
    ...pool.subelements.map(({ id, title }) => ({ value: id, label: `${id} ${title}` }))
  ]
  return (
    <>
      <Stack style={{ paddingLeft: paddingLeft + 16, paddingRight, paddingTop: 4 }}>
        <ChoiceChips scroll label="Cards" options={filters} value={filter} onChange={setFilter} />
      </Stack>
      <Deck key={`${filter}/${shuffles}`} filter={filter} onRestart={() => setShuffles(shuffles + 1)} />
    </>
  )
})

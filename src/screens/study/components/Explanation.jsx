import { useNavigation } from '@react-navigation/native'
import { explanationOf, primerOf } from '../../../store/study'
import { linksFor } from '../../../tools/study/links'
import { Chip, Inline, Panel, Text } from '../../../ui'
import { useStudy } from './StudyScope'

export const MODEL_WRITTEN = 'Model-written, not the NCVEC’s'

export function Explanation ({ question }) {
  const navigation = useNavigation()
  const group = useStudy().pool.groupsById.get(question.group)
  const explanation = explanationOf(question)
  const links = linksFor(question, explanation)
  if (primerOf(group)) links.push({ label: `${group.id} primer`, icon: 'lightbulb-outline', route: 'Group', params: { id: group.id } })
  if (!explanation && links.length === 0) return null
  return (
    <Panel gap={0.75}>
      {explanation && <Text>{explanation.text}</Text>}
      <Inline style={{ rowGap: 0 }}>
        {links.map(({ label, icon, route, params }) => <Chip key={label} role="button" label={label} icon={icon} onPress={() => navigation.push(route, params)} />)}
      </Inline>
      {explanation && <Text variant="bodySmall" muted>{MODEL_WRITTEN}</Text>}
    </Panel>
  )
}

import { useNavigation } from '@react-navigation/native'
import { formatCount } from '../../../../tools/format'
import { Icon, Inline, Row, Section, Text } from '../../../../ui'

// A subelement's heading, or one of its groups.
export function OutlineItem ({ item: { id, title, groups, questions } }) {
  const navigation = useNavigation()
  if (groups) return <Section flush title={`${id} · ${title}`} />
  return (
    <Row right={<Icon name="chevron-right" />} onPress={() => navigation.navigate('Group', { id })}>
      <Inline>
        <Text variant="monoBold" color="primary">{id}</Text>
        <Text variant="bodySmall" muted>{formatCount(questions.length, 'question')}</Text>
      </Inline>
      <Text variant="bodyMedium" numberOfLines={3}>{title}</Text>
    </Row>
  )
}

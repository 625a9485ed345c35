import { usePlans } from '../../../../store/emergency'
import { formatCount } from '../../../../tools/format'
import { EmptyState, Icon, ListScreen, Row, WhenReady } from '../../../../ui'

export default function FrequencyPlansScreen ({ navigation }) {
  const { records, ...status } = usePlans()
  return (
    <WhenReady status={status}>
      <ListScreen
        data={records}
        add={{ label: 'Add a plan', onPress: () => navigation.navigate('PlanEditor') }}
        empty={<EmptyState icon="playlist-edit" title="No plans yet" message="Tap + to list the frequencies that your group or family will use." />}
        renderItem={({ item: { id, name, entries } }) => (
          <Row title={name} description={formatCount(entries.length, 'frequency', 'frequencies')} right={<Icon name="chevron-right" />} onPress={() => navigation.navigate('FrequencyPlan', { id })} />
        )}
      />
    </WhenReady>
  )
}

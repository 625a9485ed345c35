import ICS_FORMS from '../../../../data/icsForms.json'
import { useContacts, usePlans } from '../../../../store/emergency'
import { useSavedRepeaters } from '../../../../store/savedRepeaters'
import { formatCount } from '../../../../tools/format'
import { Icon, Row, Screen, Section } from '../../../../ui'

function tally ({ ready, error, records }, noun) {
  if (!ready) return error ? 'Did not open' : 'Loading…'
  return records.length === 0 ? 'None yet' : formatCount(records.length, noun)
}

export default function EmergencyHubScreen ({ navigation }) {
  const lists = [
    { route: 'FrequencyPlans', icon: 'playlist-edit', title: 'Frequency plans', description: tally(usePlans(), 'plan') },
    { route: 'SavedRepeaters', icon: 'radio-tower', title: 'Saved repeaters', description: tally(useSavedRepeaters(), 'repeater') },
    { route: 'EmergencyContacts', icon: 'account-multiple-outline', title: 'Contacts', description: tally(useContacts(), 'contact') }
  ]
  const chevron = <Icon name="chevron-right" />
  return (
    <Screen flush>
      <Section flush title="Kept on this phone">
        {lists.map(({ route, ...row }) => <Row key={route} {...row} right={chevron} onPress={() => navigation.navigate(route)} />)}
      </Section>
      <Section flush title="ICS forms reference">
        {ICS_FORMS.map(({ id, title }) => <Row key={id} title={`ICS ${id}`} description={title} right={chevron} onPress={() => navigation.navigate('IcsForm', { id })} />)}
      </Section>
    </Screen>
  )
}

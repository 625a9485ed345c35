import { useNavigation } from '@react-navigation/native'
import { bandName } from '../../../../../tools/bands/chart'
import { callingFrequenciesOf } from '../../../../../tools/bands/customs'
import { formatMHz } from '../../../../../tools/format'
import { Button, Inline, Row, Section, Stack, Text } from '../../../../../ui'
import { PrivilegeBadge } from '../../../../../ui/radio/PrivilegeBadge'
import { RepeaterRow } from '../../components/RepeaterRow'

const SIMPLEX = ['2m', '70cm', '1.25m', '6m'].flatMap(callingFrequenciesOf).filter(({ mode, listenOnly }) => mode === 'FM' && !listenOnly)
// No repeater this far off can be worked, so simplex is the better offer.
const OUT_OF_REACH_KM = 160

export function NothingFound ({ found: { beyond, hidden, everywhere }, text, center, onOpen }) {
  const navigation = useNavigation()
  const reason = hidden > 0 ? 'The filters hide every match.' : text ? `Nothing matches “${text}”${everywhere ? '' : ' within this radius'}.` : 'None is listed within this radius.'
  const isWithinReach = beyond[0]?.km < OUT_OF_REACH_KM
  const nearest = beyond.length > 0 && (
    <Section flush title="Nearest beyond the radius">
      {beyond.map(entry => <RepeaterRow key={entry.repeater.id} entry={entry} from={center} onPress={onOpen} />)}
    </Section>
  )
  return (
    <>
      <Stack padded><Text variant="bodyMedium" muted>{reason}</Text></Stack>
      {isWithinReach && nearest}
      <Section flush title="Call on simplex">
        {SIMPLEX.map(({ mhz, band }) => (
          <Row key={mhz}>
            <Inline spread>
              <Text variant="monoBold">{formatMHz(mhz)}</Text>
              <PrivilegeBadge mhz={mhz} mode="FM" point={center} />
            </Inline>
            <Text variant="bodySmall" muted>{bandName(band)} FM calling, no offset, no tone</Text>
          </Row>
        ))}
      </Section>
      {!isWithinReach && nearest}
      <Stack padded><Button kind="text" icon="plus" label="Add a repeater that you know" onPress={() => navigation.navigate('RepeaterEditor')} /></Stack>
    </>
  )
}

import { useNavigation } from '@react-navigation/native'
import { spotFilterChoices } from '../../../../tools/live/tailoring'
import { Chip, ChoiceChips, Inline, Notice, Stack, Text } from '../../../../ui'
import { useStation } from '../../../../ui/radio/useStation'

const optionsOf = (values, anyLabel) => [{ value: '', label: anyLabel }, ...values.map(value => ({ value, label: value }))]

export function SpotFilters ({ spots, filters, onChange, summary }) {
  const navigation = useNavigation()
  const { licenseClass } = useStation()
  const { bands, modes } = spotFilterChoices(spots, filters)
  const filter = name => ({ value: filters[name], onChange: value => onChange({ ...filters, [name]: value }) })
  return (
    <Stack gap={0}>
      <ChoiceChips scroll label="Band" options={optionsOf(bands, 'All bands')} {...filter('band')} />
      <ChoiceChips scroll label="Mode" options={optionsOf(modes, 'All modes')} {...filter('mode')} />
      <Inline spread>
        <Chip label="I can work it" selected={filters.workableOnly} onPress={() => onChange({ ...filters, workableOnly: !filters.workableOnly })} />
        <Text variant="bodyMedium" muted>{summary}</Text>
      </Inline>
      {filters.workableOnly && licenseClass === 'none' && (
        <Notice action={{ label: 'Settings', onPress: () => navigation.navigate('Settings') }}>Set your license class to see what you can work.</Notice>
      )}
    </Stack>
  )
}

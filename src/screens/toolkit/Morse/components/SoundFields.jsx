import { NumberField, Section, Text } from '../../../../ui'

export function SoundFields ({ form }) {
  return (
    <Section title="Speed and tone">
      <NumberField label="Character speed" unit="WPM" {...form.field('morseCharWpm')} />
      <NumberField label="Effective speed" unit="WPM" hint="A lower effective speed widens only the gaps (Farnsworth timing)." {...form.field('morseEffWpm')} />
      <NumberField label="Tone" unit="Hz" {...form.field('toneHz')} />
      <Text variant="bodySmall" muted>These start from your defaults in Settings.</Text>
    </Section>
  )
}

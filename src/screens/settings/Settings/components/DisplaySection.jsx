import { useDispatch, useSelector } from 'react-redux'
import { saveSettings, selectSettings } from '../../../../store/settings'
import { ChoiceChips, Section, useFeedback } from '../../../../ui'

const UNITS = [{ value: 'mi', label: 'Miles' }, { value: 'km', label: 'Kilometers' }]
const THEMES = [{ value: 'system', label: 'Automatic' }, { value: 'light', label: 'Light' }, { value: 'dark', label: 'Dark' }]

// These apply as they are tapped, so that the user sees the theme.
export function DisplaySection () {
  const dispatch = useDispatch()
  const { tryTo } = useFeedback()
  const settings = useSelector(selectSettings)
  const setting = name => ({ value: settings[name], onChange: value => tryTo(() => dispatch(saveSettings({ [name]: value }))) })
  return (
    <Section title="Display">
      <ChoiceChips label="Distances" options={UNITS} {...setting('distanceUnit')} />
      <ChoiceChips label="Theme" options={THEMES} {...setting('theme')} />
    </Section>
  )
}

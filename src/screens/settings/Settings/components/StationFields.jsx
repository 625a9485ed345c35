import { CLASS_NAMES, LICENSE_CLASSES } from '../../../../tools/classes'
import { gridAt } from '../../../../tools/geo/grid'
import { CallField, ChoiceChips, GpsButton, GridField } from '../../../../ui'
import { OwnCallLookup } from './OwnCallLookup'

const CLASS_OPTIONS = LICENSE_CLASSES.map(value => ({ value, label: value === 'none' ? 'None yet' : CLASS_NAMES[value] }))

export function StationFields ({ form }) {
  return (
    <>
      <ChoiceChips label="License you hold" options={CLASS_OPTIONS} {...form.field('licenseClass')} />
      <CallField hint="Leave it empty until you have one." {...form.field('callsign')} />
      <OwnCallLookup form={form} />
      <GridField label="Home grid" hint="The map square you live in, like FN31PR. It stays on this phone." {...form.field('homeGrid')} />
      <GpsButton onLocated={point => form.set({ homeGrid: gridAt(point) })} />
    </>
  )
}

import { formatCount, formatLocalTime, formatNumber } from '../../../../tools/format'
import { Notice, Row, Stack, Text } from '../../../../ui'

const SETTING_NAMES = {
  callsign: 'callsign',
  licenseClass: 'license class',
  homeGrid: 'home grid',
  activePool: 'study pool',
  examDays: 'exam date',
  distanceUnit: 'distances',
  theme: 'theme',
  ...Object.fromEntries(['morseCharWpm', 'morseEffWpm', 'toneHz', 'morseLesson'].map(name => [name, 'Morse trainer']))
}

const CHANGES = { icon: 'plus-circle-outline', iconColor: 'allowed' }
const STAYS = { icon: 'check', iconColor: 'onSurfaceVariant' }

const describeCounts = ({ added, newer, kept }) => [[added, 'new'], [newer, 'newer in the backup'], [kept, 'already here']]
  .filter(([count]) => count > 0)
  .map(([count, words]) => `${formatNumber(count)} ${words}`)
  .join(' · ')

export function RestorePreview ({ name, backup, plan }) {
  const filled = [...new Set(Object.keys(plan.settings).map(setting => SETTING_NAMES[setting]))]
  return (
    <>
      <Stack padded gap={0.5} style={{ paddingTop: 16 }}>
        <Text role="heading" variant="titleLarge">Saved {formatLocalTime(backup.createdAt)}</Text>
        <Text variant="bodyMedium" muted>{[backup.settings.callsign, name].filter(Boolean).join(' · ')}</Text>
      </Stack>
      <Stack padded>
        {plan.changesNothing
          ? <Notice tone="good">This phone already has everything in this backup.</Notice>
          : <Notice>Where both have an entry, the one edited last is kept. Anything that you deleted since this backup comes back.</Notice>}
      </Stack>
      {plan.counts.map(counts => <Row key={counts.label} {...counts.added + counts.newer > 0 ? CHANGES : STAYS} title={counts.label} description={describeCounts(counts)} />)}
      <Row {...filled.length > 0 ? CHANGES : STAYS} title="Settings" description={filled.length > 0 ? `Fills in ${filled.join(', ')}` : 'Stay as they are'} />
      {plan.setAside.length > 0 && (
        <Row icon="archive-alert-outline" iconColor="tertiary" title="Damaged data" description={`${formatCount(plan.setAside.length, 'part')} that the other phone could not read, kept but not shown`} />
      )}
    </>
  )
}

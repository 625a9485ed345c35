import { isListenOnly } from '../../../../../tools/emergency/plans'
import { Inline, Tag } from '../../../../../ui'
import { PrivilegeBadge } from '../../../../../ui/radio/PrivilegeBadge'

export function EntryBadges ({ entry }) {
  return (
    <Inline>
      {isListenOnly(entry) && <Tag tone="caution" label="Listen only" />}
      <PrivilegeBadge plain mhz={entry.freqMHz} mode={entry.mode} />
    </Inline>
  )
}

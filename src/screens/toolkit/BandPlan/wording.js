import { formatEdge } from '../../../tools/bands/plan'
import { CLASS_NAMES } from '../../../tools/classes'

export const LANE_NAMES = { CW: 'CW', data: 'Data', phone: 'Phone' }
export const STATE_ICONS = { yours: 'check-bold', added: 'plus-thick', locked: 'lock-outline' }

export const formatRange = ({ lowMHz, highMHz }) => `${formatEdge(lowMHz)}–${formatEdge(highMHz)}`

// A readout row's verdict, which in a preview is not the user's own.
export function verdictWords ({ state, verdict }, { shownClass }) {
  if (state === 'added') return verdict.label.replace('Yours', `With ${CLASS_NAMES[shownClass]}`)
  if (verdict.status === 'noClass') return verdict.needs ? `Needs ${CLASS_NAMES[verdict.needs]}` : 'Not here'
  return verdict.label
}

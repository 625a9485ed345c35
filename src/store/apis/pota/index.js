import { readSpots } from '../../../tools/live/spots'
import { requestText } from '../request'

export const pota = {
  source: 'pota.app',
  credit: 'Spots: Parks on the Air, pota.app',
  freshForMs: 60 * 1000,
  load: async (_query, { signal }) => readSpots(await requestText('https://api.pota.app/spot/activator', { signal }))
}

import { readSolar } from '../../../tools/live/solar'
import { requestText } from '../request'

export const hamqsl = {
  source: 'hamqsl.com',
  credit: 'Solar data: Paul Herrman N0NBH, hamqsl.com',
  freshForMs: 60 * 60 * 1000,
  load: async (_query, { signal }) => readSolar(await requestText('https://www.hamqsl.com/solarxml.php', { signal }))
}

import { REPEATER_ROUTES } from './repeaters/routes'

export const LIVE_ROUTES = [
  ...REPEATER_ROUTES
]

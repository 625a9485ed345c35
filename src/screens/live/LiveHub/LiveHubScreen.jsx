import { RouteMenu, Screen } from '../../../ui'
import { LIVE_ROUTES } from '../routes'

export default function LiveHubScreen () {
  return <Screen flush><RouteMenu routes={LIVE_ROUTES} /></Screen>
}

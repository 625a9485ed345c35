import { RouteMenu, Screen } from '../../../ui'
import { TOOLKIT_ROUTES } from '../routes'

export default function ToolkitHubScreen () {
  return <Screen flush><RouteMenu routes={TOOLKIT_ROUTES} /></Screen>
}

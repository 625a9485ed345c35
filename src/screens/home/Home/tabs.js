export const TABS = [
  { name: 'Toolkit', icon: 'toolbox-outline', load: () => require('../../toolkit/ToolkitHub/ToolkitHubScreen') },
  { name: 'Live', icon: 'access-point', load: () => require('../../live/LiveHub/LiveHubScreen') }
]

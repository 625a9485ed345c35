export const TABS = [
  { name: 'Toolkit', icon: 'toolbox-outline', load: () => require('../../toolkit/ToolkitHub/ToolkitHubScreen') },
  { name: 'Reference', icon: 'book-open-variant', load: () => require('../../reference/Reference/ReferenceScreen') },
  { name: 'Live', icon: 'access-point', load: () => require('../../live/LiveHub/LiveHubScreen') }
]

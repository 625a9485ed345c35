export const TABS = [
  { name: 'Study', icon: 'school-outline', load: () => require('../../study/StudyHub/StudyHubScreen') },
  { name: 'Toolkit', icon: 'toolbox-outline', load: () => require('../../toolkit/ToolkitHub/ToolkitHubScreen') },
  { name: 'Log', icon: 'notebook-outline', load: () => require('../../log/Logbook/LogbookScreen') },
  { name: 'Reference', icon: 'book-open-variant', load: () => require('../../reference/Reference/ReferenceScreen') },
  { name: 'Live', icon: 'access-point', load: () => require('../../live/LiveHub/LiveHubScreen') }
]

export const LOG_ROUTES = [
  { name: 'QsoEditor', title: 'Contact', load: () => require('./QsoEditor/QsoEditorScreen') }
]

export const SETTINGS_ROUTES = [
  { name: 'Welcome', title: 'Welcome', load: () => require('./Settings/WelcomeScreen') },
  { name: 'Settings', title: 'Settings', load: () => require('./Settings/SettingsScreen') }
]

export const SETTINGS_ROUTES = [
  { name: 'Welcome', title: 'Welcome', load: () => require('./Settings/WelcomeScreen') },
  { name: 'Backup', title: 'Backup', load: () => require('./Backup/BackupScreen') },
  { name: 'About', title: 'About', load: () => require('./About/AboutScreen') },
  { name: 'Settings', title: 'Settings', load: () => require('./Settings/SettingsScreen') }
]

export * from './actions/saveSettings'
export * from './settingsSlice'

export { createDatabase } from './database'
export { cacheStorage, userStorage } from './databases'
export { DAMAGED_PREFIX, keysUnder, parseOrNull, readRows } from './rows'
export { createSettingsStorage } from './settingsStorage'

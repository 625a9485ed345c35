import { configureStore } from '@reduxjs/toolkit'
import { createMigrate, persistReducer, persistStore } from 'redux-persist'
import { recordsReducer, tableOpened, tablesChanged } from './records'
import { repeaterSearchReducer } from './repeaters/repeatersSlice'
import { SETTINGS_VERSION, settingsReducer } from './settings'
import { createDatabase, createSettingsStorage, userStorage } from './storage'
import { rowSetAside, settingsReadFailed, storageHealthReducer } from './storageHealth'
import { progressReducer } from './study/progressSlice'

// Keyed by the settings version that each one leads to.
const SETTINGS_MIGRATIONS = {}

export function createAppStore () {
  const dispatchAs = action => payload => store.dispatch(action(payload))
  const onDamage = dispatchAs(rowSetAside)
  const settingsStorage = createSettingsStorage(userStorage, { onDamage, onReadFailure: dispatchAs(settingsReadFailed) })
  const services = new Map()

  const extraArgument = {
    userStorage,
    database: createDatabase(userStorage, { onOpen: dispatchAs(tableOpened), onChange: dispatchAs(tablesChanged), onDamage }),
    flushSettings: () => persistor.flush().then(settingsStorage.written),
    // What a feature keeps in memory outside Redux: `create` runs once per store.
    service (create) {
      if (!services.has(create)) services.set(create, create())
      return services.get(create)
    }
  }

  const store = configureStore({
    reducer: {
      // With a time-out, a slow read would be answered with defaults, which would then be saved.
      settings: persistReducer({ key: 'settings', version: SETTINGS_VERSION, migrate: createMigrate(SETTINGS_MIGRATIONS), storage: settingsStorage, timeout: 0 }, settingsReducer),
      records: recordsReducer,
      repeaterSearch: repeaterSearchReducer,
      progress: progressReducer,
      storageHealth: storageHealthReducer
    },
    // Both checks walk the whole state, every record included, on each action.
    middleware: defaults => defaults({ thunk: { extraArgument }, immutableCheck: false, serializableCheck: false })
  })
  const persistor = persistStore(store)
  return store
}

export const selectIsStarted = state => state.settings._persist?.rehydrated

export const whenStarted = store => new Promise(resolve => {
  if (selectIsStarted(store.getState())) return resolve(store)
  const unsubscribe = store.subscribe(() => {
    if (!selectIsStarted(store.getState())) return
    unsubscribe()
    resolve(store)
  })
})

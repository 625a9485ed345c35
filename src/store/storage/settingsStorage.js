import { SETTINGS_VERSION } from '../settings/settingsSlice'
import { newerDataFailure, parseOrNull, saveFailure, setAside } from './rows'

const SETTINGS_KEY = 'persist:settings'
// redux-persist reads an empty row as no row.
const NO_SETTINGS = ''

// The row as redux-persist writes it, for a transaction that must hold settings too.
export const settingsRows = settings => ({
  [SETTINGS_KEY]: JSON.stringify(Object.fromEntries(Object.entries(settings).map(([name, value]) => [name, JSON.stringify(value)])))
})

// Undefined for a damaged row.
function versionOf (text) {
  const fields = parseOrNull(text) ?? {}
  const isWhole = Object.values(fields).every(field => field === 'null' || parseOrNull(field) !== null)
  return isWhole ? parseOrNull(fields._persist)?.version : undefined
}

// redux-persist's storage engine. Left alone it would answer a failed read by writing defaults over the row,
// would swallow a failed write, and would let a slow write land on top of a later one.
export function createSettingsStorage (storage, { onDamage, onReadFailure }) {
  let wasRead = false
  // Resolves to the error of the latest write, if it had one.
  let lastWrite = Promise.resolve()
  const waiting = []

  async function read (key) {
    const text = await storage.getItem(key)
    if (!text) return null
    const version = versionOf(text)
    if (version > SETTINGS_VERSION) throw newerDataFailure()
    if (Number.isInteger(version)) return text
    await setAside(storage, key, text, NO_SETTINGS)
    onDamage(key)
    return null
  }

  async function write (key, text) {
    if (!wasRead) throw new Error('The saved settings were not read')
    await storage.setItem(key, text)
  }

  // Each write holds every setting, so saves that overlap share the fate of the last. They are told newest first,
  // which makes their rollbacks end at the value from before them all.
  async function tellWaiting () {
    const awaited = lastWrite
    const error = await awaited
    if (awaited !== lastWrite) return tellWaiting()
    for (const { resolve, reject } of waiting.splice(0).reverse()) {
      if (error) reject(error)
      else resolve()
    }
  }

  return {
    async getItem (key) {
      try {
        const text = await read(key)
        wasRead = true
        return text
      } catch (error) {
        onReadFailure(error.message)
        return null
      }
    },
    async setItem (key, text) {
      lastWrite = lastWrite.then(() => write(key, text)).catch(saveFailure)
    },
    removeItem: key => storage.removeItem(key),
    written: () => new Promise((resolve, reject) => {
      waiting.push({ resolve, reject })
      tellWaiting()
    })
  }
}

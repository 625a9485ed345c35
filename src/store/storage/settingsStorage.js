import { parseOrNull, saveFailure, setAside } from './rows'

function isReadable (text) {
  const fields = parseOrNull(text)
  return typeof fields?._persist === 'string' && Object.values(fields).every(field => field === 'null' || parseOrNull(field) !== null)
}

// redux-persist's storage engine. Left alone it would answer a failed read by writing defaults over the row,
// and would swallow a failed write.
export function createSettingsStorage (storage, { onDamage, onReadFailure }) {
  let wasRead = false
  let lastWrite = Promise.resolve()

  return {
    async getItem (key) {
      try {
        const text = await storage.getItem(key)
        const isDamaged = text !== null && !isReadable(text)
        if (isDamaged) {
          await setAside(storage, key, text)
          onDamage(key)
        }
        wasRead = true
        return isDamaged ? null : text
      } catch (error) {
        onReadFailure(error.message)
        return null
      }
    },
    setItem (key, text) {
      lastWrite = wasRead ? storage.setItem(key, text) : Promise.reject(new Error('The saved settings were not read'))
      return lastWrite.catch(() => {})
    },
    removeItem: key => storage.removeItem(key),
    written: () => lastWrite.catch(error => Promise.reject(saveFailure(error)))
  }
}

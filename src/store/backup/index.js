import { readBackup, writeBackup } from '../../tools/backup/file'
import { planRestore } from '../../tools/backup/merge'
import { settingsToFill } from '../../tools/backup/settings'
import { commitRecords, selectRecords } from '../records'
import { DEFAULT_SETTINGS, selectSettings, settingsChanged } from '../settings'
import { DAMAGED_PREFIX, freeDamagedKey, keysUnder, LARGEST_RECORD, originalKeyOf, readRows, settingsRows } from '../storage'
import { selectStorageHealth } from '../storageHealth'
import { EDITIONS, poolOf } from '../study/content'

// An edition that this version lacks is kept as it is: no screen shows it.
function isAskable (editionId, questionId) {
  const edition = EDITIONS.find(({ id }) => id === editionId)
  return !edition || poolOf(edition).questionsById.has(questionId)
}

const BACKUP_RULES = { largestRecord: LARGEST_RECORD, isAskable }

// Everything that the user made, as of one moment. If any of it cannot be read, this fails rather than give a part.
export const readPhone = () => async (dispatch, getState, { database, userStorage }) => {
  try {
    const { settingsReadFailure } = selectStorageHealth(getState())
    if (settingsReadFailure) throw new Error(settingsReadFailure)
    const names = (await database.tableNames()).sort()
    for (const name of names) await database.open(name)
    const damaged = await readRows(userStorage, await keysUnder(userStorage, DAMAGED_PREFIX))
    const state = getState()
    return {
      settings: selectSettings(state),
      tables: Object.fromEntries(names.map(name => [name, selectRecords(state, name)])),
      setAside: Object.entries(damaged).map(([storedAs, text]) => ({ storedAs, key: originalKeyOf(storedAs), text }))
    }
  } catch (cause) {
    throw new Error(`The data on this phone could not be read. ${cause.message}`, { cause })
  }
}

// A file for the share sheet.
export const makeBackup = now => async dispatch => writeBackup(await dispatch(readPhone()), now, BACKUP_RULES)

// Takes a picked file, { name, text }. Gives { backup, plan } and changes nothing, or throws why the file is refused.
export const previewRestore = file => async dispatch => {
  const { backup, error } = readBackup(file, BACKUP_RULES)
  if (error) throw new Error(error)
  return { backup, plan: planRestore(await dispatch(readPhone()), backup, DEFAULT_SETTINGS) }
}

function setAsideRows (incoming, here) {
  const taken = new Set(here.map(({ storedAs }) => storedAs))
  return Object.fromEntries(incoming.map(({ key, text }) => {
    const storedAs = freeDamagedKey(key, taken)
    taken.add(storedAs)
    return [storedAs, text]
  }))
}

// Plans again inside the commit, since the phone may have changed after the preview.
export const restoreBackup = backup => async (dispatch, getState, { flushSettings }) => {
  await dispatch(commitRecords(async () => {
    // An earlier write of the settings must not land on top of this one. Whoever asked for it hears if it fails.
    await flushSettings().catch(() => {})
    const here = await dispatch(readPhone())
    const { changes, settings, setAside } = planRestore(here, backup, DEFAULT_SETTINGS)
    const filledRows = Object.keys(settings).length > 0 ? settingsRows({ ...here.settings, ...settings }) : {}
    return [...changes, { rows: { ...filledRows, ...setAsideRows(setAside, here.setAside) } }]
  }))
  const filled = settingsToFill(selectSettings(getState()), backup.settings, DEFAULT_SETTINGS)
  if (Object.keys(filled).length > 0) dispatch(settingsChanged(filled))
}

import { commitRecords, deleteRecord, saveRecord, stamped, useRecords } from '../records'

const TABLE = 'savedRepeaters'

export const useSavedRepeaters = () => useRecords(TABLE)

export const saveRepeater = repeater => saveRecord(TABLE, repeater)

// A copy under an ID of its own, which later lists cannot change.
export const saveListedRepeater = ({ id, ...listed }) => saveRepeater(listed)

export const deleteRepeater = id => deleteRecord(TABLE, id)

export const importRepeaters = repeaters => commitRecords([{ table: TABLE, put: repeaters.map(repeater => stamped(repeater)) }])

export const deleteRepeaters = repeaters => commitRecords([{ table: TABLE, remove: repeaters.map(({ id }) => id) }])

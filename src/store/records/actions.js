import uuid from 'react-native-uuid'

export const newId = () => uuid.v4()

export const openRecords = table => (dispatch, getState, { database }) => database.open(table)

export const commitRecords = changes => (dispatch, getState, { database }) => database.commit(changes)

// For what users edit. The times decide which copy wins when a backup is merged.
export const stamped = (record, now = new Date().toISOString()) => ({ ...record, id: record.id ?? newId(), createdAt: record.createdAt ?? now, updatedAt: now })

export const saveRecord = (table, record) => async dispatch => {
  const saved = stamped(record)
  await dispatch(commitRecords([{ table, put: [saved] }]))
  return saved
}

export const deleteRecord = (table, id) => commitRecords([{ table, remove: [id] }])

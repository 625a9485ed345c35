import { act, renderHook, waitFor } from '@testing-library/react-native'
import { Provider } from 'react-redux'
import { createAppStore, whenStarted } from '..'
import { disk } from '../../../test/fakes/asyncStorage'
import { deleteRecord, saveRecord, selectRecords, stamped, useRecords } from '.'

const start = () => whenStarted(createAppStore())
const renderRecords = (store, table) => renderHook(useRecords, { initialProps: table, wrapper: props => <Provider store={store} {...props} /> })

it('shows a record only once its write has succeeded', async () => {
  const store = await start()
  const shown = () => selectRecords(store.getState(), 'notes')
  let shownDuringWrite
  disk.afterWrite = keys => { if (keys[0].startsWith('records/')) shownDuringWrite = shown() }
  const saved = await store.dispatch(saveRecord('notes', { text: 'first' }))
  expect([shownDuringWrite, shown()]).toEqual([[], [saved]])
  await store.dispatch(deleteRecord('notes', saved.id))
  expect(shown()).toEqual([])
})

it('stamps an edit later than the copy it replaces, even if the clock was set back', () => {
  const first = stamped({ text: 'first' }, '2027-03-01T12:00:00.000Z')
  expect(stamped(first, '2027-03-02T08:00:00.000Z')).toEqual({ ...first, updatedAt: '2027-03-02T08:00:00.000Z' })
  expect(stamped(first, '2026-01-01T00:00:00.000Z')).toEqual({ ...first, updatedAt: '2027-03-01T12:00:00.001Z' })
})

it('reports a failed read, and opens on retry', async () => {
  const saved = await (await start()).dispatch(saveRecord('notes', { text: 'kept' }))
  const store = await start()
  disk.beforeRead = () => { throw new Error('disk I/O error') }
  const { result } = renderRecords(store, 'notes')
  await waitFor(() => expect(result.current).toMatchObject({ ready: false, error: 'disk I/O error', records: [] }))
  disk.beforeRead = null
  await act(async () => result.current.retry())
  expect(result.current).toMatchObject({ ready: true, error: null, records: [saved] })
})

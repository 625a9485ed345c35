import { useMemo } from 'react'
import { withEntry } from '../../tools/emergency/plans'
import { commitRecords, deleteRecord, newId, saveRecord, stamped, useRecords } from '../records'

const PLANS = 'frequencyPlans'
const CONTACTS = 'emergencyContacts'

const nameOrder = new Intl.Collator('en', { numeric: true })

function useRecordsByName (table) {
  const { records, ...status } = useRecords(table)
  return { ...status, records: useMemo(() => [...records].sort((a, b) => nameOrder.compare(a.name, b.name)), [records]) }
}

export const usePlans = () => useRecordsByName(PLANS)
export const useContacts = () => useRecordsByName(CONTACTS)

// Works on the plan as last saved, so that one change cannot undo another that is still being written.
const changePlan = (id, change) => commitRecords(async open => {
  const plan = (await open(PLANS)).get(id)
  if (!plan) throw new Error('Not saved: this plan has been deleted.')
  return [{ table: PLANS, put: [stamped({ ...plan, ...change(plan) })] }]
})

export const createPlan = name => saveRecord(PLANS, { name, entries: [] })
export const renamePlan = (id, name) => changePlan(id, () => ({ name }))
export const deletePlan = id => deleteRecord(PLANS, id)

export const savePlanEntry = (planId, entry) => changePlan(planId, ({ entries }) => ({ entries: withEntry(entries, { ...entry, id: entry.id ?? newId() }) }))
export const deletePlanEntry = (planId, entryId) => changePlan(planId, ({ entries }) => ({ entries: entries.filter(({ id }) => id !== entryId) }))

export const saveContact = contact => saveRecord(CONTACTS, contact)
export const deleteContact = id => deleteRecord(CONTACTS, id)

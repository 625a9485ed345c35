import { keysUnder, newerDataFailure, parseOrNull, readRows, setAside } from './rows'

const TABLE_PREFIX = 'records/'
const PAGE_KEY = /^records\/([^/]+)\/(0|[1-9]\d{0,5})$/
const PAGE_VERSION = 1

export const pageKey = (table, number) => `${TABLE_PREFIX}${table}/${number}`
export const pageText = records => JSON.stringify({ version: PAGE_VERSION, records })
export const hasId = record => typeof record?.id === 'string'

const pageKeysUnder = async (storage, prefix) => (await keysUnder(storage, prefix)).map(key => key.match(PAGE_KEY)).filter(Boolean)

export const readTableNames = async storage => [...new Set((await pageKeysUnder(storage, TABLE_PREFIX)).map(([, table]) => table))]

// Gives [{ number, records, size }]. A damaged page is set aside, and its records that can still be read stay.
export async function readPages (storage, table, onDamage) {
  const keys = await pageKeysUnder(storage, `${TABLE_PREFIX}${table}/`)
  const rows = await readRows(storage, keys.map(([key]) => key))
  const found = keys.map(([key, , number]) => ({ key, number: Number(number), page: parseOrNull(rows[key]) }))
  if (found.some(({ page }) => page?.version > PAGE_VERSION)) throw newerDataFailure()

  const pages = []
  for (const { key, number, page } of found) {
    const isPage = page?.version === PAGE_VERSION && Array.isArray(page.records)
    const records = isPage ? page.records.filter(hasId) : []
    if (!isPage || records.length < page.records.length) {
      await setAside(storage, key, rows[key], pageText(records))
      onDamage(key)
    }
    pages.push({ number, records, size: rows[key].length })
  }
  return pages
}

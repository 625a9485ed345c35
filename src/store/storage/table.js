import { keysUnder, parseOrNull, readRows, setAside } from './rows'

export const TABLE_PREFIX = 'records/'
const PAGE_VERSION = 1
// In characters. At three bytes each, the worst case, a page stays under 256 KB.
const FULL_PAGE = 32000
export const LARGEST_RECORD = 80000

const pageText = records => JSON.stringify({ version: PAGE_VERSION, records })
const isPage = page => page?.version === PAGE_VERSION && Array.isArray(page.records) && page.records.every(record => typeof record?.id === 'string')

// Records with an `id`, kept in order in numbered pages. There is no index row that could disagree with them.
export async function openTable (storage, name, onDamage) {
  const prefix = `${TABLE_PREFIX}${name}/`
  let pages = []
  let lastPageSize = 0
  const pageOf = new Map()
  // A write that reported failure may still have landed, so the next one writes those pages again.
  const unsure = new Set()

  const keys = await keysUnder(storage, prefix)
  const rows = await readRows(storage, keys)
  for (const key of keys) {
    const number = Number(key.slice(prefix.length))
    const page = parseOrNull(rows[key])
    if (page?.version > PAGE_VERSION) throw new Error('This data was saved by a newer version of the app. Update the app to open it.')
    if (isPage(page)) {
      if (number >= pages.length) lastPageSize = rows[key].length
      pages[number] = page.records
      for (const record of page.records) pageOf.set(record.id, number)
    } else {
      await setAside(storage, key, rows[key])
      onDamage(key)
    }
  }
  pages = Array.from(pages, records => records ?? [])

  // Works out the rows to write. Nothing changes in memory until `apply`.
  function plan ({ put = [], remove = [] }) {
    const next = pages.slice()
    const touched = new Set(unsure)
    const edits = new Map(remove.map(id => [id, null]))
    const removed = new Set(remove)
    const appended = []
    for (const record of new Map(put.map(each => [each.id, each])).values()) {
      if (pageOf.has(record.id) && !removed.has(record.id)) edits.set(record.id, record)
      else appended.push(record)
    }
    const edited = new Set([...edits.keys()].filter(id => pageOf.has(id)).map(id => pageOf.get(id)))
    const onlyAppended = edited.size === 0

    const overflow = []
    for (const number of edited) {
      next[number] = next[number].map(record => edits.has(record.id) ? edits.get(record.id) : record).filter(Boolean)
      while (pageText(next[number]).length > LARGEST_RECORD) overflow.unshift(next[number].pop())
      touched.add(number)
    }

    const placed = []
    let last = next.length - 1
    let size = edited.has(last) ? pageText(next[last]).length : lastPageSize
    for (const record of overflow.concat(appended)) {
      const length = JSON.stringify(record).length + 1
      if (length > LARGEST_RECORD) throw new Error('Not saved: this entry is too large. Shorten it or split it in two.')
      if (last < 0 || size + length > FULL_PAGE) {
        next[++last] = []
        size = 0
      }
      if (next[last] === pages[last]) next[last] = next[last].slice()
      next[last].push(record)
      size += length
      touched.add(last)
      placed.push([record.id, last])
    }

    return {
      rows: Object.fromEntries([...touched].map(number => [prefix + number, pageText(next[number] ?? [])])),
      failed: () => touched.forEach(number => unsure.add(number)),
      apply () {
        pages = next
        lastPageSize = size
        unsure.clear()
        remove.forEach(id => pageOf.delete(id))
        placed.forEach(([id, number]) => pageOf.set(id, number))
        return { table: name, pages, appended: onlyAppended ? appended : null }
      }
    }
  }

  return { plan, pages: () => pages, get: id => pages[pageOf.get(id)]?.find(record => record.id === id) }
}

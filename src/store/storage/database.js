import { keysUnder, saveFailure } from './rows'
import { openTable, TABLE_PREFIX } from './table'

export function createDatabase (storage, { onOpen, onChange, onDamage }) {
  const tables = new Map()
  let queue = Promise.resolve()

  function open (name) {
    if (!tables.has(name)) {
      const opening = openTable(storage, name, onDamage).then(table => {
        onOpen({ table: name, pages: table.pages() })
        return table
      })
      opening.catch(() => tables.delete(name))
      tables.set(name, opening)
    }
    return tables.get(name)
  }

  async function write (changes) {
    const plans = []
    for (const change of changes) plans.push((await open(change.table)).plan(change))
    const rows = Object.assign({}, ...plans.map(plan => plan.rows))
    if (Object.keys(rows).length === 0) return
    try {
      await storage.setMany(rows)
    } catch (error) {
      plans.forEach(plan => plan.failed())
      throw saveFailure(error)
    }
    onChange(plans.map(plan => plan.apply()))
  }

  // Changes are [{ table, put, remove }], one per table, and land in one transaction. Commits run one at a time,
  // so a function that makes the changes sees every earlier one.
  function commit (changes) {
    const done = queue.then(async () => write(typeof changes === 'function' ? await changes(open) : changes))
    queue = done.catch(() => {})
    return done
  }

  async function tableNames () {
    const keys = await keysUnder(storage, TABLE_PREFIX)
    return [...new Set(keys.map(key => key.slice(TABLE_PREFIX.length, key.lastIndexOf('/'))))]
  }

  return { open, commit, tableNames }
}

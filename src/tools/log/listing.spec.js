import fc from 'fast-check'
import { createLogOrder, searchLog } from './listing.js'

const qsoAt = (id, minute) => ({ id: String(id).padStart(3, '0'), timeOnUtc: new Date(minute * 60000).toISOString(), createdAt: '2027' })

test('after any adds, edits and deletes, the order is that of a fresh sort', () => {
  const change = fc.record({ id: fc.nat(11), minute: fc.option(fc.nat(3)) })
  fc.assert(fc.property(fc.array(fc.array(change, { maxLength: 8 }), { maxLength: 20 }), commits => {
    const orderOf = createLogOrder()
    let pages = [[], [], []]
    for (const commit of commits) {
      pages = [...pages]
      for (const { id, minute } of commit) {
        const qso = qsoAt(id, minute)
        pages[id % 3] = pages[id % 3].filter(other => other.id !== qso.id).concat(minute === null ? [] : qso)
      }
      const sorted = pages.flat().sort((a, b) => (b.timeOnUtc + b.id).localeCompare(a.timeOnUtc + a.id))
      expect(orderOf(pages).map(qso => sorted.indexOf(qso))).toEqual(sorted.map((_, index) => index))
    }
  }))
})

test.each([[' k1', ['K1ABC', 'VP2E/K1ABC']], ['vp2e/', ['VP2E/K1ABC']], ['wø', ['W0XYZ']], ['.', []], ['', ['K1ABC', 'W0XYZ', 'VP2E/K1ABC']]])('searching for %j finds %j', (typed, calls) => {
  expect(searchLog(['K1ABC', 'W0XYZ', 'VP2E/K1ABC'].map(call => ({ call })), typed).map(qso => qso.call)).toEqual(calls)
})

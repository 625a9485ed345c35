import fc from 'fast-check'
import { BACKUP_V1, editedBackup } from '../../../test/fixtures/index.js'
import { readBackup, writeBackup } from './file.js'

const RULES = { largestRecord: 80000, isAskable: () => true }
const MEGABYTE = 1024 * 1024
const read = file => readBackup(file, RULES)
const readText = text => read({ name: 'mine.json', text })
const { backup: CLEAN } = read(BACKUP_V1)

describe('reading', () => {
  it.each([
    ['a byte order mark', text => `\ufeff${text}`],
    ['CRLF line ends', text => text.replace(/\n/g, '\r\n')],
    ['new indents and unescaped letters', text => JSON.stringify(JSON.parse(text), null, '\t')],
    ['its parts in another order', text => JSON.stringify(Object.fromEntries(Object.entries(JSON.parse(text)).reverse()))]
  ])('takes a file with %s', (_, resave) => {
    expect(readText(resave(BACKUP_V1.text)).backup.tables.qsos[0].notes).toBe('Montréal 📻\n"QSL" via bureau')
    expect(readText(resave(BACKUP_V1.text))).toEqual({ backup: CLEAN })
  })

  it.each([
    ['is empty', ' \n'],
    ['is not a Ham Radio Toolkit backup', '<CALL:4>W1AW <EOR>'],
    ['is not a Ham Radio Toolkit backup', '{"version":1,"tables":{}}'],
    ['is not a Ham Radio Toolkit backup', 'null'],
    ['was made by a newer version of the app. Update the app to restore it', '{"format":"ham-radio-toolkit-backup","version":2}'],
    ['is damaged: it is cut short or garbled', BACKUP_V1.text.slice(0, 2000)]
  ])('says that a file %s', (reason, text) => {
    expect(readText(text)).toEqual({ error: `mine.json ${reason}. Nothing was changed.` })
  })

  it('refuses a file over 50 MB', () => {
    expect(readText(BACKUP_V1.text.padEnd(50 * MEGABYTE)).backup).toEqual(CLEAN)
    expect(readText(BACKUP_V1.text.padEnd(50 * MEGABYTE + 1)).error).toMatch(/^mine.json is larger than the 50 MB limit/)
  })

  it('refuses a file cut at any place', () => {
    const whole = BACKUP_V1.text.trim()
    expect([...whole].map((_, length) => readText(whole.slice(0, length))).filter(({ error }) => !error)).toEqual([])
  })

  const first = (table, changes) => ({ tables }) => Object.assign(tables[table][0], changes)
  it.each([
    ['its “version” cannot be read', file => { file.version = 0 }],
    ['its “tables” cannot be read', ({ tables }) => { tables.qsos = {} }],
    ['its “setAside” cannot be read', file => { file.setAside = [{ key: 'records/qsos/0' }] }],
    ['it has an unknown table, “qsos/0”', ({ tables }) => { tables['qsos/0'] = [] }],
    ['it has an unknown table, “attempts”', ({ tables }) => { tables.attempts = [] }],
    ['the setting “homeGrid” cannot be read', ({ settings }) => { settings.homeGrid = 'ZZ99' }],
    ['the setting “morseLesson” cannot be read', ({ settings }) => { settings.morseLesson = 500 }],
    ['the setting “morseEffWpm” cannot be read', ({ settings }) => { settings.morseEffWpm = 0 }],
    ['the setting “examDays” cannot be read', ({ settings }) => { settings.examDays.T = '2027-13-01' }],
    ['entry 3 of log contacts cannot be read', ({ tables }) => tables.qsos.push(null)],
    ['entry 3 of log contacts repeats an earlier ID', ({ tables }) => tables.qsos.push(tables.qsos[0])],
    ['entry 1 of log contacts is too large', first('qsos', { notes: 'x'.repeat(80000) })],
    ['entry 1 of log contacts has a bad “freqMHz”', first('qsos', { freqMHz: '14.285' })],
    ['entry 1 of log contacts has a bad “timeOnUtc”', first('qsos', { timeOnUtc: '2026-11-02T25:00:00.000Z' })],
    ['entry 1 of study answers has a bad “at”', first('attempts-T2026', { at: 1e18 })],
    ['entry 1 of practice exams has a bad “answers”', first('exams-T2026', { answers: [0] })],
    ['entry 1 of practice exams has a bad “orders”', first('exams-G2023', { orders: [[0, 0, 1, 2]] })],
    ['entry 1 of practice exams has a bad “score”', first('exams-T2026', { score: null })],
    ['entry 1 of bookmarks has a bad “updatedAt”', first('bookmarks-T2026', { updatedAt: 'yesterday' })],
    ['entry 1 of saved repeaters has a bad “listings”', first('savedRepeaters', { listings: [{ source: null }] })],
    ['entry 1 of frequency plans has a bad “entries”', first('frequencyPlans', { entries: [{ id: 'entry' }] })],
    ['entry 1 of emergency contacts has a bad “name”', first('emergencyContacts', { name: undefined })]
  ])('says that %s', (reason, edit) => {
    expect(read(editedBackup(edit))).toEqual({ error: `edited.json is damaged: ${reason}. Nothing was changed.` })
  })

  it('checks every field that the app writes', () => {
    const places = Object.entries(CLEAN.tables).flatMap(([table, records]) => records.flatMap((record, at) => Object.keys(record).map(field => [table, at, field])))
    const unchecked = places.filter(([table, at, field]) => !read(editedBackup(({ tables }) => { tables[table][at][field] = [{ source: 7 }] })).error)
    expect(unchecked).toEqual([])
  })
})

describe('writing', () => {
  const withField = records => fc.constantFrom(...records).chain(record => fc.tuple(fc.constantFrom(...Object.keys(record)), fc.jsonValue({ maxDepth: 2 }))
    .map(([field, value]) => ({ ...record, [field]: value })))
  const tables = fc.record(Object.fromEntries(Object.entries(CLEAN.tables).map(([table, records]) => [table, fc.array(fc.oneof(fc.constantFrom(...records), withField(records)), { maxLength: 4 })])))
  const anyText = fc.string({ unit: 'binary', minLength: 1 })

  it('gives an ASCII file that it accepts and that loses no record, whatever the phone holds', () => {
    const phones = fc.record({ tables, settings: withField([CLEAN.settings]), setAside: fc.array(fc.record({ key: anyText, text: anyText }), { maxLength: 2 }) })
    fc.assert(fc.property(phones, phone => {
      const file = writeBackup(phone, 0, RULES)
      const { backup, error } = read(file)
      expect(error).toBeUndefined()
      expect(Buffer.byteLength(file.text)).toBe(file.text.length)
      const carried = [...Object.values(backup.tables).flat().map(record => JSON.stringify(record)), ...backup.setAside.map(({ text }) => text)]
      const held = [...Object.values(phone.tables).flat().map(record => JSON.stringify(record)), ...phone.setAside.map(({ text }) => text)]
      expect(carried.sort()).toEqual(held.sort())
    }))
  })

  it('splits a set-aside row too long to store', () => {
    const text = 'x'.repeat(1200000)
    const { setAside } = read(writeBackup({ ...CLEAN, setAside: [{ key: 'records/qsos/0', text }] }, 0, RULES)).backup
    expect([setAside.length, setAside.map(row => row.text).join('') === text]).toEqual([3, true])
  })

  it('writes no file that is over 50 MB in bytes', () => {
    const qsos = Array.from({ length: 700 }, (_, id) => ({ ...CLEAN.tables.qsos[0], id: String(id), notes: 'x'.repeat(74000) + 'é'.repeat(200) }))
    expect(() => writeBackup({ ...CLEAN, tables: { qsos } }, 0, RULES)).toThrow(/^No backup was made: your data is over the 50 MB/)
  })
})

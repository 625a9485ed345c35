import { previewRestore, restoreBackup } from '../../src/store/backup'
import { createPlan, deleteContact, deletePlan, deletePlanEntry, renamePlan, saveContact, savePlanEntry } from '../../src/store/emergency'
import { deleteQso, saveQso } from '../../src/store/log'
import { deleteRepeater, deleteRepeaters, importRepeaters, saveRepeater } from '../../src/store/savedRepeaters'
import { saveSettings } from '../../src/store/settings'
import {
  answerExamQuestion, attemptsTable, bookmarksTable, discardExam, EDITIONS, examsTable, finishExam, poolOf, recordAnswer, resetProgress, setBookmark, setExamDay,
  startExam, toggleExamFlag, undoAnswer
} from '../../src/store/study'
import { pickOne } from '../../src/tools/random'

const [EDITION] = EDITIONS
const [ATTEMPTS, EXAMS, BOOKMARKS] = [attemptsTable, examsTable, bookmarksTable].map(tableOf => tableOf(EDITION))
const [QSOS, REPEATERS, PLANS, CONTACTS] = ['qsos', 'savedRepeaters', 'frequencyPlans', 'emergencyContacts']
export const TABLES = [ATTEMPTS, EXAMS, BOOKMARKS, QSOS, REPEATERS, PLANS, CONTACTS]

const idsOf = records => records.map(({ id }) => id)

// What a user could do next, given what the app shows. Each action gives its `thunk` and, worked out without the store,
// what that must change: `tables` as { name: { added: [fields], edited: { id: fields }, removed: [ids] } }, and `settings`.
export function userActions ({ shown: { tables, settings }, backups, random }) {
  const any = items => pickOne(items, random)
  const word = () => `W${Math.floor(random() * 1e9)}`
  // Long enough that a few dozen records fill a page.
  const notes = () => word().padEnd(any([0, 2000]), '.')
  const question = () => any(poolOf(EDITION).questions).id
  const withAny = (records, action) => records.length > 0 && (() => action(any(records)))
  const openExams = tables[EXAMS].filter(({ state }) => state === 'inProgress')

  const adds = (table, fields, thunkOf) => ({ thunk: thunkOf(fields), tables: { [table]: { added: [fields] } } })
  const edits = (table, id, fields, thunk) => ({ thunk, tables: { [table]: { edited: { [id]: fields } } } })
  const deleting = (table, thunkOf, records = tables[table]) => withAny(records, ({ id }) => ({ thunk: thunkOf(id), tables: { [table]: { removed: [id] } } }))
  const saving = (table, fieldsOf, thunkOf) => () => {
    const [existing, fields] = [random() < 0.3 && any(tables[table]), fieldsOf()]
    return existing ? edits(table, existing.id, fields, thunkOf(fields, existing)) : adds(table, fields, thunkOf)
  }
  const sets = changes => ({ thunk: saveSettings(changes), settings: changes })

  const qso = () => ({ call: word(), timeOnUtc: new Date().toISOString(), freqMHz: 14.074, mode: 'FT8', notes: notes() })
  const repeater = () => ({ call: word(), outputMHz: 146.94, offsetMHz: -0.6, toneHz: 100, mode: 'FM', notes: notes(), source: 'own' })

  const isOverdue = ({ startedAt, durationSec }) => durationSec !== null && Date.now() >= startedAt + durationSec * 1000
  function grades (exam, thunk) {
    const added = exam.questionIds.map((questionId, slot) => ({ questionId, correct: exam.answers[slot] === poolOf(EDITION).questionsById.get(questionId).correctIndex }))
    const graded = { state: isOverdue(exam) ? 'expired' : 'submitted', score: added.filter(({ correct }) => correct).length }
    return { thunk, tables: { [EXAMS]: { edited: { [exam.id]: graded } }, [ATTEMPTS]: { added } } }
  }
  const editsExam = (exam, fields, thunk) => isOverdue(exam) ? grades(exam, thunk) : edits(EXAMS, exam.id, fields, thunk)

  // The backups are this phone's own, so one can bring back what was deleted, but holds no later edit.
  function restores (file) {
    const backup = JSON.parse(file.text)
    const missingFrom = table => (backup.tables[table] ?? []).filter(({ id }) => !tables[table].some(record => record.id === id))
    return {
      thunk: async dispatch => dispatch(restoreBackup((await dispatch(previewRestore(file))).backup)),
      tables: Object.fromEntries(TABLES.map(table => [table, { added: missingFrom(table) }])),
      settings: settings.callsign === null ? { callsign: backup.settings.callsign } : {}
    }
  }

  return {
    answer: () => adds(ATTEMPTS, { questionId: question(), correct: random() < 0.5, source: any(['drill', 'flash']) }, fields => recordAnswer(EDITION, fields)),
    undo: deleting(ATTEMPTS, id => undoAnswer(EDITION, id), tables[ATTEMPTS].slice(-1)),
    startExam: openExams.length === 0 && (() => adds(EXAMS, { state: 'inProgress' }, () => startExam(EDITION, { isTimed: random() < 0.5 }))),
    answerExam: withAny(openExams, exam => {
      const slot = Math.floor(random() * exam.answers.length)
      const choice = ((exam.answers[slot] ?? slot) + 1) % 4
      return editsExam(exam, { answers: exam.answers.with(slot, choice) }, answerExamQuestion(EDITION, exam.id, slot, choice))
    }),
    flag: withAny(openExams, exam => editsExam(exam, { flagged: exam.flagged.length > 0 ? [] : [0] }, toggleExamFlag(EDITION, exam.id, 0))),
    finishExam: withAny(openExams, exam => grades(exam, finishExam(EDITION, exam.id))),
    discardExam: random() < 0.3 && deleting(EXAMS, id => discardExam(EDITION, id), openExams),
    bookmark: withAny([question()].filter(id => !idsOf(tables[BOOKMARKS]).includes(id)), id => adds(BOOKMARKS, { id }, () => setBookmark(EDITION, id, true))),
    unbookmark: deleting(BOOKMARKS, id => setBookmark(EDITION, id, false)),
    reset: random() < 0.3 && (() => ({
      thunk: resetProgress(EDITION),
      tables: { [ATTEMPTS]: { removed: idsOf(tables[ATTEMPTS]) }, [EXAMS]: { removed: idsOf(tables[EXAMS]) } }
    })),

    saveQso: saving(QSOS, qso, saveQso),
    deleteQso: deleting(QSOS, deleteQso),
    saveContact: saving(CONTACTS, () => ({ name: word(), notes: notes() }), (fields, existing) => saveContact({ ...existing, ...fields })),
    deleteContact: deleting(CONTACTS, deleteContact),

    createPlan: () => adds(PLANS, { name: word() }, ({ name }) => createPlan(name)),
    renamePlan: withAny(tables[PLANS], ({ id }, name = word()) => edits(PLANS, id, { name }, renamePlan(id, name))),
    addPlanEntry: withAny(tables[PLANS], ({ id, entries }) => {
      const entry = { label: word(), freqMHz: 146.52, mode: 'FM', tone: null }
      return edits(PLANS, id, { entries: [...entries, entry] }, savePlanEntry(id, entry))
    }),
    deletePlanEntry: withAny(tables[PLANS].filter(({ entries }) => entries.length > 0), ({ id, entries }) => edits(PLANS, id, { entries: entries.slice(1) }, deletePlanEntry(id, entries[0].id))),
    deletePlan: deleting(PLANS, deletePlan),

    saveRepeater: saving(REPEATERS, repeater, (fields, existing) => saveRepeater({ ...existing, ...fields })),
    deleteRepeater: deleting(REPEATERS, deleteRepeater),
    importRepeaters: tables[REPEATERS].length < 40 && ((added = Array.from({ length: 40 }, repeater)) => ({ thunk: importRepeaters(added), tables: { [REPEATERS]: { added } } })),
    removeAllRepeaters: random() < 0.3 && (() => ({ thunk: deleteRepeaters(tables[REPEATERS]), tables: { [REPEATERS]: { removed: idsOf(tables[REPEATERS]) } } })),

    setCallsign: () => sets({ callsign: settings.callsign ? null : word() }),
    setTone: () => sets({ toneHz: settings.toneHz === 700 ? 800 : 700 }),
    setExamDay (day = settings.examDays.T ? null : '2030-01-01') {
      return { thunk: setExamDay('T', day), settings: { examDays: { T: day } } }
    },
    restore: withAny(backups, restores)
  }
}

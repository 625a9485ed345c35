// Marks explanations as checked against today's questions: those named, and any that have no digest yet.
import fs from 'node:fs'
import { questionDigest } from '../src/tools/study/digest.js'
import { EXPLANATIONS, officialQuestions, readJsonFolder } from './data/explanationFiles.js'

const rechecked = process.argv.slice(2).map(id => id.toUpperCase())
const questions = new Map(officialQuestions('src/data/generated').map(question => [question.id, question]))

for (const [subelement, entries] of Object.entries(readJsonFolder(EXPLANATIONS))) {
  const lines = Object.entries(entries).map(([id, entry]) => {
    const isDue = questions.has(id) && (!entry.digest || rechecked.includes(id))
    return `  "${id}": ${JSON.stringify(isDue ? { ...entry, digest: questionDigest(questions.get(id)) } : entry)}`
  })
  fs.writeFileSync(`${EXPLANATIONS}/${subelement}.json`, `{\n${lines.join(',\n')}\n}\n`)
}

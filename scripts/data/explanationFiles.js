import fs from 'node:fs'
import path from 'node:path'

export const EXPLANATIONS = 'src/data/explanations'
export const PRIMERS = 'src/data/primers'

const readJson = file => JSON.parse(fs.readFileSync(file, 'utf8'))

// { name without .json: content } for every JSON file in the folder.
export const readJsonFolder = folder => Object.fromEntries(
  fs.readdirSync(folder).filter(name => name.endsWith('.json')).map(name => [path.basename(name, '.json'), readJson(path.join(folder, name))])
)

export const officialQuestions = output => Object.values(readJsonFolder(path.join(output, 'pools')))
  .filter(edition => edition.official)
  .flatMap(edition => edition.questions)

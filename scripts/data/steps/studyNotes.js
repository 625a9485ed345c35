import { questionDigest } from '../../../src/tools/study/digest.js'
import { EXPLANATIONS, officialQuestions, PRIMERS, readJsonFolder } from '../explanationFiles.js'

export const inputs = [EXPLANATIONS, PRIMERS]

const loaders = (name, folder, files) => `export const ${name} = {\n${
  Object.keys(files).map(id => `  ${id}: () => require('../../${folder}/${id}.json')`).join(',\n')
}\n}\n`

export function build ({ write, output, log }) {
  const explanations = readJsonFolder(EXPLANATIONS)
  write('index.js', loaders('EXPLANATION_FILES', 'explanations', explanations) + loaders('PRIMER_FILES', 'primers', readJsonFolder(PRIMERS)))

  const stale = officialQuestions(output).filter(question => explanations[question.subelement]?.[question.id]?.digest !== questionDigest(question))
  if (stale.length) log(`These questions have no current explanation, so the app shows none: ${stale.map(({ id }) => id).join(' ')}`)
}

import { checkComplete, readPart97 } from '../rules/readPart97.js'

export const inputs = ['src/tools/reference/citations.js']

export async function build ({ manifest, read, write }) {
  const part = readPart97((await read(manifest.rules)).toString('utf8'))
  checkComplete(part)
  write('part97.json', { asOf: manifest.rules.asOf, ...part })
}

export const buildFallback = ({ write }) => write('part97.json', { asOf: null, notes: [], subparts: [] })

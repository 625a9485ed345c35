import fs from 'node:fs'
import { POOLS } from '../../../src/tools/classes.js'
import { pdfLines } from '../pools/pdfLines.js'
import { readPool } from '../pools/readPool.js'
import { trimFigure } from '../pools/trimFigure.js'

// The index holds only what the hub needs to choose an edition; questions and figures load when asked for.
function writeEditions (editions, write) {
  const index = []
  const figureIndex = []
  for (const { about, content, figures } of editions) {
    const isFirstOfPool = editions.find(other => other.about.pool === about.pool).about === about
    const file = `${isFirstOfPool ? about.pool : about.id}.json`
    write(file, { ...about, ...content })
    index.push(`  { ...${JSON.stringify(about)}, load: () => require('./${file}') }`)
    for (const { id, bytes, width, height } of figures) {
      const figureFile = `figures/${about.id}_${id}.png`.toLowerCase().replace(/-/g, '_')
      write(figureFile, bytes)
      figureIndex.push(`  '${about.id}/${id}': { width: ${width}, height: ${height}, source: require('./${figureFile}') }`)
    }
  }
  write('index.js', `export const EDITIONS = [\n${index.join(',\n')}\n]\n`)
  write('figures.js', `export const FIGURES = {\n${figureIndex.join(',\n')}\n}\n`)
}

export async function build ({ manifest, read, write }) {
  const editions = []
  for (const entry of manifest.pools) {
    const { pool, validFrom, validTo, errata } = entry
    const content = readPool(pool, await pdfLines(await read(entry)))
    const unillustrated = content.questions.find(({ diagramId }) => diagramId && !entry.figures.some(({ id }) => id === diagramId))
    if (unillustrated) throw new Error(`${unillustrated.id} needs figure ${unillustrated.diagramId}, which the manifest lacks`)
    const figures = await Promise.all(entry.figures.map(async figure => ({ id: figure.id, ...trimFigure(await read(figure)) })))
    editions.push({ about: { id: `${pool}${validFrom.slice(0, 4)}`, pool, official: true, validFrom, validTo, errata }, content, figures })
  }
  writeEditions(editions, write)
}

export function buildFallback ({ write }) {
  writeEditions(POOLS.map(pool => ({
    about: { id: `${pool}sample`, pool, official: false },
    content: readPool(pool, fs.readFileSync(`scripts/data/pools/sample${pool}.txt`, 'utf8').split('\n').filter(Boolean)),
    figures: []
  })), write)
}

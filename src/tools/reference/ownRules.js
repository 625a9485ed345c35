import privileges from '../../data/privileges.json' with { type: 'json' }
import { CLASS_NAMES } from '../classes.js'
import { ruleAreasOf } from '../geo/ruleAreas.js'
import { readCitations } from './citations.js'

const HF_PARAGRAPHS = { T: '(e)', G: '(d)', E: '(b)' }

function bandRules (licenseClass, areas) {
  if (licenseClass === 'none') return []
  const column = !areas ? null : areas.outsideRegion2 === 'none' ? 'Read the Region 2 column' : 'Your grid is not all in Region 2, so check which column applies'
  return [
    { title: `Your ${CLASS_NAMES[licenseClass]} bands below 30\u00A0MHz`, note: column, id: '97.301', paragraph: HF_PARAGRAPHS[licenseClass] },
    { title: 'Your bands from 6 m up', note: column, id: '97.301', paragraph: '(a)' }
  ]
}

const areaRules = (homeGrid, areas) => privileges.areaRules
  .filter(({ area }) => areas[area] !== 'none')
  .map(({ area, text, cite }) => ({ title: `In ${areas[area] === 'part' ? 'part of ' : ''}your grid, ${homeGrid}`, note: text, ...readCitations(cite)[0] }))

// The paragraphs that set this station's frequencies, then those that single out its area: [{ title, note, id, paragraph }].
export function ownRules ({ licenseClass, homeGrid }) {
  const areas = homeGrid ? ruleAreasOf(homeGrid) : null
  return [...bandRules(licenseClass, areas), ...areas ? areaRules(homeGrid, areas) : []]
}

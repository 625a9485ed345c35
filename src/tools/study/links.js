import { calculatorById } from '../calculators/catalog.js'
import { formatMHz } from '../format.js'
import { formatCitation, readCitations } from '../reference/citations.js'

// Where a question leads: the rules that the pool cites, then what its explanation links to.
export function linksFor (question, explanation) {
  const own = explanation?.links ?? []
  const cited = readCitations(question.cite)
  const named = own.filter(({ rule }) => rule && !cited.some(({ id }) => id === rule)).map(({ rule }) => ({ id: rule, paragraph: null }))
  return [
    ...[...cited, ...named].map(params => ({ label: formatCitation(params), icon: 'scale-balance', route: 'RuleSection', params })),
    ...own.filter(link => link.mhz).map(({ mhz }) => ({ label: `${formatMHz(mhz)} MHz`, icon: 'chart-timeline', route: 'BandPlan', params: { mhz } })),
    ...own.filter(link => link.calculator).map(({ calculator }) => ({ label: `${calculatorById(calculator).title} calculator`, icon: 'calculator-variant-outline', route: 'Calculator', params: { id: calculator } }))
  ]
}

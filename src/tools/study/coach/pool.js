import { groupBy } from '../../collections.js'

// Numbers the questions, groups and subelements, so that beliefs can be plain arrays.
export function indexPool (questions) {
  const byGroup = groupBy(questions, question => question.group ?? question.id.slice(0, 3))
  const subelementIds = []
  const entries = []
  const groups = [...byGroup].map(([id, members], group) => {
    const subelementId = members[0].subelement ?? id.slice(0, 2)
    if (!subelementIds.includes(subelementId)) subelementIds.push(subelementId)
    const first = entries.length
    const worth = 1 / members.length
    members.forEach((question, place) => entries.push({ id: question.id, index: first + place, group, worth }))
    return { id, subelement: subelementIds.indexOf(subelementId), entries: entries.slice(first) }
  })
  return { entries, groups, subelementCount: subelementIds.length, byId: new Map(entries.map(entry => [entry.id, entry])) }
}

import { groupBy } from '../collections.js'
import { passMarkFor } from './exam.js'

export function describePool ({ questions, subelements }) {
  const byGroup = groupBy(questions, question => question.group)
  const outline = subelements.map(subelement => {
    const groups = subelement.groups.map(group => ({ ...group, questions: byGroup.get(group.id) ?? [] }))
    return { ...subelement, groups, questions: groups.flatMap(group => group.questions) }
  })
  return {
    questions,
    subelements: outline,
    questionsById: new Map(questions.map(question => [question.id, question])),
    groupsById: new Map(outline.flatMap(subelement => subelement.groups).map(group => [group.id, group])),
    examLength: byGroup.size,
    passMark: passMarkFor(byGroup.size)
  }
}

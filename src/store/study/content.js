import { weakMapMemoize } from '@reduxjs/toolkit'
import { EDITIONS } from '../../data/generated/pools'
import { EXPLANATION_FILES, PRIMER_FILES } from '../../data/generated/studyNotes'
import { questionDigest } from '../../tools/study/digest'
import { describePool } from '../../tools/study/pool'
import { indexQuestions } from '../../tools/study/questionSearch'

export { EDITIONS }

export const poolOf = weakMapMemoize(edition => describePool(edition.load()))

// One written for another wording of the question is hidden.
export const explanationOf = weakMapMemoize(question => {
  const explanation = EXPLANATION_FILES[question.subelement]?.()[question.id]
  return explanation?.digest === questionDigest(question) ? explanation : null
})

// A primer has no digest of its own: it stands while most of its group's explanations do.
export function primerOf (group) {
  const current = group.questions.filter(question => explanationOf(question)).length
  return current > group.questions.length / 2 ? PRIMER_FILES[group.id.slice(0, 2)]()[group.id] : null
}

// By subelement, so that the browser can build it a part at a time without dropping a frame.
export const searchIndexPart = weakMapMemoize(subelement => indexQuestions(subelement.questions, question => explanationOf(question)?.text))
export const searchIndexOf = weakMapMemoize(edition => poolOf(edition).subelements.flatMap(subelement => searchIndexPart(subelement)))

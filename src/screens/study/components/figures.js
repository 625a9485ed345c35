import { FIGURES } from '../../../data/generated/pools/figures'

export const figureOf = (editionId, diagramId) => FIGURES[`${editionId}/${diagramId}`]

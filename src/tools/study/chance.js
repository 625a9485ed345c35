// The coach is never certain, so neither end is shown.
export const formatChance = chance => chance < 0.005 ? '<1%' : `${Math.min(99, Math.round(chance * 100))}%`

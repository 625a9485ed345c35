// Fitted to simulated learners; docs/coach.md says how. Times are in days.

// What is assumed of a new candidate, as [mean, standard deviation] in log-odds. Their answers move each of these.
export const TRAIT_PRIORS = {
  recall: [1.39, 0.89],
  earlyFading: [-0.13, 0.24],
  lateFading: [-0.82, 0.26],
  practice: [0.85, 0.42],
  streak: [0.91, 0.58],
  surprise: [0.57, 0.73],
  headStart: [0.25, 0.22],
  guess: [-0.57, 0.65],
  slip: [-2.71, 0.75],
  knowledge: [-1.18, 0.67]
}

export const MEMORY = {
  shortestGap: 0.025,
  lateGap: 0.71,
  provenShare: 0.41,
  massedCredit: 0.21,
  spacedGap: 0.22,
  streakKept: 0.25,
  surpriseKept: 0.58,
  subelementSpread: 0.84,
  groupSpread: 0.58
}

export const CHOICE = {
  longestHorizon: 7,
  restWeight: 0.5,
  unseenWeight: 1,
  worthPower: 1
}

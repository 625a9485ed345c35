// Fitted to simulated learners; docs/coach.md says how. Times are in days.

// What is assumed of a new candidate, as [mean, standard deviation] in log-odds. Their answers move each of these.
export const TRAIT_PRIORS = {
  recall: [0.8, 0.9],
  earlyFading: [-0.4, 0.25],
  lateFading: [-0.7, 0.4],
  practice: [1.3, 0.6],
  streak: [0.5, 0.4],
  surprise: [0.7, 0.4],
  headStart: [0.3, 0.4],
  guess: [-2, 0.8],
  slip: [-3.8, 0.7],
  knowledge: [-1, 1.2]
}

export const MEMORY = {
  shortestGap: 0.03,
  lateGap: 2,
  provenShare: 0.5,
  massedCredit: 0.2,
  spacedGap: 0.5,
  streakKept: 0.3,
  surpriseKept: 0.7,
  subelementSpread: 0.8,
  groupSpread: 0.5
}

export const CHOICE = {
  longestHorizon: 7,
  restWeight: 0.5,
  unseenWeight: 1,
  worthPower: 1
}

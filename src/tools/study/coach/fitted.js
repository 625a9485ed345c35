// Fitted to simulated learners; docs/coach.md says how. Times are in days.

// What is assumed of a new candidate, as [mean, standard deviation] in log-odds. Their answers move each of these.
export const TRAIT_PRIORS = {
  recall: [1.92, 0.69],
  earlyFading: [-0.021, 0.2],
  lateFading: [-0.89, 0.28],
  practice: [0.66, 0.49],
  streak: [0.53, 0.53],
  surprise: [0.61, 0.75],
  headStart: [-0.075, 0.2],
  guess: [-1.02, 0.83],
  slip: [-2.82, 0.56],
  knowledge: [-0.86, 0.9]
}

export const MEMORY = {
  shortestGap: 0.025,
  lateGap: 0.47,
  streakDelay: 0.15,
  practiceDelay: 0.18,
  streakSoft: 2.78,
  provenKept: 0.11,
  provenShare: 0.42,
  massedCredit: 0.21,
  spacedGap: 0.19,
  streakKept: 0.26,
  surpriseKept: 0.58,
  subelementSpread: 0.85,
  groupSpread: 0.55
}

export const CHOICE = {
  horizon: 2,
  nearExam: 5.5,
  worthPower: 1.7,
  fadedPower: 0.2,
  leastGain: 0.01,
  streakPenalty: 0.45,
  surprisePenalty: 0.25,
  sameSittingPenalty: 0.6,
  fadedFloor: 0.01,
  unseenPenalty: 0.7,
  probing: 60
}

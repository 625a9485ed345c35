// A linear congruential step with an avalanche on the output, so that neighboring seeds give unrelated streams.
export function seededRandom (seed) {
  let state = seed >>> 0
  return () => {
    state = (Math.imul(state, 1664525) + 1013904223) >>> 0
    let mixed = Math.imul(state ^ (state >>> 16), 0x85ebca6b)
    mixed = Math.imul(mixed ^ (mixed >>> 13), 0xc2b2ae35)
    return ((mixed ^ (mixed >>> 16)) >>> 0) / 2 ** 32
  }
}

export const pickOne = (items, random) => items[Math.floor(random() * items.length)]

export function shuffled (items, random) {
  const result = [...items]
  for (let last = result.length - 1; last > 0; last--) {
    const other = Math.floor(random() * (last + 1))
    const moved = result[last]
    result[last] = result[other]
    result[other] = moved
  }
  return result
}

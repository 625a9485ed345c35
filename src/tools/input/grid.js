const GRID = /^[A-R]{2}\d{2}([A-X]{2})?$/

export function parseGrid (typed) {
  const grid = typed.replace(/\s/g, '').toUpperCase()
  if (GRID.test(grid)) return { value: grid }
  if (!grid) return { error: 'Enter a grid, like FN31 or FN31PR' }
  if (grid.length !== 4 && grid.length !== 6) return { error: 'A grid has 4 or 6 characters, like FN31 or FN31PR' }
  if (!/^[A-R]{2}/.test(grid)) return { error: 'A grid starts with two letters from A to R' }
  if (!/^..\d{2}/.test(grid)) return { error: 'The third and fourth characters of a grid are digits' }
  return { error: 'A 6-character grid ends with two letters from A to X' }
}

import { formatNumber } from '../format.js'

export const textUpTo = (longest, whenEmpty = 'Fill this in') => typed => {
  const text = typed.trim()
  if (!text) return { error: whenEmpty }
  return text.length > longest ? { error: `Keep this to ${formatNumber(longest)} characters; it has ${formatNumber(text.length)}` } : { value: text }
}

// Lets a field be empty, which reads as null.
export const optional = parse => typed => typed.trim() ? parse(typed) : { value: null }

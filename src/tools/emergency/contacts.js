import { optional, parseCall, textUpTo } from '../input/index.js'

const LONGEST_NAME = 80
const LONGEST_NOTES = 2000

export const contactFields = contact => ({
  name: { initial: contact?.name, parse: textUpTo(LONGEST_NAME, 'Enter a name') },
  call: { initial: contact?.call, parse: optional(parseCall) },
  role: { initial: contact?.role, parse: optional(textUpTo(LONGEST_NAME)) },
  notes: { initial: contact?.notes, parse: optional(textUpTo(LONGEST_NOTES)) }
})

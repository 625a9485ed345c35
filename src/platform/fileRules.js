// A portable call holds a slash, which a file name cannot.
export const safeFileName = name => name.replace(/[^\w.@-]+/g, '-')

export function refuseIfLarger ({ name, size }, maxMegabytes) {
  if (size > maxMegabytes * 1024 * 1024) throw new Error(`${name} is larger than the ${maxMegabytes} MB limit.`)
}

export const LICENSE_CLASSES = ['none', 'T', 'G', 'E']
export const POOLS = ['T', 'G', 'E']
export const CLASS_NAMES = { none: 'No license', T: 'Technician', G: 'General', E: 'Extra' }
export const POOL_OPTIONS = POOLS.map(value => ({ value, label: CLASS_NAMES[value] }))

export const classRank = licenseClass => LICENSE_CLASSES.indexOf(licenseClass)

// An Extra has nothing above, and keeps the Extra pool.
export const nextClassUp = licenseClass => LICENSE_CLASSES[classRank(licenseClass) + 1] ?? 'E'

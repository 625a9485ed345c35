import Papa from 'papaparse'

// What a spreadsheet would run. A signed number (an FT8 report) or a lone sign (CHIRP's Duplex) is not a formula.
const FORMULA = /^(?![+-][\d.]*$)(\s*[=+\-@]|[\t\r])/

// Rows are arrays, the header first. Text that looks like a formula gets a leading apostrophe.
export const writeCsv = rows => `${Papa.unparse(rows, { escapeFormulae: FORMULA, newline: '\r\n' })}\r\n`

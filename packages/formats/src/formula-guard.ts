// A spreadsheet program evaluates a CSV cell that starts like a formula, and a table reader skips a
// row that starts like a comment. A leading apostrophe keeps either one as text.
const GUARDED_TEXT_PATTERN = /^'*(\s*[=+\-@]|[\t\r]|#+ )/

export function addFormulaGuard(text: string): string {
  return GUARDED_TEXT_PATTERN.test(text) ? `'${text}` : text
}

export function removeFormulaGuard(text: string): string {
  return text.startsWith("'") && GUARDED_TEXT_PATTERN.test(text) ? text.slice(1) : text
}

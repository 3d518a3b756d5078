/** Phone keyboards add capitals, trailing spaces and typographic punctuation on their own. */
function normalizeName(name: string): string {
  return name
    .normalize("NFC")
    .replace(/[‘’]/g, "'")
    .replace(/[“”]/g, '"')
    .replace(/[–—]/g, "-")
    .replace(/\s+/g, " ")
    .trim()
    .toLowerCase()
}

export function isSameName(typedName: string, name: string): boolean {
  return normalizeName(typedName) === normalizeName(name)
}

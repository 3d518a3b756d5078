const PADDED_DIGIT_COUNT = 10

/** Returns a key that ignores case and compares runs of digits as numbers: T2 sorts before T10. */
export function getNaturalSortKey(text: string): string {
  return text.toLowerCase().replace(/\d+/g, (digits) => digits.padStart(PADDED_DIGIT_COUNT, "0"))
}

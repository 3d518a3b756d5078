const SEARCH_WINDOW_BYTES = 64_000
const ENCRYPT_ENTRY_PATTERN = /\/Encrypt\s*(\d+\s+\d+\s+R|<<)/

/**
 * Returns whether the trailer of a PDF has an `Encrypt` entry. The trailer is at the end of the
 * file, or after the `startxref` offset if the file is linearized or has a cross-reference stream.
 */
export function isPdfEncrypted(
  readByteRange: (offset: number, length: number) => Uint8Array,
  sizeBytes: number,
): boolean {
  function readText(offset: number): string {
    const length = Math.min(SEARCH_WINDOW_BYTES, sizeBytes - offset)
    return length > 0 ? new TextDecoder().decode(readByteRange(offset, length)) : ""
  }

  const tail = readText(Math.max(sizeBytes - SEARCH_WINDOW_BYTES, 0))
  const crossReferenceOffset = Number([...tail.matchAll(/startxref\s+(\d+)/g)].at(-1)?.[1] ?? 0)
  return [tail, readText(crossReferenceOffset)].some((text) => ENCRYPT_ENTRY_PATTERN.test(text))
}

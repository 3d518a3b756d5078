const GLB_MAGIC = 0x46546c67
const GLB_HEADER_BYTES = 12

/** The prefix that is searched for external URIs. A glTF file that has any is smaller than this. */
export const MODEL_HEAD_BYTES = 1_000_000

function findGlbProblem(header: DataView, sizeBytes: number): string | null {
  if (header.getUint32(4, true) !== 2) return "uses an old format. Export it as glTF 2.0 (GLB)."
  if (header.getUint32(8, true) > sizeBytes) return "is incomplete. Download or export it again."
  return null
}

/**
 * Returns why a file cannot be shown as a 3D model, as a predicate to follow its name, or null.
 * `head` holds its first `MODEL_HEAD_BYTES` bytes.
 */
export function findModelProblem(head: Uint8Array, sizeBytes: number): string | null {
  const header = new DataView(head.buffer, head.byteOffset, head.length)
  if (head.length >= GLB_HEADER_BYTES && header.getUint32(0, true) === GLB_MAGIC) {
    return findGlbProblem(header, sizeBytes)
  }
  const text = new TextDecoder().decode(head)
  if (!/^\s*\{/.test(text) || !/"(asset|accessors|buffers)"\s*:/.test(text)) {
    return "is not a GLB model. Export the model as GLB and try again."
  }
  if (/"uri"\s*:\s*"(?!data:)[^"]*"/.test(text)) {
    return "needs other files beside it. Export it as a single GLB file."
  }
  return null
}

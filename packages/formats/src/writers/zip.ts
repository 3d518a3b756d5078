import { clamp } from "es-toolkit"
import { Zip, ZipDeflate, ZipPassThrough } from "fflate"
import type { ReportProgress } from "../progress"

/** Bytes read and written between two progress reports. */
const CHUNK_BYTES = 131_072

/** fflate throws for a date that the format cannot hold, and a phone's clock can say 1970. */
const MIN_MODIFIED_AT = Date.UTC(1981, 0)
const MAX_MODIFIED_AT = Date.UTC(2099, 0)

interface ByteSource {
  sizeBytes: number
  readRange: (offset: number, length: number) => Promise<Uint8Array>
}

/** Await each call before the next one. */
export interface ZipWriter {
  addBytes: (path: string, bytes: Uint8Array, onProgress?: ReportProgress) => Promise<void>
  /** Copies a photo, a video or the like in chunks, without compressing it again. */
  addFile: (path: string, source: ByteSource, onProgress?: ReportProgress) => Promise<void>
}

/** Streams an archive to `writeChunk`, so that its size is not limited by memory. */
export async function writeZip(
  writeChunk: (chunk: Uint8Array) => void,
  addMembers: (zip: ZipWriter) => Promise<void>,
): Promise<void> {
  const zip = new Zip((error, chunk) => {
    if (error) throw error
    writeChunk(chunk)
  })

  async function addEntry(
    entry: ZipDeflate | ZipPassThrough,
    { sizeBytes, readRange }: ByteSource,
    onProgress?: ReportProgress,
  ): Promise<void> {
    entry.mtime = clamp(Date.now(), MIN_MODIFIED_AT, MAX_MODIFIED_AT)
    zip.add(entry)
    for (let offset = 0; offset < sizeBytes; offset += CHUNK_BYTES) {
      await onProgress?.(offset / sizeBytes)
      entry.push(await readRange(offset, Math.min(CHUNK_BYTES, sizeBytes - offset)))
    }
    entry.push(new Uint8Array(0), true)
  }

  await addMembers({
    addBytes: (path, bytes, onProgress) =>
      addEntry(new ZipDeflate(path, { level: 1 }), toByteSource(bytes), onProgress),
    addFile: (path, source, onProgress) => addEntry(new ZipPassThrough(path), source, onProgress),
  })
  zip.end()
}

function toByteSource(bytes: Uint8Array): ByteSource {
  return {
    sizeBytes: bytes.length,
    readRange: async (offset, length) => bytes.subarray(offset, offset + length),
  }
}

import { sumBy } from "es-toolkit"
import { Zip, ZipDeflate, ZipPassThrough } from "fflate"
import type { ReportProgress } from "../progress"

/** Bytes read and written between two progress reports. */
const CHUNK_BYTES = 131_072

export interface ZipMember {
  path: string
  sizeBytes: number
  /** False for photos and video, which are compressed already. */
  isCompressible: boolean
  readRange: (offset: number, length: number) => Promise<Uint8Array>
}

export function buildMemoryMember(path: string, bytes: Uint8Array): ZipMember {
  return {
    path,
    sizeBytes: bytes.length,
    isCompressible: true,
    readRange: async (offset, length) => bytes.subarray(offset, offset + length),
  }
}

/** Streams an archive to `writeChunk`, so that its size is not limited by memory. */
export async function writeZip(
  members: ZipMember[],
  writeChunk: (chunk: Uint8Array) => void,
  onProgress?: ReportProgress,
): Promise<void> {
  const zip = new Zip((error, chunk) => {
    if (error) throw error
    writeChunk(chunk)
  })
  const totalBytes = sumBy(members, (member) => member.sizeBytes)
  let writtenBytes = 0

  for (const { path, sizeBytes, isCompressible, readRange } of members) {
    const entry = isCompressible ? new ZipDeflate(path, { level: 1 }) : new ZipPassThrough(path)
    zip.add(entry)
    for (let offset = 0; offset < sizeBytes; offset += CHUNK_BYTES) {
      await onProgress?.((writtenBytes + offset) / totalBytes)
      entry.push(await readRange(offset, Math.min(CHUNK_BYTES, sizeBytes - offset)))
    }
    entry.push(new Uint8Array(0), true)
    writtenBytes += sizeBytes
  }
  zip.end()
}

import { UserFacingError } from "@acrewatt/domain/user-facing-error"
import { sumBy } from "es-toolkit"
import { Inflate, strFromU8 } from "fflate"
import { checkUnpackedSize } from "./limits"
import { type ReportProgress, scaleProgress } from "./progress"

// The directory is read here because fflate's `unzipSync` cannot yield, its `unzip` starts a Worker,
// and its streaming `Unzip` mistakes compressed bytes for headers where sizes follow the data.
// Offsets are those of PKWARE's APPNOTE.TXT, section 4.3.

const DIRECTORY_END_SIGNATURE = 0x06054b50
const ZIP64_LOCATOR_SIGNATURE = 0x07064b50
const ZIP64_MARKER = 0xffffffff
const STORED = 0
const DEFLATED = 8
const INFLATE_CHUNK_BYTES = 16_384

/** Bytes 0x80 to 0xA5 of code page 850, in which Windows writes Western European file names. */
const OEM_CHARACTERS = "ÇüéâäàåçêëèïîìÄÅÉæÆôöòûùÿÖÜø£Ø×ƒáíóúñÑ"

interface ZipEntry {
  path: string
  compressionMethod: number
  isEncrypted: boolean
  packedBytes: number
  unpackedBytes: number
  headerOffset: number
}

export function isZipArchive(bytes: Uint8Array): boolean {
  return bytes[0] === 0x50 && bytes[1] === 0x4b && (bytes[2] === 3 || bytes[2] === 5)
}

/** Lists the files of an archive, without directories and the metadata files that macOS adds. */
export function listZipEntries(bytes: Uint8Array): ZipEntry[] {
  try {
    return readDirectory(bytes).filter(({ path }) => !/\/$|(^|\/)(__MACOSX\/|\._)/.test(path))
  } catch {
    throw buildDamagedArchiveError()
  }
}

/** Unpacks the files whose path passes `filter`. Refuses a total over the limit before any work. */
export async function unzipEntries(
  bytes: Uint8Array,
  filter: (path: string) => boolean,
  onProgress?: ReportProgress,
): Promise<Map<string, Uint8Array>> {
  const entries = listZipEntries(bytes).filter((entry) => filter(entry.path))
  checkUnpackedSize(sumBy(entries, (entry) => entry.unpackedBytes))
  entries.forEach(checkEntrySupported)

  const files = new Map<string, Uint8Array>()
  for (const [index, entry] of entries.entries()) {
    const report = scaleProgress(onProgress, index / entries.length, (index + 1) / entries.length)
    files.set(entry.path, await unpackEntry(bytes, entry, report))
  }
  return files
}

function readDirectory(bytes: Uint8Array): ZipEntry[] {
  const view = new DataView(bytes.buffer, bytes.byteOffset, bytes.length)
  const minEndOffset = bytes.length - 22 - 0xffff
  let endOffset = bytes.length - 22
  while (view.getUint32(endOffset, true) !== DIRECTORY_END_SIGNATURE) {
    if (--endOffset < minEndOffset) throw new RangeError("bytes has no end of central directory")
  }
  // The size limit keeps every 64-bit value within its low 32 bits.
  const isZip64 =
    endOffset >= 20 && view.getUint32(endOffset - 20, true) === ZIP64_LOCATOR_SIGNATURE
  const zip64Offset = isZip64 ? view.getUint32(endOffset - 12, true) : 0
  const entryCount = view.getUint16(isZip64 ? zip64Offset + 32 : endOffset + 10, true)
  let offset = view.getUint32(isZip64 ? zip64Offset + 48 : endOffset + 16, true)

  return Array.from({ length: entryCount }, () => {
    const extraOffset = offset + 46 + view.getUint16(offset + 28, true)
    let zip64ValueIndex = 0
    const readSize = (fieldOffset: number): number => {
      const size = view.getUint32(offset + fieldOffset, true)
      return size === ZIP64_MARKER ? readZip64Value(view, extraOffset, zip64ValueIndex++) : size
    }
    const entry = {
      path: decodePath(bytes.subarray(offset + 46, extraOffset)).replaceAll("\\", "/"),
      compressionMethod: view.getUint16(offset + 10, true),
      isEncrypted: (view.getUint16(offset + 8, true) & 1) === 1,
      unpackedBytes: readSize(24),
      packedBytes: readSize(20),
      headerOffset: readSize(42),
    }
    offset = extraOffset + view.getUint16(offset + 30, true) + view.getUint16(offset + 32, true)
    return entry
  })
}

/** A byte with no known character is percent-encoded, so that different names stay different. */
function decodePath(bytes: Uint8Array): string {
  const utf8Path = strFromU8(bytes)
  if (!utf8Path.includes("\uFFFD")) return utf8Path
  const decodeByte = (byte: number): string =>
    byte < 0x80
      ? String.fromCharCode(byte)
      : (OEM_CHARACTERS[byte - 0x80] ?? `%${byte.toString(16)}`)
  return Array.from(bytes, decodeByte).join("")
}

function readZip64Value(view: DataView, extraOffset: number, valueIndex: number): number {
  let offset = extraOffset
  while (view.getUint16(offset, true) !== 1) offset += 4 + view.getUint16(offset + 2, true)
  const valueOffset = offset + 4 + valueIndex * 8
  return view.getUint32(valueOffset, true) + view.getUint32(valueOffset + 4, true) * 2 ** 32
}

function checkEntrySupported({ isEncrypted, compressionMethod }: ZipEntry): void {
  if (isEncrypted) {
    throw new UserFacingError("This zip file has a password. Zip the files again without one.")
  }
  if (compressionMethod !== STORED && compressionMethod !== DEFLATED) {
    throw new UserFacingError(
      "This zip file uses an unusual compression method. Zip the files again with the default one.",
    )
  }
}

async function unpackEntry(
  bytes: Uint8Array,
  entry: ZipEntry,
  onProgress: ReportProgress,
): Promise<Uint8Array> {
  if (entry.headerOffset + 30 + entry.packedBytes > bytes.length) throw buildDamagedArchiveError()
  const header = new DataView(bytes.buffer, bytes.byteOffset + entry.headerOffset)
  const start = entry.headerOffset + 30 + header.getUint16(26, true) + header.getUint16(28, true)
  const packed = bytes.subarray(start, start + entry.packedBytes)

  const unpacked = new Uint8Array(entry.unpackedBytes)
  let byteCount = 0
  // `set` throws past the declared size, so an archive that understates it cannot exceed the limit.
  const appendChunk = (chunk: Uint8Array): void => {
    unpacked.set(chunk, byteCount)
    byteCount += chunk.length
  }
  const inflater = new Inflate(appendChunk)
  for (let offset = 0; offset < packed.length; offset += INFLATE_CHUNK_BYTES) {
    await onProgress(offset / packed.length)
    const chunk = packed.subarray(offset, offset + INFLATE_CHUNK_BYTES)
    try {
      if (entry.compressionMethod === STORED) appendChunk(chunk)
      else inflater.push(chunk, offset + chunk.length === packed.length)
    } catch {
      throw buildDamagedArchiveError()
    }
  }
  if (byteCount !== unpacked.length) throw buildDamagedArchiveError()
  return unpacked
}

function buildDamagedArchiveError(): UserFacingError {
  return new UserFacingError("This file is damaged or incomplete. Download or copy it again.")
}

import { sumBy } from "es-toolkit"
import { UnknownEncodingError } from "../decode-text"
import type { ReportProgress } from "../progress"
import { createFieldDecoder, type DbfEncodingSources, listDbfEncodings } from "./dbf-encoding"
import type { FeatureProperties, PropertyValue } from "./feature-layer"

// The `shapefile` package reads a .dbf through the global TextDecoder, which has no code pages on
// the phone, and it returns deleted records.

const HEADER_LENGTH = 32
const FIELD_DESCRIPTOR_LENGTH = 32
const FIELD_LIST_TERMINATOR = 0x0d
const DELETED_RECORD_FLAG = 0x2a

interface DbfField {
  name: string
  type: string
  length: number
}

export function countDbfRecords(bytes: Uint8Array): number {
  return new DataView(bytes.buffer, bytes.byteOffset, bytes.length).getUint32(4, true)
}

/** Returns each record, or null for a deleted one. Throws `RangeError` for a truncated file. */
export async function readDbfRecords(
  bytes: Uint8Array,
  sources: DbfEncodingSources,
  onProgress: ReportProgress,
): Promise<(FeatureProperties | null)[]> {
  for (const encoding of listDbfEncodings(bytes[29] ?? 0, sources)) {
    try {
      return await decodeRecords(bytes, createFieldDecoder(encoding), onProgress)
    } catch (error) {
      if (!(error instanceof UnknownEncodingError)) throw error
    }
  }
  throw new UnknownEncodingError()
}

async function decodeRecords(
  bytes: Uint8Array,
  decodeField: (bytes: Uint8Array) => string,
  onProgress: ReportProgress,
): Promise<(FeatureProperties | null)[]> {
  const view = new DataView(bytes.buffer, bytes.byteOffset, bytes.length)
  const recordCount = countDbfRecords(bytes)
  const firstRecordOffset = view.getUint16(8, true)
  const recordLength = view.getUint16(10, true)

  const fields: DbfField[] = []
  let offset = HEADER_LENGTH
  while (offset < firstRecordOffset - 1 && bytes[offset] !== FIELD_LIST_TERMINATOR) {
    fields.push({
      name: decodeField(bytes.subarray(offset, offset + 11)),
      type: String.fromCharCode(view.getUint8(offset + 11)),
      length: view.getUint8(offset + 16),
    })
    offset += FIELD_DESCRIPTOR_LENGTH
  }
  const byteCount = firstRecordOffset + recordCount * recordLength
  if (byteCount > bytes.length || sumBy(fields, (field) => field.length) >= recordLength) {
    throw new RangeError(`bytes must hold ${recordCount} records, received ${bytes.length} bytes`)
  }

  const records: (FeatureProperties | null)[] = []
  for (let recordIndex = 0; recordIndex < recordCount; recordIndex++) {
    const recordOffset = firstRecordOffset + recordIndex * recordLength
    const properties: FeatureProperties = {}
    offset = recordOffset + 1
    for (const { name, type, length } of fields) {
      properties[name] = parseValue(
        decodeField(bytes.subarray(offset, offset + length)).trim(),
        type,
      )
      offset += length
    }
    records.push(bytes[recordOffset] === DELETED_RECORD_FLAG ? null : properties)
    await onProgress(recordIndex / recordCount)
  }
  return records
}

function parseValue(text: string, type: string): PropertyValue {
  if (text === "") return null
  switch (type) {
    case "N":
    case "F": {
      const value = Number(text.replace(",", "."))
      // A parcel number can have more digits than a double holds.
      if (Math.abs(value) > Number.MAX_SAFE_INTEGER) return text
      return Number.isNaN(value) ? null : value
    }
    case "L":
      return text === "?" ? null : /^[ty]/i.test(text)
    case "D":
      return Number(text) === 0 ? null : text.replace(/^(\d{4})(\d\d)(\d\d)$/, "$1-$2-$3")
    default:
      return text
  }
}

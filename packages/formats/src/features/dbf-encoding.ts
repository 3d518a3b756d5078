import { TextDecoder } from "@exodus/bytes/encoding-lite.js"
import { once } from "es-toolkit"
import { UnknownEncodingError } from "../decode-text"

/** The code pages of the header's language driver byte that have a WHATWG decoder. */
const ENCODINGS_BY_LANGUAGE_DRIVER: Record<number, string> = {
  0x03: "windows-1252",
  0x26: "ibm866",
  0x57: "windows-1252",
  0x58: "windows-1252",
  0x59: "windows-1252",
  0x65: "ibm866",
  0x7c: "windows-874",
  0x7d: "windows-1255",
  0x7e: "windows-1256",
  0xc8: "windows-1250",
  0xc9: "windows-1251",
  0xca: "windows-1254",
  0xcb: "windows-1253",
  0xcc: "windows-1257",
}

const MAX_FIELD_LENGTH = 254

export interface DbfEncodingSources {
  /** The content of the .cpg file. */
  codePage: string | undefined
  answeredEncoding: string | undefined
}

/**
 * Lists the encodings to try, in order. UTF-8 precedes the language driver, which many exporters
 * leave at its default; text in another encoding is practically never valid UTF-8.
 */
export function listDbfEncodings(
  languageDriver: number,
  { codePage, answeredEncoding }: DbfEncodingSources,
): string[] {
  const encodings = codePage
    ? [toEncodingLabel(codePage), "utf-8", answeredEncoding]
    : ["utf-8", ENCODINGS_BY_LANGUAGE_DRIVER[languageDriver], answeredEncoding]
  return encodings.filter((encoding) => encoding !== undefined)
}

/** Returns a decoder of one field's bytes, which throws `UnknownEncodingError`. */
export function createFieldDecoder(encoding: string): (bytes: Uint8Array) => string {
  const createDecoder = (): InstanceType<typeof TextDecoder> =>
    new TextDecoder(encoding, { fatal: true })
  const getDecoder = once(createDecoder)
  return (bytes) => {
    let length = bytes.indexOf(0)
    if (length === -1) length = bytes.length
    while (bytes[length - 1] === 0x20) length--
    try {
      // A longer value was cut, possibly within a character. Streaming drops that remainder.
      return length === MAX_FIELD_LENGTH
        ? createDecoder().decode(bytes, { stream: true })
        : getDecoder().decode(bytes.subarray(0, length))
    } catch {
      throw new UnknownEncodingError()
    }
  }
}

/** Converts spellings such as "1250", "ANSI 1251", "88591" and "65001". */
function toEncodingLabel(codePage: string): string {
  const isoPart = /8859\D?(\d+)/.exec(codePage)?.[1]
  if (isoPart) return `iso-8859-${isoPart}`
  const windowsCodePage = /125\d|874/.exec(codePage)?.[0]
  if (windowsCodePage) return `windows-${windowsCodePage}`
  return /utf.?8|65001/i.test(codePage) ? "utf-8" : codePage.replace(/^OEM /i, "")
}

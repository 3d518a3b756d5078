import { UserFacingError } from "@acrewatt/domain/user-facing-error"
// The phone's global TextDecoder reads UTF-8 only.
import { getBOMEncoding, TextDecoder } from "@exodus/bytes/encoding-lite.js"

/** The text is not valid in the encoding that was tried. The user can name another. */
export class UnknownEncodingError extends UserFacingError {
  constructor() {
    super(
      "The text encoding of this file could not be read, so names would be garbled. " +
        "Save it as UTF-8, or choose its encoding.",
    )
  }
}

/** Decodes `bytes` in the WHATWG encoding `encoding`. A byte-order mark overrides it. */
export function decodeText(bytes: Uint8Array, encoding = "utf-8"): string {
  try {
    return new TextDecoder(getBOMEncoding(bytes) ?? encoding, { fatal: true }).decode(bytes)
  } catch {
    throw new UnknownEncodingError()
  }
}

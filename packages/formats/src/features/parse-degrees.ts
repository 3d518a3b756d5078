const NUMBER = String.raw`(\d+(?:\.\d*)?|\.\d+)`

/** Degrees, with optional minutes and seconds, and a hemisphere letter before or after. */
const ANGLE_PATTERN = new RegExp(
  String.raw`^([NSEW])? ?([-+])?${NUMBER}(?: ${NUMBER}(?: ${NUMBER})?)? ?([NSEW])?$`,
  "i",
)

/**
 * Parses `-0.9495`, `52,4006`, `0.9495 W` or `52°24'02.2"N` into decimal degrees. Returns null for
 * other text. No angle has a thousands separator, so a comma is always the decimal separator.
 */
export function parseDegrees(text: string): number | null {
  const plainText = text
    .replace("−", "-")
    .replace(",", ".")
    .replace(/[\s°º˚'′’"″”:]+/g, " ")
    .trim()
  if (/^[-+]?[\d.]+(e[-+]?\d+)?$/i.test(plainText)) {
    return Number.isFinite(Number(plainText)) ? Number(plainText) : null
  }

  const match = ANGLE_PATTERN.exec(plainText)
  if (!match) return null
  const [, prefix, sign, degrees, minutes = "0", seconds = "0", suffix] = match
  if (Number(minutes) >= 60 || Number(seconds) > 60) return null
  if (match[4] !== undefined && !Number.isInteger(Number(degrees))) return null
  const magnitude = Number(degrees) + Number(minutes) / 60 + Number(seconds) / 3600
  return sign === "-" || /[SW]/i.test(prefix ?? suffix ?? "") ? -magnitude : magnitude
}

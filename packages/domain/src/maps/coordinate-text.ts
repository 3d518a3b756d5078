import { attempt } from "es-toolkit"
import type { GeoPoint } from "../geometry"
import { UserFacingError } from "../user-facing-error"

interface Angle {
  degrees: number
  axis: "latitude" | "longitude" | null
}

export const MAX_COORDINATE_TEXT_LENGTH = 80

const FORMAT_MESSAGE = "Enter a latitude and a longitude, such as 41.2042, -98.3117."

const NUMBER = String.raw`(\d+(?:[.,]\d+)?)`
const ANGLE_PATTERN = new RegExp(
  `^([NSEW+-])? ?${NUMBER}(?:[° ]+${NUMBER}(?:[' ]+${NUMBER})?)?[°'" ]*([NSEW])?$`,
)

/** The ways to divide the text into two angles, least ambiguous first. */
const PAIR_PATTERNS = [
  /^([NSEW][^NSEW]+?)[,; ]*([NSEW].+)$/,
  /^(.+?[NSEW])[,; ]*(.+[NSEW])$/,
  /^(.+?) ?; ?(.+)$/,
  /^(.+?) ?, (.+)$/,
  /^([^,]*\.[^,]*),([^,]+)$/,
  /^([^,]+),(-[^,]+)$/,
  /^(\S+) (\S+)$/,
]

/**
 * Reads decimal degrees, or degrees, minutes and seconds, with signs or compass letters. Without
 * letters the latitude comes first. Throws a UserFacingError for any other text.
 */
export function parseCoordinates(text: string): GeoPoint {
  if (text.length > MAX_COORDINATE_TEXT_LENGTH) throw new UserFacingError(FORMAT_MESSAGE)
  const normalizedText = normalizeText(text)
  const pair = PAIR_PATTERNS.map((pattern) => pattern.exec(normalizedText)).find(Boolean)
  const first = parseAngle(pair?.[1] ?? "")
  const second = parseAngle(pair?.[2] ?? "")
  const [latitude, longitude] = first.axis === "longitude" ? [second, first] : [first, second]
  if (latitude.axis === "longitude" || longitude.axis === "latitude") {
    throw new UserFacingError("Give one value north or south, and one east or west.")
  }
  if (Math.abs(latitude.degrees) > 90) {
    throw new UserFacingError("The latitude comes first, and is between -90 and 90.")
  }
  if (Math.abs(longitude.degrees) > 180) {
    throw new UserFacingError("The longitude is between -180 and 180.")
  }
  return { latitude: latitude.degrees, longitude: longitude.degrees }
}

/** Reads one angle in any notation that `parseCoordinates` accepts. Returns null for other text. */
export function parseDegrees(text: string): number | null {
  if (text.length > MAX_COORDINATE_TEXT_LENGTH) return null
  const [, angle] = attempt(() => parseAngle(normalizeText(text)))
  return angle?.degrees ?? null
}

function normalizeText(text: string): string {
  return text
    .toUpperCase()
    .replace(/[−–]/g, "-")
    .replace(/[º˚]/g, "°")
    .replace(/[′‘’]/g, "'")
    .replace(/[″“”]/g, '"')
    .replace(/[()\s]+/g, " ")
    .trim()
}

function parseAngle(text: string): Angle {
  const match = ANGLE_PATTERN.exec(text.trim())
  if (!match) throw new UserFacingError(FORMAT_MESSAGE)
  const [, prefix, degrees, minutes, seconds, suffix] = match
  const hasMinutesOnly = minutes === undefined && /['"]/.test(text)
  const hasEarlyFraction =
    (minutes !== undefined && !Number.isInteger(toNumber(degrees))) ||
    (seconds !== undefined && !Number.isInteger(toNumber(minutes)))
  if ((prefix && suffix) || hasMinutesOnly || hasEarlyFraction) {
    throw new UserFacingError(FORMAT_MESSAGE)
  }
  if (toNumber(minutes) >= 60 || toNumber(seconds) >= 60) {
    throw new UserFacingError("Minutes and seconds are less than 60.")
  }
  const magnitude = toNumber(degrees) + toNumber(minutes) / 60 + toNumber(seconds) / 3600
  const direction = prefix ?? suffix ?? "+"
  return { degrees: "SW-".includes(direction) ? -magnitude : magnitude, axis: getAxis(direction) }
}

function getAxis(direction: string): Angle["axis"] {
  if ("NS".includes(direction)) return "latitude"
  return "EW".includes(direction) ? "longitude" : null
}

function toNumber(digits = "0"): number {
  return Number(digits.replace(",", "."))
}

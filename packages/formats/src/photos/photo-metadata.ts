import type { GeoPoint } from "@acrewatt/domain/geometry"
import { tz } from "@date-fns/tz"
import { parseISO } from "date-fns"
import { attempt } from "es-toolkit"
import ExifReader, { type ExpandedTags } from "exifreader"

interface PhotoMetadata {
  location: GeoPoint | null
  /** Epoch milliseconds. */
  capturedAt: number | null
}

/**
 * Reads the EXIF position and time of a JPEG, HEIC, PNG, WebP or TIFF image. A time with no UTC
 * offset, as drones write it, is taken to be in the IANA zone `timeZone`. A field is null when the
 * image has no valid value for it.
 */
export function readPhotoMetadata(bytes: Uint8Array, timeZone: string): PhotoMetadata {
  const view = new DataView(bytes.buffer, bytes.byteOffset, bytes.byteLength)
  const [, tags] = attempt(() =>
    ExifReader.loadView(view, { expanded: true, includeTags: { exif: true, gps: true } }),
  )
  if (tags === null) return { location: null, capturedAt: null }
  return { location: getLocation(tags), capturedAt: getCaptureTime(tags, timeZone) }
}

function getLocation({ gps }: ExpandedTags): GeoPoint | null {
  const { Latitude: latitude = NaN, Longitude: longitude = NaN } = gps ?? {}
  const isInRange = Math.abs(latitude) <= 90 && Math.abs(longitude) <= 180
  // A camera with no GPS fix writes zeros.
  const hasFix = latitude !== 0 || longitude !== 0
  return isInRange && hasFix ? { latitude, longitude } : null
}

function getCaptureTime({ exif }: ExpandedTags, timeZone: string): number | null {
  const exifTime = (exif?.DateTimeOriginal ?? exif?.DateTimeDigitized)?.description ?? ""
  const [utcOffset = ""] = /^[-+]\d\d:\d\d$/.exec(exif?.OffsetTimeOriginal?.description ?? "") ?? []
  const isoTime = exifTime.replace(/^(\d{4}):(\d\d):(\d\d) /, "$1-$2-$3T")
  const capturedAt = parseISO(isoTime + utcOffset, { in: tz(timeZone) }).getTime()
  return Number.isNaN(capturedAt) ? null : capturedAt
}

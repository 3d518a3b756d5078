import { type CalendarDate, shiftDate } from "../calendar-date"
import type { MediaItem } from "../media/media-item"
import type { DroneFlight } from "./drone-flight"

type FlightImage = Pick<MediaItem, "id" | "ownerType" | "ownerId">

/** Returns, by asset id, the date of the latest flight that has an image of the asset. */
export function getLastFlightDates(
  flights: readonly Pick<DroneFlight, "flownAt" | "mediaIds">[],
  images: readonly FlightImage[],
): Map<string, CalendarDate> {
  const assetIdsByMediaId = new Map(
    images.filter(({ ownerType }) => ownerType === "asset").map(({ id, ownerId }) => [id, ownerId]),
  )
  const lastDates = new Map<string, CalendarDate>()
  for (const { flownAt, mediaIds } of flights) {
    for (const mediaId of mediaIds) {
      const assetId = assetIdsByMediaId.get(mediaId)
      if (assetId && flownAt > (lastDates.get(assetId) ?? "")) lastDates.set(assetId, flownAt)
    }
  }
  return lastDates
}

/** An asset that was never flown is due at once. With no interval, nothing is due. */
export function isFlightDue(
  lastFlightDate: CalendarDate | undefined,
  intervalDays: number | null,
  today: CalendarDate,
): boolean {
  if (intervalDays === null) return false
  return lastFlightDate === undefined || shiftDate(lastFlightDate, intervalDays) <= today
}

import type { CalendarDate } from "@acrewatt/domain/calendar-date"
import type { MediaItem } from "@acrewatt/domain/media/media-item"
import { getZoneClock } from "@acrewatt/domain/operation/zone-clock"
import { chunk, groupBy } from "es-toolkit"

export const GALLERY_FILTER_LABELS = {
  all: "All",
  photo: "Photos",
  video: "Video",
  model3d: "3D",
  drone: "Drone",
}

export type GalleryFilter = keyof typeof GALLERY_FILTER_LABELS

export type GalleryRow =
  | { type: "date"; key: string; date: CalendarDate; itemCount: number }
  | { type: "media"; key: string; mediaItems: MediaItem[] }

/** Returns the project's photos, video and models, newest first. */
export function listGalleryItems(
  mediaItems: readonly MediaItem[],
  filter: GalleryFilter,
): MediaItem[] {
  return mediaItems
    .filter(({ kind }) => (filter === "all" ? kind !== "document" : kind === filter))
    .sort(
      (first, second) => second.capturedAt - first.capturedAt || (first.id < second.id ? -1 : 1),
    )
}

/** Returns a heading for each date in `timeZone`, followed by its items in rows of `columnCount`. */
export function buildGalleryRows(
  sortedItems: readonly MediaItem[],
  timeZone: string,
  columnCount: number,
): GalleryRow[] {
  const clock = getZoneClock(timeZone)
  const itemsByDate = groupBy(sortedItems, (media) => clock.getDate(media.capturedAt))
  return Object.entries(itemsByDate).flatMap(([date, items]): GalleryRow[] => [
    { type: "date", key: date, date, itemCount: items.length },
    ...chunk(items, columnCount).map((mediaItems, index): GalleryRow => ({
      type: "media",
      key: `${date}/${index}`,
      mediaItems,
    })),
  ])
}

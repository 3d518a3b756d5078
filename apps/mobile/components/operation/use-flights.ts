import type { CalendarDate } from "@acrewatt/domain/calendar-date"
import type { MediaItem } from "@acrewatt/domain/media/media-item"
import type { DroneFlight } from "@acrewatt/domain/operation/drone-flight"
import { compact, keyBy, orderBy, sortBy, uniq } from "es-toolkit"
import { useMemo } from "react"
import { useDocuments } from "@/hooks/use-documents"

export interface FlightWithImages extends DroneFlight {
  /** In the order in which they were taken. */
  images: MediaItem[]
}

export function getImageAssetId({ ownerType, ownerId }: MediaItem): string | null {
  return ownerType === "asset" ? ownerId : null
}

export function listFlightDates(flights: DroneFlight[]): CalendarDate[] {
  return uniq(flights.map(({ flownAt }) => flownAt))
}

/** Returns a project's flights, newest first. With `assetId`: only its images, and flights that have any. */
export function useFlights(projectId: string, assetId?: string): FlightWithImages[] {
  const flights = useDocuments(projectId, "droneFlights")
  const media = useDocuments(projectId, "media")

  return useMemo(() => {
    const imagesById = keyBy(
      media.filter((image) => assetId === undefined || getImageAssetId(image) === assetId),
      ({ id }) => id,
    )
    return orderBy(flights, ["flownAt", "createdAt"], ["desc"])
      .map((flight) => ({
        ...flight,
        images: sortBy(compact(flight.mediaIds.map((id) => imagesById[id])), ["capturedAt"]),
      }))
      .filter(({ images }) => assetId === undefined || images.length > 0)
  }, [flights, media, assetId])
}

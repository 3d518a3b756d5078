import type { CalendarDate } from "@acrewatt/domain/calendar-date"
import type { Attachment, MediaOwner } from "@acrewatt/domain/media/media-item"
import { buildMediaCreate } from "@acrewatt/domain/media/media-writes"
import {
  buildCreate,
  buildDelete,
  buildUpdate,
  type DocumentWrite,
} from "@acrewatt/domain/sync/document-write"
import type { CreatedByUser } from "@acrewatt/domain/sync/synced-document"
import { difference, union } from "es-toolkit"
import type { FlightWithImages } from "@/components/operation/use-flights"

export interface FlightImage {
  attachment: Attachment
  assetId: string | null
}

interface FlightDraft {
  id: string
  flownAt: CalendarDate
  notes: string
  images: FlightImage[]
  /** Listed, so that an image that syncs while the editor is open is not taken as removed. */
  removedImageIds: string[]
}

/** Returns the writes that turn `saved` (undefined for a new flight) into `draft`. */
export function buildFlightWrites(
  { id, flownAt, notes, images, removedImageIds }: FlightDraft,
  saved: FlightWithImages | undefined,
  creation: CreatedByUser & { projectId: string },
): DocumentWrite[] {
  const savedImages = new Map(saved?.images.map((image) => [image.id, image]))
  const imageIds = images.map(({ attachment }) => attachment.id)
  const fields = {
    flownAt,
    notes,
    mediaIds: difference(union(saved?.mediaIds ?? [], imageIds), removedImageIds),
  }

  const imageWrites = images.flatMap(({ attachment, assetId }) => {
    const owner: MediaOwner = assetId
      ? { ownerType: "asset", ownerId: assetId }
      : { ownerType: "project", ownerId: creation.projectId }
    const savedImage = savedImages.get(attachment.id)
    if (!savedImage) return [buildMediaCreate(attachment, { ...creation, ...owner })]
    return savedImage.ownerId === owner.ownerId ? [] : [buildUpdate("media", attachment.id, owner)]
  })

  return [
    saved
      ? buildUpdate("droneFlights", id, fields)
      : buildCreate("droneFlights", id, { ...creation, ...fields }),
    ...imageWrites,
    ...removedImageIds
      .filter((imageId) => savedImages.has(imageId))
      .map((imageId) => buildDelete("media", imageId)),
  ]
}

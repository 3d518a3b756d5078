import { millisecondsInDay } from "date-fns/constants"
import { orderBy } from "es-toolkit"
import type { Issue } from "../issues/issue"
import { filterIssues } from "../issues/issue-filter"
import type { MediaItem } from "./media-item"

const MAX_DRONE_IMAGE_AGE_MS = 365 * millisecondsInDay
/** At most 24 MB of previews. */
const NEWEST_PHOTO_COUNT = 500

/**
 * Returns the images whose previews an offline download includes: the newest photos, the photos of
 * issues that are not closed, and the last year's drone images.
 */
export function listOfflineImages(
  media: readonly MediaItem[],
  issues: readonly Issue[],
  nowMs: number,
): MediaItem[] {
  const images = media.filter(({ hasPreview }) => hasPreview)
  const issueOwnerIds = new Set(
    filterIssues(issues, "unclosed").flatMap(({ id, recordId }) => [id, recordId]),
  )
  const allPhotos = images.filter(({ kind }) => kind === "photo")
  const photos = orderBy(allPhotos, ["createdAt"], ["desc"]).filter(
    ({ ownerId }, index) => index < NEWEST_PHOTO_COUNT || issueOwnerIds.has(ownerId),
  )
  const droneImages = images.filter(
    ({ kind, capturedAt }) => kind === "drone" && nowMs - capturedAt <= MAX_DRONE_IMAGE_AGE_MS,
  )
  return [...photos, ...droneImages]
}

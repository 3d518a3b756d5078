import type { MediaItem } from "../media/media-item"

type DisplayType = "image" | "video" | "pdf" | "model" | "link" | "other"

/** CAD drawings and TIFF files also have `image/` types, but the image view cannot draw them. */
const IMAGE_TYPE_PATTERN = /^image\/(jpeg|png|gif|webp|heic|heif|avif)$/

/** Returns which viewer shows `media`. The file name counts too, since some pickers report no type. */
export function getDisplayType({
  kind,
  mimeType,
  fileName,
  viewerUrl,
}: Pick<MediaItem, "kind" | "mimeType" | "fileName" | "viewerUrl">): DisplayType {
  if (viewerUrl !== null) return "link"
  if (kind === "model3d" || /\.glb$/i.test(fileName)) return "model"
  if (kind === "video" || mimeType.startsWith("video/")) return "video"
  if (kind !== "document" || IMAGE_TYPE_PATTERN.test(mimeType) || /\.(jpe?g|png)$/i.test(fileName))
    return "image"
  return mimeType === "application/pdf" || /\.pdf$/i.test(fileName) ? "pdf" : "other"
}

import type { MediaItem } from "@acrewatt/domain/media/media-item"
import { chunk, compact, range } from "es-toolkit"
import { formatCoordinates } from "@/lib/units"
import { renderCaption } from "./blocks"
import { html, type Markup, renderUserText } from "./html"
import { formatSiteDateTime } from "./report-dates"

/** Base64 JPEGs by media id. An unavailable preview is absent. */
export type Previews = ReadonlyMap<string, string>

export type LoadPreviews = (photos: readonly MediaItem[]) => Promise<Previews>

interface PhotoOptions {
  previews: Previews
  timeZone: string
  columnCount: number
  showsLocation?: boolean
}

function renderPhoto(
  photo: MediaItem,
  { previews, timeZone, showsLocation }: PhotoOptions,
): Markup {
  const jpegBase64 = previews.get(photo.id)
  const image = jpegBase64
    ? html`<img class="photo" alt="Photo" src="data:image/jpeg;base64,${jpegBase64}" />`
    : html`<div class="photo caption">Photo not available</div>`
  const details = compact([
    formatSiteDateTime(photo.capturedAt, timeZone),
    showsLocation && photo.location && formatCoordinates(photo.location),
  ])
  return html`${image} ${renderUserText(photo.caption)} ${renderCaption(details.join(" · "))}`
}

/** Returns one block for each row, so that a page break falls between rows. */
export function renderPhotoRows(photos: readonly MediaItem[], options: PhotoOptions): Markup[] {
  return chunk(photos, options.columnCount).map((row) => {
    const cells = range(options.columnCount).map((index) => {
      const photo = row[index]
      return html`<div>${photo && renderPhoto(photo, options)}</div>`
    })
    return html`<div class="unbroken"><div class="columns narrow">${cells}</div></div>`
  })
}

import { expect, test } from "vitest"
import { buildGalleryRows, listGalleryItems } from "./gallery-rows"

function buildMedia(id, isoTime, kind = "photo") {
  return { id, kind, capturedAt: Date.parse(isoTime) }
}

test("lists media newest first, without documents", () => {
  const mediaItems = [
    buildMedia("photo", "2027-01-01"),
    buildMedia("plan", "2027-01-02", "document"),
    buildMedia("video", "2027-01-03", "video"),
  ]

  expect(listGalleryItems(mediaItems, "all").map(({ id }) => id)).toEqual(["video", "photo"])
})

test("groups by the date in the project's time zone", () => {
  const [heading] = buildGalleryRows(
    [buildMedia("evening", "2027-01-08T03:00Z")],
    "America/Chicago",
    3,
  )

  expect(heading).toMatchObject({ date: "2027-01-07", itemCount: 1 })
})

test("splits one date into rows of columnCount items", () => {
  const mediaItems = ["a", "b", "c", "d"].map((id) => buildMedia(id, "2027-01-08"))

  const [, ...rows] = buildGalleryRows(mediaItems, "UTC", 3)

  expect(rows.map((row) => row.mediaItems.length)).toEqual([3, 1])
})

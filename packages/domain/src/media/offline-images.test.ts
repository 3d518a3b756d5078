import { millisecondsInDay } from "date-fns/constants"
import { range } from "es-toolkit"
import { expect, test } from "vitest"
import { listOfflineImages } from "./offline-images"

const NOW_MS = Date.UTC(2027, 0, 8)

function buildImage(ageDays, fields = {}) {
  const time = NOW_MS - ageDays * millisecondsInDay
  return {
    kind: "photo",
    ownerId: "survey",
    hasPreview: true,
    createdAt: time,
    capturedAt: time,
    ...fields,
  }
}

const NEWEST_PHOTOS = range(500).map((ageDays) => buildImage(ageDays))

test("includes only the newest 500 photos", () => {
  const media = [buildImage(600), ...NEWEST_PHOTOS]

  expect(listOfflineImages(media, [], NOW_MS)).toEqual(NEWEST_PHOTOS)
})

test.each([
  ["issue", "open", true],
  ["report", "ready_for_review", true],
  ["issue", "closed", false],
])(
  "an older photo of the %s is included while the issue is %s: %s",
  (ownerId, status, expected) => {
    const photo = buildImage(600, { ownerId })
    const issues = [{ id: "issue", recordId: "report", status }]

    const images = listOfflineImages([photo, ...NEWEST_PHOTOS], issues, NOW_MS)

    expect(images.includes(photo)).toBe(expected)
  },
)

test("includes only the last year's drone images", () => {
  const recentImage = buildImage(300, { kind: "drone" })
  const oldImage = buildImage(400, { kind: "drone" })

  expect(listOfflineImages([recentImage, oldImage], [], NOW_MS)).toEqual([recentImage])
})

test("omits a photo that has no preview", () => {
  expect(listOfflineImages([buildImage(1, { hasPreview: false })], [], NOW_MS)).toEqual([])
})

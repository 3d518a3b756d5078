import { MAX_MEDIA_BYTES } from "@acrewatt/domain/media/media-item"
import { expect, test } from "vitest"
import { createMemoryFileSystem } from "../../../dev/fakes/memory-file-system"
import {
  createPortraitPhoto,
  PORTRAIT_PHOTO_METADATA,
} from "../../../dev/seed/photos/portrait-photo"
import { createAttachment } from "./attachments"

const NOW_MS = Date.UTC(2027, 0, 8)

/** A null `content` is a missing file. */
function pickPhoto(content, overrides = {}) {
  const files = createMemoryFileSystem(new Map(content ? [["picked", content]] : []))
  const context = {
    files,
    project: { id: "cedar", orgId: "org", timeZone: "America/Chicago" },
    createId: () => "photo",
    getTimeMs: () => NOW_MS,
    encodePreview: overrides.encodePreview ?? (async () => new Uint8Array(8)),
  }
  const file = {
    uri: "memory://picked",
    fileName: "IMG_1.JPG",
    mimeType: "image/jpeg",
    sizeBytes: content?.length ?? null,
    ...overrides,
  }
  return {
    attachment: createAttachment(context, file, "photo"),
    listStoredNames: () => files.listNames("scopes/cedar/media"),
  }
}

test("copies the original and writes a preview", async () => {
  const { attachment, listStoredNames } = pickPhoto(new Uint8Array(100))

  expect(await attachment).toMatchObject({
    storageKey: "org/cedar/photo.jpg",
    sizeBytes: 100,
    hasPreview: true,
  })
  expect(await listStoredNames()).toEqual(["photo.jpg", "photo.preview.jpg"])
})

test("refuses a missing file", async () => {
  await expect(pickPhoto(null).attachment).rejects.toThrow("IMG_1.JPG could not be added")
})

test("refuses an empty file and keeps no copy", async () => {
  const { attachment, listStoredNames } = pickPhoto(new Uint8Array(0))

  await expect(attachment).rejects.toThrow("IMG_1.JPG is empty")
  expect(await listStoredNames()).toEqual([])
})

test("accepts a file exactly at the limit", async () => {
  const { attachment } = pickPhoto(new Uint8Array(MAX_MEDIA_BYTES.photo))

  expect((await attachment).sizeBytes).toBe(25_000_000)
})

test("refuses a file whose reported size is one byte over the limit", async () => {
  const { attachment } = pickPhoto(null, { sizeBytes: MAX_MEDIA_BYTES.photo + 1 })

  await expect(attachment).rejects.toThrow("IMG_1.JPG is 25.1 MB. The limit for a photo is 25 MB.")
})

test("refuses an oversized file whose size the picker did not report", async () => {
  const { attachment, listStoredNames } = pickPhoto(new Uint8Array(MAX_MEDIA_BYTES.photo + 1), {
    sizeBytes: null,
  })

  await expect(attachment).rejects.toThrow("The limit for a photo is 25 MB.")
  expect(await listStoredNames()).toEqual([])
})

test("keeps the time and position of a photo taken elsewhere", async () => {
  const { attachment } = pickPhoto(new Uint8Array(await createPortraitPhoto()))

  expect(await attachment).toMatchObject(PORTRAIT_PHOTO_METADATA)
})

test("gives a photo without EXIF data the current time and no position", async () => {
  expect(await pickPhoto(new Uint8Array(100)).attachment).toMatchObject({
    capturedAt: NOW_MS,
    location: null,
  })
})

test("keeps a photo that the platform cannot decode", async () => {
  const encodePreview = () => Promise.reject(new Error("Unsupported format"))
  const { attachment, listStoredNames } = pickPhoto(new Uint8Array(100), { encodePreview })

  expect((await attachment).hasPreview).toBe(false)
  expect(await listStoredNames()).toEqual(["photo.jpg"])
})

test.each(["scan", "a.b/../c", "photo.jpég"])(
  "stores the file name %j under a key that the rules accept",
  async (fileName) => {
    const { attachment } = pickPhoto(new Uint8Array(100), { fileName })

    expect((await attachment).storageKey).toBe("org/cedar/photo.bin")
  },
)

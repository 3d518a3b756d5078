import sharp from "sharp"
import { expect, test } from "vitest"
import { readPhotoMetadata } from "./photo-metadata"

const TIME_ZONE = "America/Chicago"

async function buildPhoto(exif) {
  const image = sharp({ create: { width: 8, height: 8, channels: 3, background: "gray" } })
  return new Uint8Array(await image.withExif(exif).jpeg().toBuffer())
}

function buildGpsTags(latitude, longitude) {
  return {
    GPSLatitudeRef: "S",
    GPSLatitude: latitude,
    GPSLongitudeRef: "W",
    GPSLongitude: longitude,
  }
}

test("reads a position south and west as negative degrees", async () => {
  const photo = await buildPhoto({ IFD3: buildGpsTags("33/1 30/1 0/1", "70/1 45/1 0/1") })

  expect(readPhotoMetadata(photo, TIME_ZONE).location).toEqual({
    latitude: -33.5,
    longitude: -70.75,
  })
})

test("ignores the zero position of a camera with no GPS fix", async () => {
  const photo = await buildPhoto({ IFD3: buildGpsTags("0/1 0/1 0/1", "0/1 0/1 0/1") })

  expect(readPhotoMetadata(photo, TIME_ZONE).location).toBeNull()
})

test("reads a time with no offset in the given zone", async () => {
  const photo = await buildPhoto({ IFD2: { DateTimeOriginal: "2016:06:23 16:32:50" } })

  expect(readPhotoMetadata(photo, TIME_ZONE).capturedAt).toBe(Date.parse("2016-06-23T21:32:50Z"))
})

test("prefers the photo's own UTC offset to the given zone", async () => {
  const photo = await buildPhoto({
    IFD2: { DateTimeOriginal: "2016:06:23 16:32:50", OffsetTimeOriginal: "+02:00" },
  })

  expect(readPhotoMetadata(photo, TIME_ZONE).capturedAt).toBe(Date.parse("2016-06-23T14:32:50Z"))
})

test("ignores the time of a camera whose clock was never set", async () => {
  const photo = await buildPhoto({ IFD2: { DateTimeOriginal: "0000:00:00 00:00:00" } })

  expect(readPhotoMetadata(photo, TIME_ZONE).capturedAt).toBeNull()
})

test("returns no metadata for a file that is not an image", () => {
  expect(readPhotoMetadata(new Uint8Array(64), TIME_ZONE)).toEqual({
    location: null,
    capturedAt: null,
  })
})

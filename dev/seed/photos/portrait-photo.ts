import sharp from "sharp"

export const PORTRAIT_PHOTO_METADATA = {
  capturedAt: Date.parse("2027-01-01T09:30:00+13:00"),
  location: { latitude: -36.75, longitude: 174.5 },
}

/** The EXIF orientation of a phone held upright: the pixels need a quarter turn clockwise. */
const PORTRAIT_ORIENTATION = 6

/** Returns a JPEG of noise, which compresses badly, with `PORTRAIT_PHOTO_METADATA`. For tests. */
export function createPortraitPhoto(): Promise<Buffer> {
  const noise = { type: "gaussian", mean: 128, sigma: 60 } as const
  return sharp({ create: { width: 1200, height: 900, channels: 3, background: "gray", noise } })
    .withMetadata({ orientation: PORTRAIT_ORIENTATION })
    .withExifMerge({
      IFD2: { DateTimeOriginal: "2027:01:01 09:30:00", OffsetTimeOriginal: "+13:00" },
      IFD3: {
        GPSLatitudeRef: "S",
        GPSLatitude: "36/1 45/1 0/1",
        GPSLongitudeRef: "E",
        GPSLongitude: "174/1 30/1 0/1",
      },
    })
    .jpeg()
    .toBuffer()
}

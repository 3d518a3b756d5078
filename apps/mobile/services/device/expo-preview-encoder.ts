import { MAX_PREVIEW_BYTES } from "@acrewatt/domain/media/media-item"
import { fromBase64 } from "@exodus/bytes/base64.js"
import { ImageManipulator, type ImageRef, SaveFormat } from "expo-image-manipulator"

const MAX_WIDTH = 640

/** Tried in order until the JPEG fits `MAX_PREVIEW_BYTES`. Its size varies with image detail. */
const ENCODER_SETTINGS = [
  { width: MAX_WIDTH, compress: 0.6 },
  { width: 480, compress: 0.45 },
  { width: 360, compress: 0.35 },
  { width: 240, compress: 0.3 },
  { width: 96, compress: 0.3 },
]

/** The manipulator applies the EXIF orientation when it loads an image. */
async function resizeImage(source: string | ImageRef, width: number): Promise<ImageRef> {
  const context = ImageManipulator.manipulate(source)
  try {
    return await context.resize({ width }).renderAsync()
  } finally {
    context.release()
  }
}

export async function encodePreview(uri: string): Promise<Uint8Array> {
  const source = await resizeImage(uri, MAX_WIDTH)
  try {
    for (const { width, compress } of ENCODER_SETTINGS) {
      const image = await resizeImage(source, width)
      const { base64 = "" } = await image.saveAsync({
        format: SaveFormat.JPEG,
        compress,
        base64: true,
      })
      image.release()
      const jpeg = fromBase64(base64)
      if (jpeg.length <= MAX_PREVIEW_BYTES) return jpeg
    }
  } finally {
    source.release()
  }
  throw new RangeError(`No preview of uri ${uri} fits in ${MAX_PREVIEW_BYTES} bytes`)
}

import { createHash, randomUUID } from "node:crypto"
import { existsSync } from "node:fs"
import { mkdir, readFile, rename } from "node:fs/promises"
import type { MediaItem } from "@acrewatt/domain/media/media-item"
import { buildStorageKey } from "@acrewatt/domain/media/media-writes"
import { buildCreate, type DocumentWrite } from "@acrewatt/domain/sync/document-write"
import { sum } from "es-toolkit"
import sharp from "sharp"
import type { Scope } from "../../../apps/backend/src/core/documents"
import { createSeededRandom, writeDemoFile } from "../demo-values"
import { PHOTO_HEIGHT, PHOTO_WIDTH } from "./scenery"
import { type PhotoScene, SCENES } from "./scenes"

/** Photos share this many renderings of each scene, which keeps seeding quick. */
const VARIANT_COUNT = 4
const PREVIEW_WIDTH = 480
/** Neighbouring seeds of the generator start with nearly equal numbers. */
const SEED_STRIDE = 7919
const CACHE_DIRECTORY = ".cache/demo-photos"

interface RenderedPhoto {
  original: Buffer
  preview: Buffer
}

const renderings = new Map<string, Promise<RenderedPhoto>>()

function getChecksum(text: string): number {
  return sum(Array.from(Buffer.from(text)))
}

/** Rasterising is most of the seeding time, so the JPEG is cached by the hash of `svg`. */
async function rasterizeSvg(svg: string, isMirrored: boolean): Promise<Buffer> {
  const hash = createHash("sha256").update(`${isMirrored}${svg}`).digest("hex")
  const cachePath = `${CACHE_DIRECTORY}/${hash}.jpg`
  if (!existsSync(cachePath)) {
    // Test workers seed concurrently, so the file appears atomically.
    const temporaryPath = `${cachePath}.${randomUUID()}`
    await mkdir(CACHE_DIRECTORY, { recursive: true })
    await sharp(Buffer.from(svg)).flop(isMirrored).jpeg({ quality: 84 }).toFile(temporaryPath)
    await rename(temporaryPath, cachePath)
  }
  return readFile(cachePath)
}

async function renderScene(scene: PhotoScene, variant: number): Promise<RenderedPhoto> {
  const content = SCENES[scene](createSeededRandom((getChecksum(scene) + variant) * SEED_STRIDE))
  const svg = `<svg xmlns="http://www.w3.org/2000/svg" width="${PHOTO_WIDTH}" height="${PHOTO_HEIGHT}">${content}
    <radialGradient id="vignette" r=".75"><stop offset=".6" stop-opacity="0"/><stop offset="1" stop-opacity=".22"/></radialGradient>
    <rect width="100%" height="100%" fill="url(#vignette)"/></svg>`
  const original = await rasterizeSvg(svg, variant % 2 === 1)
  const preview = await sharp(original).resize(PREVIEW_WIDTH).jpeg({ quality: 66 }).toBuffer()
  return { original, preview }
}

/** Returns the JPEG bytes of one variant of a scene. */
export function renderDemoPhoto(scene: PhotoScene, variant = 0): Promise<RenderedPhoto> {
  const key = `${scene}-${variant}`
  const rendering = renderings.get(key) ?? renderScene(scene, variant)
  renderings.set(key, rendering)
  return rendering
}

export interface DemoPhoto
  extends
    Pick<MediaItem, "id" | "ownerType" | "ownerId" | "createdBy" | "capturedAt">,
    Partial<Pick<MediaItem, "kind" | "caption" | "location" | "uploadState">> {
  scene: PhotoScene
}

/** Stores the original for the fake MediaStore, and returns the writes of its MediaItem and preview. */
export async function createDemoPhoto(
  scope: Scope,
  { id, scene, ...fields }: DemoPhoto,
): Promise<DocumentWrite[]> {
  const { original, preview } = await renderDemoPhoto(scene, getChecksum(id) % VARIANT_COUNT)
  const fileName = `${fields.kind === "drone" ? "DJI" : "IMG"}_${1000 + getChecksum(id)}.jpg`
  const storageKey = buildStorageKey(scope, id, fileName)
  await writeDemoFile(storageKey, original)

  const commonFields = {
    projectId: scope.projectId,
    createdBy: fields.createdBy,
    createdAt: fields.capturedAt,
  }
  return [
    buildCreate("media", id, {
      ...commonFields,
      kind: "photo",
      storageKey,
      fileName,
      mimeType: "image/jpeg",
      sizeBytes: original.length,
      location: null,
      caption: "",
      hasPreview: true,
      uploadState: "done",
      viewerUrl: null,
      ...fields,
    }),
    buildCreate("mediaPreviews", id, { ...commonFields, jpegBase64: preview.toString("base64") }),
  ]
}

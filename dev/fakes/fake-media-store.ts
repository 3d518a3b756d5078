import { MAX_MEDIA_BYTES } from "@acrewatt/domain/media/media-item"
import { delay } from "es-toolkit"
import { createScopedFileSystem, type FileSystem } from "@/services/file-system"
import type { MediaStore } from "@/services/media-store"

const PROGRESS_STEPS = [0.25, 0.5, 0.75]
const STEP_DURATION_MS = 80
const SLOW_STEP_DURATION_MS = 3000

interface FakeMediaStoreOptions {
  fileSystem: FileSystem
  /** Serves the files of the demo data by storage key. */
  demoFilesUrl: string
  shouldFailUpload: () => boolean | Promise<boolean>
  isUploadSlow?: () => boolean
}

/** Keeps files on the device, outside any user's directory, so the test users there share them. */
export function createFakeMediaStore({
  fileSystem,
  demoFilesUrl,
  shouldFailUpload,
  isUploadSlow,
}: FakeMediaStoreOptions): MediaStore {
  const files = createScopedFileSystem(fileSystem, "fake-media-store")

  return {
    async put(key, { uri, kind, sizeBytes }, onProgress) {
      if (sizeBytes > MAX_MEDIA_BYTES[kind]) {
        throw new RangeError(
          `sizeBytes must be at most ${MAX_MEDIA_BYTES[kind]}, received ${sizeBytes}`,
        )
      }
      for (const fraction of PROGRESS_STEPS) {
        await delay(isUploadSlow?.() ? SLOW_STEP_DURATION_MS : STEP_DURATION_MS)
        if (await shouldFailUpload()) throw new Error(`Simulated failure of the upload of ${key}`)
        onProgress(fraction)
      }
      await files.copyFromUri(uri, key)
      onProgress(1)
    },

    async getUrl(key) {
      if ((await files.getSizeBytes(key)) !== null) return files.getUri(key)
      const demoUrl = `${demoFilesUrl}/${key}`
      const response = await fetch(demoUrl, { method: "HEAD" })
      if (!response.ok) throw new Error(`No file is stored under key ${key}`)
      return demoUrl
    },

    remove: (key) => files.removePath(key),
  }
}

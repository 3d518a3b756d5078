// Replaces expo-image-picker, expo-document-picker and expo-image-manipulator.
import { randomUUID } from "node:crypto"
import { File, Paths } from "expo-file-system"

export interface TestFile {
  name: string
  mimeType: string
  /** Null for a file that the picker names but that does not exist. */
  content: string | Uint8Array | null
}

export function buildTestPhoto(name = "photo.jpg"): TestFile {
  return { name, mimeType: "image/jpeg", content: `pixels of ${name}` }
}

export const nativePickers = {
  /** What the next camera, library or document picker returns. Empty means cancelled. */
  nextFiles: [] as TestFile[],
  /** What Android kept after it terminated the app while the camera was open. */
  pendingFiles: [] as TestFile[],
  isCameraGranted: true,
  /** While true, the camera never returns. */
  isCameraSuspended: false,
}

function toAsset({ name, mimeType, content }: TestFile) {
  const file = new File(Paths.cache, randomUUID())
  if (content !== null) file.write(content)
  const size = content === null ? undefined : file.size
  return { uri: file.uri, mimeType, name, fileName: name, size, fileSize: size }
}

async function takeResult(files: TestFile[]) {
  const assets = files.splice(0).map(toAsset)
  return assets.length > 0 ? { canceled: false, assets } : { canceled: true, assets: null }
}

export const imagePickerModule = {
  UIImagePickerPreferredAssetRepresentationMode: { Current: "current" },
  requestCameraPermissionsAsync: async () => ({ granted: nativePickers.isCameraGranted }),
  launchCameraAsync: () =>
    nativePickers.isCameraSuspended ? new Promise(() => {}) : takeResult(nativePickers.nextFiles),
  launchImageLibraryAsync: () => takeResult(nativePickers.nextFiles),
  getPendingResultAsync: async () =>
    nativePickers.pendingFiles.length > 0 ? takeResult(nativePickers.pendingFiles) : null,
}

export const documentPickerModule = { getDocumentAsync: () => takeResult(nativePickers.nextFiles) }

const image = { saveAsync: async () => ({ base64: btoa("preview") }), release() {} }
const context = { resize: () => context, renderAsync: async () => image, release() {} }

export const imageManipulatorModule = {
  SaveFormat: { JPEG: "jpeg" },
  ImageManipulator: { manipulate: () => context },
}

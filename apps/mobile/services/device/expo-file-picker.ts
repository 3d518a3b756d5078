import { UserFacingError } from "@acrewatt/domain/user-facing-error"
import { getDocumentAsync } from "expo-document-picker"
import * as ImagePicker from "expo-image-picker"
import {
  CameraDeniedError,
  type CameraMediaType,
  type FilePicker,
  type PickedFile,
} from "@/services/file-picker"

const UNKNOWN_MIME_TYPE = "application/octet-stream"

function getOptions(type: CameraMediaType): ImagePicker.ImagePickerOptions {
  return {
    mediaTypes: type === "photo" ? "images" : "videos",
    // Any other quality or representation encodes the image again, which drops its EXIF data on iOS.
    quality: 1,
    preferredAssetRepresentationMode:
      ImagePicker.UIImagePickerPreferredAssetRepresentationMode.Current,
    shouldDownloadFromNetwork: true,
  }
}

function toPickedFiles({ assets }: ImagePicker.ImagePickerResult): PickedFile[] {
  return (assets ?? []).map(({ uri, fileName, mimeType, fileSize }) => ({
    uri,
    fileName: fileName || uri.slice(uri.lastIndexOf("/") + 1),
    mimeType: mimeType || UNKNOWN_MIME_TYPE,
    sizeBytes: fileSize ?? null,
  }))
}

function rejectUnreadableFile(cause: unknown): never {
  throw new UserFacingError("That file could not be opened. Try again, or choose another.", {
    cause,
  })
}

/** Before Android 10, launching the camera also asks for the storage permission. */
function rejectFailedCapture(cause: { code?: string }): never {
  if (cause.code === "ERR_USER_REJECTED_PERMISSIONS") throw new CameraDeniedError()
  throw new UserFacingError("The camera did not work. Try again, or choose from your library.", {
    cause,
  })
}

/** In a browser, the Expo pickers open a file input. */
export const expoFilePicker: FilePicker = {
  async captureMedia(type) {
    const { granted } = await ImagePicker.requestCameraPermissionsAsync()
    if (!granted) throw new CameraDeniedError()
    return ImagePicker.launchCameraAsync(getOptions(type)).then(toPickedFiles, rejectFailedCapture)
  },

  pickMedia: (type) =>
    ImagePicker.launchImageLibraryAsync({
      ...getOptions(type),
      allowsMultipleSelection: true,
      orderedSelection: true,
    }).then(toPickedFiles, rejectUnreadableFile),

  async pickFiles({ mimeTypes, allowsMultiple } = {}) {
    // By default, a browser reads the whole file into a base64 string.
    const options = { type: mimeTypes, multiple: allowsMultiple, base64: false }
    const { assets } = await getDocumentAsync(options).catch(rejectUnreadableFile)
    return (assets ?? []).map(({ uri, name, mimeType, size }) => ({
      uri,
      fileName: name,
      mimeType: mimeType || UNKNOWN_MIME_TYPE,
      sizeBytes: size ?? null,
    }))
  },

  async getPendingFiles() {
    const result = await ImagePicker.getPendingResultAsync().catch(rejectUnreadableFile)
    if (!result) return []
    return "assets" in result ? toPickedFiles(result) : rejectUnreadableFile(result)
  },
}

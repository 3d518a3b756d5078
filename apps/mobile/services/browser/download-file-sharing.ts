import { type FileSharing, toSafeFileName } from "@/services/file-sharing"

/** Safari starts to read a download only after the user has confirmed it. */
const OBJECT_URL_LIFETIME_MS = 5 * 60 * 1000

function downloadUri(uri: string, fileName: string): void {
  const link = document.createElement("a")
  link.href = uri
  link.download = toSafeFileName(fileName)
  link.click()
}

export function createDownloadFileSharing(): FileSharing {
  return {
    shareFile: async ({ uri, fileName }) => downloadUri(uri, fileName),

    async shareContent({ fileName, mimeType }, writeContent) {
      // The browser can keep a Blob on disk.
      const parts: Blob[] = []
      await writeContent((chunk) => parts.push(new Blob([chunk as Uint8Array<ArrayBuffer>])))
      const uri = URL.createObjectURL(new Blob(parts, { type: mimeType }))
      downloadUri(uri, fileName)
      setTimeout(() => URL.revokeObjectURL(uri), OBJECT_URL_LIFETIME_MS)
    },
  }
}

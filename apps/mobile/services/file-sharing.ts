interface SharedFileInfo {
  /** The name that the recipient sees. It may hold any of the user's text. */
  fileName: string
  mimeType: string
}

type WriteContent = (writeChunk: (chunk: Uint8Array) => void) => Promise<void>

/** Exports a file: the share sheet on a phone, a download in a browser. */
export interface FileSharing {
  /** Shares a file from `FileSystem.getUri`, or another local file. */
  shareFile: (file: SharedFileInfo & { uri: string }) => Promise<void>
  /** Shares what `writeContent` writes, without holding it in JavaScript memory. */
  shareContent: (file: SharedFileInfo, writeContent: WriteContent) => Promise<void>
}

/** File systems allow 255 bytes, and a character takes up to 4. */
const MAX_BASE_NAME_LENGTH = 60

/** Replaces the characters that iOS, Android or Windows refuse in a file name, and shortens it. */
export function toSafeFileName(fileName: string): string {
  const sanitizedName = fileName.replace(/[^ -\uFFFF]|[/\\:*?"<>|%#]/g, "-").replace(/^[. ]+/, "")
  const [, baseName = "", extension = ""] = /^(.*?)(\.\w{1,8})?$/s.exec(sanitizedName) ?? []
  return (Array.from(baseName).slice(0, MAX_BASE_NAME_LENGTH).join("").trim() || "File") + extension
}

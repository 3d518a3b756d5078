/**
 * The app's private files. Paths are relative with `/` separators, because iOS moves the app's
 * container on update. Writes create missing directories and are not atomic.
 */
export interface FileSystem {
  readText: (path: string) => Promise<string>
  readBase64: (path: string) => Promise<string>
  readBytes: (path: string) => Promise<Uint8Array>
  /** The range must lie within the file. */
  readByteRange: (path: string, offset: number, length: number) => Promise<Uint8Array>
  writeFile: (path: string, content: string | Uint8Array) => Promise<void>
  /** Copies a picked file or downloads a URL to `path`, without loading it into JavaScript memory. */
  copyFromUri: (sourceUri: string, path: string) => Promise<void>
  /** Returns the names in `directory`, or an empty array if it does not exist. */
  listNames: (directory: string) => Promise<string[]>
  /** Returns the size of a file or of all files in a directory, or null if `path` does not exist. */
  getSizeBytes: (path: string) => Promise<number | null>
  /** Returns a URI for images, players and the share sheet. Never store it. */
  getUri: (path: string) => Promise<string>
  /** Removes a file or a directory with its content. A missing `path` is not an error. */
  removePath: (path: string) => Promise<void>
}

/** Another instance of the app, such as a second browser tab, is using the files. */
export class StorageLockedError extends Error {
  override name = "StorageLockedError"
}

/** Returns a view of `fileSystem` in which every path is relative to `directory`. */
export function createScopedFileSystem(fileSystem: FileSystem, directory: string): FileSystem {
  const resolvePath = (path: string): string => `${directory}/${path}`
  return {
    readText: (path) => fileSystem.readText(resolvePath(path)),
    readBase64: (path) => fileSystem.readBase64(resolvePath(path)),
    readBytes: (path) => fileSystem.readBytes(resolvePath(path)),
    readByteRange: (path, offset, length) =>
      fileSystem.readByteRange(resolvePath(path), offset, length),
    writeFile: (path, content) => fileSystem.writeFile(resolvePath(path), content),
    copyFromUri: (sourceUri, path) => fileSystem.copyFromUri(sourceUri, resolvePath(path)),
    listNames: (path) => fileSystem.listNames(resolvePath(path)),
    getSizeBytes: (path) => fileSystem.getSizeBytes(resolvePath(path)),
    getUri: (path) => fileSystem.getUri(resolvePath(path)),
    removePath: (path) => fileSystem.removePath(resolvePath(path)),
  }
}

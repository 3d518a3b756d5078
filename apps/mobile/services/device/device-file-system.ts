import { Directory, File, Paths } from "expo-file-system"
import type { FileSystem } from "@/services/file-system"

function getFile(path: string): File {
  return new File(Paths.document, path)
}

function createParentDirectory(file: File): void {
  file.parentDirectory.create({ intermediates: true, idempotent: true })
}

/** `exists` is false on a File whose path is a directory, and the reverse. */
function findEntry(path: string): File | Directory | undefined {
  return [getFile(path), new Directory(Paths.document, path)].find((entry) => entry.exists)
}

export function readFileRange(file: File, offset: number, length: number): Uint8Array {
  const handle = file.open()
  try {
    handle.offset = offset
    return handle.readBytes(length)
  } finally {
    handle.close()
  }
}

export const deviceFileSystem: FileSystem = {
  readText: async (path) => getFile(path).text(),
  readBase64: async (path) => getFile(path).base64(),
  readBytes: async (path) => getFile(path).bytes(),
  readByteRange: async (path, offset, length) => readFileRange(getFile(path), offset, length),

  async writeFile(path, content) {
    const file = getFile(path)
    createParentDirectory(file)
    file.write(content)
  },

  async copyFromUri(sourceUri, path) {
    const file = getFile(path)
    createParentDirectory(file)
    if (/^https?:/.test(sourceUri))
      await File.downloadFileAsync(sourceUri, file, { idempotent: true })
    else await new File(sourceUri).copy(file, { overwrite: true })
  },

  async listNames(path) {
    const directory = new Directory(Paths.document, path)
    return directory.exists ? directory.list().map((entry) => entry.name) : []
  },

  getSizeBytes: async (path) => findEntry(path)?.size ?? null,
  getUri: async (path) => getFile(path).uri,
  removePath: async (path) => findEntry(path)?.delete(),
}

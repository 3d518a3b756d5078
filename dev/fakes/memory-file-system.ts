import { toBase64 } from "@exodus/bytes/base64.js"
import { sumBy, uniq } from "es-toolkit"
import type { FileSystem } from "@/services/file-system"

const URI_PREFIX = "memory://"

export interface MemoryFileSystem extends FileSystem {
  contents: Map<string, Uint8Array>
}

export function createMemoryFileSystem(contents = new Map<string, Uint8Array>()): MemoryFileSystem {
  async function readBytes(path: string): Promise<Uint8Array> {
    const bytes = contents.get(path)
    if (!bytes) throw new Error(`No file at path ${path}`)
    return bytes
  }

  function listPathsAt(path: string): string[] {
    return [...contents.keys()].filter(
      (filePath) => filePath === path || filePath.startsWith(`${path}/`),
    )
  }

  return {
    contents,
    readBytes,
    readText: async (path) => new TextDecoder().decode(await readBytes(path)),
    readBase64: async (path) => toBase64(await readBytes(path)),
    readByteRange: async (path, offset, length) =>
      (await readBytes(path)).slice(offset, offset + length),
    getUri: async (path) => `${URI_PREFIX}${path}`,

    async writeFile(path, content) {
      contents.set(path, typeof content === "string" ? new TextEncoder().encode(content) : content)
    },

    async copyFromUri(sourceUri, path) {
      contents.set(path, await readBytes(sourceUri.replace(URI_PREFIX, "")))
    },

    listNames: async (directory) =>
      uniq(
        listPathsAt(directory).map((path) => path.slice(directory.length + 1).replace(/\/.*/, "")),
      ),

    async getSizeBytes(path) {
      const paths = listPathsAt(path)
      return paths.length > 0
        ? sumBy(paths, (filePath) => contents.get(filePath)?.length ?? 0)
        : null
    },

    async removePath(path) {
      if (!contents.delete(path)) listPathsAt(path).forEach((filePath) => contents.delete(filePath))
    },
  }
}

import { takeRight } from "es-toolkit"
import { createMemoryFileSystem } from "../../../../dev/fakes/memory-file-system"

/** A file system whose writes become durable in order and late, and whose removals do so at once. */
export function createModelDisk() {
  const files = createMemoryFileSystem()
  const unflushedPaths: string[] = []

  return {
    ...files,
    unflushedPaths,

    writeFile(path: string, content: string | Uint8Array) {
      unflushedPaths.push(path)
      return files.writeFile(path, content)
    },

    flushWrites() {
      unflushedPaths.length = 0
    },

    /** Empties the files of the last `writeCount` unflushed writes, and returns their paths. */
    losePower(writeCount: number) {
      const paths = takeRight(unflushedPaths.splice(0), writeCount)
      for (const path of paths)
        if (files.contents.has(path)) files.contents.set(path, new Uint8Array())
      return paths
    },
  }
}

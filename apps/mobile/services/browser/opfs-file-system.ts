import { toBase64 } from "@exodus/bytes/base64.js"
import { sum } from "es-toolkit"
import type { FileSystem } from "@/services/file-system"
import { ensureTabLock } from "./tab-lock"

type Entry = FileSystemDirectoryHandle | FileSystemFileHandle

function splitPath(path: string): { parentNames: string[]; name: string } {
  const names = path.split("/")
  return { parentNames: names.slice(0, -1), name: names.at(-1) ?? "" }
}

async function openDirectory(names: string[], create: boolean): Promise<FileSystemDirectoryHandle> {
  await ensureTabLock()
  let directory = await navigator.storage.getDirectory()
  for (const name of names) directory = await directory.getDirectoryHandle(name, { create })
  return directory
}

/** Each name in a path is a call to the browser's process, so concurrent reads share one look-up. */
const pendingLookups = new Map<string, Promise<FileSystemDirectoryHandle>>()

function getDirectory(names: string[], create = false): Promise<FileSystemDirectoryHandle> {
  if (create) return openDirectory(names, true)
  const path = names.join("/")
  const lookup =
    pendingLookups.get(path) ??
    openDirectory(names, false).finally(() => pendingLookups.delete(path))
  pendingLookups.set(path, lookup)
  return lookup
}

async function getFileHandle(path: string, create = false): Promise<FileSystemFileHandle> {
  const { parentNames, name } = splitPath(path)
  return (await getDirectory(parentNames, create)).getFileHandle(name, { create })
}

async function getFile(path: string): Promise<File> {
  return (await getFileHandle(path)).getFile()
}

async function writeFile(path: string, content: string | Uint8Array | Blob): Promise<void> {
  const writable = await (await getFileHandle(path, true)).createWritable()
  await writable.write(content as FileSystemWriteChunkType)
  await writable.close()
}

async function readBytes(path: string): Promise<Uint8Array> {
  return new Uint8Array(await (await getFile(path)).arrayBuffer())
}

/** `TypeMismatchError` means that the path is a file where a directory was asked for, or the reverse. */
function ignoreMissingEntry(error: unknown): undefined {
  const isMissing =
    error instanceof DOMException && ["NotFoundError", "TypeMismatchError"].includes(error.name)
  if (!isMissing) throw error
}

async function listEntries(directory: FileSystemDirectoryHandle): Promise<Entry[]> {
  const entries: Entry[] = []
  for await (const entry of directory.values()) entries.push(entry)
  return entries
}

async function getEntrySize(entry: Entry): Promise<number> {
  if (entry.kind === "file") return (await entry.getFile().catch(ignoreMissingEntry))?.size ?? 0
  return sum(await Promise.all((await listEntries(entry)).map(getEntrySize)))
}

/** Files in the browser's origin private file system. */
export const opfsFileSystem: FileSystem = {
  readText: async (path) => (await getFile(path)).text(),
  readBase64: async (path) => toBase64(await readBytes(path)),
  readBytes,

  async readByteRange(path, offset, length) {
    const range = (await getFile(path)).slice(offset, offset + length)
    return new Uint8Array(await range.arrayBuffer())
  },

  writeFile,

  async copyFromUri(sourceUri, path) {
    const response = await fetch(sourceUri)
    if (!response.ok) {
      throw new Error(`Cannot copy to ${path}: sourceUri returned status ${response.status}`)
    }
    // A Blob stays outside the JavaScript heap, unlike the chunks of a stream.
    await writeFile(path, await response.blob())
  },

  async listNames(path) {
    const directory = await getDirectory(path.split("/")).catch(ignoreMissingEntry)
    const entries = directory ? await listEntries(directory) : []
    // Chromium keeps a write in progress in a `.crswap` file beside its target.
    return entries.map((entry) => entry.name).filter((name) => !name.endsWith(".crswap"))
  },

  async getSizeBytes(path) {
    const entry =
      (await getFileHandle(path).catch(ignoreMissingEntry)) ??
      (await getDirectory(path.split("/")).catch(ignoreMissingEntry))
    return entry ? getEntrySize(entry) : null
  },

  getUri: async (path) => URL.createObjectURL(await getFile(path)),

  async removePath(path) {
    const { parentNames, name } = splitPath(path)
    const parent = await getDirectory(parentNames).catch(ignoreMissingEntry)
    await parent?.removeEntry(name, { recursive: true }).catch(ignoreMissingEntry)
  },
}

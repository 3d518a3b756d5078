import { partition, sortBy } from "es-toolkit"
import type Joi from "joi"
import pLimit from "p-limit"
import type { FileSystem } from "@/services/file-system"
import { readVersionedFile } from "./versioned-file"

/** `{id}.{generation}.json` holds an item, and a non-empty `{id}.{generation}.removed` removes it. */
const FILE_NAME_PATTERN = /^(.+)\.(\d+)\.(json|removed)$/

const READ_CONCURRENCY = 32

export interface ItemFile {
  id: string
  path: string
}

interface LoadedItems<Item> {
  items: Map<string, Item>
  /** The file of each entry of `items`. */
  pathsById: Map<string, string>
  /** Removal markers and the files that a newer one replaces, in a safe order of deletion. */
  obsoleteFiles: ItemFile[]
  unreadablePaths: string[]
  lastGeneration: number
}

/** Reads the newest readable generation of each item in `directory`. */
export async function readItemFiles<Item>(
  files: FileSystem,
  directory: string,
  schema: Joi.ObjectSchema<Item>,
): Promise<LoadedItems<Item>> {
  const itemFiles = (await files.listNames(directory)).flatMap((name) => {
    const [, id, generation, extension] = FILE_NAME_PATTERN.exec(name) ?? []
    const path = `${directory}/${name}`
    return id ? [{ id, path, generation: Number(generation), extension }] : []
  })
  const sortedFiles = sortBy(itemFiles, ["generation"])

  const removalGenerations = new Map<string, number>()
  for (const { id, path, generation, extension } of sortedFiles) {
    if (extension === "removed" && (await files.getSizeBytes(path)))
      removalGenerations.set(id, generation)
  }

  const [removedFiles, savedFiles] = partition(
    sortedFiles,
    ({ id, generation, extension }) =>
      extension === "removed" || generation < (removalGenerations.get(id) ?? 0),
  )
  const contents = await pLimit(READ_CONCURRENCY).map(savedFiles, ({ path }) =>
    readVersionedFile(files, path, schema).catch(() => undefined),
  )
  const loaded: LoadedItems<Item> = {
    items: new Map(),
    pathsById: new Map(),
    obsoleteFiles: removedFiles,
    unreadablePaths: [],
    lastGeneration: sortedFiles.at(-1)?.generation ?? 0,
  }
  for (const [index, { id, path }] of savedFiles.entries()) {
    const item = contents[index]
    if (item === undefined) {
      loaded.unreadablePaths.push(path)
    } else {
      loaded.items.set(id, item)
      const olderPath = loaded.pathsById.get(id)
      if (olderPath) loaded.obsoleteFiles.push({ id, path: olderPath })
      loaded.pathsById.set(id, path)
    }
  }
  return loaded
}

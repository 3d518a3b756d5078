import type { ReportProgress } from "@acrewatt/formats/progress"
import { partition, sortBy } from "es-toolkit"
import type Joi from "joi"
import pLimit from "p-limit"
import type { FileSystem } from "@/services/file-system"
import { readVersionedFile, validateContent, writeVersionedFile } from "./versioned-file"

/** `{id}.{generation}.json` holds an item, and a non-empty `{id}.{generation}.removed` removes it. */
const FILE_NAME_PATTERN = /^(.+)\.(\d+)\.(json|removed)$/
/** While `{first}-{last}.uncommitted` exists, the files of those generations do not count. */
const BATCH_MARKER_PATTERN = /^(\d+)-(\d+)\.uncommitted$/

const READ_CONCURRENCY = 32

export interface ItemFile {
  id: string
  path: string
}

interface LoadedItems<Item> {
  items: Map<string, Item>
  /** The file of each entry of `items`. */
  pathsById: Map<string, string>
  /** Removal markers, and replaced or uncommitted files, in a safe order of deletion. */
  obsoleteFiles: ItemFile[]
  unreadablePaths: string[]
  lastGeneration: number
}

interface ItemBatch<Item> {
  items: Item[]
  firstGeneration: number
  onProgress: ReportProgress | undefined
}

/** Writes all `items` or none, with consecutive generations from `firstGeneration`. */
export async function writeItemFiles<Item extends { id: string }>(
  files: FileSystem,
  directory: string,
  schema: Joi.ObjectSchema<Item>,
  { items, firstGeneration, onProgress }: ItemBatch<Item>,
): Promise<ItemFile[]> {
  const lastGeneration = firstGeneration + items.length - 1
  const markerPath =
    items.length > 1 ? `${directory}/${firstGeneration}-${lastGeneration}.uncommitted` : null
  const writtenFiles: ItemFile[] = []

  if (markerPath) await writeVersionedFile(files, markerPath, null)
  try {
    for (const [index, item] of items.entries()) {
      await onProgress?.(index / items.length)
      // An item that `schema` refuses would be saved now and unreadable after the next start.
      validateContent(item, schema)
      const path = `${directory}/${item.id}.${firstGeneration + index}.json`
      await writeVersionedFile(files, path, item)
      writtenFiles.push({ id: item.id, path })
    }
  } catch (error) {
    for (const { path } of writtenFiles) await files.removePath(path)
    if (markerPath) await files.removePath(markerPath)
    throw error
  }
  if (markerPath) await files.removePath(markerPath)
  return writtenFiles
}

/** Reads the newest readable generation of each item in `directory`. */
export async function readItemFiles<Item>(
  files: FileSystem,
  directory: string,
  schema: Joi.ObjectSchema<Item>,
): Promise<LoadedItems<Item>> {
  const names = await files.listNames(directory)
  const uncommittedBatches = names.flatMap((name) => {
    const [, first, last] = BATCH_MARKER_PATTERN.exec(name) ?? []
    return first ? [{ path: `${directory}/${name}`, first: Number(first), last: Number(last) }] : []
  })
  const itemFiles = names.flatMap((name) => {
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
      extension === "removed" ||
      generation < (removalGenerations.get(id) ?? 0) ||
      uncommittedBatches.some(({ first, last }) => generation >= first && generation <= last),
  )
  const contents = await pLimit(READ_CONCURRENCY).map(savedFiles, ({ path }) =>
    readVersionedFile(files, path, schema).catch(() => undefined),
  )
  const loaded: LoadedItems<Item> = {
    items: new Map(),
    pathsById: new Map(),
    obsoleteFiles: removedFiles,
    unreadablePaths: uncommittedBatches.map(({ path }) => path),
    lastGeneration: Math.max(
      sortedFiles.at(-1)?.generation ?? 0,
      ...uncommittedBatches.map(({ last }) => last),
    ),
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

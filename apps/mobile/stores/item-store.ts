import { sortBy } from "es-toolkit"
import type Joi from "joi"
import pLimit from "p-limit"
import { createStore, type StoreApi } from "zustand/vanilla"
import type { FileSystem } from "@/services/file-system"
import { readVersionedFile, validateContent, writeVersionedFile } from "./versioned-file"

export interface ItemStoreState<Item> {
  items: ReadonlyMap<string, Item>
  /** Files that failed to load. They stay on disk. */
  unreadablePaths: string[]
}

/** A zustand store with one file per item. Its state changes only after the file has. */
export interface ItemStore<Item> extends StoreApi<ItemStoreState<Item>> {
  getItem: (id: string) => Item | undefined
  listItems: () => Item[]
  saveItem: (item: Item) => Promise<void>
  removeItem: (id: string) => Promise<void>
}

interface ItemFile {
  id: string
  generation: number
  path: string
}

async function listItemFiles(files: FileSystem, directory: string): Promise<ItemFile[]> {
  const itemFiles = (await files.listNames(directory)).flatMap((name) => {
    const [, id, generation] = /^(.+)\.(\d+)\.json$/.exec(name) ?? []
    return id ? [{ id, generation: Number(generation), path: `${directory}/${name}` }] : []
  })
  return sortBy(itemFiles, ["generation"])
}

/**
 * Loads the items in `directory`. File writes are not atomic, so each save writes a new numbered
 * generation and then removes the older ones; the newest readable generation is the item.
 */
export async function openItemStore<Item extends { id: string }>(
  files: FileSystem,
  directory: string,
  schema: Joi.ObjectSchema<Item>,
): Promise<ItemStore<Item>> {
  const itemFiles = await listItemFiles(files, directory)
  const loadedItems = new Map<string, Item>()
  const unreadablePaths: string[] = []
  /** The readable files of each item, oldest first. */
  const pathsById = new Map<string, string[]>()

  for (const { id, path } of itemFiles) {
    try {
      loadedItems.set(id, await readVersionedFile(files, path, schema))
      pathsById.set(id, [...(pathsById.get(id) ?? []), path])
    } catch {
      unreadablePaths.push(path)
    }
  }

  const store = createStore<ItemStoreState<Item>>(() => ({ items: loadedItems, unreadablePaths }))
  const runSerially = pLimit(1)
  let lastGeneration = itemFiles.at(-1)?.generation ?? 0

  async function saveItem(item: Item): Promise<void> {
    const path = `${directory}/${item.id}.${++lastGeneration}.json`
    const olderPaths = pathsById.get(item.id) ?? []
    // An item that `schema` refuses would be saved now and unreadable after the next start.
    validateContent(item, schema)
    await writeVersionedFile(files, path, item)
    pathsById.set(item.id, [...olderPaths, path])
    store.setState(({ items }) => ({ items: new Map(items).set(item.id, item) }))
    for (const olderPath of olderPaths) await files.removePath(olderPath)
    pathsById.set(item.id, [path])
  }

  async function removeItem(id: string): Promise<void> {
    for (const path of pathsById.get(id) ?? []) await files.removePath(path)
    pathsById.delete(id)
    const items = new Map(store.getState().items)
    if (items.delete(id)) store.setState({ items })
  }

  return {
    ...store,
    getItem: (id) => store.getState().items.get(id),
    listItems: () => [...store.getState().items.values()],
    saveItem: (item) => runSerially(saveItem, item),
    removeItem: (id) => runSerially(removeItem, id),
  }
}

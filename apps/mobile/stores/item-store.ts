import type { ReportProgress } from "@acrewatt/formats/progress"
import { remove } from "es-toolkit"
import type Joi from "joi"
import pLimit from "p-limit"
import { createStore, type StoreApi } from "zustand/vanilla"
import type { FileSystem } from "@/services/file-system"
import { type ItemFile, readItemFiles, writeItemFiles } from "./item-files"

/**
 * expo-file-system has no fsync, so a power loss can leave a new file empty until the operating
 * system has flushed it. That takes about 30 seconds; this allows twice as long.
 */
export const FLUSH_DELAY_MS = 60_000

export interface ItemStoreState<Item> {
  items: ReadonlyMap<string, Item>
  /** Files that failed to load, and the marker of each interrupted `saveItems`. They stay on disk. */
  unreadablePaths: string[]
}

/** A zustand store with one file per item. Its state changes only after the file has. */
export interface ItemStore<Item> extends StoreApi<ItemStoreState<Item>> {
  getItem: (id: string) => Item | undefined
  listItems: () => Item[]
  saveItem: (item: Item) => Promise<void>
  /** Saves all `items` or none, even if `onProgress` throws or the process ends meanwhile. */
  saveItems: (items: Item[], onProgress?: ReportProgress) => Promise<void>
  removeItem: (id: string) => Promise<void>
  /**
   * Removes an item whose work has just been saved in other files, such as a submitted draft. A power
   * loss that empties those files restores the item.
   */
  softRemoveItem: (id: string) => Promise<void>
  /** Deletes the files that have been obsolete for `FLUSH_DELAY_MS`, as each save does. It never rejects. */
  purgeObsoleteFiles: () => Promise<void>
}

/**
 * Loads the items in `directory`. File writes are neither atomic nor durable at once, so each change
 * writes a new numbered generation, and the older ones stay for `FLUSH_DELAY_MS`.
 */
export async function openItemStore<Item extends { id: string }>(
  files: FileSystem,
  directory: string,
  schema: Joi.ObjectSchema<Item>,
): Promise<ItemStore<Item>> {
  const loaded = await readItemFiles(files, directory, schema)
  const { pathsById, unreadablePaths } = loaded
  const store = createStore<ItemStoreState<Item>>(() => ({ items: loaded.items, unreadablePaths }))
  const runSerially = pLimit(1)
  /** Oldest first, so that an interrupted deletion cannot expose an older generation. */
  const obsoleteFiles: (ItemFile & { expiresAtMs: number })[] = []
  let { lastGeneration } = loaded
  loaded.obsoleteFiles.forEach(markObsolete)

  function markObsolete(file: ItemFile): void {
    obsoleteFiles.push({ ...file, expiresAtMs: performance.now() + FLUSH_DELAY_MS })
  }

  function markCurrentFileObsolete(id: string): void {
    const path = pathsById.get(id)
    if (path) markObsolete({ id, path })
  }

  function removeFromState(id: string): void {
    pathsById.delete(id)
    const items = new Map(store.getState().items)
    if (items.delete(id)) store.setState({ items })
  }

  async function purgeObsoleteFiles(): Promise<void> {
    try {
      while (obsoleteFiles[0] && obsoleteFiles[0].expiresAtMs <= performance.now()) {
        await files.removePath(obsoleteFiles[0].path)
        obsoleteFiles.shift()
      }
    } catch (error) {
      console.warn(`Cannot delete the obsolete files in directory ${directory}`, error)
    }
  }

  async function saveItems(newItems: Item[], onProgress?: ReportProgress): Promise<void> {
    await purgeObsoleteFiles()
    const batch = { items: newItems, firstGeneration: lastGeneration + 1, onProgress }
    lastGeneration += newItems.length
    for (const { id, path } of await writeItemFiles(files, directory, schema, batch)) {
      markCurrentFileObsolete(id)
      pathsById.set(id, path)
    }
    const items = new Map(store.getState().items)
    for (const item of newItems) items.set(item.id, item)
    store.setState({ items })
  }

  async function removeItem(id: string): Promise<void> {
    for (const file of obsoleteFiles) if (file.id === id) await files.removePath(file.path)
    remove(obsoleteFiles, (file) => file.id === id)
    const path = pathsById.get(id)
    if (path) await files.removePath(path)
    removeFromState(id)
  }

  async function softRemoveItem(id: string): Promise<void> {
    const markerPath = `${directory}/${id}.${++lastGeneration}.removed`
    try {
      await files.writeFile(markerPath, "removed")
    } catch {
      // Full storage must not prevent a removal.
      await removeItem(id)
    }
    markCurrentFileObsolete(id)
    markObsolete({ id, path: markerPath })
    removeFromState(id)
  }

  return {
    ...store,
    getItem: (id) => store.getState().items.get(id),
    listItems: () => [...store.getState().items.values()],
    saveItem: (item) => runSerially(saveItems, [item]),
    saveItems: (items, onProgress) => runSerially(saveItems, items, onProgress),
    removeItem: (id) => runSerially(removeItem, id),
    softRemoveItem: (id) => runSerially(softRemoveItem, id),
    purgeObsoleteFiles: () => runSerially(purgeObsoleteFiles),
  }
}

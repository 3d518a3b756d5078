import Joi from "joi"
import pLimit from "p-limit"
import { createStore, type StoreApi } from "zustand/vanilla"
import type { FileSystem } from "@/services/file-system"
import { openItemStore } from "./item-store"

const ITEM_ID = "current"

/** A zustand store of one small object that is saved as a whole. */
export interface ValueStore<Value> extends StoreApi<Value> {
  saveChanges: (changes: Partial<Value>) => Promise<void>
  /** Restores the default value. It only removes files, so it works when storage is full. */
  resetValue: () => Promise<void>
}

export async function openValueStore<Value extends object>(
  files: FileSystem,
  directory: string,
  schema: Joi.ObjectSchema<Value>,
  defaultValue: Value,
): Promise<ValueStore<Value>> {
  const itemSchema = Joi.object<{ id: string; value: Value }>({ id: ITEM_ID, value: schema })
  const itemStore = await openItemStore(files, directory, itemSchema)
  const store = createStore<Value>(() => itemStore.getItem(ITEM_ID)?.value ?? defaultValue)
  const runSerially = pLimit(1)

  async function saveChanges(changes: Partial<Value>): Promise<void> {
    const value = { ...store.getState(), ...changes }
    await itemStore.saveItem({ id: ITEM_ID, value })
    store.setState(value)
  }

  async function resetValue(): Promise<void> {
    await itemStore.removeItem(ITEM_ID)
    store.setState(defaultValue)
  }

  return {
    ...store,
    saveChanges: (changes) => runSerially(saveChanges, changes),
    resetValue: () => runSerially(resetValue),
  }
}

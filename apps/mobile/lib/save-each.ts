import { UserFacingError } from "@acrewatt/domain/user-facing-error"
import { createStore } from "zustand/vanilla"
import { getErrorMessage } from "./error-message"
import { formatNumber } from "./format-number"

/** Fewer items are saved before a progress screen could be read. */
const MIN_PROGRESS_ITEM_COUNT = 10

interface SaveProgress {
  savedCount: number
  itemCount: number
}

/** Null unless `saveEach` is saving at least `MIN_PROGRESS_ITEM_COUNT` items. */
export const saveProgressStore = createStore<SaveProgress | null>(() => null)

export function formatSaveProgress({ savedCount, itemCount }: SaveProgress): string {
  return `${formatNumber(savedCount)} of ${formatNumber(itemCount)} saved`
}

/** Saves `items` in order. A failure after the first item rejects with the count of saved items. */
export async function saveEach<Item>(
  items: readonly Item[],
  saveItem: (item: Item) => Promise<void>,
): Promise<void> {
  function reportProgress(progress: SaveProgress | null): void {
    if (items.length >= MIN_PROGRESS_ITEM_COUNT) saveProgressStore.setState(progress, true)
  }

  for (const [savedCount, item] of items.entries()) {
    const progress = { savedCount, itemCount: items.length }
    reportProgress(progress)
    try {
      await saveItem(item)
    } catch (error) {
      reportProgress(null)
      if (savedCount === 0) throw error
      throw new UserFacingError(`Only ${formatSaveProgress(progress)}. ${getErrorMessage(error)}`)
    }
  }
  reportProgress(null)
}

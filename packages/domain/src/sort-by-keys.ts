import { getNaturalSortKey } from "./natural-sort-key"

type SortKeys = readonly (number | string | boolean)[]

function compareKeys(firstKeys: SortKeys, secondKeys: SortKeys): number {
  for (let index = 0; index < firstKeys.length; index++) {
    const first = firstKeys[index] ?? 0
    const second = secondKeys[index] ?? 0
    if (first !== second) return first < second ? -1 : 1
  }
  return 0
}

/**
 * Sorts ascending by the first key, then by the next. It calls `getKeys` once for each item, whereas
 * es-toolkit's `sortBy` calls its criteria in every comparison.
 */
export function sortByKeys<Item>(
  items: readonly Item[],
  getKeys: (item: Item) => SortKeys,
): Item[] {
  return items
    .map((item) => ({ item, keys: getKeys(item) }))
    .sort((first, second) => compareKeys(first.keys, second.keys))
    .map(({ item }) => item)
}

/** Sorts in natural order: T2 before T10. */
export function sortByLabel<Item>(
  items: readonly Item[],
  getLabel: (item: Item) => string,
): Item[] {
  return sortByKeys(items, (item) => [getNaturalSortKey(getLabel(item))])
}

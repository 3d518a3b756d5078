import type { Rect64 } from "clipper2-ts"
import Flatbush from "flatbush"

/** Returns the items whose bounds intersect `bounds`, in their original order. */
export type BoundsSearch<Item> = (bounds: Rect64) => Item[]

export function createBoundsSearch<Item extends { bounds: Rect64 }>(
  items: Item[],
): BoundsSearch<Item> {
  if (items.length === 0) return () => []

  const index = new Flatbush(items.length)
  for (const { bounds } of items) index.add(bounds.left, bounds.top, bounds.right, bounds.bottom)
  index.finish()
  return ({ left, top, right, bottom }) =>
    index
      .search(left, top, right, bottom)
      .sort((first, second) => first - second)
      .flatMap((itemIndex) => items[itemIndex] ?? [])
}

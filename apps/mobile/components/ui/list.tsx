import { useIsFocused } from "@react-navigation/native"
import { FlashList, type FlashListProps, type FlashListRef } from "@shopify/flash-list"
import { type ReactNode, useDeferredValue, useEffect, useMemo, useRef, useState } from "react"
import { View } from "react-native"
import { Separator } from "./list-row"
import { useBottomInset } from "./use-bottom-inset"

/** Lets the last row scroll clear of a floating button. */
const END_PADDING = 96
/** More rows than fit a screen. */
const ROW_COUNT_STEP = 30
/** By default FlashList never unmounts a row, including those it mounted on a hidden screen. */
const MAX_RECYCLE_POOL_SIZE = 10

interface ListProps<Item> extends FlashListProps<Item> {
  /** The list returns to its first row when this changes. Unlike a `key`, it keeps the rows mounted. */
  scrollResetKey?: string
}

/** A list that fills the rest of the screen and mounts only the rows near it. */
export function List<Item>({ data, scrollResetKey, ...props }: ListProps<Item>): ReactNode {
  const listRef = useRef<FlashListRef<Item>>(null)
  const firstVisibleIndex = useRef(0)
  const isFocused = useIsFocused()
  const [reachedRowCount, setReachedRowCount] = useState(ROW_COUNT_STEP)
  // The rows of a hidden screen measure 0 points in a browser, and FlashList then mounts them all.
  // It gets the rest one render after the return, once it has measured the mounted ones again.
  const isMeasured = useDeferredValue(isFocused) && isFocused
  const rows = useMemo(
    () => (isMeasured ? data : data?.slice(0, reachedRowCount)),
    [data, isMeasured, reachedRowCount],
  )

  useEffect(() => {
    if (scrollResetKey === undefined) return
    firstVisibleIndex.current = 0
    listRef.current?.scrollToTop({ animated: false })
  }, [scrollResetKey])

  // Rows that measured 0 points while hidden have shifted the scroll position.
  useEffect(() => {
    const index = firstVisibleIndex.current
    if (!isMeasured || index <= 0) return undefined
    const frameId = requestAnimationFrame(() => {
      if (listRef.current?.getFirstVisibleIndex() !== index)
        void listRef.current?.scrollToIndex({ index, animated: false })
    })
    return () => cancelAnimationFrame(frameId)
  }, [isMeasured])

  function trackVisibleRows(): void {
    if (!isMeasured || !listRef.current) return
    const { startIndex, endIndex } = listRef.current.computeVisibleIndices()
    firstVisibleIndex.current = startIndex
    setReachedRowCount((Math.ceil(endIndex / ROW_COUNT_STEP) + 1) * ROW_COUNT_STEP)
  }

  return (
    <View className="flex-1">
      <FlashList
        ref={listRef}
        data={rows}
        onScroll={trackVisibleRows}
        maxItemsInRecyclePool={MAX_RECYCLE_POOL_SIZE}
        ItemSeparatorComponent={Separator}
        keyboardShouldPersistTaps="handled"
        keyboardDismissMode="on-drag"
        // By default, a row that is added at the top stays scrolled out of view.
        maintainVisibleContentPosition={{ disabled: true }}
        contentContainerStyle={{ paddingBottom: END_PADDING + useBottomInset() }}
        {...props}
      />
    </View>
  )
}

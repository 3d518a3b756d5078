import { FlashList, type FlashListProps } from "@shopify/flash-list"
import type { ReactNode } from "react"
import { View } from "react-native"
import { Separator } from "./list-row"
import { useBottomInset } from "./use-bottom-inset"

/** Lets the last row scroll clear of a floating button. */
const END_PADDING = 96

/** A list that fills the rest of the screen and mounts only the rows near it. */
export function List<Item>(props: FlashListProps<Item>): ReactNode {
  return (
    <View className="flex-1">
      <FlashList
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

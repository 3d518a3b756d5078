import type { ReactNode } from "react"
import { View } from "react-native"
import { useSafeAreaInsets } from "react-native-safe-area-context"
import { HEADER_MAX_FONT_SCALE } from "@/components/ui/screen-header"
import { Text } from "@/components/ui/text"
import { PassThroughView } from "./pass-through-view"

/** The height that the header covers below the status bar, in points. */
export const MAP_HEADER_HEIGHT = 64

interface MapHeaderProps {
  title: string
  leading: ReactNode
  trailing: ReactNode
  /** Banners under the title. */
  children?: ReactNode
}

/** Floats over the top of a full-screen map. */
export function MapHeader({ title, leading, trailing, children }: MapHeaderProps): ReactNode {
  const { top, left, right } = useSafeAreaInsets()
  return (
    <PassThroughView className="absolute gap-2 px-4 pt-2" style={{ top, left, right }}>
      <PassThroughView className="flex-row items-center justify-between gap-3">
        {leading}
        <View className="min-h-12 shrink justify-center rounded-full bg-card px-5 shadow-md dark:border dark:border-input">
          <Text
            role="heading"
            numberOfLines={1}
            maxFontSizeMultiplier={HEADER_MAX_FONT_SCALE}
            className="font-semibold"
          >
            {title}
          </Text>
        </View>
        {trailing}
      </PassThroughView>
      {children}
    </PassThroughView>
  )
}

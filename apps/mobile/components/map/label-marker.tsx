import type { ReactNode } from "react"
import { View } from "react-native"
import { Icon } from "@/components/ui/icon"
import { Text } from "@/components/ui/text"
import { TONE_TEXT_CLASSES } from "@/components/ui/tone-classes"
import type { MapLabel } from "./map-labels"

export function LabelMarker({ label }: { label: MapLabel }): ReactNode {
  return (
    <View
      accessible
      role={label.onPress ? "button" : undefined}
      collapsable={false}
      className="h-6 max-w-40 flex-row items-center gap-1 rounded-full border border-border bg-card px-2"
    >
      {label.icon && (
        <Icon
          as={label.icon}
          size={12}
          className={TONE_TEXT_CLASSES[label.iconTone ?? "neutral"]}
        />
      )}
      <Text numberOfLines={1} maxFontSizeMultiplier={1.2} className="shrink text-xs font-semibold">
        {label.text}
      </Text>
    </View>
  )
}

import type { ReactNode } from "react"
import { Pressable, View } from "react-native"
import { guardAgainstDoubleTap } from "@/components/ui/double-tap-guard"
import { Text } from "@/components/ui/text"
import { useIsTextLarge } from "@/components/ui/use-is-text-large"
import { getToneColor, useThemeColors } from "@/hooks/use-theme-colors"
import type { Tone } from "@/lib/tones"

interface LegendButtonProps {
  label: string
  valueText: string
  tone: Tone
  onPress: () => void
}

/** Follows a donut chart in a wrapping row: beside it if the text fits, and otherwise below. */
export function Legend({ children }: { children: ReactNode }): ReactNode {
  return <View className={useIsTextLarge() ? "w-full" : "grow basis-40"}>{children}</View>
}

export function LegendButton({ label, valueText, tone, onPress }: LegendButtonProps): ReactNode {
  const colors = useThemeColors()
  return (
    <Pressable
      role="button"
      aria-label={`${label}: ${valueText}`}
      onPress={guardAgainstDoubleTap(onPress)}
      className="-mx-2 min-h-12 flex-row items-center gap-2.5 rounded-lg px-2 active:bg-muted"
    >
      <View
        className="size-2.5 rounded-full"
        style={{ backgroundColor: getToneColor(colors, tone) }}
      />
      <Text className="flex-1">{label}</Text>
      <Text className="font-semibold tabular-nums">{valueText}</Text>
    </Pressable>
  )
}

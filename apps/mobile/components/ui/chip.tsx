import type { LucideIcon } from "lucide-react-native"
import type { ReactNode } from "react"
import { PixelRatio, View } from "react-native"
import { cn } from "@/lib/cn"
import type { Tone } from "@/lib/tones"
import { Icon } from "./icon"
import { Text } from "./text"
import { TONE_SOFT_CLASSES, TONE_TEXT_CLASSES } from "./tone-classes"

interface ChipProps {
  label: string
  tone?: Tone
  icon?: LucideIcon
  className?: string
}

export function Chip({ label, tone = "neutral", icon, className }: ChipProps): ReactNode {
  const iconSize = 13 * Math.min(PixelRatio.getFontScale(), 1.5)
  return (
    <View
      className={cn(
        "max-w-full flex-row items-center gap-1 rounded-3xl px-2.5 py-1",
        TONE_SOFT_CLASSES[tone],
        className,
      )}
    >
      {icon && <Icon as={icon} size={iconSize} className={TONE_TEXT_CLASSES[tone]} />}
      <Text
        numberOfLines={1}
        className={cn("shrink text-xs font-semibold", TONE_TEXT_CLASSES[tone])}
      >
        {label}
      </Text>
    </View>
  )
}

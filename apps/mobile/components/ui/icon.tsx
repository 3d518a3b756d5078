import type { LucideIcon, LucideProps } from "lucide-react-native"
import type { ComponentType, ReactNode } from "react"
import { View } from "react-native"
import { useResolveClassNames } from "uniwind"
import { cn } from "@/lib/cn"
import type { Tone } from "@/lib/tones"
import { TONE_SOFT_CLASSES, TONE_TEXT_CLASSES } from "./tone-classes"

interface IconProps {
  as: ComponentType<LucideProps>
  size?: number
  /** A text colour class. */
  className?: string
}

export function Icon({ as: Glyph, size = 20, className }: IconProps): ReactNode {
  const { color } = useResolveClassNames(className || "text-foreground")
  return (
    <View aria-hidden>
      <Glyph size={size} color={color} />
    </View>
  )
}

/** The rounded square that leads a list row. */
export function IconTile({ icon, tone = "neutral" }: { icon: LucideIcon; tone?: Tone }): ReactNode {
  return (
    <View className={cn("size-11 items-center justify-center rounded-xl", TONE_SOFT_CLASSES[tone])}>
      <Icon as={icon} className={TONE_TEXT_CLASSES[tone]} />
    </View>
  )
}

import type { ReactNode } from "react"
import { View } from "react-native"
import { cn } from "@/lib/cn"
import { Text } from "./text"

/** Keeps the label and the unit in proportion to the value, which grows less than body text. */
const MAX_FONT_SCALE = 1.6

interface StatProps {
  label: string
  value: string
  unit?: string
  isLarge?: boolean
  className?: string
}

/** A labelled figure. Several share the width of a `flex-row` when each has `flex-1`. */
export function Stat({ label, value, unit, isLarge = false, className }: StatProps): ReactNode {
  return (
    <View accessible className={cn("min-w-0", className)}>
      <Text variant="secondary" maxFontSizeMultiplier={MAX_FONT_SCALE}>
        {label}
      </Text>
      <Text variant={isLarge ? "display" : "title"}>
        {value}
        {unit ? (
          <Text
            maxFontSizeMultiplier={MAX_FONT_SCALE}
            className="text-[14px] tracking-normal text-muted-foreground"
          >{` ${unit}`}</Text>
        ) : null}
      </Text>
    </View>
  )
}

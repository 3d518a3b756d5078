import type { ReactNode } from "react"
import { View } from "react-native"
import { cn } from "@/lib/cn"
import { Text } from "./text"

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
      <Text variant="secondary">{label}</Text>
      <Text variant={isLarge ? "display" : "title"}>
        {value}
        {unit ? (
          <Text className="text-[14px] tracking-normal text-muted-foreground">{` ${unit}`}</Text>
        ) : null}
      </Text>
    </View>
  )
}

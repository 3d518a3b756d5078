import type { ReactNode } from "react"
import { View } from "react-native"
import { cn } from "@/lib/cn"
import { Text } from "./text"

function formatInitials(name: string): string {
  const words = name.trim().split(/\s+/).slice(0, 2)
  return words.map((word) => Array.from(word)[0]?.toUpperCase()).join("")
}

export function Avatar({ name, isLarge = false }: { name: string; isLarge?: boolean }): ReactNode {
  return (
    <View
      aria-hidden
      className={cn(
        "items-center justify-center rounded-full bg-muted",
        isLarge ? "size-16" : "size-11",
      )}
    >
      <Text allowFontScaling={false} variant={isLarge ? "title" : "label"}>
        {formatInitials(name)}
      </Text>
    </View>
  )
}

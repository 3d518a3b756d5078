import { sumBy } from "es-toolkit"
import type { ReactNode } from "react"
import { View } from "react-native"
import { BarButton } from "@/components/charts/bar-button"
import type { BarRow } from "./catalog/widget-content"
import type { OpenLink } from "./use-open-link"

/** Returns the value of the longest bar, and at least 1. */
export function getMaxBarValue(rows: readonly BarRow[]): number {
  return Math.max(1, ...rows.map(({ segments }) => sumBy(segments, ({ value }) => value)))
}

interface BarRowsProps {
  rows: readonly BarRow[]
  onOpenLink: OpenLink
}

export function BarRows({ rows, onOpenLink }: BarRowsProps): ReactNode {
  const maxValue = getMaxBarValue(rows)
  return (
    <View className="-mx-4">
      {rows.map(({ id, link, ...row }) => (
        <BarButton key={id} {...row} maxValue={maxValue} onPress={() => onOpenLink(link)} />
      ))}
    </View>
  )
}

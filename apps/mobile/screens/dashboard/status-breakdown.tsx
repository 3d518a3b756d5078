import type { ReactNode } from "react"
import { Pressable, View } from "react-native"
import { DonutChart } from "@/components/charts/donut-chart"
import { Legend, LegendButton } from "@/components/charts/legend-button"
import { guardAgainstDoubleTap } from "@/components/ui/double-tap-guard"
import { formatNumber } from "@/lib/format-number"
import type { DonutContent } from "./catalog/widget-content"
import type { OpenLink } from "./use-open-link"

interface StatusBreakdownProps {
  content: DonutContent
  onOpenLink: OpenLink
}

export function StatusBreakdown({ content, onOpenLink }: StatusBreakdownProps): ReactNode {
  const totalText = formatNumber(content.totalCount)

  return (
    <View className="grow flex-row flex-wrap content-center items-center justify-center gap-x-5 gap-y-2">
      <Pressable
        role="button"
        aria-label={`All: ${totalText}`}
        onPress={guardAgainstDoubleTap(() => onOpenLink(content.link))}
        className="active:opacity-70"
      >
        <DonutChart
          slices={content.statusCounts.map(({ count, tone }) => ({ value: count, tone }))}
          centerText={totalText}
        />
      </Pressable>
      <Legend>
        {content.statusCounts.map(({ label, count, tone, link }) => (
          <LegendButton
            key={label}
            label={label}
            valueText={formatNumber(count)}
            tone={tone}
            onPress={() => onOpenLink(link)}
          />
        ))}
      </Legend>
    </View>
  )
}

import type { Project } from "@acrewatt/domain/projects/project"
import ChevronRight from "lucide-react-native/icons/chevron-right"
import type { ReactNode } from "react"
import { Pressable } from "react-native"
import { DailyChart } from "@/components/charts/daily-chart"
import { guardAgainstDoubleTap } from "@/components/ui/double-tap-guard"
import { Icon } from "@/components/ui/icon"
import { Card } from "@/components/ui/section"
import { Text } from "@/components/ui/text"
import { formatNumber } from "@/lib/format-number"
import { BarRows } from "./bar-rows"
import type { ChartContent } from "./catalog/widget-content"
import { MapSnapshot } from "./map-snapshot"
import { StatusBreakdown } from "./status-breakdown"
import type { OpenLink } from "./use-open-link"

const SERIES_HEIGHT = 130

interface ChartProps {
  project: Project
  content: ChartContent
  onOpenLink: OpenLink
}

export function Chart({ project, content, onOpenLink }: ChartProps): ReactNode {
  switch (content.type) {
    case "donut":
      return <StatusBreakdown content={content} onOpenLink={onOpenLink} />
    case "bars":
      return <BarRows rows={content.rows} onOpenLink={onOpenLink} />
    case "series":
      return (
        <DailyChart
          title={content.axisTitle}
          variant={content.variant}
          days={content.days}
          formatValue={(value) => `${formatNumber(value, 2)} ${content.unit ?? ""}`.trim()}
          height={SERIES_HEIGHT}
        />
      )
    case "map":
      return (
        <MapSnapshot
          project={project}
          view={content.view}
          onPress={() => onOpenLink(content.link)}
        />
      )
    case "empty":
      return <Text variant="secondary">{content.message}</Text>
  }
}

export function ChartCard({ title, ...chartProps }: ChartProps & { title: string }): ReactNode {
  const { content, onOpenLink } = chartProps
  const caption = "caption" in content ? content.caption : undefined
  return (
    <Card className="grow gap-0 pt-1">
      <Pressable
        role="button"
        onPress={guardAgainstDoubleTap(() => onOpenLink(content.link))}
        className="min-h-12 flex-row items-center gap-2 py-2 active:opacity-70"
      >
        <Text numberOfLines={3} className="flex-1 font-semibold">
          {title}
        </Text>
        <Icon as={ChevronRight} className="text-muted-foreground" />
      </Pressable>
      <Chart {...chartProps} />
      {caption ? (
        <Text variant="caption" className="pt-2">
          {caption}
        </Text>
      ) : null}
    </Card>
  )
}

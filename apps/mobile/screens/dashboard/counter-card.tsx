import type { ReactNode } from "react"
import { ProgressBar } from "@/components/ui/progress-bar"
import { Card } from "@/components/ui/section"
import { Stat } from "@/components/ui/stat"
import { Text } from "@/components/ui/text"
import type { CounterContent } from "./catalog/widget-content"
import type { OpenLink } from "./use-open-link"

interface CounterCardProps {
  title: string
  content: CounterContent
  onOpenLink: OpenLink
}

export function CounterCard({ title, content, onOpenLink }: CounterCardProps): ReactNode {
  const { value, unit, fraction, caption, link } = content
  return (
    <Card onPress={() => onOpenLink(link)} className="grow justify-between gap-1">
      <Stat label={title} value={value} unit={unit} />
      {fraction !== undefined && (
        <ProgressBar label={title} fraction={fraction} tone="success" className="my-1" />
      )}
      {caption ? <Text variant="caption">{caption}</Text> : null}
    </Card>
  )
}

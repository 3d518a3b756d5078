import type { ReactNode } from "react"
import { Text } from "@/components/ui/text"
import { formatPercent } from "@/lib/format-number"

/** The lowest coverage that rounds to 100%. */
const FULL_COVERAGE = 0.995

export function CoverageNote({ coverage }: { coverage: number }): ReactNode {
  if (coverage >= FULL_COVERAGE) return null
  return (
    <Text variant="caption">{`Readings cover ${formatPercent(coverage)} of this period. Gaps aren’t counted.`}</Text>
  )
}

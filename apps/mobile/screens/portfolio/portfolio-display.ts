import type { TechnologyTotal } from "@acrewatt/domain/portfolio/portfolio-totals"
import type { Technology } from "@acrewatt/domain/projects/project"
import { daysInYear, monthsInYear } from "date-fns/constants"
import { formatCount, formatNumber } from "@/lib/format-number"
import type { Tone } from "@/lib/tones"

export const TECHNOLOGY_TONES: Record<Technology, Tone> = {
  wind: "info",
  solar: "warning",
  hybrid: "success",
}

export function toChartSegments(
  totals: readonly TechnologyTotal[],
): { value: number; tone: Tone }[] {
  return totals.map(({ technology, capacityMw }) => ({
    value: capacityMw,
    tone: TECHNOLOGY_TONES[technology],
  }))
}

/** Returns "46 days", "6 months" or "2.5 years". */
export function formatDayCount(dayCount: number): string {
  const yearCount = dayCount / daysInYear
  const monthCount = yearCount * monthsInYear
  if (monthCount < 2) return formatCount(dayCount, "day")
  if (yearCount < 2) return formatCount(Math.round(monthCount), "month")
  return `${formatNumber(yearCount, 1)} years`
}

import type { DailyValue } from "@acrewatt/domain/dashboard/daily-series"
import type { WidgetKey } from "@acrewatt/domain/dashboard/widget"
import type { DocumentStatus } from "@acrewatt/domain/documents/document"
import type { RecordStatus } from "@acrewatt/domain/forms/field-record"
import type { Discipline } from "@acrewatt/domain/forms/template"
import type { IssueFilter } from "@acrewatt/domain/issues/issue-filter"
import type { LeaseStatus } from "@acrewatt/domain/land/parcel"
import type { MapView } from "@acrewatt/domain/maps/map-view"
import type { AssetHealth } from "@acrewatt/domain/operation/asset"
import type { SiteStatus } from "@acrewatt/domain/screening/candidate-site"
import { formatCount, formatNumber } from "@/lib/format-number"
import type { Tone } from "@/lib/tones"

/**
 * The route that lists the documents that a widget counts, with its parameters except `projectId`.
 */
export type WidgetLink =
  | { route: "Field"; status?: RecordStatus }
  | { route: "Documents"; status?: DocumentStatus; discipline?: Discipline }
  | { route: "Map"; viewId?: string }
  | { route: "Issues"; status?: IssueFilter }
  | { route: "Parcels"; leaseStatus?: LeaseStatus }
  | { route: "Sites"; status?: SiteStatus }
  | { route: "Assets"; health?: AssetHealth }
  | { route: "Checklist" }
  | { route: "Document"; documentId: string }
  | { route: "DocumentAnalytics" }
  | ({ route: "WidgetRecords"; option?: string } & WidgetKey)

export interface CounterContent {
  type: "counter"
  value: string
  unit?: string
  /** From 0 to 1, shown as a progress bar. */
  fraction?: number
  caption?: string
  link: WidgetLink
}

interface StatusCount {
  label: string
  count: number
  tone: Tone
  link: WidgetLink
}

export interface DonutContent {
  type: "donut"
  totalCount: number
  statusCounts: StatusCount[]
  caption?: string
  link: WidgetLink
}

export interface BarRow {
  id: string
  label: string
  valueText: string
  caption?: string
  segments: { value: number; tone: Tone }[]
  link: WidgetLink
}

interface BarsContent {
  type: "bars"
  rows: BarRow[]
  caption?: string
  link: WidgetLink
}

interface SeriesContent {
  type: "series"
  variant: "line" | "columns"
  axisTitle: string
  days: DailyValue[]
  unit?: string
  caption?: string
  link: WidgetLink
}

interface MapContent {
  type: "map"
  /** Null shows the whole project with the default layers. */
  view: MapView | null
  link: WidgetLink
}

/** Its card computes the figure itself, in slices that do not block the screen. */
interface CapacityContent {
  type: "capacity"
  link: WidgetLink
}

interface EmptyContent {
  type: "empty"
  message: string
  link: WidgetLink
}

export type ChartContent = DonutContent | BarsContent | SeriesContent | MapContent | EmptyContent

export type WidgetContent = CounterContent | CapacityContent | ChartContent

/** How the statuses of one kind of item are shown, and where they are listed. */
export interface StatusScheme<Status extends string> {
  /** In display order. */
  statuses: readonly Status[]
  labels: Record<Status, string>
  tones: Record<Status, Tone>
  /** Without `status`, links to the unfiltered list. */
  getLink: (status?: Status) => WidgetLink
  emptyMessage: string
}

/** Omits the statuses whose count is 0. */
export function listStatusCounts<Status extends string>(
  { statuses, labels, tones, getLink }: StatusScheme<Status>,
  countItems: (status: Status) => number,
): StatusCount[] {
  return statuses
    .map((status) => ({
      label: labels[status],
      count: countItems(status),
      tone: tones[status],
      link: getLink(status),
    }))
    .filter(({ count }) => count > 0)
}

export function buildBreakdown<Status extends string>(
  scheme: StatusScheme<Status>,
  totalCount: number,
  countItems: (status: Status) => number,
): DonutContent | EmptyContent {
  const link = scheme.getLink()
  if (totalCount === 0) return { type: "empty", message: scheme.emptyMessage, link }
  return { type: "donut", totalCount, statusCounts: listStatusCounts(scheme, countItems), link }
}

/** Returns a counter such as "5 documents". `noun` is singular. */
export function buildCounter(count: number, link: WidgetLink, noun?: string): CounterContent {
  const unit = noun && (count === 1 ? noun : `${noun}s`)
  return { type: "counter", value: formatNumber(count), unit, link }
}

/** Returns a counter such as "3 of 8" with a progress bar. */
export function buildProgressCounter(
  count: number,
  totalCount: number,
  link: WidgetLink,
  noun?: string,
): CounterContent {
  if (totalCount === 0) return { type: "counter", value: "–", caption: "None yet", link }
  return {
    ...buildCounter(count, link),
    unit: `of ${noun ? formatCount(totalCount, noun) : formatNumber(totalCount)}`,
    fraction: count / totalCount,
  }
}

import type { Asset } from "@acrewatt/domain/operation/asset"
import { type Metric, METRIC_DEFINITIONS, type MetricUnit } from "@acrewatt/domain/operation/metric"
import { deburr, maxBy, memoize, uniqBy } from "es-toolkit"
import type { ReadingTable } from "./reading-layout"

type NamedAsset = Pick<Asset, "id" | "label">

export interface ColumnMapping {
  columnIndex: number
  metric: Metric
  /** Null until the user chooses, where the file does not state it. */
  unit: MetricUnit | null
  /** Set in a file with one column for each asset. Otherwise each row names its asset. */
  assetId: string | null
}

/** Headings as `toWords` returns them, in order of precedence. */
const METRIC_PATTERNS: [Metric, RegExp][] = [
  ["wind_speed", /wind ?(speed|spd|geschw)|\b(ws|spd|anem|wmet hor ?wd ?spd)\b|\bm s\b/],
  ["irradiance", /irradian|\b(poa|ghi)\b|\bk?w m 2\b/],
  ["availability", /availab/],
  ["temperature", /\btemp|\bot\b/],
  ["energy", /energ|yield|\b[km]?wh\b/],
  ["power", /power|leistung|\b(p|pac|patv|pwr|[km]w)\b/],
]

/** Statistics, and quantities that resemble a metric, such as insolation and pressure (`P2m`). */
const SECONDARY_COLUMN_PATTERN =
  /\b(min(imum)?|max(imum)?|std(ev|dev)?|sd|standard|gust|dc|reactive|apparent|factor|theoretical|potential|expected|lost|setpoint|limit|rated|curve|k?whr? m 2|p \d+ m)\b/

/** Lower-case words and numbers, so that `WTG-07` and `wtg 7` compare equal. */
const toWords = memoize((text: string): string => {
  const words = deburr(text)
    .replace(/([a-z]{2})([A-Z])/g, "$1 $2")
    .toLowerCase()
    .replace("²", "2")
    .match(/\d+|[^\d\s!-/:-@[-`{-~°]+/g)
  return (words ?? []).map((word) => word.replace(/^0+(?=\d)/, "")).join(" ")
})

function includesWords(text: string, part: string): boolean {
  return ` ${toWords(text)} `.includes(` ${toWords(part)} `)
}

/** Returns the id of the only asset with this label, ignoring case, punctuation and leading zeros. */
export function suggestAssetId(label: string, assets: readonly NamedAsset[]): string | null {
  const [match, ...otherMatches] = assets.filter((asset) => toWords(asset.label) === toWords(label))
  return match && otherMatches.length === 0 ? match.id : null
}

function getHeading({ table }: ReadingTable, columnIndex: number): string {
  return `${table.columnNames[columnIndex]} ${table.columnUnits[columnIndex] ?? ""}`
}

function findNamedMetric(heading: string): Metric | undefined {
  return METRIC_PATTERNS.find(([, pattern]) => pattern.test(toWords(heading)))?.[0]
}

/** Returns the unit that the column's heading or unit row states, or the only possible one. */
export function suggestUnit(
  readingTable: ReadingTable,
  columnIndex: number,
  metric: Metric,
): MetricUnit | null {
  const { units } = METRIC_DEFINITIONS[metric]
  const heading = getHeading(readingTable, columnIndex)
  const statedUnits = units.filter(
    ({ symbol }) => units.length === 1 || includesWords(heading, symbol),
  )
  return maxBy(statedUnits, ({ symbol }) => symbol.length) ?? null
}

export function suggestColumn(
  readingTable: ReadingTable,
  columnIndex: number,
  assets: readonly NamedAsset[],
): ColumnMapping {
  const { assetColumnIndex, statedAssetLabel } = readingTable.layout
  const heading = getHeading(readingTable, columnIndex)
  const hasRowAssets = assetColumnIndex !== null || statedAssetLabel !== null
  const namedAssets = hasRowAssets
    ? []
    : assets.filter(({ label }) => includesWords(heading, label))
  const metric = findNamedMetric(heading) ?? "power"
  return {
    columnIndex,
    metric,
    unit: suggestUnit(readingTable, columnIndex, metric),
    assetId: maxBy(namedAssets, ({ label }) => label.length)?.id ?? null,
  }
}

/** Suggests the first plausible column for each metric and, in a column-per-asset file, each asset. */
export function suggestColumns(
  readingTable: ReadingTable,
  assets: readonly NamedAsset[],
): ColumnMapping[] {
  const { table, layout } = readingTable
  const mappings = layout.valueColumnIndexes
    .filter((columnIndex) => {
      const heading = getHeading(readingTable, columnIndex)
      if (SECONDARY_COLUMN_PATTERN.test(toWords(heading))) return false
      return (
        findNamedMetric(heading) ?? suggestAssetId(table.columnNames[columnIndex] ?? "", assets)
      )
    })
    .map((columnIndex) => suggestColumn(readingTable, columnIndex, assets))
  return uniqBy(mappings, ({ metric, assetId }) => `${metric} ${assetId}`)
}

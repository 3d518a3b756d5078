import type { Asset } from "@acrewatt/domain/operation/asset"
import { type Metric, METRIC_DEFINITIONS, type MetricUnit } from "@acrewatt/domain/operation/metric"
import { deburr, maxBy, uniqBy } from "es-toolkit"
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
  ["irradiance", /irradian|\b(poa|ghi)\b|\bw m 2\b/],
  ["availability", /availab/],
  ["temperature", /\btemp|\bot\b/],
  ["energy", /energ|yield|\b[km]?wh\b/],
  ["power", /power|leistung|\b(p|pac|patv|pwr|[km]w)\b/],
]

/** Statistics and related quantities that share a word with a metric. */
const SECONDARY_COLUMN_PATTERN =
  /\b(min(imum)?|max(imum)?|std(ev|dev)?|sd|standard|gust|dc|reactive|apparent|factor|theoretical|potential|expected|lost|setpoint|limit|rated|curve)\b/

/** Lower-case words and numbers, so that `WTG-07` and `wtg 7` compare equal. */
function toWords(text: string): string {
  const words = deburr(text)
    .replace(/([a-z]{2})([A-Z])/g, "$1 $2")
    .toLowerCase()
    .replace("²", "2")
    .match(/\d+|[^\d\s!-/:-@[-`{-~°]+/g)
  return (words ?? []).map((word) => word.replace(/^0+(?=\d)/, "")).join(" ")
}

function includesWords(text: string, part: string): boolean {
  return ` ${toWords(text)} `.includes(` ${toWords(part)} `)
}

/** Returns the id of the only asset with this label, ignoring case, punctuation and leading zeros. */
export function suggestAssetId(label: string, assets: readonly NamedAsset[]): string | null {
  const [match, ...otherMatches] = assets.filter((asset) => toWords(asset.label) === toWords(label))
  return match && otherMatches.length === 0 ? match.id : null
}

/** Returns the unit that the column's heading or unit row states, or the only possible one. */
export function suggestUnit(
  { table }: ReadingTable,
  columnIndex: number,
  metric: Metric,
): MetricUnit | null {
  const { units } = METRIC_DEFINITIONS[metric]
  const heading = `${table.columnNames[columnIndex]} ${table.columnUnits[columnIndex] ?? ""}`
  const statedUnits = units.filter(
    ({ symbol }) => units.length === 1 || includesWords(heading, symbol),
  )
  return maxBy(statedUnits, ({ symbol }) => symbol.length) ?? null
}

/** Suggests the first plausible column for each metric and, in a column-per-asset file, each asset. */
export function suggestColumns(
  readingTable: ReadingTable,
  assets: readonly NamedAsset[],
): ColumnMapping[] {
  const { table, layout } = readingTable
  const hasRowAssets = layout.assetColumnIndex !== null || layout.statedAssetLabel !== null

  const mappings = layout.valueColumnIndexes.flatMap((columnIndex): ColumnMapping[] => {
    const name = table.columnNames[columnIndex] ?? ""
    const words = toWords(`${name} ${table.columnUnits[columnIndex] ?? ""}`)
    const namedAssets = hasRowAssets ? [] : assets.filter(({ label }) => includesWords(name, label))
    const assetId = maxBy(namedAssets, ({ label }) => label.length)?.id ?? null
    const [namedMetric] = METRIC_PATTERNS.find(([, pattern]) => pattern.test(words)) ?? []
    const isOnlyAssetLabel = assetId !== null && suggestAssetId(name, assets) === assetId
    const metric = isOnlyAssetLabel ? (namedMetric ?? "power") : namedMetric
    if (!metric || SECONDARY_COLUMN_PATTERN.test(words)) return []
    return [{ columnIndex, metric, unit: suggestUnit(readingTable, columnIndex, metric), assetId }]
  })
  return uniqBy(mappings, ({ metric, assetId }) => `${metric} ${assetId}`)
}

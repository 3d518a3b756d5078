import type { ConstraintKind } from "@acrewatt/domain/screening/constraint-layer"
import { getHeadingWords } from "../features/coordinate-columns"
import type { Column, FeatureLayer } from "../features/feature-layer"
import { getColumnText } from "./import-plan"
import { parseAssetType } from "./plan-assets"
import type { PowerUnit } from "./rated-power"

const SAMPLE_FEATURE_COUNT = 200

/** A column identifies features where at least this share of its values is distinct. */
const MIN_DISTINCT_FRACTION = 0.6

/** Matched against a heading's lower-case letters and digits, best first. */
const HEADING_PATTERNS = {
  parcelNumber: [
    /^(parcel(number|num|no|nr|id)|apn|pin|parid|parno|parcelnumb|taxid|taxlot|propid|flurstueck)$/,
    /^(parcel|tract|apn|pin\d|account)/,
    /^(name|label|number|no|id)$/,
  ],
  name: [
    /^(site|asset|turbine|windturbine|wtg|inverter)?(name|label|title)$/,
    /^(site|asset|turbine|windturbine|wtg|inverter)(id|no|number)?$/,
    /name|label|title/,
    /(?<!^f|object)id$/,
  ],
  owner: [
    /^(land)?owner(s|ref|name)?1?$/,
    /^own(er)?(nam|nme|1)|^taxpayer|^deedholder|^eigentumer/,
  ],
  power: [
    /^(rated|nominal|nameplate)(power|capacity|[km]w)|^tcap$/,
    /^(power|capacity|rating)?([km]w(p|ac|dc)?)?$/,
  ],
}

const KIND_PATTERNS: [ConstraintKind, RegExp][] = [
  ["exclusions", /exclu|no.?go|avoid/i],
  ["protectedAreas", /protect|natura|cdda|wdpa|pad.?us|conserv|wetland|reserve|habitat/i],
  ["dwellings", /dwelling|home|house|building|residen|receptor|address/i],
  ["powerLines", /power|transmission|grid|substation|\dkv/i],
  ["roads", /road|street|highway/i],
]

/** Lists the columns that have a value in a sample of the features of `layers`. */
export function listColumns(layers: FeatureLayer[]): Column[] {
  const features = sampleEvenly(layers.flatMap((layer) => sampleEvenly(layer.features)))
  const names = new Set(features.flatMap((feature) => Object.keys(feature.properties)))
  return [...names]
    .map((name) => ({
      name,
      sampleValues: features.map((feature) => getColumnText(feature, name)).filter(Boolean),
    }))
    .filter((column) => column.sampleValues.length > 0)
}

export function suggestColumn(
  columns: Column[],
  field: keyof typeof HEADING_PATTERNS,
): string | null {
  const candidates = HEADING_PATTERNS[field].flatMap((pattern) =>
    columns.filter((column) => pattern.test(getHeadingWords(column.name).join("") || "?")),
  )
  if (field === "owner" || field === "power") return candidates[0]?.name ?? null
  // A table with no header starts with its labels.
  const firstColumns = columns.filter((column) => column.name === "Column 1")
  const labelColumn = [...candidates, ...firstColumns].find(isIdentifying)
  // Repeated names are numbered, but repeated parcel numbers would join unrelated parcels.
  return (field === "name" ? (labelColumn ?? candidates[0]) : labelColumn)?.name ?? null
}

/** Matches by cell values, because a "Type" column often holds the turbine model instead. */
export function suggestAssetTypeColumn(columns: Column[]): string | null {
  const typeColumns = columns.filter(({ name }) => /type|kind|category|class/i.test(name))
  return typeColumns.find(({ sampleValues }) => sampleValues.some(parseAssetType))?.name ?? null
}

export function suggestPowerUnit(column: Column | undefined): PowerUnit {
  if (!column || /kw/i.test(column.name)) return "kW"
  // No asset is rated below 20 kW, and no turbine above 20 MW.
  const hasSmallValues = column.sampleValues.every((text) => /^1?\d([.,]\d{1,2})?$/.test(text))
  return /mw/i.test(column.name) || hasSmallValues ? "MW" : "kW"
}

export function suggestConstraintKind(layerName: string): ConstraintKind | null {
  return KIND_PATTERNS.find(([, pattern]) => pattern.test(layerName))?.[0] ?? null
}

function isIdentifying({ sampleValues }: Column): boolean {
  return new Set(sampleValues).size >= sampleValues.length * MIN_DISTINCT_FRACTION
}

export function sampleEvenly<Item>(items: Item[], maxCount = SAMPLE_FEATURE_COUNT): Item[] {
  const step = Math.ceil(items.length / maxCount)
  return items.filter((_, index) => index % step === 0)
}

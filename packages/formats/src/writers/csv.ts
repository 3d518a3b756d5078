import { getInteriorPoint } from "@acrewatt/geo/point-in-area"
import { getGeometryParts, toAreaGeometry, toPosition } from "@acrewatt/geo/positions"
import { geoJSONToWkt } from "betterknown"
import type { Geometry, Position } from "geojson"
import Papa from "papaparse"
import type { PropertyValue } from "../features/feature-layer"
import { addFormulaGuard } from "../formula-guard"
import { mapInSteps, type ReportProgress } from "../progress"
import type { ExportLayer } from "./export-layer"

/** Without it, Excel reads UTF-8 as the system's code page. */
const BYTE_ORDER_MARK = "\uFEFF"

/** Writes a row for each feature: its properties, a position, and WKT unless all are points. */
export async function writeCsv(
  { features }: ExportLayer,
  onProgress?: ReportProgress,
): Promise<string> {
  const propertyNames = listPropertyNames(features)
  const hasPositions = features.some(({ geometry }) => geometry !== null)
  const hasShapes = features.some(({ geometry }) => geometry !== null && geometry.type !== "Point")

  const headings = [...propertyNames]
  if (hasPositions) headings.push("Latitude", "Longitude")
  if (hasShapes) headings.push("WKT")
  const rows = await mapInSteps(features, onProgress, ({ properties, geometry }) => {
    const cells = propertyNames.map((name) =>
      Object.hasOwn(properties, name) ? (properties[name] ?? null) : null,
    )
    const [longitude = null, latitude = null] = geometry ? getLabelPosition(geometry) : []
    if (hasPositions) cells.push(latitude, longitude)
    if (hasShapes) cells.push(geometry && geoJSONToWkt(geometry))
    return formatRow(cells)
  })
  return BYTE_ORDER_MARK + formatRow(headings) + rows.join("")
}

function listPropertyNames(features: ExportLayer["features"]): string[] {
  const names = new Set<string>()
  for (const { properties } of features) for (const name in properties) names.add(name)
  return [...names]
}

function formatRow(cells: PropertyValue[]): string {
  const guardedCells = cells.map((cell) =>
    typeof cell === "string" ? addFormulaGuard(cell) : cell,
  )
  // Quoting all text stops a locale that splits at semicolons from finding a formula after one.
  const quotes = guardedCells.map((cell) => typeof cell === "string")
  return `${Papa.unparse([guardedCells], { quotes })}\r\n`
}

function getLabelPosition(geometry: Geometry): Position {
  const { points, lines, polygons } = getGeometryParts(geometry)
  if (polygons.length > 0) return toPosition(getInteriorPoint(toAreaGeometry(polygons)))
  return points[0] ?? lines[0]?.[0] ?? []
}

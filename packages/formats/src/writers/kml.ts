import { getGeometryParts } from "@acrewatt/geo/positions"
import { escape, uniq } from "es-toolkit"
import type { Geometry, Position } from "geojson"
import { mapInSteps, type ReportProgress } from "../progress"
import type { ExportFeature, ExportLayer } from "./export-layer"
import { orientRings } from "./orient-rings"

/** XML 1.0 cannot hold these characters, even escaped. */
// oxlint-disable-next-line no-control-regex
const NON_XML_CHARACTERS = /[\x00-\x08\x0B\x0C\x0E-\x1F\uFFFE\uFFFF]/g

export async function writeKml(layer: ExportLayer, onProgress?: ReportProgress): Promise<string> {
  const colors = uniq(layer.features.flatMap((feature) => feature.color ?? []))
  const placemarks = await mapInSteps(layer.features, onProgress, formatPlacemark)
  return [
    '<?xml version="1.0" encoding="UTF-8"?>',
    '<kml xmlns="http://www.opengis.net/kml/2.2"><Document>',
    `<name>${escapeXml(layer.name)}</name>`,
    ...colors.map(formatStyle),
    placemarks.join("\n"),
    "</Document></kml>\n",
  ].join("\n")
}

/** KML colours are `aabbggrr`. */
function formatStyle(color: string): string {
  const blueGreenRed = color.replace(/^#(..)(..)(..)$/, "$3$2$1")
  return (
    `<Style id="color-${color.slice(1)}">` +
    `<IconStyle><color>ff${blueGreenRed}</color></IconStyle>` +
    `<LineStyle><color>ff${blueGreenRed}</color><width>2</width></LineStyle>` +
    `<PolyStyle><color>55${blueGreenRed}</color></PolyStyle>` +
    "</Style>"
  )
}

function formatPlacemark({ name, properties, geometry, color }: ExportFeature): string {
  const dataElements = Object.entries(properties)
    .filter(([, value]) => value !== null)
    .map(
      ([key, value]) =>
        `<Data name="${escapeXml(key)}"><value>${escapeXml(String(value))}</value></Data>`,
    )
  return (
    `<Placemark><name>${escapeXml(name)}</name>` +
    (color ? `<styleUrl>#color-${color.slice(1)}</styleUrl>` : "") +
    `<ExtendedData>${dataElements.join("")}</ExtendedData>` +
    (geometry ? formatGeometry(geometry) : "") +
    "</Placemark>"
  )
}

function formatGeometry(geometry: Geometry): string {
  const { points, lines, polygons } = getGeometryParts(orientRings(geometry))
  const elements = [
    ...points.map((point) => `<Point>${formatCoordinates([point])}</Point>`),
    ...lines.map(
      (line) => `<LineString><tessellate>1</tessellate>${formatCoordinates(line)}</LineString>`,
    ),
    ...polygons.map((rings) => `<Polygon>${rings.map(formatBoundary).join("")}</Polygon>`),
  ]
  return elements.length > 1
    ? `<MultiGeometry>${elements.join("")}</MultiGeometry>`
    : elements.join("")
}

function formatBoundary(ring: Position[], ringIndex: number): string {
  const tagName = ringIndex === 0 ? "outerBoundaryIs" : "innerBoundaryIs"
  return `<${tagName}><LinearRing>${formatCoordinates(ring)}</LinearRing></${tagName}>`
}

function formatCoordinates(positions: Position[]): string {
  return `<coordinates>${positions.map((position) => position.join(",")).join(" ")}</coordinates>`
}

function escapeXml(text: string): string {
  return escape(text.replace(NON_XML_CHARACTERS, ""))
}

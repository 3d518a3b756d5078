import { chunk } from "es-toolkit"
import type { Geometry, Position } from "geojson"
import { getChildText, listChildren, listDescendants, type XmlElement } from "./xml-elements"

/** Returns the geometries under a Placemark as one collection. An unreadable number is NaN. */
export function readKmlGeometry(parent: XmlElement): Geometry {
  return { type: "GeometryCollection", geometries: parent.children.flatMap(readGeometries) }
}

function readGeometries(element: XmlElement): Geometry[] {
  switch (element.name) {
    case "Point":
      return [{ type: "MultiPoint", coordinates: readCoordinates(element) }]
    case "Model":
      return [
        { type: "MultiPoint", coordinates: listChildren(element, "Location").map(readLocation) },
      ]
    case "LineString":
    case "LinearRing":
      return [{ type: "LineString", coordinates: readCoordinates(element) }]
    case "Track":
      return [
        { type: "LineString", coordinates: listChildren(element, "coord").map(readTrackPoint) },
      ]
    case "Polygon":
      return [{ type: "Polygon", coordinates: readPolygonRings(element) }]
    case "MultiGeometry":
    case "MultiTrack":
      return element.children.flatMap(readGeometries)
    default:
      return []
  }
}

function readPolygonRings(polygon: XmlElement): Position[][] {
  const readRings = (boundaryName: string): Position[][] =>
    listChildren(polygon, boundaryName)
      .flatMap((boundary) => listDescendants(boundary, "coordinates"))
      .map((coordinates) => parseTuples(coordinates.text))
  const [outerRing = []] = readRings("outerBoundaryIs")
  return [outerRing, ...readRings("innerBoundaryIs")]
}

function readLocation(location: XmlElement): Position {
  return ["longitude", "latitude"].map((name) => parseNumber(getChildText(location, name)))
}

function readTrackPoint(coord: XmlElement): Position {
  return coord.text.trim().split(/\s+/).map(parseNumber)
}

function readCoordinates(geometry: XmlElement): Position[] {
  return parseTuples(getChildText(geometry, "coordinates"))
}

/** KML forbids whitespace within a tuple, but hand-written files have it beside the commas. */
function parseTuples(text: string): Position[] {
  const hasSpacedCommas = /\s,|,\s/.test(text)
  const tuples = hasSpacedCommas ? text.replace(/\s+/g, " ").replace(/ ?, ?/g, ",") : text
  return (tuples.match(/\S+/g) ?? []).flatMap((tuple) => {
    const values = tuple.split(",").map(parseNumber)
    if (tuple.endsWith(",")) values.pop()
    return values.length <= 3 ? [values] : splitJoinedTuples(values)
  })
}

/** Tuples joined by commas can be separated only where each ends in the same altitude. */
function splitJoinedTuples(values: number[]): Position[] {
  const positions = chunk(values, 3)
  return positions.every((position) => position[2] === values[2]) ? positions : [[NaN, NaN]]
}

function parseNumber(text: string): number {
  return text === "" ? NaN : Number(text)
}

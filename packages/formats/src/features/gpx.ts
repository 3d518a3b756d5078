import { pickBy } from "es-toolkit"
import { WGS84_TRANSFORM } from "../crs/transform"
import type { FeatureLayer, FeatureProperties, ReadOptions } from "./feature-layer"
import { addFeature, createLayer } from "./layer-builder"
import { getChildText, listChildren, streamXmlElements, type XmlElement } from "./xml-elements"

/** Reads waypoints, routes and tracks as one layer each. */
export async function readGpx(bytes: Uint8Array, options: ReadOptions): Promise<FeatureLayer[]> {
  const layersByElementName = new Map([
    ["wpt", createLayer("Waypoints")],
    ["rte", createLayer("Routes")],
    ["trk", createLayer("Tracks")],
  ])

  function handleElement(element: XmlElement): boolean {
    const layer = layersByElementName.get(element.name)
    if (!layer) return false
    const source = { geometry: readGeometry(element), properties: readProperties(element) }
    addFeature(layer, source, WGS84_TRANSFORM, options)
    return true
  }

  await streamXmlElements(bytes, handleElement, options)
  return [...layersByElementName.values()]
}

function readGeometry(element: XmlElement): unknown {
  if (element.name === "wpt") return { type: "Point", coordinates: readPosition(element) }
  const lines =
    element.name === "rte"
      ? [listChildren(element, "rtept")]
      : listChildren(element, "trkseg").map((segment) => listChildren(segment, "trkpt"))
  return { type: "MultiLineString", coordinates: lines.map((points) => points.map(readPosition)) }
}

function readPosition({ attributes }: XmlElement): unknown[] {
  return [attributes.lon, attributes.lat]
}

function readProperties(element: XmlElement): FeatureProperties {
  const properties = {
    name: getChildText(element, "name"),
    description: getChildText(element, "desc"),
    comment: getChildText(element, "cmt"),
    type: getChildText(element, "type"),
  }
  return pickBy(properties, (text) => text !== "")
}

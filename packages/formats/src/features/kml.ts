import type { FeatureLayer, ReadOptions } from "./feature-layer"
import { readKmlGeometry } from "./kml-geometry"
import { readKmlProperties } from "./kml-properties"
import { addFeature, createImpliedWgs84Transform, createLayer } from "./layer-builder"
import { getChildText, listDescendants, streamXmlElements, type XmlElement } from "./xml-elements"

/**
 * Reads one layer for each Folder or Document that has placemarks of its own. `archivePaths` lists
 * the other files of a KMZ: a link to one of them needs no report, since the caller reads them all.
 */
export async function readKml(
  bytes: Uint8Array,
  defaultLayerName: string,
  archivePaths: string[],
  options: ReadOptions,
): Promise<FeatureLayer[]> {
  const layersByContainer = new Map<XmlElement, FeatureLayer>()
  const transform = createImpliedWgs84Transform(options)

  function getLayer(container: XmlElement): FeatureLayer {
    const layer = layersByContainer.get(container) ?? createLayer(defaultLayerName)
    layersByContainer.set(container, layer)
    return layer
  }

  function handleElement(element: XmlElement, parent: XmlElement): boolean {
    if (element.name === "Placemark") {
      const source = { geometry: readKmlGeometry(element), properties: readKmlProperties(element) }
      addFeature(getLayer(parent), source, transform, options)
      return true
    }
    const reason = findSkipReason(element, archivePaths)
    if (reason === undefined) return false
    const label = getChildText(element, "name") || "Unnamed item"
    getLayer(parent).skippedFeatures.push({ label, reason })
    return true
  }

  await streamXmlElements(bytes, handleElement, options)
  return [...layersByContainer].map(([container, layer]) => ({
    ...layer,
    name: getChildText(container, "name") || layer.name,
  }))
}

function findSkipReason(element: XmlElement, archivePaths: string[]): string | undefined {
  if (element.name === "GroundOverlay") return "It is an image laid over the map, not a shape."
  if (element.name !== "NetworkLink") return undefined
  const href = listDescendants(element, "href")[0]?.text.trim() ?? ""
  const linkedPath = href.replaceAll("%20", " ").replace(/^[./]+/, "")
  return archivePaths.some((path) => path.endsWith(linkedPath))
    ? undefined
    : "It is a link to data that is not in this file. Save a copy with its contents in Google Earth."
}

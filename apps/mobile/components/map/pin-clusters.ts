import type { BoundingBox, GeoPoint } from "@acrewatt/domain/geometry"
import { toGeoPoint, toPointGeometry } from "@acrewatt/geo/positions"
import Supercluster from "supercluster"

export interface MapPin {
  kind: "record" | "issue"
  id: string
  point: GeoPoint
  /** The distance below `point`, in points. */
  offsetY?: number
}

/** One or more pins that would overlap on screen. */
interface PinCluster {
  id: string
  point: GeoPoint
  offsetY?: number
  recordCount: number
  issueCount: number
  listPins: () => MapPin[]
}

/** In points. It keeps the 48-point touch targets of neighbouring clusters apart. */
const CLUSTER_RADIUS = 64
/** In points. It draws the pin of an item on an asset above the asset's dot. */
const ASSET_PIN_OFFSET = -24

/** Returns a pin for each of `items` that has a location. */
export function createPins(
  kind: MapPin["kind"],
  items: readonly { id: string; location: GeoPoint | null; assetId: string | null }[],
): MapPin[] {
  return items.flatMap(({ id, location, assetId }) =>
    location ? [{ kind, id, point: location, offsetY: assetId ? ASSET_PIN_OFFSET : 0 }] : [],
  )
}

/**
 * Clusters `pins` at one integer `zoom`, and returns a query by area. Indexing every zoom level in
 * advance, as Supercluster does by default, would block the phone after each change to a record.
 */
export function indexPins(
  pins: readonly MapPin[],
  zoom: number,
): (bounds: BoundingBox) => PinCluster[] {
  const index = new Supercluster<MapPin, { issueCount: number }>({
    minZoom: zoom,
    maxZoom: zoom,
    radius: CLUSTER_RADIUS,
    map: (pin) => ({ issueCount: pin.kind === "issue" ? 1 : 0 }),
    reduce(total, { issueCount }) {
      total.issueCount += issueCount
    },
  }).load(
    pins.map((pin) => ({
      type: "Feature",
      geometry: toPointGeometry(pin.point),
      properties: pin,
    })),
  )

  return (bounds) =>
    index.getClusters(bounds, zoom).map(({ geometry, properties }) => {
      if (!("cluster" in properties)) return toSingleCluster(properties)
      const { cluster_id: clusterId, point_count: pinCount, issueCount } = properties
      return {
        id: `cluster-${clusterId}`,
        point: toGeoPoint(geometry.coordinates),
        recordCount: pinCount - issueCount,
        issueCount,
        listPins: () => index.getLeaves(clusterId, Infinity).map((leaf) => leaf.properties),
      }
    })
}

function toSingleCluster(pin: MapPin): PinCluster {
  return {
    id: `${pin.kind}-${pin.id}`,
    point: pin.point,
    offsetY: pin.offsetY,
    recordCount: pin.kind === "record" ? 1 : 0,
    issueCount: pin.kind === "issue" ? 1 : 0,
    listPins: () => [pin],
  }
}

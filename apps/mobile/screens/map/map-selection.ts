import type { AreaGeometry, GeoPoint } from "@acrewatt/domain/geometry"
import { getAreaHa, getDistanceM } from "@acrewatt/geo/measurement"
import { toPointGeometry } from "@acrewatt/geo/positions"
import { compact, sortBy } from "es-toolkit"
import type { Point } from "geojson"
import type { MapData } from "@/components/map/use-map-data"
import type { MapPress } from "@/services/map-services"

/** A press selects the first of these kinds that is under it. */
const ITEM_KINDS = ["asset", "parcel", "site", "record", "issue"] as const

type ItemKind = (typeof ITEM_KINDS)[number]

export interface MapItemKey {
  kind: ItemKind
  id: string
}

export type MapItem = {
  [Kind in ItemKind]: { kind: Kind; document: MapData[`${Kind}s`][number] }
}[ItemKind]

/** Reads a key from route parameters or from the properties of a pressed feature. */
export function readItemKey(
  source: { kind?: unknown; id?: unknown } | null | undefined,
): MapItemKey | null {
  const kind = ITEM_KINDS.find((candidate) => candidate === source?.kind)
  return kind && typeof source?.id === "string" ? { kind, id: source.id } : null
}

export function findItem(data: MapData, { kind, id }: MapItemKey): MapItem | null {
  const document = data[`${kind}s`].find((candidate) => candidate.id === id)
  return document ? ({ kind, document } as MapItem) : null
}

export function getItemGeometry(document: MapItem["document"]): AreaGeometry | Point | null {
  if ("geometry" in document) return document.geometry
  return document.location && toPointGeometry(document.location)
}

/** Returns the sort key within one kind: the area, or for a point its distance from `point`. */
function getPressRank({ document }: MapItem, point: GeoPoint): number {
  return "geometry" in document
    ? getAreaHa(document.geometry)
    : getDistanceM(document.location ?? point, point)
}

export function findPressedKey(data: MapData, { point, features }: MapPress): MapItemKey | null {
  const keys = compact(features.map((feature) => readItemKey(feature.properties)))
  const [item] = sortBy(compact(keys.map((key) => findItem(data, key))), [
    ({ kind }) => ITEM_KINDS.indexOf(kind),
    (candidate) => getPressRank(candidate, point),
  ])
  return item ? { kind: item.kind, id: item.document.id } : null
}

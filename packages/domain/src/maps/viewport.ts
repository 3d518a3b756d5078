import { clamp } from "es-toolkit"
import { type BoundingBox, type GeoPoint, RADIANS_PER_DEGREE } from "../geometry"

/** The map is always north up and seen from above. `center` is the middle of the view. */
export interface MapCamera {
  center: GeoPoint
  zoom: number
}

/** Sizes, insets and pixels are in density-independent points. */
export interface MapSize {
  width: number
  height: number
}

export interface MapViewport extends MapCamera, MapSize {}

export interface MapPadding {
  top: number
  bottom: number
  horizontal: number
}

interface Pixel {
  x: number
  y: number
}

const TILE_SIZE = 512
const EQUATOR_LENGTH_M = 40_075_017
const MAX_MERCATOR_LATITUDE = 85.051

/** Returns the Web Mercator pixel of `point`, from the north-west corner of the world. */
export function projectPoint(point: GeoPoint, zoom: number): Pixel {
  const worldSize = TILE_SIZE * 2 ** zoom
  const latitude = clamp(point.latitude, -MAX_MERCATOR_LATITUDE, MAX_MERCATOR_LATITUDE)
  return {
    x: (0.5 + point.longitude / 360) * worldSize,
    y: (0.5 - Math.asinh(Math.tan(latitude * RADIANS_PER_DEGREE)) / (2 * Math.PI)) * worldSize,
  }
}

export function unprojectPixel({ x, y }: Pixel, zoom: number): GeoPoint {
  const worldSize = TILE_SIZE * 2 ** zoom
  return {
    longitude: (x / worldSize - 0.5) * 360,
    latitude: Math.atan(Math.sinh((0.5 - y / worldSize) * 2 * Math.PI)) / RADIANS_PER_DEGREE,
  }
}

function projectBounds([west, south, east, north]: BoundingBox, zoom: number): [Pixel, Pixel] {
  return [
    projectPoint({ longitude: west, latitude: north }, zoom),
    projectPoint({ longitude: east, latitude: south }, zoom),
  ]
}

/**
 * Returns the camera that shows `bounds` inside `padding`. MapLibre Native's own fitBounds keeps the
 * padding afterwards, which would move the reported centre away from a crosshair.
 */
export function fitCamera(
  bounds: BoundingBox,
  size: MapSize,
  padding: MapPadding,
  maxZoom: number,
): MapCamera {
  const [northWest, southEast] = projectBounds(bounds, 0)
  const width = Math.max(size.width - 2 * padding.horizontal, 1)
  const height = Math.max(size.height - padding.top - padding.bottom, 1)
  const scale = Math.min(width / (southEast.x - northWest.x), height / (southEast.y - northWest.y))
  const zoom = clamp(Math.log2(scale), 0, maxZoom)
  const x = ((northWest.x + southEast.x) / 2) * 2 ** zoom
  const y = ((northWest.y + southEast.y) / 2) * 2 ** zoom + (padding.bottom - padding.top) / 2
  return { center: unprojectPixel({ x, y }, zoom), zoom }
}

/** Returns the visible area, extended by `margin` points on every side. */
export function getVisibleBounds(viewport: MapViewport, margin: number): BoundingBox {
  const { x, y } = projectPoint(viewport.center, viewport.zoom)
  const halfWidth = viewport.width / 2 + margin
  const halfHeight = viewport.height / 2 + margin
  const southWest = unprojectPixel({ x: x - halfWidth, y: y + halfHeight }, viewport.zoom)
  const northEast = unprojectPixel({ x: x + halfWidth, y: y - halfHeight }, viewport.zoom)
  return [southWest.longitude, southWest.latitude, northEast.longitude, northEast.latitude]
}

/** Returns the pixel of `point` from the top left corner of the view. */
export function toViewPixel(point: GeoPoint, viewport: MapViewport): Pixel {
  const pixel = projectPoint(point, viewport.zoom)
  const center = projectPoint(viewport.center, viewport.zoom)
  return { x: pixel.x - center.x + viewport.width / 2, y: pixel.y - center.y + viewport.height / 2 }
}

export function getMetresPerPoint({ center, zoom }: MapCamera): number {
  return (
    (EQUATOR_LENGTH_M * Math.cos(center.latitude * RADIANS_PER_DEGREE)) / (TILE_SIZE * 2 ** zoom)
  )
}

export function countTiles(bounds: BoundingBox, zoom: number): number {
  const [northWest, southEast] = projectBounds(bounds, zoom)
  const columnCount = Math.floor(southEast.x / TILE_SIZE) - Math.floor(northWest.x / TILE_SIZE) + 1
  const rowCount = Math.floor(southEast.y / TILE_SIZE) - Math.floor(northWest.y / TILE_SIZE) + 1
  return columnCount * rowCount
}

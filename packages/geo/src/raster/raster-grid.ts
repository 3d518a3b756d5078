// Cell coordinates are [column, row]. The centre of the first cell is [0.5, 0.5].
import type { BoundingBox } from "@acrewatt/domain/geometry"
import type { RasterGrid } from "@acrewatt/domain/screening/constraints"
import type { Position } from "geojson"
import proj4 from "proj4"
import { getPositionsBoundingBox } from "../bounding-box"
import { getDistanceM } from "../measurement"
import { toGeoPoint } from "../positions"

type CrsConverter = Record<"forward" | "inverse", (position: Position) => Position>

export interface GridTransform {
  toCell: (position: Position) => Position
  toPosition: (cell: Position) => Position
}

export interface CellSize {
  widthM: number
  heightM: number
}

/** The end column and end row are exclusive. */
interface CellWindow {
  startColumn: number
  startRow: number
  endColumn: number
  endRow: number
}

export function createGridTransform(grid: RasterGrid): GridTransform {
  const { originX, originY, stepX, stepY } = grid
  const converter: CrsConverter =
    grid.crs === null ? createGeographicConverter(grid) : proj4(grid.crs)
  return {
    toCell(position) {
      const [x = NaN, y = NaN] = converter.forward(position)
      return [(x - originX) / stepX, (y - originY) / stepY]
    },
    toPosition: ([column = NaN, row = NaN]) =>
      converter.inverse([originX + column * stepX, originY + row * stepY]),
  }
}

/** Global grids may count longitude from 0 to 360 degrees. */
function createGeographicConverter({ originX, stepX, columnCount }: RasterGrid): CrsConverter {
  function wrapLongitude([longitude = NaN, latitude = NaN]: Position, center: number): Position {
    return [longitude - 360 * Math.round((longitude - center) / 360), latitude]
  }
  return {
    forward: (position) => wrapLongitude(position, originX + (stepX * columnCount) / 2),
    inverse: (position) => wrapLongitude(position, 0),
  }
}

/** Returns the size on the ground of a cell at `position`, whatever the unit and scale of the CRS. */
export function getCellSize({ toCell, toPosition }: GridTransform, position: Position): CellSize {
  const [column = NaN, row = NaN] = toCell(position)
  const point = toGeoPoint(position)
  return {
    widthM: getDistanceM(point, toGeoPoint(toPosition([column + 1, row]))),
    heightM: getDistanceM(point, toGeoPoint(toPosition([column, row + 1]))),
  }
}

/** Returns the cells of `grid` within `marginCellCount` of `box`, or null if there are none. */
export function findCellWindow(
  grid: RasterGrid,
  [west, south, east, north]: BoundingBox,
  marginCellCount: number,
): CellWindow | null {
  // The edges of a box are curved in a projected grid, so their midpoints are included.
  const positions = [west, (west + east) / 2, east].flatMap((longitude) =>
    [south, (south + north) / 2, north].map((latitude) => [longitude, latitude]),
  )
  const [minColumn, minRow, maxColumn, maxRow] = getPositionsBoundingBox(
    positions.map(createGridTransform(grid).toCell),
  )
  const window = {
    startColumn: Math.max(Math.floor(minColumn) - marginCellCount, 0),
    startRow: Math.max(Math.floor(minRow) - marginCellCount, 0),
    endColumn: Math.min(Math.ceil(maxColumn) + marginCellCount, grid.columnCount),
    endRow: Math.min(Math.ceil(maxRow) + marginCellCount, grid.rowCount),
  }
  return window.startColumn < window.endColumn && window.startRow < window.endRow ? window : null
}

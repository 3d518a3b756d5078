import { randomLcg } from "d3-random"
import { range } from "es-toolkit"
import type { FeatureCollection, Polygon } from "geojson"
import type { CountyOffset } from "../seed/demo-projects"
import {
  COUNTY_HALF_WIDTH_KM,
  createCollection,
  createDisc,
  createFeature,
  createLine,
  createRectangle,
  getDistanceKm,
  getNoise,
  interpolatePath,
  SECTION_KM,
} from "./county-geometry"

interface RoundArea {
  name: string
  center: CountyOffset
  radiusKm: number
}

/** Fields extend beyond the county, to fill a viewport that shows every demo project. */
const QUARTERS_TO_MAP_EDGE = 56

const CROP_COUNT = 5
const QUARTER_KM = SECTION_KM / 2
const FIELD_MARGIN_KM = 0.008
const AREA_IRREGULARITY = 0.25

const PROTECTED_AREAS: RoundArea[] = [
  { name: "Cedar Hollow Preserve", center: [3.5, 2.7], radiusKm: 1.4 },
  { name: "North Fork Wildlife Area", center: [-12.7, 8.6], radiusKm: 1.5 },
  { name: "Sand Creek Marsh", center: [-11.6, -5.3], radiusKm: 0.85 },
  { name: "Heron Lake Refuge", center: [1.2, 11.6], radiusKm: 2 },
  { name: "Bluestem Prairie", center: [-2.2, -14.2], radiusKm: 1.7 },
  { name: "Crane Meadows", center: [16.2, -8.8], radiusKm: 1.5 },
]

const LAKES: RoundArea[] = [
  { name: "Heron Lake", center: [1.1, 11.4], radiusKm: 0.7 },
  { name: "Crane Pond", center: [16.9, -8.7], radiusKm: 0.4 },
  { name: "Marsh Pond", center: [-11.8, -5.3], radiusKm: 0.22 },
]

// oxfmt-ignore
const STREAM_WAYPOINTS: { widthM: number; waypoints: CountyOffset[] }[] = [
  { widthM: 90, waypoints: [[-20.8, -1.5], [-13, -3.4], [-5, -4.3], [3, -4], [11, -5.8], [20.8, -4.6]] },
  { widthM: 35, waypoints: [[-16.5, 20.8], [-14, 11], [-13.6, 5], [-8, 1], [-5, -4.3]] },
  { widthM: 25, waypoints: [[-15, -20.8], [-12.2, -11], [-12, -6], [-13, -3.4]] },
  { widthM: 30, waypoints: [[1.1, 11.4], [4.2, 6], [4.4, 1], [7, -4.9]] },
  { widthM: 25, waypoints: [[7.5, -20.8], [10.4, -12], [11, -5.8]] },
]

const STREAMS = STREAM_WAYPOINTS.map(({ widthM, waypoints }) => ({
  widthM,
  path: [...interpolatePath(waypoints, 0.05), ...waypoints.slice(-1)].map(
    ([east, north]): CountyOffset => [
      east + 0.3 * getNoise(east / 2.4 + 7, north / 2.4),
      north + 0.3 * getNoise(east / 2.4, north / 2.4 + 13),
    ],
  ),
}))

export function isProtected(offset: CountyOffset): boolean {
  return PROTECTED_AREAS.some(
    ({ center, radiusKm }) => getDistanceKm(offset, center) < radiusKm * (1 + AREA_IRREGULARITY),
  )
}

export function isOnFloodPlain(offset: CountyOffset): boolean {
  return STREAMS.some(({ path }) => path.some((step) => getDistanceKm(offset, step) < 0.2))
}

function generateRoundAreas(areas: RoundArea[]): FeatureCollection {
  return createCollection(
    areas.map(({ name, center, radiusKm }) =>
      createFeature(createDisc(center, radiusKm, AREA_IRREGULARITY), { name }),
    ),
  )
}

export function generateProtectedAreas(): FeatureCollection {
  return generateRoundAreas(PROTECTED_AREAS)
}

export function generateLakes(): FeatureCollection {
  return generateRoundAreas(LAKES)
}

export function generateStreams(): FeatureCollection {
  return createCollection(
    STREAMS.map(({ widthM, path }) => createFeature(createLine(path), { widthM })),
  )
}

/** Returns the woods, which on the prairie grow along the streams. */
export function generateWoods(): FeatureCollection {
  const random = randomLcg(0.17)
  return createCollection(
    STREAMS.flatMap(({ path }) => path)
      .filter(([east, north]) => getNoise(east / 3 + 30, north / 3) > -0.1 && random() < 0.3)
      .map((center) => createFeature(createDisc(center, 0.1 + 0.18 * random(), 0.5), {})),
  )
}

function splitQuarterSection([west, south]: CountyOffset, random: () => number): Polygon[] {
  const hasCenterPivot = random() < 0.14
  if (hasCenterPivot) {
    const radiusKm = QUARTER_KM / 2
    return [createDisc([west + radiusKm, south + radiusKm], radiusKm - FIELD_MARGIN_KM, 0)]
  }
  const columnCount = random() < 0.4 ? 2 : 1
  const rowCount = random() < 0.4 ? 2 : 1
  const [widthKm, heightKm] = [QUARTER_KM / columnCount, QUARTER_KM / rowCount]
  return range(columnCount).flatMap((column) =>
    range(rowCount).map((row) =>
      createRectangle(
        [west + column * widthKm + FIELD_MARGIN_KM, south + row * heightKm + FIELD_MARGIN_KM],
        widthKm - 2 * FIELD_MARGIN_KM,
        heightKm - 2 * FIELD_MARGIN_KM,
      ),
    ),
  )
}

export function generateFields(): FeatureCollection {
  const random = randomLcg(0.63)
  const edges = range(-QUARTERS_TO_MAP_EDGE, QUARTERS_TO_MAP_EDGE).map(
    (index) => index * QUARTER_KM,
  )
  const createFields = (corner: CountyOffset): Polygon[] =>
    corner.every((offsetKm) => Math.abs(offsetKm) <= COUNTY_HALF_WIDTH_KM)
      ? splitQuarterSection(corner, random)
      : [createRectangle(corner, QUARTER_KM, QUARTER_KM)]
  return createCollection(
    edges
      .flatMap((west) => edges.flatMap((south) => createFields([west, south])))
      .map((field) => createFeature(field, { crop: Math.floor(random() * CROP_COUNT) })),
  )
}

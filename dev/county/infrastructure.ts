import { randomLcg } from "d3-random"
import { range } from "es-toolkit"
import type { FeatureCollection } from "geojson"
import { type CountyOffset, toCountyPosition } from "../seed/demo-projects"
import {
  COUNTY_HALF_WIDTH_KM,
  createCollection,
  createFeature,
  createLine,
  createRectangle,
  getDistanceKm,
  interpolatePath,
  SECTION_KM,
  SECTIONS_TO_EDGE,
} from "./county-geometry"
import { isOnFloodPlain, isProtected } from "./land-cover"

interface Road {
  name: string
  roadClass: "highway" | "county" | "local"
  path: CountyOffset[]
}

const BLOCK_KM = 0.14
const FARMSTEAD_PROBABILITY = 0.09

const VILLAGES: { name: string; center: CountyOffset; radiusBlocks: number }[] = [
  { name: "Alder", center: [9.6, -3.2], radiusBlocks: 5 },
  { name: "Cedar Mills", center: [-3.2, -3.2], radiusBlocks: 2 },
  { name: "Norden", center: [-6.4, 3.2], radiusBlocks: 2 },
  { name: "Gate City", center: [16, 9.6], radiusBlocks: 3 },
  { name: "Willow", center: [3.2, -12.8], radiusBlocks: 3 },
  { name: "Sandford", center: [-16, -9.6], radiusBlocks: 2 },
  { name: "Highland", center: [-3.2, 16], radiusBlocks: 2 },
]

// oxfmt-ignore
const POWER_LINES: { name: string; path: CountyOffset[] }[] = [
  { name: "Willow–Gate City 345 kV", path: [[1, -20.8], [5.6, -10.4], [3.4, -2.9], [6, 2.6], [14.6, 4], [20.8, 12]] },
  { name: "Sandford–Willow 115 kV", path: [[-20.8, -11.6], [-9, -9], [5.6, -10.4]] },
  { name: "Highland 115 kV", path: [[-20.8, 18.4], [-4, 14.4], [5, 16.6], [20.8, 15]] },
]

function mirrorPath(path: CountyOffset[]): CountyOffset[] {
  return path.map(([east, north]) => [north, east])
}

/** Returns paved roads on every second section line, and gravel roads on parts of the others. */
function listRuralRoads(): Road[] {
  const random = randomLcg(0.29)
  return range(1 - SECTIONS_TO_EDGE, SECTIONS_TO_EDGE).flatMap((lineIndex): Road[] => {
    const roadNumber = lineIndex + SECTIONS_TO_EDGE
    const createPath = (fromKm: number, toKm: number): CountyOffset[] => [
      [fromKm, lineIndex * SECTION_KM],
      [toKm, lineIndex * SECTION_KM],
    ]
    if (lineIndex % 2 === 0) {
      const path = createPath(-COUNTY_HALF_WIDTH_KM, COUNTY_HALF_WIDTH_KM)
      const roadClass = lineIndex === -2 ? "highway" : "county"
      return [
        { name: `County Road ${roadNumber}`, roadClass, path },
        { name: `Avenue ${roadNumber}`, roadClass, path: mirrorPath(path) },
      ]
    }
    return range(1 - SECTIONS_TO_EDGE, SECTIONS_TO_EDGE - 1, 2)
      .map((section) => createPath(section * SECTION_KM, (section + 2) * SECTION_KM))
      .flatMap((path) => [path, mirrorPath(path)])
      .filter((path) => random() < 0.25 && !interpolatePath(path, 0.4).some(isProtected))
      .map((path) => ({ name: `Section Road ${roadNumber}`, roadClass: "local", path }))
  })
}

function listVillageStreets(): Road[] {
  return VILLAGES.flatMap(({ name, center, radiusBlocks }) =>
    range(1 - radiusBlocks, radiusBlocks).flatMap((block) => {
      const halfLengthKm = Math.sqrt(radiusBlocks ** 2 - block ** 2) * BLOCK_KM
      const street: CountyOffset[] = [
        [-halfLengthKm, block * BLOCK_KM],
        [halfLengthKm, block * BLOCK_KM],
      ]
      return [street, mirrorPath(street)].map((path): Road => ({
        name: `${name} streets`,
        roadClass: "local",
        path: path.map(([east, north]) => [center[0] + east, center[1] + north]),
      }))
    }),
  )
}

function listVillageHouses(): CountyOffset[] {
  const random = randomLcg(0.77)
  return VILLAGES.flatMap(({ center, radiusBlocks }) => {
    const lots = range(-2 * radiusBlocks, 2 * radiusBlocks).map(
      (lot) => ((lot + 0.5) * BLOCK_KM) / 2,
    )
    const getJitterKm = (): number => (random() - 0.5) * 0.016
    return lots
      .flatMap((east) =>
        lots.map((north): CountyOffset => [
          center[0] + east + getJitterKm(),
          center[1] + north + getJitterKm(),
        ]),
      )
      .filter(
        (house) => getDistanceKm(house, center) < Math.sqrt(random()) * radiusBlocks * BLOCK_KM,
      )
  })
}

function listFarmsteads(): CountyOffset[] {
  const random = randomLcg(0.53)
  return listRuralRoads()
    .flatMap(({ path }) => interpolatePath(path, 0.45))
    .filter(() => random() < FARMSTEAD_PROBABILITY)
    .map(([east, north]): CountyOffset => {
      const drivewayKm = random() < 0.5 ? 0.09 : -0.13
      return [east + drivewayKm, north + drivewayKm]
    })
    .filter((farmstead) => !isProtected(farmstead) && !isOnFloodPlain(farmstead))
}

export function generateRoads(): FeatureCollection {
  return createCollection(
    [...listVillageStreets(), ...listRuralRoads()].map(({ path, ...properties }) =>
      createFeature(createLine(path), properties),
    ),
  )
}

export function generatePowerLines(): FeatureCollection {
  return createCollection(
    POWER_LINES.map(({ name, path }) => createFeature(createLine(path), { name })),
  )
}

export function generateDwellings(): FeatureCollection {
  return createCollection(
    [...listVillageHouses(), ...listFarmsteads()].map((offset) =>
      createFeature({ type: "Point", coordinates: toCountyPosition(offset) }, {}),
    ),
  )
}

/** Returns a footprint for each dwelling, and a barn beside each farmhouse. */
export function generateBuildings(): FeatureCollection {
  const farmsteads = listFarmsteads()
  const houses = [...listVillageHouses(), ...farmsteads].map(([east, north]) =>
    createRectangle([east - 0.014, north - 0.01], 0.028, 0.02),
  )
  const barns = farmsteads.map(([east, north]) =>
    createRectangle([east + 0.03, north + 0.02], 0.024, 0.045),
  )
  return createCollection([...houses, ...barns].map((footprint) => createFeature(footprint, {})))
}

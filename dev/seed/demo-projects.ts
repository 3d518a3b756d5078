import type { AreaGeometry, GeoPoint } from "@acrewatt/domain/geometry"
import type { Phase, Technology } from "@acrewatt/domain/projects/project"
import type { Polygon, Position } from "geojson"

/** The centre of the fictional Alder County. Demo geometry is written in km east and north of it. */
export const COUNTY_CENTER: GeoPoint = { latitude: 41.2, longitude: -98.31 }

export const COUNTY_TIME_ZONE = "America/Chicago"

const KM_PER_DEGREE_LATITUDE = 111.06
const KM_PER_DEGREE_LONGITUDE = 83.88

export type CountyOffset = [eastKm: number, northKm: number]

export function toCountyPosition([eastKm, northKm]: CountyOffset): Position {
  return [
    Number((COUNTY_CENTER.longitude + eastKm / KM_PER_DEGREE_LONGITUDE).toFixed(6)),
    Number((COUNTY_CENTER.latitude + northKm / KM_PER_DEGREE_LATITUDE).toFixed(6)),
  ]
}

export function toCountyPolygon(offsets: CountyOffset[]): Polygon {
  const positions = offsets.map(toCountyPosition)
  return { type: "Polygon", coordinates: [[...positions, ...positions.slice(0, 1)]] }
}

export interface DemoProject {
  id: string
  name: string
  technology: Technology
  capacityMw: number
  phase: Phase
  /** How many days ago each phase began, from screening to `phase`. */
  phaseAgesDays: number[]
  boundary: AreaGeometry
}

// oxfmt-ignore
export const DEMO_PROJECTS = {
  northFork: {
    id: "north-fork",
    name: "North Fork",
    technology: "hybrid",
    capacityMw: 240,
    phase: "screening",
    phaseAgesDays: [46],
    boundary: toCountyPolygon([[-12.4, 6.2], [-7.6, 5.6], [-6.2, 9.4], [-9.2, 12], [-13, 10.2]]),
  },
  cedarRidge: {
    id: "cedar-ridge",
    name: "Cedar Ridge",
    technology: "wind",
    capacityMw: 180,
    phase: "development",
    phaseAgesDays: [320, 190],
    boundary: toCountyPolygon([[-3.2, -2.4], [3.2, -2.4], [3.2, 1.6], [1.6, 3.2], [-3.2, 3.2]]),
  },
  sandCreek: {
    id: "sand-creek",
    name: "Sand Creek",
    technology: "solar",
    capacityMw: 120,
    phase: "permitting",
    phaseAgesDays: [640, 520, 130],
    boundary: toCountyPolygon([[-11.2, -8], [-8, -8], [-8, -6.4], [-8.8, -5.6], [-11.2, -5.6]]),
  },
  willowFlats: {
    id: "willow-flats",
    name: "Willow Flats",
    technology: "solar",
    capacityMw: 75,
    phase: "construction",
    phaseAgesDays: [980, 860, 470, 150],
    boundary: toCountyPolygon([[6.4, -9.6], [8.8, -9.6], [8.8, -8.8], [8, -8.8], [8, -8], [6.4, -8]]),
  },
  prairieGate: {
    id: "prairie-gate",
    name: "Prairie Gate",
    technology: "wind",
    capacityMw: 96,
    phase: "operation",
    phaseAgesDays: [1900, 1750, 1300, 900, 480],
    boundary: toCountyPolygon([[7.2, 5.6], [12.8, 4.8], [12, 8], [13.6, 10.4], [10.4, 12], [6.4, 9.6]]),
  },
} satisfies Record<string, DemoProject>

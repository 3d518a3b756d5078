import {
  getTurbineSpacingM,
  type WindSettings,
} from "@acrewatt/domain/screening/screening-settings"
import type { SiteLayout } from "@acrewatt/domain/screening/site-analysis"
import { getBounds, type Paths64, type Point64, type Rect64 } from "clipper2-ts"
import { orderBy, range } from "es-toolkit"
import { getDistanceToLine, isWithinDistance } from "../planar/planar"
import { CENTIMETRES_PER_METRE, type Projection } from "../planar/projection"
import { expandBounds, getBoundsDistance } from "../planar/shapes"
import { toPosition } from "../positions"
import { createBoundsSearch } from "./bounds-index"
import type { CapacityModel } from "./capacity-model"
import { GAP_MARGIN_CM, mergeParcels, type ProjectedParcel } from "./projected-parcel"

const SAMPLE_ANGLES = range(16).map((index) => (index * Math.PI) / 8)
/** Keeps a sample inside the clearance whatever the rounding. */
const SAMPLE_RADIUS_RATIO = 0.99

interface Turbine {
  point: Point64
  bounds: Rect64
}

/** Where sites overlap or adjoin, a turbine too close to one of a larger site is omitted. */
function mergeLayouts(layouts: SiteLayout[], spacingCm: number, projection: Projection): Turbine[] {
  let turbines: Turbine[] = []
  for (const { turbinePositions } of orderBy(layouts, ["capacityMw"], ["desc"])) {
    const searchTurbines = createBoundsSearch(turbines)
    const spacedTurbines = turbinePositions
      .map((position) => projection.project(toPosition(position)))
      .map((point) => ({ point, bounds: getBounds([point]) }))
      .filter(({ bounds }) =>
        searchTurbines(expandBounds(bounds, spacingCm)).every(
          (other) => getBoundsDistance(bounds, other.bounds) >= spacingCm,
        ),
      )
    turbines = [...turbines, ...spacedTurbines]
  }
  return turbines
}

/** A necessary condition of `hasClearance`. It spares most unions where the parcels are small. */
function isSurrounded({ x, y }: Point64, parcels: ProjectedParcel[], clearanceCm: number): boolean {
  const radiusCm = SAMPLE_RADIUS_RATIO * clearanceCm
  return SAMPLE_ANGLES.every((angle) => {
    const sampleX = x + radiusCm * Math.cos(angle)
    const sampleY = y + radiusCm * Math.sin(angle)
    return parcels.some(
      ({ bounds: { left, right, top, bottom } }) =>
        sampleX >= left && sampleX <= right && sampleY >= top && sampleY <= bottom,
    )
  })
}

function hasClearance(point: Point64, rings: Paths64, clearanceCm: number): boolean {
  return (
    isWithinDistance(point, rings, 0) &&
    rings.every((ring) => getDistanceToLine(point, [...ring, ...ring.slice(0, 1)]) >= clearanceCm)
  )
}

/** Keeps the turbines at the positions of the sites' estimates. Each is secured wholly or not at all. */
export function createWindModel(
  layouts: SiteLayout[],
  settings: WindSettings,
  projection: Projection,
): CapacityModel {
  const { ratedPowerMw, setbacksM } = settings
  const clearanceCm = Math.round(setbacksM.propertyLines * CENTIMETRES_PER_METRE) + GAP_MARGIN_CM
  const turbines = mergeLayouts(
    layouts,
    getTurbineSpacingM(settings) * CENTIMETRES_PER_METRE,
    projection,
  )
  const searchTurbines = createBoundsSearch(turbines)

  return {
    estimatedMw: turbines.length * ratedPowerMw,
    clearanceCm,
    regions: turbines.map((turbine) => turbine.bounds),
    getSecuredMw(region, signedParcels) {
      const regionTurbines = searchTurbines(region).filter(({ point }) =>
        isSurrounded(point, signedParcels, clearanceCm),
      )
      if (regionTurbines.length === 0) return 0
      const signedLand = mergeParcels(signedParcels)
      return (
        regionTurbines.filter(({ point }) => hasClearance(point, signedLand, clearanceCm)).length *
        ratedPowerMw
      )
    },
  }
}

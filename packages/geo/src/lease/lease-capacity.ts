import type { AreaGeometry, GeoPoint } from "@acrewatt/domain/geometry"
import type { Parcel } from "@acrewatt/domain/land/parcel"
import type { ScreeningSettings } from "@acrewatt/domain/screening/screening-settings"
import type { SiteLayout } from "@acrewatt/domain/screening/site-analysis"
import { FillRule, intersect, type Rect64 } from "clipper2-ts"
import { isEqual, memoize, partition, sumBy } from "es-toolkit"
import type { Computation } from "../computation"
import { getPathsAreaHa } from "../planar/paths"
import { createLocalProjection } from "../planar/projection"
import { expandBounds } from "../planar/shapes"
import { type BoundsSearch, createBoundsSearch } from "./bounds-index"
import type { CapacityModel } from "./capacity-model"
import { computeLandTiles } from "./land-tiles"
import { type ProjectedParcel, projectParcel } from "./projected-parcel"
import { createSolarModel } from "./solar-model"
import { createWindModel } from "./wind-model"

/** Results are rounded to 1 kW, which is above the error of the integer geometry. */
const KW_PER_MW = 1000

export type LeasedParcel = Pick<Parcel, "id" | "geometry" | "leaseStatus">

export interface LeaseCapacity {
  /** The capacity of all sites, with overlaps counted once. */
  estimatedMw: number
  /** The part of it on signed parcels, beyond the property-line setback from all other land. */
  securedMw: number
}

export interface ParcelCapacity {
  buildableHa: number
  /** The rise in `securedMw` if this parcel alone were signed next. It is 0 for a signed parcel. */
  addedMw: number
}

/** It keeps its results, and recomputes only those near a parcel that changed. */
export interface LeaseCalculator {
  computeCapacity: (parcels: readonly LeasedParcel[]) => Computation<LeaseCapacity>
  computeParcelCapacities: (
    parcels: readonly LeasedParcel[],
  ) => Computation<ReadonlyMap<string, ParcelCapacity>>
}

interface CachedModel extends CapacityModel {
  searchRegions: BoundsSearch<{ bounds: Rect64 }>
  /** The last result for a region or a parcel, and the signed parcels on which it depends. */
  results: WeakMap<Rect64, { neighbors: ProjectedParcel[]; capacityMw: number }>
}

function roundMw(capacityMw: number): number {
  return Math.max(0, Math.round(capacityMw * KW_PER_MW) / KW_PER_MW)
}

function getCachedMw(
  { results }: CachedModel,
  key: Rect64,
  neighbors: ProjectedParcel[],
  computeMw: () => number,
): number {
  const result = results.get(key)
  if (result && isEqual(result.neighbors, neighbors)) return result.capacityMw
  const capacityMw = computeMw()
  results.set(key, { neighbors, capacityMw })
  return capacityMw
}

function getRegionMw(
  model: CachedModel,
  region: Rect64,
  searchSigned: BoundsSearch<ProjectedParcel>,
): number {
  const neighbors = searchSigned(expandBounds(region, model.clearanceCm))
  return getCachedMw(model, region, neighbors, () => model.getSecuredMw(region, neighbors))
}

/** Signing a parcel also lifts the setback on its neighbours' land, and changes nothing beyond it. */
function getAddedMw(
  model: CachedModel,
  parcel: ProjectedParcel,
  searchSigned: BoundsSearch<ProjectedParcel>,
): number {
  const region = expandBounds(parcel.bounds, model.clearanceCm)
  if (model.searchRegions(region).length === 0) return 0
  const neighbors = searchSigned(expandBounds(region, model.clearanceCm))
  return getCachedMw(
    model,
    parcel.bounds,
    neighbors,
    () =>
      model.getSecuredMw(region, [...neighbors, parcel]) - model.getSecuredMw(region, neighbors),
  )
}

/** `layouts` are those of the sites that are not rejected, and `origin` is a point near them. */
export function* createLeaseCalculator(
  layouts: SiteLayout[],
  settings: ScreeningSettings,
  origin: GeoPoint,
): Computation<LeaseCalculator> {
  const projection = createLocalProjection(origin)
  const [windLayouts, solarLayouts] = partition(layouts, (layout) => layout.type === "wind")
  const solarTiles = yield* computeLandTiles(solarLayouts, projection)
  const searchTiles = createBoundsSearch(
    windLayouts.length > 0 ? yield* computeLandTiles(layouts, projection) : solarTiles,
  )
  const models = [
    createWindModel(windLayouts, settings.wind, projection),
    createSolarModel(solarTiles, settings.solar),
  ]
    .filter((model) => model.estimatedMw > 0)
    .map((model): CachedModel => ({
      ...model,
      searchRegions: createBoundsSearch(model.regions.map((bounds) => ({ bounds }))),
      results: new WeakMap(),
    }))

  const getProjectedParcel = memoize((geometry: AreaGeometry) =>
    projectParcel(geometry, projection),
  )
  const getBuildableHa = memoize(({ paths, bounds }: ProjectedParcel) => {
    const buildableLand = searchTiles(bounds).flatMap((tile) => tile.paths)
    return getPathsAreaHa(intersect(buildableLand, paths, FillRule.NonZero))
  })

  function* indexSignedParcels(
    parcels: readonly LeasedParcel[],
  ): Computation<BoundsSearch<ProjectedParcel>> {
    const signedParcels: ProjectedParcel[] = []
    for (const { geometry } of parcels.filter((parcel) => parcel.leaseStatus === "signed")) {
      signedParcels.push(getProjectedParcel(geometry))
      yield
    }
    return createBoundsSearch(signedParcels)
  }

  return {
    *computeCapacity(parcels) {
      const searchSigned = yield* indexSignedParcels(parcels)
      let securedMw = 0
      for (const model of models) {
        for (const region of model.regions) {
          securedMw += getRegionMw(model, region, searchSigned)
          yield
        }
      }
      const estimatedMw = sumBy(models, (model) => model.estimatedMw)
      return {
        estimatedMw: roundMw(estimatedMw),
        securedMw: roundMw(Math.min(securedMw, estimatedMw)),
      }
    },

    *computeParcelCapacities(parcels) {
      const searchSigned = yield* indexSignedParcels(parcels)
      const capacities = new Map<string, ParcelCapacity>()
      for (const { id, geometry, leaseStatus } of parcels) {
        const parcel = getProjectedParcel(geometry)
        const addedMw =
          leaseStatus === "signed"
            ? 0
            : sumBy(models, (model) => getAddedMw(model, parcel, searchSigned))
        capacities.set(id, { buildableHa: getBuildableHa(parcel), addedMw: roundMw(addedMw) })
        yield
      }
      return capacities
    },
  }
}

import type { Rect64 } from "clipper2-ts"
import type { ProjectedParcel } from "./projected-parcel"

/** Where the estimated capacity of one generation type lies. */
export interface CapacityModel {
  estimatedMw: number
  /** How far inside the widened signed land capacity must lie to be secured. */
  clearanceCm: number
  /** Rectangles that hold all of the capacity, each part of it once. */
  regions: Rect64[]
  /** Returns the MW inside `region` that `signedParcels` secure. */
  getSecuredMw: (region: Rect64, signedParcels: ProjectedParcel[]) => number
}

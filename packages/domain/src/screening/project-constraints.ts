import type { BoundingBox } from "../geometry"

export const MAX_SLOPE_WINDOWS_PER_REQUEST = 100

/** The data of a call of `getSlopeWindows`, which returns at least the first box's window. */
export interface SlopeWindowsRequest {
  boxes: BoundingBox[]
}

/** The data of a call of `getProjectConstraints`. */
export interface ProjectConstraintsRequest {
  /** Of the project's boundary, which may not have reached the server yet. */
  boundingBox: BoundingBox
  /** The version of the phone's copy. */
  knownVersion: string | null
}

export interface ProjectConstraintsResponse {
  version: string
  /**
   * `Constraints` as JSON text, which the callable protocol passes through without visiting each
   * value. Null if `knownVersion` is current.
   */
  constraintsJson: string | null
}

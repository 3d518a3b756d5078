import type { BoundingBox } from "../geometry"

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

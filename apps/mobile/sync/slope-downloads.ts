import type { BoundingBox } from "@acrewatt/domain/geometry"
import type { CandidateSite } from "@acrewatt/domain/screening/candidate-site"
import type { Constraints, SlopeWindows } from "@acrewatt/domain/screening/constraints"
import { MAX_SLOPE_WINDOWS_PER_REQUEST } from "@acrewatt/domain/screening/project-constraints"
import { getDiagonalM } from "@acrewatt/geo/measurement"
import {
  countSlopes,
  getSlopeWindowKey,
  listSlopeWindowBoxes,
} from "@acrewatt/geo/raster/slope-windows"
import { pick, sortBy } from "es-toolkit"

/** Bounds the memory that the windows of one project take, at up to 2 bytes a slope. */
const MAX_STORED_SLOPE_COUNT = 20_000_000

/** `full` means that windows are missing, but the phone may store no more. */
export type SlopeStatus = "complete" | "incomplete" | "full"

interface SlopeDownloadPlan {
  status: SlopeStatus
  /** The stored windows that a site still needs. */
  retainedWindows: SlopeWindows
  /** The boxes to request next. The smallest come first, since subsampling affects them most. */
  boxes: BoundingBox[]
}

export function planSlopeDownload(
  constraints: Constraints,
  sites: readonly Pick<CandidateSite, "geometry">[],
): SlopeDownloadPlan {
  const requiredBoxes = sites.flatMap(({ geometry }) => listSlopeWindowBoxes(geometry, constraints))
  const retainedWindows = pick(constraints.slopeWindows ?? {}, requiredBoxes.map(getSlopeWindowKey))
  const missingBoxes = requiredBoxes
    .filter((box) => !retainedWindows[getSlopeWindowKey(box)])
    .map((box) => ({ box, diagonalM: getDiagonalM(box) }))

  if (missingBoxes.length === 0) return { status: "complete", retainedWindows, boxes: [] }
  if (countSlopes(retainedWindows) >= MAX_STORED_SLOPE_COUNT)
    return { status: "full", retainedWindows, boxes: [] }
  const boxes = sortBy(missingBoxes, ["diagonalM"])
    .slice(0, MAX_SLOPE_WINDOWS_PER_REQUEST)
    .map(({ box }) => box)
  return { status: "incomplete", retainedWindows, boxes }
}

import type { AreaGeometry } from "@acrewatt/domain/geometry"
import type { ConstraintLayer } from "@acrewatt/domain/screening/constraint-layer"
import { addProjectLayers } from "@acrewatt/domain/screening/constraints"
import { hashGeometry } from "@acrewatt/domain/screening/geometry-hash"
import type { SiteMeasurement } from "@acrewatt/domain/screening/screen-site"
import { UserFacingError } from "@acrewatt/domain/user-facing-error"
import { getBoundingBox } from "@acrewatt/geo/bounding-box"
import { runToCompletion } from "@acrewatt/geo/computation"
import { findSiteProblem } from "@acrewatt/geo/outline/containment"
import { findOutlineProblem } from "@acrewatt/geo/outline/validation"
import { listSlopeWindowBoxes } from "@acrewatt/geo/raster/slope-windows"
import { computeSiteMetrics } from "@acrewatt/geo/screening/site-metrics"
import type { RegionDataset } from "./regions/dataset"
import { readConstraints } from "./regions/read-constraints"
import { readSlopeWindows } from "./regions/read-raster-layers"

interface MeasurementContext {
  boundary: AreaGeometry
  datasets: RegionDataset[]
  projectLayers: ConstraintLayer[]
}

/** The rules cannot check a geometry, so an invalid one is refused here. */
export async function measureSite(
  geometry: AreaGeometry,
  { boundary, datasets, projectLayers }: MeasurementContext,
): Promise<SiteMeasurement> {
  const problem = findOutlineProblem(geometry)?.message ?? findSiteProblem(geometry, boundary)
  if (problem) throw new UserFacingError(problem)

  const constraints = addProjectLayers(
    await readConstraints(datasets, getBoundingBox(geometry)),
    projectLayers,
  )
  // A single window would equal the slopes in `constraints`, which are of the same box.
  const boxes = listSlopeWindowBoxes(geometry, constraints)
  const slopeWindows = boxes.length > 1 ? await readSlopeWindows(datasets, boxes) : {}
  return {
    ...runToCompletion(computeSiteMetrics(geometry, { ...constraints, slopeWindows })),
    constraintsFetchedAt: Date.now(),
    screenedGeometryHash: hashGeometry(geometry),
  }
}

import type { BoundingBox, GeoPoint } from "@acrewatt/domain/geometry"
import {
  type PortfolioEntry,
  sortPortfolioEntries,
} from "@acrewatt/domain/portfolio/portfolio-entry"
import type { Project } from "@acrewatt/domain/projects/project"
import {
  getBoundingBox,
  getBoundingBoxCenter,
  mergeBoundingBoxes,
} from "@acrewatt/geo/bounding-box"
import { memoizeByIdentity } from "@/lib/memoize-by-identity"

const MIN_RADIUS = 4
const MAX_RADIUS = 11

export interface ProjectMarker {
  project: Project
  point: GeoPoint
  /** In points. */
  radius: number
}

/** A change to one project must not measure the boundaries of all the others again. */
const getProjectBoundingBox = memoizeByIdentity(({ boundary }: Project) => getBoundingBox(boundary))

export function getEntriesBoundingBox(entries: readonly PortfolioEntry[]): BoundingBox {
  return mergeBoundingBoxes(entries.map(({ project }) => getProjectBoundingBox(project)))
}

/** Largest first, so that a large project keeps its label and a small circle is drawn on top. */
export function listProjectMarkers(entries: readonly PortfolioEntry[]): ProjectMarker[] {
  const maxCapacityMw = Math.max(...entries.map(({ project }) => project.capacityMw))
  return sortPortfolioEntries(entries, "capacity").map(({ project }) => ({
    project,
    point: getBoundingBoxCenter(getProjectBoundingBox(project)),
    // The area of a circle is proportional to the capacity.
    radius: Math.max(MAX_RADIUS * Math.sqrt(project.capacityMw / maxCapacityMw), MIN_RADIUS),
  }))
}

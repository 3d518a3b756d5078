import type { SiteStatus } from "@acrewatt/domain/screening/candidate-site"
import type { ConstraintKind } from "@acrewatt/domain/screening/constraint-layer"
import type { Geometry } from "geojson"
import {
  type CountyOffset,
  DEMO_PROJECTS,
  type DemoProject,
  toCountyPolygon,
  toCountyPosition,
} from "../demo-projects"

export interface DemoSite {
  project: DemoProject
  name: string
  status: SiteStatus
  rejectionReason?: string
  /** From a met mast. */
  measuredWindSpeedMs?: number
  outline: CountyOffset[]
}

const { northFork, cedarRidge, sandCreek, willowFlats, prairieGate } = DEMO_PROJECTS

// oxfmt-ignore
export const DEMO_SITES: DemoSite[] = [
  { project: northFork, name: "Antelope Table", status: "shortlisted", outline: [[-10.9, 9.8], [-8.4, 9.8], [-8.3, 10.9], [-9.3, 11.6], [-10.9, 10.9]] },
  { project: northFork, name: "Hollis Bench", status: "candidate", outline: [[-9.3, 7.9], [-7.4, 7.7], [-6.8, 9.3], [-9.3, 9.4]] },
  { project: northFork, name: "Marsh Edge", status: "candidate", outline: [[-11.9, 7.6], [-10.1, 7.5], [-9.9, 9.3], [-11.8, 9.4]] },
  { project: northFork, name: "Dry Fork", status: "candidate", outline: [[-9.4, 6.1], [-7.8, 5.9], [-7.4, 7.3], [-8.6, 7.5], [-9.4, 7.1]] },
  { project: northFork, name: "School Section", status: "candidate", outline: [[-11.6, 6.3], [-9.9, 6.1], [-9.9, 7.1], [-11.5, 7.2]] },
  { project: northFork, name: "Crane Meadow", status: "rejected", rejectionReason: "Inside the wildlife area. The state will not permit it.", outline: [[-12.6, 8.1], [-12.1, 8.1], [-12.1, 9.1], [-12.7, 9.1]] },
  { project: cedarRidge, name: "East Bench", status: "candidate", outline: [[1.2, 0.35], [1.75, 0.42], [1.78, 0.2], [2.95, 0.38], [2.7, 1.95], [0.98, 1.7]] },
  { project: cedarRidge, name: "Cedar Crest", status: "shortlisted", measuredWindSpeedMs: 8.3, outline: [[-2.9, 0.9], [-0.3, 0.7], [-0.25, 2.9], [-2.9, 2.9]] },
  { project: cedarRidge, name: "Long Draw", status: "shortlisted", outline: [[-1.5, -2.1], [1.3, -2.1], [1.3, -0.3], [-1.5, -0.2]] },
  { project: cedarRidge, name: "Town Quarter", status: "rejected", rejectionReason: "In full view of the village. The county board asked us to leave it out.", outline: [[-3.2, -2.4], [-2, -2.4], [-2, -1.3], [-3.2, -1.3]] },
  { project: sandCreek, name: "Main Array", status: "shortlisted", outline: [[-10.6, -7.9], [-8.1, -7.9], [-8.1, -6.5], [-10.6, -6.5]] },
  { project: sandCreek, name: "North Extension", status: "candidate", outline: [[-11.1, -6.3], [-9, -6.3], [-9, -5.7], [-11.1, -5.7]] },
  { project: willowFlats, name: "Willow Array", status: "shortlisted", outline: [[6.5, -9.5], [8.7, -9.5], [8.7, -8.9], [7.2, -8.9], [7.2, -8.7], [6.5, -8.7]] },
  { project: prairieGate, name: "Gate Ridge", status: "shortlisted", outline: [[7.6, 5.7], [11.9, 5.6], [11.9, 10.3], [7.9, 10.3]] },
]

// oxfmt-ignore
export const DEMO_SKETCHES: { project: DemoProject; name: string; kind: ConstraintKind; geometry: Geometry }[] = [
  { project: northFork, name: "Playa wetland", kind: "exclusions", geometry: toCountyPolygon([[-8.7, 8.5], [-8.45, 8.38], [-8.2, 8.5], [-8.18, 8.75], [-8.4, 8.88], [-8.66, 8.78]]) },
  { project: cedarRidge, name: "New farmhouse", kind: "dwellings", geometry: { type: "Point", coordinates: toCountyPosition([1.12, 0.3]) } },
]

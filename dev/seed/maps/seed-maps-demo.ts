import type { MapView } from "@acrewatt/domain/maps/map-view"
import { buildCreate } from "@acrewatt/domain/sync/document-write"
import { getPositionsBoundingBox } from "@acrewatt/geo/bounding-box"
import { type CountyOffset, DEMO_PROJECTS, toCountyPosition } from "../demo-projects"
import { getTimeDaysAgo } from "../demo-values"
import { seedDocuments } from "../seed-documents"
import type { SeededOrganization } from "../seed-organization"

interface DemoView extends Pick<MapView, "id" | "name" | "layerOpacities"> {
  corners: CountyOffset[]
}

// oxfmt-ignore
const CEDAR_RIDGE_VIEWS: DemoView[] = [
  { id: "leasing", name: "Leasing progress", corners: [[-3.7, -3.6], [3.7, 4]], layerOpacities: { sites: 0, records: 0, issues: 0 } },
  { id: "screening", name: "Sites and constraints", corners: [[-4.2, -4], [4.8, 4.4]], layerOpacities: { parcels: 0, records: 0, issues: 0, roads: 1 } },
  { id: "preserve", name: "Edge of the preserve", corners: [[1, 0.4], [4, 3.8]], layerOpacities: { parcels: 0.5 } },
]

export async function seedMapsDemo({ orgId, members }: SeededOrganization): Promise<void> {
  const projectId = DEMO_PROJECTS.cedarRidge.id
  const writes = [members.owner, members.landman].flatMap((member) =>
    CEDAR_RIDGE_VIEWS.map(({ id, corners, ...view }) =>
      buildCreate("mapViews", `${member.role}-${id}`, {
        ...view,
        projectId,
        bounds: getPositionsBoundingBox(corners.map(toCountyPosition)),
        baseStyle: "street",
        createdBy: member.id,
        createdAt: getTimeDaysAgo(30),
      }),
    ),
  )
  await seedDocuments({ orgId, projectId }, writes)
}

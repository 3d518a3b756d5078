import { getAssetHealth } from "@acrewatt/domain/operation/asset-health"
import { buildCreate, buildUpdate } from "@acrewatt/domain/sync/document-write"
import { requireProject } from "../../../apps/backend/src/core/caller"
import type { Scope } from "../../../apps/backend/src/core/documents"
import { DEMO_PROJECTS } from "../demo-projects"
import { createSeededRandom, getTimeDaysAgo } from "../demo-values"
import { seedDocuments } from "../seed-documents"
import type { SeededOrganization } from "../seed-organization"
import { addReadings, buildAssetCreate, buildInspection } from "./asset-writes"
import { type DemoAsset, PRAIRIE_GATE_ASSETS, WILLOW_FLATS_ASSETS } from "./demo-assets"
import { createFlightWrites, DEMO_FLIGHTS } from "./demo-flights"
import { listDemoInspections } from "./demo-inspections"
import { generateReadings, generateSiteWind } from "./demo-readings"

async function seedAssets(
  scope: Scope,
  assets: DemoAsset[],
  createdBy: string,
  ageDays: number,
): Promise<void> {
  const project = await requireProject(scope)
  const random = createSeededRandom(8)
  const siteWind = generateSiteWind(random)
  const authorship = { projectId: project.id, createdBy, createdAt: getTimeDaysAgo(ageDays) }

  const writes = assets.flatMap((asset, assetIndex) => {
    const records = listDemoInspections(asset, assetIndex).map((inspection, index) => ({
      id: `${asset.id}-inspection-${index + 1}`,
      ...buildInspection(asset, inspection.values, {
        ...authorship,
        createdAt: getTimeDaysAgo(inspection.ageDays),
      }),
    }))
    const healthFields = getAssetHealth(asset.id, records, project.timeZone)
    const assetCreate = buildAssetCreate({ ...asset, ...healthFields }, authorship)
    return [
      ...addReadings(project, assetCreate, generateReadings(asset, siteWind, random)),
      ...records.map(({ id, ...fields }) => buildCreate("records", id, fields)),
    ]
  })
  await seedDocuments(scope, writes)
}

export async function seedOperationDemo({ orgId, members }: SeededOrganization): Promise<void> {
  const prairieGate = { orgId, projectId: DEMO_PROJECTS.prairieGate.id }
  const willowFlats = { orgId, projectId: DEMO_PROJECTS.willowFlats.id }
  await seedAssets(prairieGate, PRAIRIE_GATE_ASSETS, members.operator.id, 800)
  await seedAssets(willowFlats, WILLOW_FLATS_ASSETS, members.contractor.id, 40)

  const flightWrites = await Promise.all(
    DEMO_FLIGHTS.map((flight) => createFlightWrites(prairieGate, flight, members.operator.id)),
  )
  await seedDocuments(prairieGate, [
    ...flightWrites.flat(),
    buildUpdate("projects", prairieGate.projectId, { flightIntervalDays: 180 }),
  ])
}

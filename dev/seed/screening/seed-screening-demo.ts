import { NEW_SITE_STATE } from "@acrewatt/domain/screening/candidate-site"
import type { ConstraintLayer } from "@acrewatt/domain/screening/constraint-layer"
import { DEFAULT_SCREENING_SETTINGS } from "@acrewatt/domain/screening/default-settings"
import { scoreSite } from "@acrewatt/domain/screening/score"
import { buildCreate, type DocumentWrite } from "@acrewatt/domain/sync/document-write"
import { getAreaHa } from "@acrewatt/geo/measurement"
import { kebabCase } from "es-toolkit"
import { queryDocuments } from "../../../apps/backend/src/core/documents"
import { measureSite } from "../../../apps/backend/src/screening/measure-site"
import { listDatasets } from "../../../apps/backend/src/screening/regions/dataset"
import { DEMO_REGIONS_DIRECTORY } from "../../regions/build-demo-region"
import { toCountyPolygon } from "../demo-projects"
import { getTimeDaysAgo } from "../demo-values"
import { seedDocuments } from "../seed-documents"
import type { SeededOrganization } from "../seed-organization"
import { DEMO_SITES, DEMO_SKETCHES, type DemoSite } from "./demo-sites"

export async function seedScreeningDemo({ orgId, members }: SeededOrganization): Promise<void> {
  for (const { project, name, kind, geometry } of DEMO_SKETCHES) {
    await seedDocuments({ orgId, projectId: project.id }, [
      buildCreate("constraintLayers", kebabCase(name), {
        projectId: project.id,
        name,
        kind,
        origin: "sketch",
        features: [{ type: "Feature", geometry, properties: { name } }],
        createdBy: members.surveyor.id,
        createdAt: getTimeDaysAgo(12),
      }),
    ])
  }
  for (const site of DEMO_SITES) {
    const scope = { orgId, projectId: site.project.id }
    const layers = await queryDocuments(scope, "constraintLayers", {
      field: "deletedAt",
      value: null,
    })
    await seedDocuments(scope, [await buildSiteWrite(site, layers, members.owner.id)])
  }
}

async function buildSiteWrite(
  { project, name, status, rejectionReason, measuredWindSpeedMs, outline }: DemoSite,
  projectLayers: ConstraintLayer[],
  createdBy: string,
): Promise<DocumentWrite> {
  const geometry = toCountyPolygon(outline)
  const datasets = await listDatasets(DEMO_REGIONS_DIRECTORY)
  const measurement = await measureSite(geometry, {
    boundary: project.boundary,
    datasets,
    projectLayers,
  })
  const manualMetrics = measuredWindSpeedMs ? { windSpeedMs: measuredWindSpeedMs } : {}
  const manualSource = { name: "Entered by hand", at: getTimeDaysAgo(34), enteredBy: createdBy }
  const { score } = scoreSite(
    { ...measurement.metrics, ...manualMetrics },
    DEFAULT_SCREENING_SETTINGS.weights,
    project.technology,
  )

  return buildCreate("sites", kebabCase(name), {
    ...NEW_SITE_STATE,
    ...measurement,
    projectId: project.id,
    name,
    geometry,
    areaHa: getAreaHa(geometry),
    status,
    rejectionReason: rejectionReason ?? null,
    score,
    manualMetrics,
    manualMetricSources: measuredWindSpeedMs ? { windSpeedMs: manualSource } : {},
    createdBy,
    createdAt: getTimeDaysAgo(Math.max(...project.phaseAgesDays) - 7),
  })
}

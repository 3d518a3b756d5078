import { PHASES } from "@acrewatt/domain/projects/project"
import { seedDashboardDemo } from "./dashboard/seed-dashboard-demo"
import { DEMO_PROJECTS, type DemoProject } from "./demo-projects"
import { getTimeDaysAgo } from "./demo-values"
import { seedDocumentsDemo } from "./documents/seed-documents-demo"
import { seedFormsDemo } from "./forms/seed-forms-demo"
import { seedIssuesDemo } from "./issues/seed-issues-demo"
import { seedLandDemo } from "./land/seed-land-demo"
import { seedLifecycleDemo } from "./lifecycle/seed-lifecycle-demo"
import { seedMapsDemo } from "./maps/seed-maps-demo"
import { seedOperationDemo } from "./operation/seed-operation-demo"
import { seedScreeningDemo } from "./screening/seed-screening-demo"
import type { SeededOrganization } from "./seed-organization"
import { seedProject } from "./seed-project"

const DEMO_PARTS = {
  screening: seedScreeningDemo,
  land: seedLandDemo,
  operation: seedOperationDemo,
  forms: seedFormsDemo,
  issues: seedIssuesDemo,
  documents: seedDocumentsDemo,
  lifecycle: seedLifecycleDemo,
  maps: seedMapsDemo,
  dashboard: seedDashboardDemo,
}

async function seedDemoProject(
  organization: SeededOrganization,
  { phaseAgesDays, ...project }: DemoProject,
): Promise<void> {
  const [createdAt, ...laterStartTimes] = phaseAgesDays.map(getTimeDaysAgo)
  const phaseStartTimes = Object.fromEntries(
    laterStartTimes.map((startedAt, index) => [PHASES[index + 1], startedAt]),
  )
  await seedProject(organization, { ...project, createdAt, phaseStartTimes })
}

/** Adds the five demo projects to `organization`, with the named parts of their data. */
export async function seedDemoData(
  organization: SeededOrganization,
  partNames = Object.keys(DEMO_PARTS),
): Promise<void> {
  for (const project of Object.values(DEMO_PROJECTS)) await seedDemoProject(organization, project)
  for (const [name, seedPart] of Object.entries(DEMO_PARTS)) {
    if (partNames.includes(name)) await seedPart(organization)
  }
}

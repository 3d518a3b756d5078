import type { Phase } from "@acrewatt/domain/projects/project"
import { pick } from "es-toolkit"
import type { Scope } from "../../../apps/backend/src/core/documents"
import { DEMO_PROJECTS } from "../demo-projects"
import { seedDocuments } from "../seed-documents"
import type { SeededOrganization } from "../seed-organization"
import { seedProject } from "../seed-project"
import { buildAssetCreate } from "./asset-writes"
import { PRAIRIE_GATE_TURBINES } from "./demo-assets"

/** For tests: a Prairie Gate with the operator's turbines `t01` to `t03`, and no other data. */
export async function seedPlant(
  organization: SeededOrganization,
  phase: Phase = "operation",
): Promise<Scope> {
  const scope = await seedProject(organization, {
    ...pick(DEMO_PROJECTS.prairieGate, ["name", "boundary"]),
    phase,
  })
  const authorship = {
    projectId: scope.projectId,
    createdBy: organization.members.operator.id,
    createdAt: Date.now(),
  }
  await seedDocuments(
    scope,
    PRAIRIE_GATE_TURBINES.slice(0, 3).map((turbine) => buildAssetCreate(turbine, authorship)),
  )
  return scope
}

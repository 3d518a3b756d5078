import { randomUUID } from "node:crypto"
import { NEW_PROJECT_STATE } from "@acrewatt/domain/projects/project"
import { buildCreate, type DocumentFields } from "@acrewatt/domain/sync/document-write"
import type { Scope } from "../../apps/backend/src/core/documents"
import { COUNTY_TIME_ZONE, DEMO_PROJECTS } from "./demo-projects"
import { seedDocuments } from "./seed-documents"
import type { SeededOrganization } from "./seed-organization"

/** Creates a project of the owner: by default an empty Cedar Ridge at the screening phase. */
export async function seedProject(
  { orgId, members }: SeededOrganization,
  { id = randomUUID(), ...fields }: Partial<DocumentFields<"projects"> & { id: string }> = {},
): Promise<Scope> {
  const { name, technology, capacityMw, boundary } = DEMO_PROJECTS.cedarRidge
  const scope = { orgId, projectId: id }
  await seedDocuments(scope, [
    buildCreate("projects", id, {
      ...NEW_PROJECT_STATE,
      orgId,
      name,
      technology,
      capacityMw,
      boundary,
      timeZone: COUNTY_TIME_ZONE,
      screening: null,
      createdBy: members.owner.id,
      createdAt: Date.now(),
      ...fields,
    }),
  ])
  return scope
}

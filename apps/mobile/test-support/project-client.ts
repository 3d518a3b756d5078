import type { Role } from "@acrewatt/domain/accounts/user"
import type { CollectionName } from "@acrewatt/domain/sync/collections"
import { seedOrganization } from "../../../dev/seed/seed-organization"
import { seedProject } from "../../../dev/seed/seed-project"
import { queryDocuments } from "../../backend/src/core/documents"
import { startTestClient } from "./test-client"

/** Starts the client of the member with `role`, with an empty project of a new organisation open. */
export async function startProjectClient(
  role: Role,
  options?: Parameters<typeof startTestClient>[1],
) {
  const organization = await seedOrganization()
  const scope = await seedProject(organization)
  const { projectId } = scope
  const client = await startTestClient(organization.members[role], options)
  await client.openScope(projectId)

  function listServerDocuments<Collection extends CollectionName>(collection: Collection) {
    return queryDocuments(scope, collection, { field: "projectId", value: projectId })
  }

  return { client, members: organization.members, scope, projectId, listServerDocuments }
}

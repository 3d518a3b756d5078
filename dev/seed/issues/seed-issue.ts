import { randomUUID } from "node:crypto"
import { NEW_ISSUE_STATE } from "@acrewatt/domain/issues/issue"
import { buildCreate, type DocumentFields } from "@acrewatt/domain/sync/document-write"
import type { Scope } from "../../../apps/backend/src/core/documents"
import { seedDocuments } from "../seed-documents"

/** Creates an issue, by default open and unassigned, and returns its id. */
export async function seedIssue(
  scope: Scope,
  fields: Partial<DocumentFields<"issues">> & { createdBy: string },
): Promise<string> {
  const id = randomUUID()
  await seedDocuments(scope, [
    buildCreate("issues", id, {
      ...NEW_ISSUE_STATE,
      projectId: scope.projectId,
      createdAt: Date.now(),
      title: "Silt fence down",
      description: "",
      priority: "medium",
      location: null,
      assetId: null,
      recordId: null,
      ...fields,
    }),
  ])
  return id
}

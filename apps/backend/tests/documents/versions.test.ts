import { beforeAll, expect, test } from "vitest"
import { seedVersionedDocument } from "../../../../dev/seed/documents/seed-document"
import { seedOrganization } from "../../../../dev/seed/seed-organization"
import { seedProject } from "../../../../dev/seed/seed-project"
import { queryDocuments } from "../../src/core/documents"
import { createDocumentFunctions } from "../../src/documents/functions"
import { buildTransitionRequest, callFunction } from "../support/call-function"

const { addDocumentVersion, setDocumentVersionStatus } = createDocumentFunctions()

let organization

beforeAll(async () => {
  organization = await seedOrganization()
})

async function createDocument(statuses) {
  const scope = await seedProject(organization)
  await seedVersionedDocument(organization, scope.projectId, {
    id: "plan",
    versions: statuses.map((status) => [status, 5]),
  })
  return {
    scope,
    callAs: (role, callable, input) =>
      callFunction(
        callable,
        organization.members[role],
        buildTransitionRequest(scope.projectId, { documentId: "plan", ...input }),
      ),
  }
}

test("concurrent approvals leave exactly one approved version", async () => {
  const { scope, callAs } = await createDocument(["approved", "in_review", "in_review"])

  await Promise.all([
    callAs("owner", setDocumentVersionStatus, { versionId: "plan-v2", status: "approved" }),
    callAs("admin", setDocumentVersionStatus, { versionId: "plan-v3", status: "approved" }),
  ])

  expect(
    await queryDocuments(scope, "documentVersions", { field: "status", value: "approved" }),
  ).toHaveLength(1)
})

test("refuses a colleague's file as a version", async () => {
  const { callAs } = await createDocument(["draft"])

  await expect(callAs("contractor", addDocumentVersion, { mediaId: "plan-v1" })).rejects.toThrow(
    "You did not upload this file",
  )
})

test("refuses to add one file as two versions", async () => {
  const { callAs } = await createDocument(["draft"])

  await expect(callAs("owner", addDocumentVersion, { mediaId: "plan-v1" })).rejects.toThrow(
    "already a version",
  )
})

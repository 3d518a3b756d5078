import { expect, test } from "vitest"
import { startTestClient } from "@/test-support/test-client"
import { getTimeDaysAgo } from "../../../dev/seed/demo-values"
import { createDemoPhoto } from "../../../dev/seed/photos/demo-photos"
import { seedDocuments } from "../../../dev/seed/seed-documents"
import { seedOrganization } from "../../../dev/seed/seed-organization"
import { seedProject } from "../../../dev/seed/seed-project"
import { downloadOfflinePreviews, readStoredPreview } from "./preview-downloads"

test("stores the preview of a colleague's photo", async () => {
  const organization = await seedOrganization()
  const { operator, viewer } = organization.members
  const scope = await seedProject(organization)
  const photoWrites = await createDemoPhoto(scope, {
    id: "photo",
    scene: "blade",
    ownerType: "project",
    ownerId: scope.projectId,
    createdBy: operator.id,
    capturedAt: getTimeDaysAgo(1),
  })
  await seedDocuments(scope, photoWrites)
  const client = await startTestClient(viewer)
  await client.openScope(scope.projectId)

  await downloadOfflinePreviews(client.workspace, scope.projectId)

  const preview = await readStoredPreview(client.workspace, scope.projectId, "photo")
  expect(preview).toEqual(expect.any(String))
})

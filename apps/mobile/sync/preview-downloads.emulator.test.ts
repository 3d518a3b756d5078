import { expect, test } from "vitest"
import { startTestClient } from "@/test-support/test-client"
import { getTimeDaysAgo } from "../../../dev/seed/demo-values"
import { seedPlant } from "../../../dev/seed/operation/seed-plant"
import { createDemoPhoto } from "../../../dev/seed/photos/demo-photos"
import { seedDocuments } from "../../../dev/seed/seed-documents"
import { seedOrganization } from "../../../dev/seed/seed-organization"
import { downloadDronePreviews, getPreviewKey } from "./preview-downloads"

test("stores the previews of the last year's drone images only", async () => {
  const organization = await seedOrganization()
  const { operator, viewer } = organization.members
  const scope = await seedPlant(organization)
  const image = {
    kind: "drone",
    scene: "blade",
    ownerType: "asset",
    ownerId: "t01",
    createdBy: operator.id,
  }
  await seedDocuments(scope, [
    ...(await createDemoPhoto(scope, { ...image, id: "recent", capturedAt: getTimeDaysAgo(300) })),
    ...(await createDemoPhoto(scope, { ...image, id: "old", capturedAt: getTimeDaysAgo(400) })),
  ])
  const client = await startTestClient(viewer)
  await client.openScope(scope.projectId)

  await downloadDronePreviews(client.workspace, scope.projectId)

  const readPreview = (id) =>
    client.workspace.downloads.readValue(scope.projectId, getPreviewKey(id))
  expect([await readPreview("recent"), await readPreview("old")]).toEqual([
    expect.any(String),
    undefined,
  ])
})

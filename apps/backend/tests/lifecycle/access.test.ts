import { beforeAll, describe, expect, test } from "vitest"
import { seedOrganization } from "../../../../dev/seed/seed-organization"
import { seedProject } from "../../../../dev/seed/seed-project"
import { createDocumentFunctions } from "../../src/documents/functions"
import { createLifecycleFunctions } from "../../src/lifecycle/functions"
import { buildTransitionRequest, callFunction } from "../support/call-function"

const projectId = "cedar"
const FUNCTIONS = {
  ...createLifecycleFunctions({ removeProjectMedia: async () => {} }),
  ...createDocumentFunctions(),
}
const buildRequest = (input) => buildTransitionRequest(projectId, input)

let organization
let otherOrganization

beforeAll(async () => {
  organization = await seedOrganization()
  otherOrganization = await seedOrganization()
  await seedProject(organization, { id: projectId, phase: "development" })
})

describe.each([
  ["advancePhase", "admin", { projectId, fromPhase: "development" }],
  ["revertPhase", "landman", { projectId, fromPhase: "development", reason: "Too early" }],
  ["deleteProject", "admin", { projectId, typedName: "Cedar Ridge" }],
  [
    "saveChecklistItem",
    "landman",
    buildRequest({
      itemId: "radar",
      isNew: true,
      phase: "development",
      label: "Radar study",
      documentId: null,
    }),
  ],
  ["setChecklistItemDone", "landman", buildRequest({ itemId: "title", done: true })],
  ["removeChecklistItem", "landman", buildRequest({ itemId: "title" })],
  ["addDocumentVersion", "viewer", buildRequest({ documentId: "plan", mediaId: "file" })],
  [
    "setDocumentVersionStatus",
    "viewer",
    buildRequest({ documentId: "plan", versionId: "file", status: "draft" }),
  ],
])("%s", (name, deniedRole, data) => {
  test("refuses a signed-out caller", async () => {
    await expect(callFunction(FUNCTIONS[name], null, data)).rejects.toMatchObject({
      code: "unauthenticated",
    })
  })

  test(`refuses the ${deniedRole} role`, async () => {
    await expect(
      callFunction(FUNCTIONS[name], organization.members[deniedRole], data),
    ).rejects.toMatchObject({ code: "permission-denied" })
  })

  test("does not find the project for the owner of another organisation", async () => {
    await expect(
      callFunction(FUNCTIONS[name], otherOrganization.members.owner, data),
    ).rejects.toMatchObject({ code: "not-found" })
  })

  test("refuses a malformed project id", async () => {
    await expect(
      callFunction(FUNCTIONS[name], organization.members.owner, { ...data, projectId: "a/b" }),
    ).rejects.toMatchObject({ code: "invalid-argument" })
  })
})

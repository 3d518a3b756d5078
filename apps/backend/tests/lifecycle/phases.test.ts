import { DEFAULT_CHECKLIST } from "@acrewatt/domain/lifecycle/default-checklist"
import { beforeAll, expect, test } from "vitest"
import { seedCompletedChecklist } from "../../../../dev/seed/lifecycle/seed-checklist"
import { seedOrganization } from "../../../../dev/seed/seed-organization"
import { seedProject } from "../../../../dev/seed/seed-project"
import { queryDocuments, readDocument } from "../../src/core/documents"
import { advancePhase } from "../../src/lifecycle/advance-phase"
import { revertPhase } from "../../src/lifecycle/revert-phase"
import { seedChecklist } from "../../src/lifecycle/seed-checklist"
import { callFunction } from "../support/call-function"

let organization

beforeAll(async () => {
  organization = await seedOrganization()
})

async function createProject(phase, openItemIds = []) {
  const scope = await seedProject(organization, { phase })
  await seedCompletedChecklist(organization, scope.projectId, openItemIds)
  return {
    scope,
    request: { projectId: scope.projectId, fromPhase: phase },
    readPhase: async () => (await readDocument(scope, "projects", scope.projectId)).phase,
    listAuditEntries: () =>
      queryDocuments(scope, "auditEntries", { field: "outcome", value: "applied" }),
  }
}

test("an advance is stored with its audit entry", async () => {
  const { request, readPhase, listAuditEntries } = await createProject("screening")

  await callFunction(advancePhase, organization.members.owner, request)

  expect(await readPhase()).toBe("development")
  expect(await listAuditEntries()).toMatchObject([
    { actorId: organization.members.owner.id, summary: "Advanced the project to Development" },
  ])
})

test("refuses to advance with an open item", async () => {
  const { request, readPhase } = await createProject("screening", ["site-visit"])

  await expect(callFunction(advancePhase, organization.members.owner, request)).rejects.toThrow(
    "Still open: Site visit.",
  )

  expect(await readPhase()).toBe("screening")
})

test("refuses an advance by an admin", async () => {
  const { request } = await createProject("screening")

  await expect(
    callFunction(advancePhase, organization.members.admin, request),
  ).rejects.toMatchObject({ code: "permission-denied" })
})

test("two concurrent calls advance one step", async () => {
  const { request, readPhase, listAuditEntries } = await createProject("screening")
  const callAdvance = () => callFunction(advancePhase, organization.members.owner, request)

  await Promise.allSettled([callAdvance(), callAdvance()])

  expect(await readPhase()).toBe("development")
  expect(await listAuditEntries()).toHaveLength(1)
})

test("an admin moves back one step, and the reason is logged", async () => {
  const { request, readPhase, listAuditEntries } = await createProject("construction")

  await callFunction(revertPhase, organization.members.admin, {
    ...request,
    reason: "Permit appealed",
  })

  expect(await readPhase()).toBe("permitting")
  expect(await listAuditEntries()).toMatchObject([{ details: { reason: "Permit appealed" } }])
})

test("refuses to move back without a reason", async () => {
  const { request } = await createProject("construction")

  await expect(
    callFunction(revertPhase, organization.members.admin, { ...request, reason: " " }),
  ).rejects.toMatchObject({ code: "invalid-argument" })
})

test("a new project gets the default checklists", async () => {
  const scope = await seedProject(organization)

  await seedChecklist.run({ params: scope })

  expect(
    await queryDocuments(scope, "checklistItems", { field: "done", value: false }),
  ).toHaveLength(DEFAULT_CHECKLIST.length)
})

test("a repeated creation event does not reopen checklist items", async () => {
  const { scope } = await createProject("screening")

  await seedChecklist.run({ params: scope })

  expect(await queryDocuments(scope, "checklistItems", { field: "done", value: false })).toEqual([])
})

import { addHours } from "date-fns"
import { beforeAll, expect, test, vi } from "vitest"
import { seedVersionedDocument } from "../../../../dev/seed/documents/seed-document"
import { seedOrganization } from "../../../../dev/seed/seed-organization"
import { seedProject } from "../../../../dev/seed/seed-project"
import { getCollection, getOrganizationScope, readDocument } from "../../src/core/documents"
import { createLifecycleFunctions } from "../../src/lifecycle/functions"
import { getPendingPurge } from "../../src/lifecycle/purge-scope"
import { callAccountFunction } from "../accounts/support"
import { callFunction } from "../support/call-function"

let organization

beforeAll(async () => {
  organization = await seedOrganization()
})

function buildScheduledEvent(delayHours = 1) {
  return { scheduleTime: addHours(Date.now(), delayHours).toISOString() }
}

async function createProject() {
  const scope = await seedProject(organization)
  const { projectId } = scope
  await seedVersionedDocument(organization, projectId)
  const removeProjectMedia = vi.fn(async () => {})
  const functions = createLifecycleFunctions({ removeProjectMedia })
  return {
    scope,
    removeProjectMedia,
    deleteProject: (typedName = "Cedar Ridge") =>
      callFunction(functions.deleteProject, organization.members.owner, { projectId, typedName }),
    runSchedule: (delayHours) => functions.finishDeletions.run(buildScheduledEvent(delayHours)),
    readDeletedAt: async () => (await readDocument(scope, "projects", projectId)).deletedAt,
    listCollections: () => getCollection(scope, "projects").doc(projectId).listCollections(),
    isPurgePending: async () => (await getPendingPurge(scope).get()).exists,
  }
}

async function createInterruptedDeletion() {
  const project = await createProject()
  project.removeProjectMedia.mockRejectedValueOnce(new Error("Simulated interruption"))
  await expect(project.deleteProject()).rejects.toThrow("Simulated interruption")
  project.removeProjectMedia.mockClear()
  return project
}

test("leaves a tombstone with no child documents", async () => {
  const { deleteProject, readDeletedAt, listCollections } = await createProject()

  await deleteProject()

  expect(await readDeletedAt()).toEqual(expect.any(Number))
  expect(await listCollections()).toEqual([])
})

test("removes the project's media", async () => {
  const { deleteProject, removeProjectMedia, scope } = await createProject()

  await deleteProject()

  expect(removeProjectMedia).toHaveBeenCalledExactlyOnceWith(scope.orgId, scope.projectId)
})

test("does not change another project with the same name", async () => {
  const project = await createProject()
  const otherProject = await createProject()

  await project.deleteProject()

  expect(await readDocument(otherProject.scope, "documents", "site-layout")).toBeDefined()
})

test("deletes nothing when the typed name differs", async () => {
  const { deleteProject, readDeletedAt } = await createProject()

  await expect(deleteProject("Cedar")).rejects.toThrow("The name does not match")

  expect(await readDeletedAt()).toBeNull()
})

test("a repeated call finishes an interrupted deletion", async () => {
  const { deleteProject, removeProjectMedia } = await createInterruptedDeletion()

  await deleteProject()

  expect(removeProjectMedia).toHaveBeenCalledOnce()
})

// It is in this file because the schedule also purges what concurrent test files have deleted.
test("the schedule removes the organisation of a sole owner who deleted their account", async () => {
  const closedOrganization = await seedOrganization()
  const { orgId, projectId } = await seedProject(closedOrganization)
  const { owner, ...colleagues } = closedOrganization.members
  for (const member of Object.values(colleagues)) {
    await callAccountFunction("leaveOrganization", member)
  }
  await callAccountFunction("deleteAccount", owner, { email: owner.email })
  const removeProjectMedia = vi.fn(async () => {})

  await createLifecycleFunctions({ removeProjectMedia }).finishDeletions.run(buildScheduledEvent())

  const scope = getOrganizationScope(orgId)
  expect(await readDocument(scope, "orgs", orgId)).toBeUndefined()
  expect(await readDocument(scope, "projects", projectId)).toBeUndefined()
  expect(removeProjectMedia).toHaveBeenCalledWith(orgId, projectId)
})

test("the schedule finishes an interrupted deletion", async () => {
  const { runSchedule, removeProjectMedia, scope } = await createInterruptedDeletion()

  await runSchedule()

  expect(removeProjectMedia).toHaveBeenCalledWith(scope.orgId, scope.projectId)
})

test("the schedule removes the files that arrive within a day of a deletion", async () => {
  const { deleteProject, runSchedule, removeProjectMedia, scope } = await createProject()
  await deleteProject()
  await runSchedule(23)
  removeProjectMedia.mockClear()

  await runSchedule(24)

  expect(removeProjectMedia).toHaveBeenCalledWith(scope.orgId, scope.projectId)
})

test("the schedule ends a purge a day after the deletion", async () => {
  const { deleteProject, runSchedule, isPurgePending } = await createProject()
  await deleteProject()

  await runSchedule(25)

  expect(await isPurgePending()).toBe(false)
})

test("the schedule ends the purge of an interrupted deletion after a day", async () => {
  const { runSchedule, isPurgePending } = await createInterruptedDeletion()
  expect(await isPurgePending()).toBe(true)

  await runSchedule(25)

  expect(await isPurgePending()).toBe(false)
})

import { setIssueStatus } from "@acrewatt/domain/issues/set-issue-status"
import { ORG_SCOPE } from "@acrewatt/domain/sync/collections"
import { expect, test } from "vitest"
import { startTestClient } from "@/test-support/test-client"
import { seedIssue } from "../../../dev/seed/issues/seed-issue"
import { seedOrganization } from "../../../dev/seed/seed-organization"
import { seedProject } from "../../../dev/seed/seed-project"
import { readLocalWork } from "./local-work"

/** The contractor has one issue in a downloaded project. A second project is not downloaded. */
async function startContractorPhone() {
  const organization = await seedOrganization()
  const { admin, contractor } = organization.members
  const [scope] = await Promise.all([seedProject(organization), seedProject(organization)])
  const issueId = await seedIssue(scope, { createdBy: admin.id, assigneeId: contractor.id })
  const client = await startTestClient(contractor)
  await client.workspace.pull.downloadScope(scope.projectId)
  return { client, issueId, projectId: scope.projectId }
}

test("reads the downloaded projects after an offline restart, and leaves none in memory", async () => {
  const { client, issueId, projectId } = await startContractorPhone()
  client.goOffline()
  await client.restartApp()

  const localWork = await readLocalWork(client.workspace, undefined)

  expect(localWork).toMatchObject([{ projectId, assignedIssues: [{ id: issueId }] }])
  expect(Object.keys(client.workspace.cache.getState().scopes)).toEqual([ORG_SCOPE])
})

test("reads no project for which the server's answer is newer", async () => {
  const { client } = await startContractorPhone()

  expect(await readLocalWork(client.workspace, { queriedAt: Infinity, projects: [] })).toEqual([])
})

test("reflects an unsent change, however new the server's answer is", async () => {
  const { client, issueId, projectId } = await startContractorPhone()
  client.goOffline()
  await client.workspace.writer.saveTransition(setIssueStatus, projectId, {
    issueId,
    status: "ready_for_review",
  })

  const localWork = await readLocalWork(client.workspace, { queriedAt: Infinity, projects: [] })

  expect(localWork).toMatchObject([{ projectId, assignedIssues: [] }])
})

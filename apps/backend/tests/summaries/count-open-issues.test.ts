import { buildDelete, buildUpdate } from "@acrewatt/domain/sync/document-write"
import { beforeAll, test } from "vitest"
import { seedIssue } from "../../../../dev/seed/issues/seed-issue"
import { seedDocuments } from "../../../../dev/seed/seed-documents"
import { seedOrganization } from "../../../../dev/seed/seed-organization"
import { seedProject } from "../../../../dev/seed/seed-project"
import { getCollection } from "../../src/core/documents"
import { countOpenIssues } from "../../src/summaries/count-open-issues"
import { expectFigures } from "./expect-figures"

let organization

beforeAll(async () => {
  organization = await seedOrganization()
})

/** Returns the event of a new issue. */
async function raiseIssue(scope, status = "open") {
  const id = await seedIssue(scope, { createdBy: organization.members.admin.id, status })
  return { params: scope, data: { after: await getCollection(scope, "issues").doc(id).get() } }
}

/** Returns the event of a further write to the issue of `event`. */
async function changeIssue({ params, data }, buildWrite) {
  await seedDocuments(params, [buildWrite(data.after.id)])
  return { params, data: { before: data.after, after: await data.after.ref.get() } }
}

async function deliverEvents(events) {
  for (const event of events) await countOpenIssues.run(event)
}

test("counts every issue that is not closed", async () => {
  const scope = await seedProject(organization)
  const events = await Promise.all(
    ["open", "ready_for_review", "closed"].map((status) => raiseIssue(scope, status)),
  )

  await deliverEvents(events)

  await expectFigures(scope, { project: { openIssueCount: 2 } })
})

test("counts an issue once when its event is delivered twice", async () => {
  const scope = await seedProject(organization)
  const event = await raiseIssue(scope)

  await deliverEvents([event, event])

  await expectFigures(scope, { project: { openIssueCount: 1 } })
})

test.each([
  ["closing", (id) => buildUpdate("issues", id, { status: "closed" })],
  ["deletion", (id) => buildDelete("issues", id)],
])("counts no issue when its %s is delivered before its creation", async (_, buildWrite) => {
  const scope = await seedProject(organization)
  const creation = await raiseIssue(scope)
  const change = await changeIssue(creation, buildWrite)

  await deliverEvents([change, creation])

  await expectFigures(scope, { project: { openIssueCount: 0 } })
})

test("does not write to a deleted project", async () => {
  const scope = await seedProject(organization)
  await seedDocuments(scope, [buildDelete("projects", scope.projectId)])

  await deliverEvents([await raiseIssue(scope)])

  await expectFigures(scope, { project: { openIssueCount: 0 } })
})

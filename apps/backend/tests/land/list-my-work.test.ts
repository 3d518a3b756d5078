import { buildCreate, buildDelete } from "@acrewatt/domain/sync/document-write"
import { beforeAll, beforeEach, expect, test } from "vitest"
import { seedIssue } from "../../../../dev/seed/issues/seed-issue"
import { seedParcel } from "../../../../dev/seed/land/seed-parcel"
import { seedDocuments } from "../../../../dev/seed/seed-documents"
import { seedOrganization } from "../../../../dev/seed/seed-organization"
import { seedProject } from "../../../../dev/seed/seed-project"
import { listMyWork } from "../../src/land/list-my-work"
import { callFunction } from "../support/call-function"

let organization
let scope

beforeAll(async () => {
  organization = await seedOrganization()
})

beforeEach(async () => {
  scope = await seedProject(organization)
})

async function getWork(member) {
  const { projects } = await callFunction(listMyWork, member, {})
  return projects.find((work) => work.projectId === scope.projectId)
}

function seedFollowUp(fields) {
  return seedParcel(scope, { ...fields, followUpDate: "2027-01-12" })
}

function seedRecords(fieldsById) {
  const defaults = {
    authorId: organization.members.contractor.id,
    status: "submitted",
    review: null,
    correctsRecordId: null,
  }
  return seedDocuments(
    scope,
    Object.entries(fieldsById).map(([id, fields]) =>
      buildCreate("records", id, { ...defaults, ...fields }),
    ),
  )
}

test("refuses a signed-out caller", async () => {
  await expect(getWork(null)).rejects.toMatchObject({ code: "unauthenticated" })
})

test("refuses any input", async () => {
  const call = callFunction(listMyWork, organization.members.landman, {
    projectId: scope.projectId,
  })

  await expect(call).rejects.toMatchObject({ code: "invalid-argument" })
})

test("returns no project of another organisation", async () => {
  const { members } = await seedOrganization()

  expect(await getWork(members.owner)).toBeUndefined()
})

test("counts the live parcels that are assigned to the caller", async () => {
  const { admin, landman } = organization.members
  const fields = { createdBy: admin.id, assigneeId: landman.id }
  await seedParcel(scope, fields)
  await seedParcel(scope, { ...fields, leaseStatus: "signed" })
  await seedParcel(scope, { ...fields, assigneeId: admin.id })
  await seedDocuments(scope, [buildDelete("parcels", await seedParcel(scope, fields))])

  expect(await getWork(landman)).toMatchObject({ parcelCount: 2, signedParcelCount: 1 })
})

test("lists the follow-up of an assigned parcel for its assignee only", async () => {
  const { admin, landman } = organization.members
  const id = await seedFollowUp({ createdBy: admin.id, assigneeId: landman.id })

  expect(await getWork(landman)).toMatchObject({ followUps: [{ id }] })
  expect(await getWork(admin)).toMatchObject({ followUps: [] })
})

test("lists the follow-up of an unassigned parcel for its creator", async () => {
  const { admin, landman } = organization.members
  const id = await seedFollowUp({ createdBy: landman.id })
  await seedFollowUp({ createdBy: admin.id })

  expect(await getWork(landman)).toMatchObject({ followUps: [{ id }] })
})

test("omits the outline of a parcel", async () => {
  const { landman } = organization.members
  await seedFollowUp({ createdBy: landman.id })

  const { followUps } = await getWork(landman)

  expect(followUps[0]).not.toHaveProperty("geometry")
})

test("moves a finished issue from its assignee to its reporter", async () => {
  const { surveyor, contractor } = organization.members
  const fields = { createdBy: surveyor.id, assigneeId: contractor.id }
  const openId = await seedIssue(scope, fields)
  const finishedId = await seedIssue(scope, { ...fields, status: "ready_for_review" })

  expect(await getWork(contractor)).toMatchObject({
    assignedIssues: [{ id: openId }],
    issuesToSignOff: [],
  })
  expect(await getWork(surveyor)).toMatchObject({
    assignedIssues: [],
    issuesToSignOff: [{ id: finishedId }],
  })
})

test("lists a correction request until the correction is submitted", async () => {
  const request = { status: "reviewed", review: { outcome: "correction_requested" } }
  await seedRecords({
    open: request,
    corrected: request,
    correction: { correctsRecordId: "corrected" },
  })

  expect(await getWork(organization.members.contractor)).toMatchObject({
    corrections: [{ id: "open" }],
  })
})

test("counts the records that wait for review only for a reviewer", async () => {
  await seedRecords({ first: {}, second: {}, third: { status: "reviewed" } })

  expect(await getWork(organization.members.admin)).toMatchObject({ reviewCount: 2 })
  expect(await getWork(organization.members.landman)).toMatchObject({ reviewCount: 0 })
})

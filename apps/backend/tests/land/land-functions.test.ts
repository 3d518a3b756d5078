import { buildDelete } from "@acrewatt/domain/sync/document-write"
import { beforeAll, describe, expect, test } from "vitest"
import { seedIssue } from "../../../../dev/seed/issues/seed-issue"
import { seedParcel } from "../../../../dev/seed/land/seed-parcel"
import { seedDocuments } from "../../../../dev/seed/seed-documents"
import { seedOrganization } from "../../../../dev/seed/seed-organization"
import { seedProject } from "../../../../dev/seed/seed-project"
import { readDocument } from "../../src/core/documents"
import { assignIssue } from "../../src/issues/assign-issue"
import { setIssueStatus } from "../../src/issues/set-issue-status"
import { assignParcels } from "../../src/land/assign-parcels"
import { updateLease } from "../../src/land/update-lease"
import { buildTransitionRequest, callFunction } from "../support/call-function"

let members
let otherOrgMembers
let scope
let parcelId
let issueId

beforeAll(async () => {
  const [organization, otherOrganization] = await Promise.all([
    seedOrganization(),
    seedOrganization(),
  ])
  members = organization.members
  otherOrgMembers = otherOrganization.members
  scope = await seedProject(organization)
  parcelId = await seedParcel(scope, { createdBy: members.admin.id })
  issueId = await seedIssue(scope, { createdBy: members.admin.id })
})

function callAs(caller, callable, input) {
  return callFunction(callable, caller, buildTransitionRequest(scope.projectId, input))
}

describe.each([
  {
    name: "updateLease",
    callable: updateLease,
    deniedRole: "contractor",
    buildInput: () => ({ parcelId, recordId: null, changes: { leaseStatus: "signed" } }),
    malformedFields: { changes: { followUpDate: "2027-02-30" } },
  },
  {
    name: "assignParcels",
    callable: assignParcels,
    deniedRole: "landman",
    buildInput: () => ({ parcelIds: [parcelId], assigneeId: members.landman.id }),
    malformedFields: { parcelIds: [] },
  },
  {
    name: "setIssueStatus",
    callable: setIssueStatus,
    deniedRole: "viewer",
    buildInput: () => ({ issueId, status: "ready_for_review" }),
    malformedFields: { status: "done" },
  },
  {
    name: "assignIssue",
    callable: assignIssue,
    deniedRole: "viewer",
    buildInput: () => ({ issueId, changes: { assigneeId: members.contractor.id } }),
    malformedFields: { changes: { title: "Renamed" } },
  },
])("$name", ({ callable, deniedRole, buildInput, malformedFields }) => {
  test("applies an admin's call", async () => {
    expect(await callAs(members.admin, callable, buildInput())).toMatchObject({
      outcome: "applied",
    })
  })

  test("refuses a signed-out caller", async () => {
    await expect(callAs(null, callable, buildInput())).rejects.toMatchObject({
      code: "unauthenticated",
    })
  })

  test(`refuses a ${deniedRole}`, async () => {
    await expect(callAs(members[deniedRole], callable, buildInput())).rejects.toMatchObject({
      code: "permission-denied",
    })
  })

  test("refuses an admin of another organisation", async () => {
    await expect(callAs(otherOrgMembers.admin, callable, buildInput())).rejects.toMatchObject({
      code: "not-found",
    })
  })

  test("refuses malformed input", async () => {
    await expect(
      callAs(members.admin, callable, { ...buildInput(), ...malformedFields }),
    ).rejects.toMatchObject({ code: "invalid-argument" })
  })
})

test("assigns the remaining parcels when one of them was deleted", async () => {
  const deletedId = await seedParcel(scope, { createdBy: members.admin.id })
  await seedDocuments(scope, [buildDelete("parcels", deletedId)])

  await callAs(members.admin, assignParcels, {
    parcelIds: [deletedId, parcelId],
    assigneeId: members.surveyor.id,
  })

  expect(await readDocument(scope, "parcels", parcelId)).toMatchObject({
    assigneeId: members.surveyor.id,
  })
  expect(await readDocument(scope, "parcels", deletedId)).toMatchObject({ assigneeId: null })
})

test("returns the changed parcel and the audit entry, but not the assignee", async () => {
  const input = { parcelIds: [parcelId], assigneeId: members.landman.id }

  const { documents } = await callAs(members.admin, assignParcels, input)

  expect(documents.map(({ collection }) => collection)).toEqual(["parcels", "auditEntries"])
})

test("explains that one call cannot change more than a transaction holds", async () => {
  const geometry = { type: "Polygon", coordinates: [Array(38_000).fill([-98.123456, 41.123456])] }
  const parcelIds = await Promise.all(
    Array.from({ length: 11 }, () => seedParcel(scope, { createdBy: members.admin.id, geometry })),
  )

  const call = callAs(members.admin, assignParcels, { parcelIds, assigneeId: null })

  await expect(call).rejects.toThrow("too much to change at once")
})

test("refuses a landman of another organisation as the assignee", async () => {
  const call = callAs(members.admin, assignParcels, {
    parcelIds: [parcelId],
    assigneeId: otherOrgMembers.landman.id,
  })

  await expect(call).rejects.toThrow("not a member of this organisation")
})

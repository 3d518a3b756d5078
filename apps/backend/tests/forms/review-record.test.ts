import { randomUUID } from "node:crypto"
import { buildCreate } from "@acrewatt/domain/sync/document-write"
import { beforeAll, beforeEach, expect, test } from "vitest"
import { seedDocuments } from "../../../../dev/seed/seed-documents"
import { seedOrganization } from "../../../../dev/seed/seed-organization"
import { seedProject } from "../../../../dev/seed/seed-project"
import { buildSurveyRecord } from "../../../../dev/seed/survey-record"
import { readDocument } from "../../src/core/documents"
import { reviewRecord } from "../../src/forms/review-record"
import { buildTransitionRequest, callFunction } from "../support/call-function"

const CORRECTION_REQUEST = { outcome: "correction_requested", comment: "The width is in feet" }

let members
let scope
let recordId

beforeAll(async () => {
  const organization = await seedOrganization()
  members = organization.members
  scope = await seedProject(organization)
})

beforeEach(async () => {
  recordId = randomUUID()
  await seedDocuments(scope, [
    buildCreate("records", recordId, buildSurveyRecord(scope.projectId, members.surveyor.id)),
  ])
})

function reviewAs(caller, inputOverrides = {}, requestOverrides = {}) {
  const input = {
    recordId,
    templateId: "site-survey",
    outcome: "accepted",
    comment: "",
    ...inputOverrides,
  }
  return callFunction(
    reviewRecord,
    caller,
    buildTransitionRequest(scope.projectId, input, requestOverrides),
  )
}

test("marks a record as reviewed by the caller", async () => {
  await reviewAs(members.admin)

  expect(await readDocument(scope, "records", recordId)).toMatchObject({
    status: "reviewed",
    review: { outcome: "accepted", reviewerId: members.admin.id },
  })
})

test("stores a correction request and leaves the answers unchanged", async () => {
  const { values } = await readDocument(scope, "records", recordId)

  await reviewAs(members.owner, CORRECTION_REQUEST)

  expect(await readDocument(scope, "records", recordId)).toMatchObject({
    values,
    review: CORRECTION_REQUEST,
  })
})

test("keeps the later of two reviews that arrive out of order", async () => {
  await reviewAs(members.owner, CORRECTION_REQUEST)

  const { outcome } = await reviewAs(members.admin, {}, { editedAt: Date.now() - 3_600_000 })

  expect(outcome).toBe("superseded")
  expect((await readDocument(scope, "records", recordId)).review).toMatchObject(CORRECTION_REQUEST)
})

test.each([{ ...CORRECTION_REQUEST, comment: " " }, { outcome: "approved" }, { values: {} }])(
  "refuses the input %j",
  async (input) => {
    await expect(reviewAs(members.admin, input)).rejects.toMatchObject({ code: "invalid-argument" })
  },
)

test("refuses a signed-out caller", async () => {
  await expect(reviewAs(null)).rejects.toMatchObject({ code: "unauthenticated" })
})

test("refuses the surveyor who filed the record", async () => {
  await expect(reviewAs(members.surveyor)).rejects.toMatchObject({ code: "permission-denied" })
})

test("refuses an admin of another organisation", async () => {
  const otherOrgMember = (await seedOrganization()).members.admin

  await expect(reviewAs(otherOrgMember)).rejects.toMatchObject({ code: "not-found" })
})

import { expect, test } from "vitest"
import { createSharedDocument, MEMBERS } from "../land/test-support/shared-document"
import { ASSIGN_ACCESS_MESSAGE, assignIssue } from "./assign-issue"
import { NEW_ISSUE_STATE } from "./issue"
import { CLOSE_ACCESS_MESSAGE, setIssueStatus } from "./set-issue-status"

const { admin, surveyor: reporter, contractor: assignee, operator, viewer } = MEMBERS

function createIssue(fields = {}) {
  const { document, applyCall } = createSharedDocument("issues", {
    ...NEW_ISSUE_STATE,
    title: "Silt fence down",
    createdBy: reporter.id,
    assigneeId: assignee.id,
    ...fields,
  })
  return {
    issue: document,
    applyStatus: (actor, status, editedAt) =>
      applyCall(setIssueStatus, actor, { issueId: document.id, status }, editedAt),
    applyAssignment: (actor, changes, editedAt) =>
      applyCall(assignIssue, actor, { issueId: document.id, changes }, editedAt),
  }
}

test.each([
  ["its reporter", reporter],
  ["an admin", admin],
])("lets %s close an issue", (_, actor) => {
  const { issue, applyStatus } = createIssue()

  applyStatus(actor, "closed", 100)

  expect(issue).toMatchObject({ status: "closed", closedAt: 100 })
})

test("does not let the assignee close an issue", () => {
  expect(() => createIssue().applyStatus(assignee, "closed")).toThrow(CLOSE_ACCESS_MESSAGE)
})

test("clears the closing time of a reopened issue", () => {
  const { issue, applyStatus } = createIssue()
  applyStatus(reporter, "closed", 100)

  applyStatus(operator, "open", 200)

  expect(issue).toMatchObject({ status: "open", closedAt: null })
})

test("keeps an issue closed when a phone that was offline asks for a review", () => {
  const { issue, applyStatus } = createIssue()
  applyStatus(reporter, "closed", 100)

  const result = applyStatus(assignee, "ready_for_review", 200)

  expect(issue.status).toBe("closed")
  expect(result.isSuperseded).toBe(true)
})

test("closes an issue whose sign-off arrives after a later request for review", () => {
  const { issue, applyStatus } = createIssue()
  applyStatus(assignee, "ready_for_review", 200)

  applyStatus(reporter, "closed", 100)

  expect(issue.status).toBe("closed")
})

test("keeps an issue open when an earlier sign-off arrives after it was sent back", () => {
  const { issue, applyStatus } = createIssue({ status: "ready_for_review" })
  applyStatus(admin, "open", 200)

  applyStatus(reporter, "closed", 100)

  expect(issue).toMatchObject({ status: "open", closedAt: null })
})

test("does not close a resubmitted issue with a sign-off from before it was sent back", () => {
  const { issue, applyStatus } = createIssue({ status: "ready_for_review" })
  applyStatus(admin, "open", 200)
  applyStatus(assignee, "ready_for_review", 300)

  const result = applyStatus(reporter, "closed", 100)

  expect(issue.status).toBe("ready_for_review")
  expect(result.isSuperseded).toBe(true)
})

test("keeps an assignee and a due date that two members set concurrently", () => {
  const { issue, applyAssignment } = createIssue()
  applyAssignment(admin, { dueDate: "2027-02-01" }, 200)

  applyAssignment(reporter, { assigneeId: operator.id }, 100)

  expect(issue).toMatchObject({ assigneeId: operator.id, dueDate: "2027-02-01" })
})

test("does not let an uninvolved member reassign an issue", () => {
  expect(() => createIssue().applyAssignment(operator, { assigneeId: null })).toThrow(
    ASSIGN_ACCESS_MESSAGE,
  )
})

test("refuses a viewer as the assignee", () => {
  expect(() => createIssue().applyAssignment(admin, { assigneeId: viewer.id })).toThrow(
    "The viewer does not have a role",
  )
})

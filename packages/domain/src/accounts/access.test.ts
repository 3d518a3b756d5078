import { expect, test } from "vitest"
import { type AccessState, getAccess } from "./access"
import { getPlanStatus, GRACE_PERIOD_MS } from "./plan"

const OWNER: AccessState = {
  role: "owner",
  planStatus: "active",
  isRemoved: false,
  isAuthUnreachable: false,
}

test.each([
  ["active", -1],
  ["grace", 0],
  ["grace", GRACE_PERIOD_MS - 1],
  ["expired", GRACE_PERIOD_MS],
])("a plan has the status %s %i ms after its expiry", (expectedStatus, elapsedMs) => {
  expect(getPlanStatus({ planExpiresAt: 1000 }, 1000 + elapsedMs)).toBe(expectedStatus)
})

test("the grace period allows edits", () => {
  expect(getAccess("addRecords", { ...OWNER, planStatus: "grace" }).isAllowed).toBe(true)
})

test.each(["none", "expired"] as const)("the plan status %s allows no edits", (planStatus) => {
  expect(getAccess("addRecords", { ...OWNER, planStatus })).toMatchObject({ cause: "plan" })
})

test.each(["buyPlan", "transferOrganization", "removeMembers"] as const)(
  "an expired plan still allows %s",
  (action) => {
    expect(getAccess(action, { ...OWNER, planStatus: "expired" }).isAllowed).toBe(true)
  },
)

test("unreachable Auth blocks set-up and allows field work", () => {
  const state = { ...OWNER, isAuthUnreachable: true }

  expect(getAccess("editProjects", state)).toMatchObject({ cause: "connection" })
  expect(getAccess("addRecords", state).isAllowed).toBe(true)
})

test("a removed member can make no edits", () => {
  expect(getAccess("addRecords", { ...OWNER, isRemoved: true })).toMatchObject({ cause: "removed" })
})

import type { PlanStatus } from "./organization"
import { type Action, describeRequiredRoles, hasPermission } from "./permissions"
import { isPlanWritable, PLAN_READ_ONLY_MESSAGE } from "./plan"
import type { Role } from "./user"

export interface AccessState {
  role: Role
  planStatus: PlanStatus
  isRemoved: boolean
  /** True when Auth has not answered since the app started. */
  isAuthUnreachable: boolean
}

export type Access =
  | { isAllowed: true }
  | { isAllowed: false; cause: "removed" | "role" | "plan" | "connection"; reason: string }

export const MEMBER_REMOVED_MESSAGE = "You are no longer a member of this organisation."

/** Set-up work, which is read-only until Auth has confirmed the saved session. */
const SETUP_ACTIONS: readonly Action[] = [
  "buyPlan",
  "advancePhase",
  "revertPhase",
  "deleteProject",
  "editProjects",
  "editOrganization",
  "manageMembers",
  "removeMembers",
  "manageTemplates",
  "transferOrganization",
]

/** A read-only organisation can still renew, change its owner and remove a member. */
const ACTIONS_WITHOUT_PLAN: readonly Action[] = ["buyPlan", "transferOrganization", "removeMembers"]

/** Decides whether a screen offers `action`. The rules and functions enforce the same limits. */
export function getAccess(action: Action, state: AccessState): Access {
  if (state.isRemoved) {
    return { isAllowed: false, cause: "removed", reason: MEMBER_REMOVED_MESSAGE }
  }
  if (!hasPermission(state.role, action)) {
    return { isAllowed: false, cause: "role", reason: describeRequiredRoles(action) }
  }
  if (!ACTIONS_WITHOUT_PLAN.includes(action) && !isPlanWritable(state.planStatus)) {
    return { isAllowed: false, cause: "plan", reason: PLAN_READ_ONLY_MESSAGE }
  }
  if (state.isAuthUnreachable && SETUP_ACTIONS.includes(action)) {
    const reason = "This needs a connection. Field work can still be saved."
    return { isAllowed: false, cause: "connection", reason }
  }
  return { isAllowed: true }
}

import { getAccess, MEMBER_REMOVED_MESSAGE } from "@acrewatt/domain/accounts/access"
import type { Action } from "@acrewatt/domain/accounts/permissions"
import { getPlanStatus } from "@acrewatt/domain/accounts/plan"
import type { User } from "@acrewatt/domain/accounts/user"
import { type Project, PROJECT_DELETED_MESSAGE } from "@acrewatt/domain/projects/project"
import type { Transaction } from "firebase-admin/firestore"
import { type CallableRequest, HttpsError } from "firebase-functions/v2/https"
import { buildRefusal } from "./callable"
import { getOrganizationScope, readDocument, type Scope } from "./documents"

type Request = CallableRequest<unknown>

export function requireAuth({ auth }: Request): NonNullable<Request["auth"]> {
  if (!auth) throw new HttpsError("unauthenticated", "request.auth is missing")
  return auth
}

/** Returns the caller's user document. The role comes from it, because claims can be outdated. */
export async function requireMember(request: Request): Promise<User> {
  const { uid, token } = requireAuth(request)
  const member =
    typeof token.orgId === "string"
      ? await readDocument(getOrganizationScope(token.orgId), "users", uid)
      : undefined
  if (member?.deletedAt !== null) throw buildRefusal("permission-denied", MEMBER_REMOVED_MESSAGE)
  return member
}

/** Returns the caller if their role and their organisation's plan allow `action`. */
export async function requireAccess(request: Request, action: Action): Promise<User> {
  const member = await requireMember(request)
  const { orgId, role } = member
  const organization = await readDocument(getOrganizationScope(orgId), "orgs", orgId)
  const planStatus = organization ? getPlanStatus(organization, Date.now()) : "none"
  const access = getAccess(action, { role, planStatus, isRemoved: false, isAuthUnreachable: false })
  if (!access.isAllowed) throw buildRefusal("permission-denied", access.reason)
  return member
}

export async function requireProject(scope: Scope, transaction?: Transaction): Promise<Project> {
  const project = await readDocument(scope, "projects", scope.projectId, transaction)
  if (project?.deletedAt !== null) throw buildRefusal("not-found", PROJECT_DELETED_MESSAGE)
  return project
}

import { randomUUID } from "node:crypto"
import { getPlanStatus } from "@acrewatt/domain/accounts/plan"
import { type Role, ROLES, type User } from "@acrewatt/domain/accounts/user"
import { ORG_SCOPE } from "@acrewatt/domain/sync/collections"
import { buildCreate } from "@acrewatt/domain/sync/document-write"
import { addDays } from "date-fns"
import { keyBy } from "es-toolkit"
import { getAuth } from "firebase-admin/auth"
import { getTestEmail, TEST_PASSWORD, TEST_USER_NAMES } from "../test-logins"
import { connectAdminToEmulators, seedDocuments } from "./seed-documents"

export type SeededMember = Pick<User, "id" | "orgId" | "role" | "email" | "displayName">

export interface SeededOrganization {
  orgId: string
  members: Record<Role, SeededMember>
}

interface OrganizationOptions {
  planExpiresAt?: number | null
  /** The demo company has the plain test logins. Any other gets addresses of its own. */
  isDemo?: boolean
}

async function createAccount(orgId: string, role: Role, email: string): Promise<SeededMember> {
  // The demo users keep their ids across runs, so a signed-in phone or browser stays signed in.
  const id = email.replace(/\W/g, "-")
  const displayName = TEST_USER_NAMES[role]
  await getAuth().createUser({
    uid: id,
    email,
    emailVerified: true,
    password: TEST_PASSWORD,
    displayName,
  })
  await getAuth().setCustomUserClaims(id, { orgId, role })
  return { id, orgId, role, email, displayName }
}

/** Creates an organisation with one member in each role. */
export async function seedOrganization({
  planExpiresAt = addDays(Date.now(), 240).getTime(),
  isDemo = false,
}: OrganizationOptions = {}): Promise<SeededOrganization> {
  connectAdminToEmulators()
  const orgId = randomUUID().slice(0, 8)
  const members = await Promise.all(
    ROLES.map((role) => createAccount(orgId, role, getTestEmail(role, isDemo ? undefined : orgId))),
  )
  const planStatus = getPlanStatus({ planExpiresAt }, Date.now())

  await seedDocuments({ orgId, projectId: ORG_SCOPE }, [
    buildCreate("orgs", orgId, {
      name: "Tallgrass Renewables",
      planStatus,
      planExpiresAt,
      planId: null,
    }),
    ...members.map(({ id, ...fields }) => buildCreate("users", id, fields)),
  ])
  return { orgId, members: keyBy(members, (member) => member.role) }
}

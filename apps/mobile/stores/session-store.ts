import { ROLES } from "@acrewatt/domain/accounts/user"
import Joi from "joi"
import type { AuthUser, Membership } from "@/services/auth"
import type { FileSystem } from "@/services/file-system"
import { openValueStore, type ValueStore } from "./value-store"

/** By user id. A removed member's entry stays, so that their unsent work can still be exported. */
type LastMemberships = Record<string, Membership>

/** The stored session, from which the app starts without waiting for Auth. */
export interface SavedSession {
  user: AuthUser | null
  /** Only in the files of the first release, which had no membership store. */
  lastMemberships?: LastMemberships
  /** True until Auth has removed its own copy of the user who signed out. */
  isSigningOut: boolean
}

const membershipSchema = Joi.object<Membership>({ orgId: Joi.string(), role: Joi.valid(...ROLES) })
const lastMembershipsSchema = Joi.object().pattern(Joi.string(), membershipSchema).optional()

const sessionSchema = Joi.object<SavedSession>({
  user: Joi.object<AuthUser>({
    id: Joi.string(),
    email: Joi.string().allow(""),
    isEmailVerified: Joi.boolean(),
    membership: membershipSchema.allow(null),
  }).allow(null),
  lastMemberships: lastMembershipsSchema,
  isSigningOut: Joi.boolean(),
})

export function openSessionStore(files: FileSystem): Promise<ValueStore<SavedSession>> {
  return openValueStore(files, "session", sessionSchema, { user: null, isSigningOut: false })
}

/** Separate from the session store, whose files each sign-out deletes. */
export function openMembershipStore(
  files: FileSystem,
): Promise<ValueStore<{ lastMemberships?: LastMemberships }>> {
  const schema = Joi.object({ lastMemberships: lastMembershipsSchema })
  return openValueStore(files, "session/memberships", schema, {})
}

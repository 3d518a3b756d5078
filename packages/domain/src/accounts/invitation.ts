import Joi from "joi"
import type { CreatedByUser, SyncedDocument } from "../sync/synced-document"
import type { Role } from "./user"

export const INVITATION_LIFETIME_DAYS = 14

/** Crockford's base 32, which omits I, L, O and U. */
export const INVITATION_CODE_ALPHABET = "0123456789ABCDEFGHJKMNPQRSTVWXYZ"
export const INVITATION_CODE_LENGTH = 12

export interface Invitee {
  email: string
  role: Role
}

export interface Invitation extends SyncedDocument, CreatedByUser, Invitee {
  expiresAt: number
  status: "pending" | "accepted" | "revoked"
}

/** What the holder of an invitation's code can read before joining. */
export interface InvitationPreview extends Invitee {
  organizationName: string
}

/** Returns the bare code of a pasted link, or of a code typed in any case and grouping. */
function normalizeInvitationCode(text: string): string {
  const code = /join\/([\w-]+)/.exec(text)?.[1] ?? text
  return code
    .toUpperCase()
    .replace(/[^A-Z\d]/g, "")
    .replace(/O/g, "0")
    .replace(/[IL]/g, "1")
}

export const invitationCodeSchema = Joi.string()
  .custom(normalizeInvitationCode)
  .length(INVITATION_CODE_LENGTH)
  .messages({ "*": `Enter the ${INVITATION_CODE_LENGTH}-character code from your invitation` })

/** Returns `code` in groups of four: "7K2M-9XQ4-HT5B". */
export function formatInvitationCode(code: string): string {
  return code.replace(/(.{4})(?=.)/g, "$1-")
}

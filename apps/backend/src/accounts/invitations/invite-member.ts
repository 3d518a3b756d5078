import { randomUUID } from "node:crypto"
import { assignableRoleSchema, emailSchema } from "@acrewatt/domain/accounts/account-fields"
import {
  formatInvitationCode,
  INVITATION_LIFETIME_DAYS,
  type Invitee,
} from "@acrewatt/domain/accounts/invitation"
import { ROLE_LABELS, type User } from "@acrewatt/domain/accounts/user"
import { buildCreate } from "@acrewatt/domain/sync/document-write"
import { UserFacingError } from "@acrewatt/domain/user-facing-error"
import { milliseconds } from "date-fns"
import { getFirestore, Timestamp } from "firebase-admin/firestore"
import Joi from "joi"
import { type Callable, defineCallable } from "../../core/callable"
import { requireAccess } from "../../core/caller"
import { getOrganizationScope, queryDocuments } from "../../core/documents"
import type { BackendDependencies } from "../../dependencies"
import { addOrganizationChange, requireOrganization } from "../organization-writes"
import { enforceRateLimit, type RateLimit } from "../rate-limit"
import { getServerDocument } from "../server-collections"
import { createInvitationCode } from "./invitation-codes"
import { planRevocations } from "./plan-revocations"

const ORGANIZATION_LIMIT: RateLimit = {
  name: "invitationsPerDay",
  maxRequestCount: 200,
  windowMs: milliseconds({ days: 1 }),
  message: "Your organisation has sent too many invitations today. Try again tomorrow.",
}

type Dependencies = Pick<BackendDependencies, "sendMail" | "webAppUrl">

interface NewInvitation extends Invitee {
  actor: User
  code: string
}

async function requireNonMember({ actor, email }: NewInvitation): Promise<void> {
  const scope = getOrganizationScope(actor.orgId)
  const users = await queryDocuments(scope, "users", { field: "email", value: email })
  const member = users.find((user) => user.deletedAt === null)
  if (member) throw new UserFacingError(`${member.displayName} is already a member.`)
}

async function sendInvitation(
  { actor, email, role, code }: NewInvitation,
  { sendMail, webAppUrl }: Dependencies,
): Promise<void> {
  const organization = await requireOrganization(actor.orgId)
  const paragraphs = [
    `${actor.displayName} has invited you to join ${organization.name} on Acrewatt. Your role: ${ROLE_LABELS[role]}.`,
    `Open this link on a phone with Acrewatt:\nacrewatt://join/${code}`,
    ...(webAppUrl ? [`Or in a browser:\n${new URL(`/join/${code}`, webAppUrl).href}`] : []),
    `You can also create an account and enter this code:\n${formatInvitationCode(code)}`,
    `The invitation works only for ${email}, and for ${INVITATION_LIFETIME_DAYS} days.`,
  ]
  await sendMail({
    to: email,
    subject: `Join ${organization.name} on Acrewatt`,
    text: paragraphs.join("\n\n"),
  })
}

/** Also revokes earlier invitations to the same address, so that only the latest role counts. */
async function saveInvitation({ actor, email, role, code }: NewInvitation): Promise<void> {
  const { orgId } = actor
  const invitationId = randomUUID()
  const createdAt = Date.now()
  const expiresAt = createdAt + milliseconds({ days: INVITATION_LIFETIME_DAYS })
  const fields = { email, role, expiresAt, createdAt, createdBy: actor.id }

  await getFirestore().runTransaction(async (transaction) => {
    const revocations = await planRevocations(orgId, { field: "email", value: email }, transaction)
    addOrganizationChange(transaction, {
      functionName: "inviteMember",
      actor,
      summary: `Invited ${email} as ${ROLE_LABELS[role]}`,
      writes: [
        buildCreate("invitations", invitationId, { ...fields, status: "pending" }),
        ...revocations,
      ],
    })
    const deleteAt = Timestamp.fromMillis(expiresAt)
    transaction.create(getServerDocument("invitationCodes", code), {
      orgId,
      invitationId,
      deleteAt,
    })
  })
}

/** Returns the code, which the inviter may pass on: only the invited address can use it. */
export function defineInviteMember(dependencies: Dependencies): Callable<{ code: string }> {
  return defineCallable(
    Joi.object<Invitee>({ email: emailSchema, role: assignableRoleSchema }),
    async (invitee, request) => {
      const actor = await requireAccess(request, "manageMembers")
      const invitation = { ...invitee, actor, code: createInvitationCode() }
      await requireNonMember(invitation)
      await enforceRateLimit(ORGANIZATION_LIMIT, actor.orgId)
      // Sent first, so that a mail failure leaves an earlier invitation valid.
      await sendInvitation(invitation, dependencies)
      await saveInvitation(invitation)
      return { code: invitation.code }
    },
  )
}

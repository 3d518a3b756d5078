import { randomUUID } from "node:crypto"
import { displayNameSchema, organizationNameSchema } from "@acrewatt/domain/accounts/account-fields"
import { buildCreate } from "@acrewatt/domain/sync/document-write"
import Joi from "joi"
import { defineCallable } from "../../core/callable"
import { requireVerifiedUser } from "../auth-users"
import { requireNoMembership } from "../members/member-reads"
import { commitMembershipChange } from "../members/membership-change"

const NO_PLAN = { planStatus: "none", planExpiresAt: null, planId: null } as const

export const createOrganization = defineCallable(
  Joi.object<{ name: string; displayName: string }>({
    name: organizationNameSchema,
    displayName: displayNameSchema,
  }),
  async ({ name, displayName }, request) => {
    const { id, email } = await requireVerifiedUser(request)
    const orgId = randomUUID()
    await commitMembershipChange(async (transaction) => {
      await requireNoMembership(id, transaction)
      return {
        functionName: "createOrganization",
        actor: { id, orgId, displayName },
        summary: `Created ${name}`,
        writes: [
          buildCreate("orgs", orgId, { name, ...NO_PLAN }),
          buildCreate("users", id, { orgId, displayName, email, role: "owner" }),
        ],
        rolesByUserId: { [id]: "owner" },
      }
    })
  },
)

import { organizationNameSchema } from "@acrewatt/domain/accounts/account-fields"
import { buildUpdate } from "@acrewatt/domain/sync/document-write"
import { getFirestore } from "firebase-admin/firestore"
import Joi from "joi"
import { defineCallable } from "../../core/callable"
import { requireAccess } from "../../core/caller"
import { addOrganizationChange, requireOrganization } from "../organization-writes"

export const renameOrganization = defineCallable(
  Joi.object<{ name: string }>({ name: organizationNameSchema }),
  async ({ name }, request) => {
    const actor = await requireAccess(request, "editOrganization")
    await getFirestore().runTransaction(async (transaction) => {
      const organization = await requireOrganization(actor.orgId, transaction)
      addOrganizationChange(transaction, {
        functionName: "renameOrganization",
        actor,
        summary: `Renamed ${organization.name} to ${name}`,
        writes: [buildUpdate("orgs", actor.orgId, { name })],
      })
    })
  },
)

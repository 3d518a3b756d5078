import type { Organization, PlanStatus } from "@acrewatt/domain/accounts/organization"
import { getPlanStatus } from "@acrewatt/domain/accounts/plan"
import { toCalendarDate } from "@acrewatt/domain/calendar-date"
import { buildUpdate } from "@acrewatt/domain/sync/document-write"
import { UserFacingError } from "@acrewatt/domain/user-facing-error"
import { getFirestore, type Query, type Transaction } from "firebase-admin/firestore"
import {
  addOrganizationChange,
  type OrganizationChange,
  requireOrganization,
} from "../organization-writes"
import { getServerCollection, getServerDocument, type ServerDocuments } from "../server-collections"
import type { Subscription } from "./receipt-verifier"

type PlanOrigin = Pick<OrganizationChange, "functionName" | "actor">

interface PlanFields extends Pick<Organization, "planId"> {
  planExpiresAt: number
}

/** The origin of a change that the scheduler or an operator makes. */
export function buildSystemOrigin(functionName: string, orgId: string): PlanOrigin {
  return { functionName, actor: { id: "system", displayName: "Acrewatt", orgId } }
}

export function querySubscriptions(orgId: string): Query<ServerDocuments["subscriptions"]> {
  return getServerCollection("subscriptions").where("orgId", "==", orgId)
}

/** Replaces the plan and detaches its previous source. It reads first, so call it before a write. */
async function replacePlan(
  transaction: Transaction,
  origin: PlanOrigin,
  plan: PlanFields,
): Promise<PlanStatus> {
  const { orgId } = origin.actor
  const previousSources = await transaction.get(
    querySubscriptions(orgId).where("isPlanSource", "==", true),
  )
  for (const { ref } of previousSources.docs) transaction.update(ref, { isPlanSource: false })
  const planStatus = getPlanStatus(plan, Date.now())
  addOrganizationChange(transaction, {
    ...origin,
    summary: `Set the subscription to end on ${toCalendarDate(plan.planExpiresAt, "UTC")}`,
    writes: [buildUpdate("orgs", orgId, { ...plan, planStatus })],
  })
  return planStatus
}

/** Sets a plan that has no subscription as its source. */
export function setPlan(orgId: string, planExpiresAt: number): Promise<PlanStatus> {
  return getFirestore().runTransaction(async (transaction) => {
    await requireOrganization(orgId, transaction)
    const origin = buildSystemOrigin("setPlan", orgId)
    return replacePlan(transaction, origin, { planExpiresAt, planId: null })
  })
}

/**
 * Applies a verified subscription, which is then bound to this organisation. Only the plan's own
 * source can shorten it, as a refund does. Any other subscription can only extend it.
 */
export function applySubscription(
  origin: PlanOrigin,
  { subscriptionId, planId, expiresAt }: Subscription,
  receipt: string,
): Promise<PlanStatus> {
  const { orgId } = origin.actor
  const reference = getServerDocument("subscriptions", subscriptionId)
  return getFirestore().runTransaction(async (transaction) => {
    const organization = await requireOrganization(orgId, transaction)
    const stored = (await transaction.get(reference)).data()
    if (stored && stored.orgId !== orgId) {
      throw new UserFacingError("This purchase belongs to another organisation.")
    }
    const isPlanSource = stored?.isPlanSource || expiresAt > (organization.planExpiresAt ?? 0)
    const planStatus = isPlanSource
      ? await replacePlan(transaction, origin, { planExpiresAt: expiresAt, planId })
      : getPlanStatus(organization, Date.now())
    transaction.set(reference, { orgId, receipt, isPlanSource })
    return planStatus
  })
}

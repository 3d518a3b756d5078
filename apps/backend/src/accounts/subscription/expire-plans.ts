import { getPlanStatus } from "@acrewatt/domain/accounts/plan"
import { buildUpdate } from "@acrewatt/domain/sync/document-write"
import { addHours } from "date-fns"
import { forEachAsync } from "es-toolkit"
import { getFirestore } from "firebase-admin/firestore"
import { logger } from "firebase-functions/logger"
import { onSchedule, type ScheduleFunction } from "firebase-functions/v2/scheduler"
import { addOrganizationChange, requireOrganization } from "../organization-writes"
import { applySubscription, buildSystemOrigin, querySubscriptions } from "./plan-writes"
import type { ReceiptVerifier } from "./receipt-verifier"

/** A plan stays due for its 7 days of grace. In series, a run would time out before the newest. */
const ORGANIZATION_CONCURRENCY = 20

/** Asks the vendor about each stored receipt, since a renewal does not pass through the app. */
async function applyRenewals(orgId: string, verifier: ReceiptVerifier): Promise<void> {
  const { planExpiresAt } = await requireOrganization(orgId)
  const { docs } = await querySubscriptions(orgId).get()
  for (const { receipt } of docs.map((snapshot) => snapshot.data())) {
    const subscription = await verifier.verifyReceipt(receipt)
    if (subscription && subscription.expiresAt > (planExpiresAt ?? 0)) {
      await applySubscription(buildSystemOrigin("expirePlans", orgId), subscription, receipt)
    }
  }
}

function updatePlanStatus(orgId: string): Promise<void> {
  return getFirestore().runTransaction(async (transaction) => {
    const organization = await requireOrganization(orgId, transaction)
    const planStatus = getPlanStatus(organization, Date.now())
    if (planStatus === organization.planStatus) return
    addOrganizationChange(transaction, {
      ...buildSystemOrigin("expirePlans", orgId),
      summary: planStatus === "grace" ? "Started the grace period" : "Ended the grace period",
      writes: [buildUpdate("orgs", orgId, { planStatus })],
    })
  })
}

async function updatePlan(orgId: string, verifier: ReceiptVerifier | null): Promise<void> {
  const logFailure = (error: unknown): void =>
    logger.error(`Cannot update the plan of organisation ${orgId}`, error)
  if (verifier) await applyRenewals(orgId, verifier).catch(logFailure)
  await updatePlanStatus(orgId).catch(logFailure)
}

/** Keeps `planStatus` current. Rules and functions decide from `planExpiresAt` and never wait. */
export function defineExpirePlans(verifier: ReceiptVerifier | null): ScheduleFunction {
  return onSchedule({ schedule: "every 60 minutes", timeoutSeconds: 540 }, async () => {
    const dueOrganizations = await getFirestore()
      .collection("orgs")
      .where("planStatus", "in", ["active", "grace"])
      .where("planExpiresAt", "<=", addHours(Date.now(), 1).getTime())
      .get()

    await forEachAsync(dueOrganizations.docs, ({ id }) => updatePlan(id, verifier), {
      concurrency: ORGANIZATION_CONCURRENCY,
    })
  })
}

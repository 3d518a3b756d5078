import type { Organization } from "@acrewatt/domain/accounts/organization"
import { UserFacingError } from "@acrewatt/domain/user-facing-error"
import Joi from "joi"
import { type Callable, defineCallable } from "../../core/callable"
import { requireAccess } from "../../core/caller"
import { applySubscription } from "./plan-writes"
import type { ReceiptVerifier } from "./receipt-verifier"

const MAX_RECEIPT_LENGTH = 200_000

/** With no `verifier`, every receipt is refused. */
export function defineApplyPurchase(
  verifier: ReceiptVerifier | null,
): Callable<Pick<Organization, "planStatus">> {
  return defineCallable(
    Joi.object<{ receipt: string }>({ receipt: Joi.string().max(MAX_RECEIPT_LENGTH) }),
    async ({ receipt }, request) => {
      const actor = await requireAccess(request, "buyPlan")
      const subscription = await verifier?.verifyReceipt(receipt)
      if (!subscription) throw new UserFacingError("This purchase could not be verified.")
      const origin = { functionName: "applyPurchase", actor }
      return { planStatus: await applySubscription(origin, subscription, receipt) }
    },
  )
}

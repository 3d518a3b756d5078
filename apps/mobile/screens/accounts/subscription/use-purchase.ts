import type { Organization } from "@acrewatt/domain/accounts/organization"
import { UserFacingError } from "@acrewatt/domain/user-facing-error"
import { noop } from "es-toolkit"
import { useEffect, useEffectEvent, useState } from "react"
import { useOrganization } from "@/hooks/use-access"
import { useAction } from "@/hooks/use-action"
import { useServices } from "@/hooks/use-services"
import { useWorkspace } from "@/hooks/use-workspace"
import { playSuccessHaptic } from "@/lib/haptics"
import { showToast } from "@/lib/toast"
import type { Tone } from "@/lib/tones"
import type { Billing, Entitlement } from "@/services/billing"

interface PurchaseNotice {
  tone: Tone
  message: string
}

const NOTICES = {
  cancelled: { tone: "neutral", message: "Purchase cancelled. You have not been charged." },
  refused: { tone: "danger", message: "The payment was declined. You have not been charged." },
  nothingToRestore: { tone: "neutral", message: "No earlier purchase was found." },
  ended: { tone: "warning", message: "That subscription has ended. Choose a plan to renew." },
} satisfies Record<string, PurchaseNotice>

const UNCONFIRMED_MESSAGE =
  "Your payment went through, but Acrewatt could not confirm it yet. Check your connection and choose Restore purchase."

interface Purchase {
  buyPlan: (planId: string) => void
  restorePurchase: () => void
  isBuying: boolean
  isRestoring: boolean
  /** True when the vendor has charged the user and the server has not accepted the receipt. */
  isAwaitingConfirmation: boolean
  notice: PurchaseNotice | undefined
}

export function usePurchase(billing: Billing): Purchase {
  const { functions } = useServices()
  const { connection } = useWorkspace()
  const planExpiresAt = useOrganization()?.planExpiresAt ?? 0
  const [notice, setNotice] = useState<PurchaseNotice>()
  const [isAwaitingConfirmation, setIsAwaitingConfirmation] = useState(false)
  const showFailure = (message: string): void => setNotice({ tone: "danger", message })

  async function applyEntitlement({ receipt }: Entitlement): Promise<void> {
    const { planStatus } = await functions.call<Pick<Organization, "planStatus">>("applyPurchase", {
      receipt,
    })
    setIsAwaitingConfirmation(false)
    // Pulls the new plan at once, even if the listener is waiting to retry.
    await connection.refreshConnection()
    if (planStatus !== "active") return setNotice(NOTICES.ended)
    playSuccessHaptic()
    showToast("Your subscription is active")
  }

  const purchaseAction = useAction(async (planId: string) => {
    setNotice(undefined)
    const result = await billing.purchase(planId)
    if (result.outcome !== "purchased") return setNotice(NOTICES[result.outcome])
    await applyEntitlement(result.entitlement).catch((cause) => {
      setIsAwaitingConfirmation(true)
      throw new UserFacingError(UNCONFIRMED_MESSAGE, { cause })
    })
  }, showFailure)

  const restoreAction = useAction(async () => {
    setNotice(undefined)
    const entitlement = await billing.restore()
    if (entitlement) await applyEntitlement(entitlement)
    else setNotice(NOTICES.nothingToRestore)
  }, showFailure)

  /** Completes a purchase or renewal that the vendor has and the server has not. */
  const applyMissedPurchase = useEffectEvent(async (entitlement: Entitlement | null) => {
    if (entitlement?.status === "active" && entitlement.expiresAt > planExpiresAt) {
      await applyEntitlement(entitlement)
    }
  })

  useEffect(() => {
    // On failure the stored plan is unchanged, and "Restore purchase" reports the cause.
    billing
      .getEntitlement()
      .then((entitlement) => applyMissedPurchase(entitlement))
      .catch(noop)
  }, [billing])

  return {
    buyPlan: purchaseAction.run,
    restorePurchase: restoreAction.run,
    isBuying: purchaseAction.isPending,
    isRestoring: restoreAction.isPending,
    isAwaitingConfirmation,
    notice,
  }
}

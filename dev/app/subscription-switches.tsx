import type { ReactNode } from "react"
import { useStore } from "zustand"
import { FormField } from "@/components/ui/form-field"
import { ChoicePills, toPillOptions } from "@/components/ui/pills"
import { useAction } from "@/hooks/use-action"
import type { Entitlement } from "@/services/billing"
import type { DevServices } from "./add-fakes"
import { devSwitches } from "./dev-switches"

const STATUS_OPTIONS = toPillOptions({ active: "Active", grace: "Grace", expired: "Expired" })

const RESPONSE_OPTIONS = toPillOptions({
  purchased: "Paid",
  cancelled: "Cancelled",
  refused: "Refused",
  unreachable: "Unreachable",
})

interface SubscriptionSwitchesProps {
  services: DevServices
  onClose: () => void
}

export function SubscriptionSwitches({ services, onClose }: SubscriptionSwitchesProps): ReactNode {
  const { billing, functions } = services
  const { storeResponse } = useStore(devSwitches)

  function applyEntitlement({ receipt }: Entitlement): Promise<void> {
    return functions.call("applyPurchase", { receipt })
  }

  const setPlanStatus = useAction(async (status: Entitlement["status"]) => {
    onClose()
    // Only the subscription that set a plan can shorten it, so a new one first extends the plan.
    await applyEntitlement(await billing.startSubscription())
    await applyEntitlement(await billing.setStatus(status))
  })

  return (
    <>
      <FormField label="Set the plan (as the owner)">
        <ChoicePills
          label="Plan status"
          options={STATUS_OPTIONS}
          value={null}
          onChange={setPlanStatus.run}
        />
      </FormField>
      <FormField label="The next purchase is">
        <ChoicePills
          label="Store response"
          options={RESPONSE_OPTIONS}
          value={storeResponse}
          onChange={(response) => devSwitches.setState({ storeResponse: response })}
        />
      </FormField>
    </>
  )
}

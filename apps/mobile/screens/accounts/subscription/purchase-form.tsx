import { type ReactNode, useState } from "react"
import { View } from "react-native"
import { LegalLinks } from "@/components/accounts/legal-links"
import { ErrorBanner } from "@/components/error-banner"
import { Banner } from "@/components/ui/banner"
import { Button } from "@/components/ui/button"
import { BottomBar, ScreenScrollView } from "@/components/ui/screen"
import { Skeleton, SkeletonGroup } from "@/components/ui/skeleton"
import { Text } from "@/components/ui/text"
import { useAsyncValue } from "@/hooks/use-async-value"
import { useIsOffline } from "@/hooks/use-workspace"
import type { Billing, Plan } from "@/services/billing"
import { FeatureList } from "./feature-list"
import { PlanPicker } from "./plan-picker"
import { usePurchase } from "./use-purchase"

interface PurchaseFormProps {
  billing: Billing
  /** An active plan can be restored, but not bought a second time. */
  isActive: boolean
  summary: ReactNode
}

export function PurchaseForm({ billing, isActive, summary }: PurchaseFormProps): ReactNode {
  const plans = useAsyncValue(billing.getPlans, useIsOffline())
  const purchase = usePurchase(billing)
  const [chosenPlan, setChosenPlan] = useState<Plan>()
  const plan = chosenPlan ?? plans.value?.[0]
  const canSubscribe = !isActive && !purchase.isAwaitingConfirmation

  function renderPlans(): ReactNode {
    if (plans.value) {
      return <PlanPicker plans={plans.value} selectedPlan={plan} onSelect={setChosenPlan} />
    }
    if (plans.errorMessage) {
      const message = "The plans could not be loaded. Your subscription has not changed."
      return <ErrorBanner message={message} onRetry={plans.reload} />
    }
    return (
      <SkeletonGroup className="gap-3">
        <Skeleton className="h-19" />
        <Skeleton className="h-19" />
      </SkeletonGroup>
    )
  }

  return (
    <>
      <ScreenScrollView>
        {summary}
        {canSubscribe && renderPlans()}
        <FeatureList />
        <View>
          <Text variant="caption" className="text-center">
            Renews automatically. Cancel where you bought it.
          </Text>
          <LegalLinks />
        </View>
      </ScreenScrollView>
      <BottomBar className="flex-col gap-1">
        {purchase.notice && <Banner {...purchase.notice} className="mb-2" />}
        {canSubscribe && plan && (
          <Button
            label={`Subscribe for ${plan.price} a ${plan.period}`}
            onPress={() => purchase.buyPlan(plan.id)}
            isLoading={purchase.isBuying}
            isDisabled={purchase.isRestoring}
          />
        )}
        <Button
          label="Restore purchase"
          variant={canSubscribe ? "ghost" : "secondary"}
          size="small"
          onPress={purchase.restorePurchase}
          isLoading={purchase.isRestoring}
          isDisabled={purchase.isBuying}
        />
      </BottomBar>
    </>
  )
}

import type { Organization, PlanStatus } from "@acrewatt/domain/accounts/organization"
import { hasPermission } from "@acrewatt/domain/accounts/permissions"
import { GRACE_PERIOD_MS } from "@acrewatt/domain/accounts/plan"
import { ORG_SCOPE } from "@acrewatt/domain/sync/collections"
import { useIsFocused, useNavigation, useNavigationState, useRoute } from "@react-navigation/native"
import UserIcon from "lucide-react-native/icons/user"
import { type ReactNode, useEffect, useRef } from "react"
import { View } from "react-native"
import { LegalLinks } from "@/components/accounts/legal-links"
import { PlanStatusChip } from "@/components/accounts/plan-status-chip"
import { MissingItemScreen } from "@/components/load-states"
import { IconButton } from "@/components/ui/icon-button"
import { Screen, ScreenScrollView } from "@/components/ui/screen"
import { ScreenHeader } from "@/components/ui/screen-header"
import { ListSkeleton } from "@/components/ui/skeleton"
import { Text } from "@/components/ui/text"
import { useActor, useOrganization, usePlanStatus } from "@/hooks/use-access"
import { useServices } from "@/hooks/use-services"
import { formatDate } from "@/lib/format-date"
import { OwnerContactCard, SalesContactCard } from "./contact-cards"
import { FeatureList } from "./feature-list"
import { PurchaseForm } from "./purchase-form"

interface PlanText {
  title: string
  message: string
}

function describePlan({ name, planExpiresAt }: Organization, planStatus: PlanStatus): PlanText {
  if (planExpiresAt === null) {
    return {
      title: "One plan for the whole crew",
      message: `${name} needs a subscription before its first project.`,
    }
  }
  if (planStatus === "active") {
    return {
      title: "Your team has everything",
      message: `The subscription of ${name} runs until ${formatDate(planExpiresAt)}.`,
    }
  }
  const expiryMessage = `The subscription ended on ${formatDate(planExpiresAt)}.`
  if (planStatus === "grace") {
    return {
      title: "Renew to keep editing",
      message: `${expiryMessage} Acrewatt becomes read-only on ${formatDate(planExpiresAt + GRACE_PERIOD_MS)}.`,
    }
  }
  return {
    title: "Acrewatt is read-only",
    message: `${expiryMessage} You can still read and export everything, and unsent work is sent on renewal.`,
  }
}

/** Opens the project list once the server has activated the plan, whoever paid for it. */
function useReturnOnActivation(planStatus: PlanStatus | undefined): void {
  const navigation = useNavigation()
  const isFocused = useIsFocused()
  const wasInactive = useRef(false)

  useEffect(() => {
    if (planStatus === undefined) return
    if (planStatus !== "active") wasInactive.current = true
    else if (wasInactive.current && isFocused) navigation.reset({ routes: [{ name: "Projects" }] })
  }, [navigation, planStatus, isFocused])
}

export function PaywallScreen(): ReactNode {
  const navigation = useNavigation()
  const { key } = useRoute()
  const isFirstScreen = useNavigationState((state) => state.routes[0]?.key === key)
  const { billing } = useServices()
  const organization = useOrganization()
  const planStatus = usePlanStatus()
  const canBuy = hasPermission(useActor().role, "buyPlan")
  useReturnOnActivation(planStatus)

  if (!organization || !planStatus) {
    return <MissingItemScreen scopeId={ORG_SCOPE} noun="subscription" skeleton={<ListSkeleton />} />
  }

  const { title, message } = describePlan(organization, planStatus)
  const summary = (
    <View className="items-start gap-2">
      {planStatus !== "none" && <PlanStatusChip />}
      <Text role="heading" variant="title">
        {title}
      </Text>
      <Text className="text-muted-foreground">{message}</Text>
    </View>
  )
  const settingsButton = (
    <IconButton icon={UserIcon} label="Settings" onPress={() => navigation.navigate("Settings")} />
  )

  return (
    <Screen>
      {isFirstScreen ? (
        <ScreenHeader title="Subscription" leading={null} trailing={settingsButton} />
      ) : (
        <ScreenHeader title="Subscription" />
      )}
      {canBuy && billing ? (
        <PurchaseForm billing={billing} isActive={planStatus === "active"} summary={summary} />
      ) : (
        <ScreenScrollView>
          {summary}
          {canBuy ? <SalesContactCard organization={organization} /> : <OwnerContactCard />}
          <FeatureList />
          <LegalLinks />
        </ScreenScrollView>
      )}
    </Screen>
  )
}

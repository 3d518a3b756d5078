import { ORG_SCOPE } from "@acrewatt/domain/sync/collections"
import { useNavigation } from "@react-navigation/native"
import ChartPie from "lucide-react-native/icons/chart-pie"
import Plus from "lucide-react-native/icons/plus"
import type { ReactNode } from "react"
import { View } from "react-native"
import { WhenLoaded } from "@/components/load-states"
import { EmptyState } from "@/components/ui/empty-state"
import { Screen } from "@/components/ui/screen"
import { ScreenHeader } from "@/components/ui/screen-header"
import { Skeleton, SkeletonGroup } from "@/components/ui/skeleton"
import { useAccess } from "@/hooks/use-access"
import { useLoadStatus } from "@/hooks/use-documents"

function PortfolioSkeleton(): ReactNode {
  return (
    <SkeletonGroup className="gap-3 px-4 pt-2">
      <Skeleton className="h-35" />
      <View className="flex-row gap-3">
        <Skeleton className="h-21 flex-1" />
        <Skeleton className="h-21 flex-1" />
      </View>
      <Skeleton className="h-50" />
    </SkeletonGroup>
  )
}

/** The fallback of a portfolio screen while the projects load, and when there are none. */
export function EmptyPortfolio(): ReactNode {
  const navigation = useNavigation()
  const access = useAccess("editProjects")
  const isLoading = useLoadStatus(ORG_SCOPE) === "loading"
  const message = "Capacity, progress and open issues of all your projects add up here."
  const newProjectAction = {
    label: "New project",
    icon: Plus,
    onPress: () => navigation.navigate("ProjectEditor", {}),
  }

  return (
    <Screen>
      <ScreenHeader title="Portfolio" />
      {isLoading ? (
        <PortfolioSkeleton />
      ) : (
        <WhenLoaded scopeId={ORG_SCOPE}>
          <EmptyState
            icon={ChartPie}
            title="No projects yet"
            message={access.isAllowed ? message : `${message} ${access.reason}`}
            action={access.isAllowed ? newProjectAction : undefined}
          />
        </WhenLoaded>
      )}
    </Screen>
  )
}

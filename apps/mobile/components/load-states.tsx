import type { ScopeId } from "@acrewatt/domain/sync/collections"
import { useNavigation } from "@react-navigation/native"
import { upperFirst } from "es-toolkit"
import CloudOff from "lucide-react-native/icons/cloud-off"
import SearchX from "lucide-react-native/icons/search-x"
import type { ReactNode } from "react"
import { useStore } from "zustand"
import { EmptyState } from "@/components/ui/empty-state"
import { Screen } from "@/components/ui/screen"
import { ScreenHeader } from "@/components/ui/screen-header"
import { ListSkeleton } from "@/components/ui/skeleton"
import { useAction } from "@/hooks/use-action"
import { useLoadStatus } from "@/hooks/use-documents"
import { useWorkspace } from "@/hooks/use-workspace"

/**
 * Renders `children` once `scopeId` is loaded. It renders a skeleton while the scope loads, and a
 * retry button if the scope has never been downloaded and there is no connection.
 */
export function WhenLoaded({
  scopeId,
  children,
}: {
  scopeId: ScopeId
  children: ReactNode
}): ReactNode {
  const loadStatus = useLoadStatus(scopeId)
  const retry = useAction(useWorkspace().connection.refreshConnection)

  if (loadStatus === "ready") return children
  if (loadStatus === "loading") return <ListSkeleton />
  return (
    <EmptyState
      icon={CloudOff}
      title="Not on this phone yet"
      message="This will download when you have a connection. Anything that you add is kept."
      action={{
        label: "Try again",
        variant: "secondary",
        onPress: retry.run,
        isLoading: retry.isPending,
      }}
    />
  )
}

/** The fallback of a screen whose document is loading or deleted. `noun` is singular: "parcel". */
export function MissingItemScreen({
  scopeId,
  noun,
}: {
  scopeId: ScopeId
  noun: string
}): ReactNode {
  const navigation = useNavigation()
  // A link can name a document that the running pull has not brought yet.
  const pullStatus = useStore(useWorkspace().pull, (state) => state.statuses[scopeId] ?? "pulling")

  return (
    <Screen>
      <ScreenHeader title={upperFirst(noun)} />
      <WhenLoaded scopeId={scopeId}>
        {pullStatus === "pulling" ? (
          <ListSkeleton />
        ) : (
          <EmptyState
            icon={SearchX}
            title={`This ${noun} is no longer here`}
            message="It has been deleted. Any unsent work of yours is still on this phone."
            action={{ label: "Go back", variant: "secondary", onPress: () => navigation.goBack() }}
          />
        )}
      </WhenLoaded>
    </Screen>
  )
}

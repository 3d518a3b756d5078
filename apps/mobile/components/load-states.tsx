import type { ScopeId } from "@acrewatt/domain/sync/collections"
import { upperFirst } from "es-toolkit"
import CloudAlert from "lucide-react-native/icons/cloud-alert"
import CloudOff from "lucide-react-native/icons/cloud-off"
import SearchX from "lucide-react-native/icons/search-x"
import type { ReactNode } from "react"
import { useStore } from "zustand"
import { GoBackState } from "@/components/go-back-state"
import { Banner } from "@/components/ui/banner"
import { EmptyState } from "@/components/ui/empty-state"
import { Screen } from "@/components/ui/screen"
import { ScreenHeader } from "@/components/ui/screen-header"
import { DetailSkeleton, ListSkeleton } from "@/components/ui/skeleton"
import { useAction } from "@/hooks/use-action"
import { useLoadStatus } from "@/hooks/use-documents"
import { useIsOffline, useWorkspace } from "@/hooks/use-workspace"

const OFFLINE_CONTENT = {
  icon: CloudOff,
  title: "Not on this phone yet",
  message: "This will download when you have a connection. Your work is safe.",
}

const FAILURE_CONTENT = {
  icon: CloudAlert,
  title: "This did not download",
  message: "The server is not answering. Your work is safe on this phone.",
}

function DownloadProblem(): ReactNode {
  const isOffline = useIsOffline()
  const retry = useAction(useWorkspace().connection.refreshConnection)
  return (
    <EmptyState
      {...(isOffline ? OFFLINE_CONTENT : FAILURE_CONTENT)}
      action={{
        label: "Try again",
        variant: "secondary",
        onPress: retry.run,
        isLoading: retry.isPending,
      }}
    />
  )
}

/** Offers a retry while the first download of `scopeId` stalls, on a screen that works without it. */
export function DownloadBanner({
  scopeId,
  className,
}: {
  scopeId: ScopeId
  className?: string
}): ReactNode {
  const isOffline = useIsOffline()
  const retry = useAction(useWorkspace().connection.refreshConnection)
  if (useLoadStatus(scopeId) !== "unavailable") return null
  return (
    <Banner
      tone="warning"
      icon={isOffline ? CloudOff : CloudAlert}
      message={
        isOffline
          ? "Some of this is not on this phone yet."
          : "Some of this did not download. Your work is safe. Tap to try again."
      }
      onPress={isOffline ? undefined : retry.run}
      className={className}
    />
  )
}

interface LoadStateProps {
  scopeId: ScopeId
  /** Shown while the scope loads. */
  skeleton?: ReactNode
}

/** Renders `children` once `scopeId` is loaded, or a retry button if its first download stalls. */
export function WhenLoaded({
  scopeId,
  skeleton = <ListSkeleton />,
  children,
}: LoadStateProps & { children: ReactNode }): ReactNode {
  const loadStatus = useLoadStatus(scopeId)
  if (loadStatus === "ready") return children
  return loadStatus === "loading" ? skeleton : <DownloadProblem />
}

/** The fallback of a screen whose document is loading or deleted. `noun` is singular: "parcel". */
export function MissingItemScreen({
  scopeId,
  skeleton = <DetailSkeleton />,
  noun,
  title = upperFirst(noun),
}: LoadStateProps & { noun: string; title?: string }): ReactNode {
  // A link can name a document that the running pull has not brought yet.
  const pullStatus = useStore(useWorkspace().pull, (state) => state.statuses[scopeId] ?? "pulling")
  const cause =
    pullStatus === "live" ? "It has been deleted." : "It has been deleted, or has yet to download."

  return (
    <Screen>
      <ScreenHeader title={title} />
      <WhenLoaded scopeId={scopeId} skeleton={skeleton}>
        {pullStatus === "pulling" ? (
          skeleton
        ) : (
          <GoBackState
            icon={SearchX}
            title={`This ${noun} is no longer here`}
            message={`${cause} Any unsent work of yours is still on this phone.`}
          />
        )}
      </WhenLoaded>
    </Screen>
  )
}

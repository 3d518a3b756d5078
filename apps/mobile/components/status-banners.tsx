import { MEMBER_REMOVED_MESSAGE } from "@acrewatt/domain/accounts/access"
import { GRACE_PERIOD_MS } from "@acrewatt/domain/accounts/plan"
import { useNavigation } from "@react-navigation/native"
import Clock from "lucide-react-native/icons/clock"
import CloudAlert from "lucide-react-native/icons/cloud-alert"
import CloudOff from "lucide-react-native/icons/cloud-off"
import CloudUpload from "lucide-react-native/icons/cloud-upload"
import Lock from "lucide-react-native/icons/lock"
import { type ReactNode, useEffect, useState } from "react"
import { useStore } from "zustand"
import { Banner } from "@/components/ui/banner"
import { useOrganization, usePlanStatus } from "@/hooks/use-access"
import { useSyncQueue } from "@/hooks/use-sync-queue"
import { useIsOffline, useWorkspace } from "@/hooks/use-workspace"
import { formatDate } from "@/lib/format-date"
import { formatCount } from "@/lib/format-number"

/** Longer than a normal online save, so that a save does not shift the layout. */
const ONLINE_BANNER_DELAY_MS = 3000

interface StatusBannerProps {
  className?: string
}

export function ReadOnlyBanner({ className }: StatusBannerProps): ReactNode {
  const navigation = useNavigation()
  const isRemoved = useStore(useWorkspace().connection, (state) => state.isRemoved)
  const planStatus = usePlanStatus()
  const planExpiresAt = useOrganization()?.planExpiresAt ?? 0
  const props = {
    className,
    onPress: () => navigation.navigate(isRemoved ? "Settings" : "Paywall"),
  }

  if (isRemoved)
    return <Banner tone="danger" icon={Lock} message={MEMBER_REMOVED_MESSAGE} {...props} />
  if (planStatus === "expired") {
    return (
      <Banner
        tone="danger"
        icon={Lock}
        message="Read-only: the subscription has ended"
        {...props}
      />
    )
  }
  if (planStatus !== "grace") return null
  const message = `The subscription has ended. Editing stops on ${formatDate(planExpiresAt + GRACE_PERIOD_MS)}.`
  return <Banner tone="warning" icon={Clock} message={message} {...props} />
}

/** Returns true once `isWaiting` has held for longer than an ordinary online save takes. */
function useIsSyncDelayed(isWaiting: boolean): boolean {
  const [hasDelayElapsed, setHasDelayElapsed] = useState(false)

  useEffect(() => {
    if (!isWaiting) return
    const timer = setTimeout(() => setHasDelayElapsed(true), ONLINE_BANNER_DELAY_MS)
    return () => {
      clearTimeout(timer)
      setHasDelayElapsed(false)
    }
  }, [isWaiting])

  return hasDelayElapsed
}

function SyncBanner({ className }: StatusBannerProps): ReactNode {
  const navigation = useNavigation()
  const isOffline = useIsOffline()
  const { items, notices, orphanedDrafts, unreadablePaths } = useSyncQueue()
  const isSyncDelayed = useIsSyncDelayed(items.length > 0)
  const refusedItems = items.filter((item) => item.state.status === "refused")
  const problemCount =
    refusedItems.length +
    notices.length +
    orphanedDrafts.length +
    Math.min(unreadablePaths.length, 1)
  const props = { className, onPress: () => navigation.navigate("SyncQueue") }

  if (problemCount > 0) {
    const message = `${formatCount(problemCount, "item needs", "items need")} your attention`
    return <Banner tone="danger" icon={CloudAlert} message={message} {...props} />
  }
  if (items.length > 0 && (isOffline || isSyncDelayed)) {
    const message = `${formatCount(items.length, "item")} waiting to sync`
    return (
      <Banner
        tone="warning"
        icon={isOffline ? CloudOff : CloudUpload}
        message={message}
        {...props}
      />
    )
  }
  if (!isOffline) return null
  return <Banner icon={CloudOff} message="Offline. Work is saved on this phone." {...props} />
}

/** The read-only and sync banners of a main screen. `className` applies to each banner. */
export function StatusBanners({ className }: StatusBannerProps): ReactNode {
  return (
    <>
      <ReadOnlyBanner className={className} />
      <SyncBanner className={className} />
    </>
  )
}

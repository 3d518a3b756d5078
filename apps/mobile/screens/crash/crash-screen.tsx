import AppWindow from "lucide-react-native/icons/app-window"
import TriangleAlert from "lucide-react-native/icons/triangle-alert"
import type { ComponentProps, ReactNode } from "react"
import type { FallbackProps } from "react-error-boundary"
import { EmptyState } from "@/components/ui/empty-state"
import { Screen } from "@/components/ui/screen"
import { ConfigError } from "@/lib/app-config"
import { StorageLockedError } from "@/services/file-system"

function describeCrash({
  error,
  resetErrorBoundary,
}: FallbackProps): ComponentProps<typeof EmptyState> {
  if (error instanceof ConfigError) {
    return { icon: TriangleAlert, title: "This build is not configured", message: error.message }
  }
  if (error instanceof StorageLockedError) {
    return {
      icon: AppWindow,
      title: "Acrewatt is open in another tab",
      message:
        "It runs in one tab at a time to keep your work safe. Close the other tab to carry on here.",
      action: { label: "Try again", onPress: resetErrorBoundary },
    }
  }
  return {
    icon: TriangleAlert,
    title: "Something went wrong",
    message: "Your drafts and unsent work are safe on this phone.",
    action: { label: "Restart Acrewatt", onPress: resetErrorBoundary },
  }
}

export function CrashScreen(props: FallbackProps): ReactNode {
  return (
    <Screen>
      <EmptyState {...describeCrash(props)} />
    </Screen>
  )
}

import TriangleAlert from "lucide-react-native/icons/triangle-alert"
import type { ReactNode } from "react"
import type { FallbackProps } from "react-error-boundary"
import { EmptyState } from "@/components/ui/empty-state"
import { Screen } from "@/components/ui/screen"
import { ConfigError } from "@/lib/app-config"

export function CrashScreen({ error, resetErrorBoundary }: FallbackProps): ReactNode {
  return (
    <Screen>
      {error instanceof ConfigError ? (
        <EmptyState
          icon={TriangleAlert}
          title="This build is not configured"
          message={error.message}
        />
      ) : (
        <EmptyState
          icon={TriangleAlert}
          title="Something went wrong"
          message="Your drafts and unsent work are safe on this phone."
          action={{ label: "Restart Acrewatt", onPress: resetErrorBoundary }}
        />
      )}
    </Screen>
  )
}

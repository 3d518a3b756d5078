import CircleAlert from "lucide-react-native/icons/circle-alert"
import CloudOff from "lucide-react-native/icons/cloud-off"
import type { ReactNode } from "react"
import { View } from "react-native"
import { Banner } from "@/components/ui/banner"
import { Button } from "@/components/ui/button"
import { useIsOffline } from "@/hooks/use-workspace"

interface ErrorBannerProps {
  message: string | undefined
  onRetry?: () => void
}

export function ErrorBanner({ message, onRetry }: ErrorBannerProps): ReactNode {
  if (!message) return null
  return (
    <View className="gap-3">
      <Banner tone="danger" icon={CircleAlert} message={message} />
      {onRetry && <Button label="Try again" variant="secondary" onPress={onRetry} />}
    </View>
  )
}

/** For screens whose changes are not queued. */
export function ConnectionNeededBanner(): ReactNode {
  if (!useIsOffline()) return null
  return <Banner icon={CloudOff} message="You are offline. Changes here need a connection." />
}

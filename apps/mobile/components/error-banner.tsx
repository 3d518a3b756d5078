import CircleAlert from "lucide-react-native/icons/circle-alert"
import type { ReactNode } from "react"
import { View } from "react-native"
import { Banner } from "@/components/ui/banner"
import { Button } from "@/components/ui/button"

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

import CloudOff from "lucide-react-native/icons/cloud-off"
import type { ReactNode } from "react"
import { ActivityIndicator, View } from "react-native"
import { EmptyState } from "@/components/ui/empty-state"
import { Text } from "@/components/ui/text"

/** Covers its parent. */
export function ViewerLoading({ label }: { label: string }): ReactNode {
  return (
    <View
      accessible
      role="progressbar"
      aria-label={label}
      className="absolute inset-0 items-center justify-center gap-3 bg-muted"
    >
      <ActivityIndicator aria-hidden colorClassName="accent-foreground" />
      <Text variant="secondary">{label}</Text>
    </View>
  )
}

export function ViewerError({
  message,
  onRetry,
}: {
  message: string
  onRetry: () => void
}): ReactNode {
  return (
    <EmptyState
      icon={CloudOff}
      title="This cannot be shown"
      message={message}
      action={{ label: "Try again", variant: "secondary", onPress: onRetry }}
    />
  )
}

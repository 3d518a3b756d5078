import type { LucideIcon } from "lucide-react-native"
import Camera from "lucide-react-native/icons/camera"
import type { ReactNode } from "react"
import { ActivityIndicator, Pressable } from "react-native"
import { Icon } from "@/components/ui/icon"
import { Text } from "@/components/ui/text"
import { cn } from "@/lib/cn"

interface AddMediaTileProps {
  accessibilityLabel: string
  onPress: () => void
  label?: string
  icon?: LucideIcon
  isLoading?: boolean
  hasError?: boolean
  className?: string
}

/** A dashed button, by default the size of a `MediaThumbnail`. */
export function AddMediaTile({
  accessibilityLabel,
  onPress,
  label = "Add",
  icon = Camera,
  isLoading = false,
  hasError = false,
  className,
}: AddMediaTileProps): ReactNode {
  const contentClassName = hasError ? "text-danger-text" : "text-muted-foreground"
  return (
    <Pressable
      role="button"
      aria-label={accessibilityLabel}
      aria-busy={isLoading}
      disabled={isLoading}
      onPress={() => onPress()}
      className={cn(
        "min-h-21 min-w-21 items-center justify-center gap-1 self-start rounded-xl border border-dashed p-2 active:bg-muted",
        hasError ? "border-danger-text bg-danger-soft" : "border-muted-foreground",
        className,
      )}
    >
      {isLoading ? (
        <ActivityIndicator aria-hidden colorClassName="accent-foreground" />
      ) : (
        <Icon as={icon} size={22} className={contentClassName} />
      )}
      <Text className={cn("text-sm", contentClassName)}>{label}</Text>
    </Pressable>
  )
}

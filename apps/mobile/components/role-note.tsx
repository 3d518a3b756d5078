import type { Access } from "@acrewatt/domain/accounts/access"
import Lock from "lucide-react-native/icons/lock"
import type { ReactNode } from "react"
import { View } from "react-native"
import { Icon } from "@/components/ui/icon"
import { Text } from "@/components/ui/text"
import { useBottomInset } from "@/components/ui/use-bottom-inset"

/** The note does not scroll, so it must leave room for the content. */
const MAX_FONT_SCALE = 1.5

interface RoleNoteProps {
  access: Access
  /** Completes the sentence "You cannot …". */
  actionText: string
}

/**
 * Replaces a `FloatingButton` that the member's role hides. `StatusBanners` explains the other
 * causes. Render it as the last child of `Screen`.
 */
export function RoleNote({ access, actionText }: RoleNoteProps): ReactNode {
  const paddingBottom = useBottomInset() + 12
  if (access.isAllowed || access.cause !== "role") return null
  return (
    <View
      className="flex-row items-center gap-2 border-t border-border px-4 pt-3"
      style={{ paddingBottom }}
    >
      <Icon as={Lock} size={14} className="text-muted-foreground" />
      <Text variant="caption" maxFontSizeMultiplier={MAX_FONT_SCALE} className="flex-1">
        {`You cannot ${actionText}. ${access.reason}`}
      </Text>
    </View>
  )
}

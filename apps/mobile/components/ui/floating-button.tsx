import Plus from "lucide-react-native/icons/plus"
import type { ReactNode } from "react"
import { View } from "react-native"
import { Button, type ButtonProps } from "./button"
import { useBottomInset } from "./use-bottom-inset"

/** The primary action of a list screen. Render it as the last child of `Screen`. */
export function FloatingButton({ icon = Plus, ...props }: ButtonProps): ReactNode {
  return (
    <View className="absolute right-4" style={{ bottom: useBottomInset() + 16 }}>
      <Button icon={icon} className="min-h-14 rounded-full px-6 shadow-lg" {...props} />
    </View>
  )
}

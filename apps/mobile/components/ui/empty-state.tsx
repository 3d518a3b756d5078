import type { LucideIcon } from "lucide-react-native"
import type { ReactNode } from "react"
import { ScrollView, View } from "react-native"
import { Button, type ButtonProps } from "./button"
import { Icon } from "./icon"
import { Text } from "./text"

interface EmptyStateProps {
  icon: LucideIcon
  title: string
  message: string
  action?: ButtonProps
}

/** Fills the rest of a screen that is empty or has failed, and says what to do next. */
export function EmptyState({ icon, title, message, action }: EmptyStateProps): ReactNode {
  return (
    <ScrollView
      keyboardShouldPersistTaps="handled"
      contentContainerClassName="grow items-center justify-center gap-2 px-8 pt-8 pb-20"
    >
      <View className="mb-2 size-16 items-center justify-center rounded-full bg-muted">
        <Icon as={icon} size={28} />
      </View>
      <Text role="heading" variant="heading" className="text-center">
        {title}
      </Text>
      <Text className="max-w-80 text-center text-muted-foreground">{message}</Text>
      {action && <Button className="mt-4 px-6" {...action} />}
    </ScrollView>
  )
}

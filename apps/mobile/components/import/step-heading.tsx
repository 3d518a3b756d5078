import type { ReactNode } from "react"
import { View } from "react-native"
import { Text } from "@/components/ui/text"

export interface StepHeadingProps {
  title: string
  message: string
}

export function StepHeading({ title, message }: StepHeadingProps): ReactNode {
  return (
    <View className="gap-1 pt-2">
      <Text role="heading" variant="title">
        {title}
      </Text>
      <Text className="text-muted-foreground">{message}</Text>
    </View>
  )
}

import { useNavigation } from "@react-navigation/native"
import type { ComponentProps, ReactNode } from "react"
import { EmptyState } from "@/components/ui/empty-state"

/** An empty state whose action returns to the previous screen. */
export function GoBackState(props: Omit<ComponentProps<typeof EmptyState>, "action">): ReactNode {
  const navigation = useNavigation()
  return (
    <EmptyState
      {...props}
      action={{ label: "Go back", variant: "secondary", onPress: () => navigation.goBack() }}
    />
  )
}

import { useNavigation } from "@react-navigation/native"
import Lock from "lucide-react-native/icons/lock"
import type { ReactNode } from "react"
import { EmptyState } from "@/components/ui/empty-state"
import { Screen } from "@/components/ui/screen"
import { ScreenHeader } from "@/components/ui/screen-header"

/** The fallback of an editor for which the user lacks access. */
export function NoAccessScreen({ title, reason }: { title: string; reason: string }): ReactNode {
  const navigation = useNavigation()
  return (
    <Screen>
      <ScreenHeader title={title} />
      <EmptyState
        icon={Lock}
        title="You cannot change this"
        message={reason}
        action={{ label: "Go back", variant: "secondary", onPress: () => navigation.goBack() }}
      />
    </Screen>
  )
}

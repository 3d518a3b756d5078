import { useNavigation } from "@react-navigation/native"
import Lock from "lucide-react-native/icons/lock"
import type { ReactNode } from "react"
import { EmptyState } from "@/components/ui/empty-state"
import { Screen } from "@/components/ui/screen"
import { CloseButton, ScreenHeader } from "@/components/ui/screen-header"

export function ImportUnavailableScreen({
  title,
  reason,
}: {
  title: string
  reason: string
}): ReactNode {
  const navigation = useNavigation()
  return (
    <Screen>
      <ScreenHeader title={title} leading={<CloseButton />} />
      <EmptyState
        icon={Lock}
        title="Import is not available"
        message={reason}
        action={{ label: "Go back", variant: "secondary", onPress: () => navigation.goBack() }}
      />
    </Screen>
  )
}

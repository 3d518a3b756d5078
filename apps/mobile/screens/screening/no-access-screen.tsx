import Lock from "lucide-react-native/icons/lock"
import type { ReactNode } from "react"
import { EmptyState } from "@/components/ui/empty-state"
import { Screen } from "@/components/ui/screen"
import { ScreenHeader } from "@/components/ui/screen-header"

export function NoAccessScreen({ title, reason }: { title: string; reason: string }): ReactNode {
  return (
    <Screen>
      <ScreenHeader title={title} />
      <EmptyState icon={Lock} title="You cannot make this change" message={reason} />
    </Screen>
  )
}

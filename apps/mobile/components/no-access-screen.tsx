import Lock from "lucide-react-native/icons/lock"
import type { ReactNode } from "react"
import { GoBackState } from "@/components/go-back-state"
import { Screen } from "@/components/ui/screen"
import { ScreenHeader } from "@/components/ui/screen-header"

/** The fallback of an editor for which the user lacks access. */
export function NoAccessScreen({ title, reason }: { title: string; reason: string }): ReactNode {
  return (
    <Screen>
      <ScreenHeader title={title} />
      <GoBackState icon={Lock} title="You cannot change this" message={reason} />
    </Screen>
  )
}

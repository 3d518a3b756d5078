import type { PhaseChecklistItem } from "@acrewatt/domain/lifecycle/checklist-item"
import { setChecklistItemDone } from "@acrewatt/domain/lifecycle/checklist-transitions"
import CheckCheck from "lucide-react-native/icons/check-check"
import type { ReactNode } from "react"
import { Button } from "@/components/ui/button"
import { useAccess } from "@/hooks/use-access"
import { useAction } from "@/hooks/use-action"
import { useWorkspace } from "@/hooks/use-workspace"
import { requestConfirmation } from "@/lib/confirmation"
import { formatCount } from "@/lib/format-number"

interface MarkAllDoneButtonProps {
  projectId: string
  openItems: PhaseChecklistItem[]
}

export function MarkAllDoneButton({ projectId, openItems }: MarkAllDoneButtonProps): ReactNode {
  const { writer } = useWorkspace()
  const access = useAccess("manageChecklists")

  const markAllDone = useAction(async () => {
    const isConfirmed = await requestConfirmation({
      title: `Mark ${formatCount(openItems.length, "item")} as done?`,
      message: "Each is recorded in the activity with your name and today’s date.",
      confirmLabel: "Mark as done",
    })
    if (!isConfirmed) return
    const inputs = openItems.map(({ id }) => ({ itemId: id, done: true }))
    await writer.saveTransitions(setChecklistItemDone, projectId, inputs)
  })

  if (!access.isAllowed || openItems.length < 2) return null
  return (
    <Button
      label="Mark all done"
      icon={CheckCheck}
      variant="ghost"
      size="small"
      onPress={() => markAllDone.run()}
    />
  )
}

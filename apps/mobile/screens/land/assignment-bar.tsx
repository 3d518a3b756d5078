import { type ReactNode, useState } from "react"
import { AssigneeSheet } from "@/components/land/assignee-sheet"
import { Button } from "@/components/ui/button"
import { BottomBar } from "@/components/ui/screen"
import { useAction } from "@/hooks/use-action"
import { formatCount } from "@/lib/format-number"
import { showToast } from "@/lib/toast"
import { useSaveAssignment } from "./use-parcel-actions"
import type { ParcelSelection } from "./use-parcel-selection"

interface AssignmentBarProps {
  projectId: string
  selection: ParcelSelection
  /** The parcels that pass the list's filters. */
  visibleIds: string[]
}

export function AssignmentBar({ projectId, selection, visibleIds }: AssignmentBarProps): ReactNode {
  const saveAssignment = useSaveAssignment(projectId)
  const [isSheetOpen, setIsSheetOpen] = useState(false)
  const selectedIds = [...(selection.ids ?? [])]
  const areAllSelected = visibleIds.length > 0 && visibleIds.every((id) => selection.ids?.has(id))
  const subject = formatCount(selectedIds.length, "parcel")

  const assign = useAction(async (assigneeId: string | null) => {
    await saveAssignment(selectedIds, assigneeId)
    showToast(`${subject} ${assigneeId ? "assigned" : "unassigned"}`)
    selection.stopSelecting()
  })

  return (
    <BottomBar>
      <Button
        label={areAllSelected ? "Select none" : "Select all"}
        variant="secondary"
        onPress={() => selection.setSelected(visibleIds, !areAllSelected)}
        className="flex-1"
      />
      <Button
        label="Assign"
        isDisabled={selectedIds.length === 0}
        isLoading={assign.isPending}
        onPress={() => setIsSheetOpen(true)}
        className="flex-1"
      />
      <AssigneeSheet
        title={`Assign ${subject}`}
        action="updateLeases"
        isOpen={isSheetOpen}
        onClose={() => setIsSheetOpen(false)}
        onSelect={assign.run}
      />
    </BottomBar>
  )
}

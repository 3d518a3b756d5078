import type { CalendarDate } from "@acrewatt/domain/calendar-date"
import { LEASE_STATUS_LABELS, type LeaseStatus, type Parcel } from "@acrewatt/domain/land/parcel"
import { type ReactNode, useState } from "react"
import { Button } from "@/components/ui/button"
import { BottomBar } from "@/components/ui/screen"
import { AssigneeSheet } from "@/components/work/assignee-sheet"
import { DateSheet } from "@/components/work/date-sheet"
import { useAccess } from "@/hooks/use-access"
import { useAction } from "@/hooks/use-action"
import { formatCount } from "@/lib/format-number"
import { showToast } from "@/lib/toast"
import { confirmLeaseChanges } from "./lease-confirmation"
import { LeaseStatusSheet } from "./lease-status-sheet"
import { useSaveAssignment, useSaveLeases } from "./use-parcel-actions"

interface ParcelSelectionBarProps {
  projectId: string
  parcels: Parcel[]
  today: CalendarDate
  onSaved: () => void
}

export function ParcelSelectionBar({
  projectId,
  parcels,
  today,
  onSaved,
}: ParcelSelectionBarProps): ReactNode {
  const canAssign = useAccess("assignParcels").isAllowed
  const saveAssignment = useSaveAssignment(projectId)
  const saveLeases = useSaveLeases(projectId)
  const [openSheet, setOpenSheet] = useState<"assignee" | "followUp" | "status" | null>(null)
  const closeSheet = (): void => setOpenSheet(null)
  const subject = formatCount(parcels.length, "parcel")

  function reportSaved(message: string): void {
    showToast(message)
    onSaved()
  }

  const assign = useAction(async (assigneeId: string | null) => {
    await saveAssignment(
      parcels.map(({ id }) => id),
      assigneeId,
    )
    reportSaved(`${subject} ${assigneeId ? "assigned" : "unassigned"}`)
  })
  const saveFollowUp = useAction(async (followUpDate: CalendarDate | null) => {
    if (!(await confirmLeaseChanges(parcels, { followUpDate }))) return
    await saveLeases(parcels, { followUpDate })
    reportSaved(`Follow-up ${followUpDate ? "set" : "removed"} for ${subject}`)
  })
  const saveStatus = useAction(async (leaseStatus: LeaseStatus) => {
    if (!(await confirmLeaseChanges(parcels, { leaseStatus }))) return
    await saveLeases(parcels, { leaseStatus })
    reportSaved(`${subject} marked as ${LEASE_STATUS_LABELS[leaseStatus].toLowerCase()}`)
  })

  const isSaving = assign.isPending || saveFollowUp.isPending || saveStatus.isPending
  const buttonProps = {
    isDisabled: parcels.length === 0 || isSaving,
    className: "shrink grow px-2",
  }
  return (
    <BottomBar className="gap-2">
      {canAssign && (
        <Button
          label="Assign"
          variant="secondary"
          isLoading={assign.isPending}
          onPress={() => setOpenSheet("assignee")}
          {...buttonProps}
        />
      )}
      <Button
        label="Follow up"
        variant="secondary"
        isLoading={saveFollowUp.isPending}
        onPress={() => setOpenSheet("followUp")}
        {...buttonProps}
      />
      <Button
        label="Set status"
        isLoading={saveStatus.isPending}
        onPress={() => setOpenSheet("status")}
        {...buttonProps}
      />

      <AssigneeSheet
        title={`Assign ${subject}`}
        action="updateLeases"
        isOpen={openSheet === "assignee"}
        onClose={closeSheet}
        onSelect={assign.run}
      />
      <DateSheet
        title={`Follow-up date of ${subject}`}
        isOpen={openSheet === "followUp"}
        onClose={closeSheet}
        today={today}
        onSave={saveFollowUp.run}
      />
      <LeaseStatusSheet
        title={`Lease status of ${subject}`}
        isOpen={openSheet === "status"}
        onClose={closeSheet}
        onSelect={saveStatus.run}
      />
    </BottomBar>
  )
}

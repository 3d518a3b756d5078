import type { CalendarDate } from "@acrewatt/domain/calendar-date"
import { LEASE_STATUS_LABELS, type LeaseStatus, type Parcel } from "@acrewatt/domain/land/parcel"
import { type ReactNode, useState } from "react"
import { View } from "react-native"
import { Panel } from "@/components/ui/section"
import { Text } from "@/components/ui/text"
import { AssigneeSheet } from "@/components/work/assignee-sheet"
import { DateSheet } from "@/components/work/date-sheet"
import { PropertyRow } from "@/components/work/property-row"
import { useAssigneeName } from "@/components/work/use-assignee-name"
import { useAccess } from "@/hooks/use-access"
import { useAction } from "@/hooks/use-action"
import { formatDate } from "@/lib/format-date"
import { formatCount } from "@/lib/format-number"
import { showToast } from "@/lib/toast"
import { confirmLeaseChanges } from "./lease-confirmation"
import { LeaseStatusSheet } from "./lease-status-sheet"
import { SameOwnerOption, useSameOwnerParcels } from "./same-owner-option"
import { useLeaseAccess, useSaveAssignment, useSaveLeases } from "./use-parcel-actions"

export function LeasePanel({ parcel, today }: { parcel: Parcel; today: CalendarDate }): ReactNode {
  const access = useLeaseAccess(parcel)
  const canAssign = useAccess("assignParcels").isAllowed
  const assigneeName = useAssigneeName(parcel.assigneeId)
  const saveAssignment = useSaveAssignment(parcel.projectId)
  const assign = useAction((assigneeId: string | null) => saveAssignment([parcel.id], assigneeId))
  const saveLeases = useSaveLeases(parcel.projectId)
  const sameOwnerParcels = useSameOwnerParcels(parcel)
  const [includesSameOwner, setIncludesSameOwner] = useState(false)
  const [openSheet, setOpenSheet] = useState<"status" | "followUp" | "assignee" | null>(null)

  function closeSheet(): void {
    setOpenSheet(null)
    setIncludesSameOwner(false)
  }

  const saveFollowUp = useAction((followUpDate: CalendarDate | null) =>
    saveLeases([parcel], { followUpDate }),
  )
  const saveStatus = useAction(async (leaseStatus: LeaseStatus) => {
    if (!includesSameOwner) return saveLeases([parcel], { leaseStatus })
    const parcels = [parcel, ...sameOwnerParcels]
    if (!(await confirmLeaseChanges(parcels, { leaseStatus }))) return
    await saveLeases(parcels, { leaseStatus })
    showToast(`Status set for ${formatCount(parcels.length, "parcel")}`)
  })

  return (
    <View className="gap-2">
      <Panel>
        <PropertyRow
          label="Lease status"
          value={LEASE_STATUS_LABELS[parcel.leaseStatus]}
          isEnabled={access.isAllowed}
          onPress={() => setOpenSheet("status")}
        />
        <PropertyRow
          label="Follow-up date"
          value={parcel.followUpDate ? formatDate(parcel.followUpDate) : "None"}
          isEnabled={access.isAllowed}
          onPress={() => setOpenSheet("followUp")}
        />
        <PropertyRow
          label="Assigned to"
          value={assigneeName}
          isEnabled={canAssign}
          onPress={() => setOpenSheet("assignee")}
        />
      </Panel>
      {!access.isAllowed && access.cause !== "plan" && (
        <Text variant="secondary">{`You cannot change this lease. ${access.reason}`}</Text>
      )}

      <LeaseStatusSheet
        title="Lease status"
        isOpen={openSheet === "status"}
        onClose={closeSheet}
        value={includesSameOwner ? undefined : parcel.leaseStatus}
        onSelect={saveStatus.run}
      >
        <SameOwnerOption
          parcels={sameOwnerParcels}
          fieldName="status"
          isChecked={includesSameOwner}
          onChange={setIncludesSameOwner}
          className="mx-4 mb-2"
        />
      </LeaseStatusSheet>
      <DateSheet
        title="Follow-up date"
        isOpen={openSheet === "followUp"}
        onClose={closeSheet}
        value={parcel.followUpDate}
        today={today}
        onSave={saveFollowUp.run}
      />
      <AssigneeSheet
        title="Assign parcel"
        isOpen={openSheet === "assignee"}
        onClose={closeSheet}
        action="updateLeases"
        assigneeId={parcel.assigneeId}
        onSelect={assign.run}
      />
    </View>
  )
}

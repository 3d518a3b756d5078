import type { CalendarDate } from "@acrewatt/domain/calendar-date"
import {
  LEASE_STATUS_LABELS,
  LEASE_STATUSES,
  type LeaseStatus,
  type Parcel,
} from "@acrewatt/domain/land/parcel"
import { type ReactNode, useState } from "react"
import { View } from "react-native"
import { AssigneeSheet } from "@/components/land/assignee-sheet"
import { DateSheet } from "@/components/land/date-sheet"
import { PropertyRow } from "@/components/land/property-row"
import { useAssigneeName } from "@/components/land/use-assignee-name"
import { Panel } from "@/components/ui/section"
import { Sheet } from "@/components/ui/sheet"
import { Text } from "@/components/ui/text"
import { CheckRow } from "@/components/ui/toggle-rows"
import { useAccess } from "@/hooks/use-access"
import { useAction } from "@/hooks/use-action"
import { formatDate } from "@/lib/format-date"
import { useLeaseAccess, useSaveAssignment, useSaveLease } from "./use-parcel-actions"

export function LeasePanel({ parcel, today }: { parcel: Parcel; today: CalendarDate }): ReactNode {
  const access = useLeaseAccess(parcel)
  const canAssign = useAccess("assignParcels").isAllowed
  const assigneeName = useAssigneeName(parcel.assigneeId)
  const saveAssignment = useSaveAssignment(parcel.projectId)
  const assign = useAction((assigneeId: string | null) => saveAssignment([parcel.id], assigneeId))
  const saveLease = useAction(useSaveLease(parcel))
  const [openSheet, setOpenSheet] = useState<"status" | "followUp" | "assignee" | null>(null)
  const closeSheet = (): void => setOpenSheet(null)

  function selectStatus(leaseStatus: LeaseStatus): void {
    closeSheet()
    if (leaseStatus !== parcel.leaseStatus) saveLease.run({ leaseStatus })
  }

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
      {!access.isAllowed && (
        <Text variant="secondary">{`You cannot change this lease. ${access.reason}`}</Text>
      )}

      <Sheet
        title="Lease status"
        isOpen={openSheet === "status"}
        onClose={closeSheet}
        className="gap-0 px-0"
      >
        {LEASE_STATUSES.map((status) => (
          <CheckRow
            key={status}
            role="radio"
            title={LEASE_STATUS_LABELS[status]}
            isChecked={status === parcel.leaseStatus}
            onChange={() => selectStatus(status)}
          />
        ))}
      </Sheet>
      <DateSheet
        title="Follow-up date"
        isOpen={openSheet === "followUp"}
        onClose={closeSheet}
        value={parcel.followUpDate}
        today={today}
        onSave={(followUpDate) => saveLease.run({ followUpDate })}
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

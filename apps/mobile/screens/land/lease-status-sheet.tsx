import { LEASE_STATUS_LABELS, LEASE_STATUSES, type LeaseStatus } from "@acrewatt/domain/land/parcel"
import type { ReactNode } from "react"
import { Sheet, type SheetProps } from "@/components/ui/sheet"
import { CheckRow } from "@/components/ui/toggle-rows"

interface LeaseStatusSheetProps extends Pick<SheetProps, "title" | "isOpen" | "onClose"> {
  /** Undefined where there is no single current status. */
  value?: LeaseStatus
  onSelect: (status: LeaseStatus) => void
  /** Shown above the statuses. */
  children?: ReactNode
}

export function LeaseStatusSheet({
  value,
  onSelect,
  children,
  ...sheetProps
}: LeaseStatusSheetProps): ReactNode {
  function selectStatus(status: LeaseStatus): void {
    sheetProps.onClose()
    onSelect(status)
  }

  return (
    <Sheet {...sheetProps} className="gap-0 px-0">
      {children}
      {LEASE_STATUSES.map((status) => (
        <CheckRow
          key={status}
          role="radio"
          title={LEASE_STATUS_LABELS[status]}
          isChecked={status === value}
          onChange={() => selectStatus(status)}
        />
      ))}
    </Sheet>
  )
}

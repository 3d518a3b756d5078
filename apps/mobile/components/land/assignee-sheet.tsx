import { type Action, hasPermission } from "@acrewatt/domain/accounts/permissions"
import { ROLE_LABELS } from "@acrewatt/domain/accounts/user"
import { sortBy } from "es-toolkit"
import type { ReactNode } from "react"
import { Sheet, type SheetProps } from "@/components/ui/sheet"
import { CheckRow } from "@/components/ui/toggle-rows"
import { useMembers } from "@/hooks/use-documents"
import { normalizeSearchText } from "@/lib/search"

interface AssigneeSheetProps extends Pick<SheetProps, "title" | "isOpen" | "onClose"> {
  /** Only the members whose role allows this are offered. */
  action: Action
  /** Undefined where there is no single current assignee. */
  assigneeId?: string | null
  onSelect: (assigneeId: string | null) => void
}

export function AssigneeSheet({
  action,
  assigneeId,
  onSelect,
  ...sheetProps
}: AssigneeSheetProps): ReactNode {
  const members = sortBy(
    useMembers().filter((member) => hasPermission(member.role, action)),
    [(member) => normalizeSearchText(member.displayName)],
  )

  function selectAssignee(id: string | null): void {
    sheetProps.onClose()
    if (id !== assigneeId) onSelect(id)
  }

  return (
    <Sheet {...sheetProps} className="gap-0 px-0">
      {members.map(({ id, displayName, role }) => (
        <CheckRow
          key={id}
          role="radio"
          title={displayName}
          subtitle={ROLE_LABELS[role]}
          isChecked={id === assigneeId}
          onChange={() => selectAssignee(id)}
          className="py-2"
        />
      ))}
      <CheckRow
        role="radio"
        title="Unassigned"
        isChecked={assigneeId === null}
        onChange={() => selectAssignee(null)}
      />
    </Sheet>
  )
}

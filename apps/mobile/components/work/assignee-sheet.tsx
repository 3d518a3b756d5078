import { type Action, hasPermission } from "@acrewatt/domain/accounts/permissions"
import { ROLE_LABELS } from "@acrewatt/domain/accounts/user"
import { sortBy } from "es-toolkit"
import type { ReactNode } from "react"
import { SelectSheet } from "@/components/select-sheet"
import type { SheetProps } from "@/components/ui/sheet"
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

  const memberOptions = members.map(({ id, displayName, role }) => ({
    value: id,
    label: displayName,
    description: ROLE_LABELS[role],
  }))

  return (
    <SelectSheet
      {...sheetProps}
      listOptions={() => [...memberOptions, { value: null, label: "Unassigned" }]}
      value={assigneeId}
      onChange={(selectedId) => {
        if (selectedId !== assigneeId) onSelect(selectedId)
      }}
    />
  )
}

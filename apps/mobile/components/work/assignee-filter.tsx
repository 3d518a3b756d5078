import { countBy, sortBy } from "es-toolkit"
import { type ReactNode, useState } from "react"
import { type SelectOption, SelectSheet } from "@/components/select-sheet"
import { Pill } from "@/components/ui/pills"
import { useMembers } from "@/hooks/use-documents"
import { useWorkspace } from "@/hooks/use-workspace"
import { formatCount } from "@/lib/format-number"
import { normalizeSearchText } from "@/lib/search"

/** "anyone", "me", "unassigned" or a member's id. */
export type AssigneeFilter = string

interface Assignable {
  assigneeId: string | null
}

const FILTER_LABELS: Record<AssigneeFilter, string> = {
  anyone: "Anyone",
  me: "Mine",
  unassigned: "Unassigned",
}

function toFilter({ assigneeId }: Assignable, userId: string): AssigneeFilter {
  return assigneeId === userId ? "me" : (assigneeId ?? "unassigned")
}

export function matchesAssignee(item: Assignable, filter: AssigneeFilter, userId: string): boolean {
  return filter === "anyone" || toFilter(item, userId) === filter
}

interface AssigneeFilterPillProps {
  items: readonly Assignable[]
  noun: string
  value: AssigneeFilter
  onChange: (filter: AssigneeFilter) => void
}

/** Offers the user, nobody, and each colleague to whom one of `items` is assigned. */
export function AssigneeFilterPill({
  items,
  noun,
  value,
  onChange,
}: AssigneeFilterPillProps): ReactNode {
  const { userId } = useWorkspace()
  const members = useMembers()
  const [isOpen, setIsOpen] = useState(false)

  function getLabel(filter: AssigneeFilter): string {
    const member = members.find(({ id }) => id === filter)
    return FILTER_LABELS[filter] ?? member?.displayName ?? "Former member"
  }

  function listOptions(): SelectOption<AssigneeFilter>[] {
    const counts = countBy(items, (item) => toFilter(item, userId))
    const colleagueIds = sortBy(members, [({ displayName }) => normalizeSearchText(displayName)])
      .map(({ id }) => id)
      .filter((id) => id in counts)
    return [...Object.keys(FILTER_LABELS), ...colleagueIds].map((filter) => ({
      value: filter,
      label: getLabel(filter),
      description: formatCount(filter === "anyone" ? items.length : (counts[filter] ?? 0), noun),
    }))
  }

  return (
    <>
      <Pill
        role="button"
        label={value === "anyone" ? "Assignee" : getLabel(value)}
        isSelected={value !== "anyone"}
        onPress={() => setIsOpen(true)}
      />
      <SelectSheet
        title="Filter by assignee"
        isOpen={isOpen}
        onClose={() => setIsOpen(false)}
        listOptions={listOptions}
        value={value}
        onChange={onChange}
      />
    </>
  )
}

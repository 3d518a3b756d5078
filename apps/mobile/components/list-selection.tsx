import X from "lucide-react-native/icons/x"
import type { ReactNode } from "react"
import { Button } from "@/components/ui/button"
import { IconButton } from "@/components/ui/icon-button"
import { ScreenHeader } from "@/components/ui/screen-header"
import type { Selection } from "@/hooks/use-selection"
import { formatNumber } from "@/lib/format-number"

interface SelectionHeaderProps {
  title: string
  selection: Selection
  /** The selectable rows that pass the list's filters. */
  visibleIds: string[]
}

/** Replaces the header of a list in selection mode. */
export function SelectionHeader({ title, selection, visibleIds }: SelectionHeaderProps): ReactNode {
  const selectedCount = selection.ids?.size ?? 0
  const visibleSelectedCount = visibleIds.filter((id) => selection.ids?.has(id)).length
  const areAllSelected = visibleIds.length > 0 && visibleSelectedCount === visibleIds.length
  const hiddenCount = selectedCount - visibleSelectedCount
  const hiddenText = hiddenCount > 0 ? ` · ${formatNumber(hiddenCount)} not shown` : ""
  return (
    <ScreenHeader
      title={title}
      subtitle={`${formatNumber(selectedCount)} selected${hiddenText}`}
      leading={<IconButton icon={X} label="Stop selecting" onPress={selection.stopSelecting} />}
      trailing={
        <Button
          label={areAllSelected ? "None" : "All"}
          accessibilityLabel={areAllSelected ? "Select none" : "Select all"}
          variant="ghost"
          size="small"
          onPress={() => selection.setSelected(visibleIds, !areAllSelected)}
          className="px-3"
        />
      }
    />
  )
}

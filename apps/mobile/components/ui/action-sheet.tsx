import { compact } from "es-toolkit"
import type { LucideIcon } from "lucide-react-native"
import EllipsisVertical from "lucide-react-native/icons/ellipsis-vertical"
import { type ReactNode, useState } from "react"
import { IconTile } from "./icon"
import { IconButton } from "./icon-button"
import { ListRow } from "./list-row"
import { Sheet, type SheetProps } from "./sheet"
import { Text } from "./text"

export interface SheetAction {
  label: string
  icon: LucideIcon
  onPress: () => void
  description?: string
  isDestructive?: boolean
}

interface MenuProps {
  title: string
  /** A falsy entry is left out, so that `canEdit && action` can be listed. */
  actions: (SheetAction | false | null | undefined)[]
  /** Explains why an action is missing. */
  note?: string
}

export function ActionSheet({
  actions,
  note,
  ...sheetProps
}: MenuProps & Pick<SheetProps, "isOpen" | "onClose">): ReactNode {
  function selectAction(action: SheetAction): void {
    sheetProps.onClose()
    action.onPress()
  }

  return (
    <Sheet {...sheetProps} className="gap-0 px-0">
      {compact(actions).map((action) => (
        <ListRow
          key={action.label}
          title={action.label}
          subtitle={action.description}
          leading={
            <IconTile icon={action.icon} tone={action.isDestructive ? "danger" : "neutral"} />
          }
          trailing={null}
          isDestructive={action.isDestructive}
          onPress={() => selectAction(action)}
          className="py-2"
        />
      ))}
      {note ? (
        <Text variant="secondary" className="px-4 pt-2">
          {note}
        </Text>
      ) : null}
    </Sheet>
  )
}

/** The three-dot button of a header, with its sheet of actions. */
export function MenuButton(props: MenuProps): ReactNode {
  const [isOpen, setIsOpen] = useState(false)
  if (compact(props.actions).length === 0) return null
  return (
    <>
      <IconButton icon={EllipsisVertical} label="More actions" onPress={() => setIsOpen(true)} />
      <ActionSheet {...props} isOpen={isOpen} onClose={() => setIsOpen(false)} />
    </>
  )
}

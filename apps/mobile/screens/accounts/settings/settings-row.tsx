import type { LucideIcon } from "lucide-react-native"
import ChevronRight from "lucide-react-native/icons/chevron-right"
import type { ReactNode } from "react"
import { ActivityIndicator } from "react-native"
import { Icon } from "@/components/ui/icon"
import { ListRow, type ListRowProps } from "@/components/ui/list-row"

interface SettingsRowProps extends Omit<ListRowProps, "leading"> {
  icon: LucideIcon
  isLoading?: boolean
}

/** A row of a settings panel. `trailing` precedes the chevron. */
export function SettingsRow({ icon, trailing, isLoading, ...props }: SettingsRowProps): ReactNode {
  const hasChevron = props.onPress && !props.isDestructive && !isLoading
  return (
    <ListRow
      {...props}
      leading={<Icon as={icon} className={props.isDestructive ? "text-danger-text" : undefined} />}
      trailing={
        <>
          {trailing}
          {isLoading && <ActivityIndicator aria-hidden colorClassName="accent-foreground" />}
          {hasChevron && <Icon as={ChevronRight} className="text-muted-foreground" />}
        </>
      }
    />
  )
}

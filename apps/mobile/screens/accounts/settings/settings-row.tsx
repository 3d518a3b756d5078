import type { LucideIcon } from "lucide-react-native"
import type { ReactNode } from "react"
import { ActivityIndicator } from "react-native"
import { Icon } from "@/components/ui/icon"
import { ListRow, type ListRowProps } from "@/components/ui/list-row"

interface SettingsRowProps extends Omit<ListRowProps, "leading" | "hasChevron"> {
  icon: LucideIcon
  isLoading?: boolean
}

/** A row of a settings panel. `trailing` precedes the chevron. */
export function SettingsRow({ icon, trailing, isLoading, ...props }: SettingsRowProps): ReactNode {
  return (
    <ListRow
      {...props}
      leading={<Icon as={icon} className={props.isDestructive ? "text-danger-text" : undefined} />}
      trailing={
        isLoading ? <ActivityIndicator aria-hidden colorClassName="accent-foreground" /> : trailing
      }
      hasChevron={!props.isDestructive && !isLoading}
    />
  )
}

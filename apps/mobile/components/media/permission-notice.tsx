import type { LucideIcon } from "lucide-react-native"
import type { ReactNode } from "react"
import { View } from "react-native"
import { Button, type ButtonProps } from "@/components/ui/button"
import { IconTile } from "@/components/ui/icon"
import { Text } from "@/components/ui/text"
import { useAction } from "@/hooks/use-action"
import { useServices } from "@/hooks/use-services"

interface PermissionNoticeProps {
  icon: LucideIcon
  title: string
  /** Why the app asks, and what the user can do instead. */
  message: string
  alternative?: ButtonProps
}

/** Explains a denied permission, with a link to Settings where the platform has one. */
export function PermissionNotice({
  icon,
  title,
  message,
  alternative,
}: PermissionNoticeProps): ReactNode {
  const { openSystemSettings } = useServices()
  const openSettings = useAction(async () => openSystemSettings?.())

  return (
    <View className="gap-3">
      <View className="flex-row gap-3">
        <IconTile icon={icon} tone="warning" />
        <View accessible className="flex-1 gap-0.5">
          <Text className="font-medium">{title}</Text>
          <Text variant="secondary">
            {openSystemSettings
              ? message
              : `${message} You can allow it in your browser's site settings.`}
          </Text>
        </View>
      </View>
      {(openSystemSettings || alternative) && (
        <View className="flex-row flex-wrap gap-2">
          {openSystemSettings && (
            <Button
              label="Open Settings"
              variant="secondary"
              size="small"
              onPress={openSettings.run}
              className="grow"
            />
          )}
          {alternative && <Button size="small" className="grow" {...alternative} />}
        </View>
      )}
    </View>
  )
}

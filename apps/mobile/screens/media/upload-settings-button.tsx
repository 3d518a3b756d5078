import Wifi from "lucide-react-native/icons/wifi"
import { type ReactNode, useState } from "react"
import { IconButton } from "@/components/ui/icon-button"
import { Sheet } from "@/components/ui/sheet"
import { SwitchRow } from "@/components/ui/toggle-rows"
import { useAction } from "@/hooks/use-action"
import { usePreferences, useWorkspace } from "@/hooks/use-workspace"

export function UploadSettingsButton(): ReactNode {
  const { preferences } = useWorkspace()
  const { isVideoWifiOnly } = usePreferences()
  const [isOpen, setIsOpen] = useState(false)
  const save = useAction((isChecked: boolean) =>
    preferences.saveChanges({ isVideoWifiOnly: isChecked }),
  )

  return (
    <>
      <IconButton icon={Wifi} label="Upload settings" onPress={() => setIsOpen(true)} />
      <Sheet
        title="Upload settings"
        isOpen={isOpen}
        onClose={() => setIsOpen(false)}
        className="px-0"
      >
        <SwitchRow
          title="Upload video on Wi-Fi only"
          subtitle="Photos and records still use mobile data"
          isChecked={isVideoWifiOnly}
          onChange={save.run}
        />
      </Sheet>
    </>
  )
}

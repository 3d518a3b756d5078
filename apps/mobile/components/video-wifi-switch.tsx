import type { ReactNode } from "react"
import { SwitchRow } from "@/components/ui/toggle-rows"
import { useAction } from "@/hooks/use-action"
import { usePreferences, useWorkspace } from "@/hooks/use-workspace"

export function VideoWifiSwitch(): ReactNode {
  const savePreferences = useAction(useWorkspace().preferences.saveChanges)
  const { isVideoWifiOnly } = usePreferences()

  return (
    <SwitchRow
      title="Upload video on Wi-Fi only"
      subtitle="Photos and records still use mobile data"
      isChecked={isVideoWifiOnly}
      onChange={(isChecked) => savePreferences.run({ isVideoWifiOnly: isChecked })}
    />
  )
}

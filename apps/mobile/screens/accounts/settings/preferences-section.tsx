import type { ReactNode } from "react"
import { ListRow } from "@/components/ui/list-row"
import { ChoicePills, toPillOptions } from "@/components/ui/pills"
import { Panel, Section } from "@/components/ui/section"
import { VideoWifiSwitch } from "@/components/video-wifi-switch"
import { useAction } from "@/hooks/use-action"
import { usePreferences, useWorkspace } from "@/hooks/use-workspace"

const UNIT_OPTIONS = toPillOptions({ metric: "Metric", us: "US" })
const UNIT_EXAMPLES = { metric: "Hectares, metres and kilometres", us: "Acres, feet and miles" }
const THEME_OPTIONS = toPillOptions({ system: "System", light: "Light", dark: "Dark" })

export function PreferencesSection(): ReactNode {
  const savePreferences = useAction(useWorkspace().preferences.saveChanges)
  const { unitSystem, theme } = usePreferences()

  return (
    <Section title="Preferences">
      <Panel>
        <ListRow title="Units" subtitle={UNIT_EXAMPLES[unitSystem]}>
          <ChoicePills
            label="Units"
            options={UNIT_OPTIONS}
            value={unitSystem}
            onChange={(value) => savePreferences.run({ unitSystem: value })}
          />
        </ListRow>
        <ListRow title="Theme">
          <ChoicePills
            label="Theme"
            options={THEME_OPTIONS}
            value={theme}
            onChange={(value) => savePreferences.run({ theme: value })}
          />
        </ListRow>
        <VideoWifiSwitch />
      </Panel>
    </Section>
  )
}

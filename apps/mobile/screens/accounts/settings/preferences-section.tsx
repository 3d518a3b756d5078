import type { ReactNode } from "react"
import { ListRow } from "@/components/ui/list-row"
import { ChoicePills, toPillOptions } from "@/components/ui/pills"
import { Panel, Section } from "@/components/ui/section"
import { SwitchRow } from "@/components/ui/toggle-rows"
import { usePreferences, useWorkspace } from "@/hooks/use-workspace"
import { getErrorMessage } from "@/lib/error-message"
import { showErrorToast } from "@/lib/toast"
import type { Preferences } from "@/stores/preference-store"

const UNIT_OPTIONS = toPillOptions({ metric: "Metric", us: "US" })
const UNIT_EXAMPLES = { metric: "Hectares, metres and kilometres", us: "Acres, feet and miles" }
const THEME_OPTIONS = toPillOptions({ system: "System", light: "Light", dark: "Dark" })

export function PreferencesSection(): ReactNode {
  const { preferences } = useWorkspace()
  const { unitSystem, theme, isVideoWifiOnly } = usePreferences()

  function savePreference(change: Partial<Preferences>): void {
    preferences.saveChanges(change).catch((error) => showErrorToast(getErrorMessage(error)))
  }

  return (
    <Section title="Preferences">
      <Panel>
        <ListRow title="Units" subtitle={UNIT_EXAMPLES[unitSystem]}>
          <ChoicePills
            label="Units"
            options={UNIT_OPTIONS}
            value={unitSystem}
            onChange={(value) => savePreference({ unitSystem: value })}
          />
        </ListRow>
        <ListRow title="Theme">
          <ChoicePills
            label="Theme"
            options={THEME_OPTIONS}
            value={theme}
            onChange={(value) => savePreference({ theme: value })}
          />
        </ListRow>
        <SwitchRow
          title="Upload video on Wi-Fi only"
          subtitle="Records and photos always sync."
          isChecked={isVideoWifiOnly}
          onChange={(isChecked) => savePreference({ isVideoWifiOnly: isChecked })}
        />
      </Panel>
    </Section>
  )
}

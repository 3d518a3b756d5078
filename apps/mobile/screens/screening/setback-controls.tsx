import {
  CONSTRAINT_KIND_LABELS,
  CONSTRAINT_KINDS,
} from "@acrewatt/domain/screening/constraint-layer"
import { SPARSE_SLOPES_MESSAGE } from "@acrewatt/domain/screening/data-gaps"
import { listSetbackPresets } from "@acrewatt/domain/screening/default-settings"
import {
  type GenerationType,
  type LandUseLimits,
  MAX_SETBACK_M,
  type ScreeningSettings,
  type Setbacks,
} from "@acrewatt/domain/screening/screening-settings"
import type { ExclusionCause, SiteAnalysis } from "@acrewatt/domain/screening/site-analysis"
import Ruler from "lucide-react-native/icons/ruler"
import SlidersHorizontal from "lucide-react-native/icons/sliders-horizontal"
import { type ReactNode, useState } from "react"
import { View } from "react-native"
import { ActionSheet } from "@/components/ui/action-sheet"
import { Banner } from "@/components/ui/banner"
import { Button } from "@/components/ui/button"
import { Section } from "@/components/ui/section"
import { Text } from "@/components/ui/text"
import { SwitchRow } from "@/components/ui/toggle-rows"
import { useThemeColors } from "@/hooks/use-theme-colors"
import { useUnitSystem } from "@/hooks/use-workspace"
import { METRES_PER_FOOT } from "@/lib/units"
import { describeExclusion } from "./constraint-display"
import { EXCLUSION_COLOR_NAMES } from "./exclusion-colors"
import { StepperRow } from "./stepper-row"

const DEFAULT_MAX_SLOPE_PCT = { wind: 15, solar: 10 }

function LegendSwatch({ cause }: { cause?: ExclusionCause }): ReactNode {
  const colors = useThemeColors()
  return (
    <View
      className="size-3 rounded-full"
      style={cause && { backgroundColor: colors[EXCLUSION_COLOR_NAMES[cause]] }}
    />
  )
}

interface SetbackControlsProps {
  type: GenerationType
  settings: ScreeningSettings
  analysis: SiteAnalysis | null
  onChange: (changes: Partial<LandUseLimits>) => void
}

export function SetbackControls({
  type,
  settings,
  analysis,
  onChange,
}: SetbackControlsProps): ReactNode {
  const unitSystem = useUnitSystem()
  const [isChoosingPreset, setIsChoosingPreset] = useState(false)
  const { setbacksM, maxSlopePct } = settings[type]
  const layout = analysis?.layouts.find((candidate) => candidate.type === type)
  const { unit, metresPerUnit, steps } =
    unitSystem === "us"
      ? { unit: "ft", metresPerUnit: METRES_PER_FOOT, steps: { wind: 100, solar: 25 } }
      : { unit: "m", metresPerUnit: 1, steps: { wind: 20, solar: 5 } }

  function describeCause(cause: ExclusionCause): string {
    return analysis && layout
      ? describeExclusion(cause, layout, analysis, unitSystem)
      : "Calculating…"
  }

  function changeSetbacks(changes: Partial<Setbacks>): void {
    onChange({ setbacksM: { ...setbacksM, ...changes } })
  }

  function renderSetback(key: keyof Setbacks): ReactNode {
    const cause = key === "propertyLines" ? undefined : key
    const label = cause ? CONSTRAINT_KIND_LABELS[cause] : "Property lines"
    return (
      <StepperRow
        key={key}
        label={label}
        accessibilityLabel={`${label} setback`}
        description={cause ? describeCause(cause) : "For MW under lease"}
        leading={<LegendSwatch cause={cause} />}
        unit={unit}
        value={Math.round(setbacksM[key] / metresPerUnit)}
        min={0}
        max={Math.floor(MAX_SETBACK_M / metresPerUnit)}
        step={steps[type]}
        onChange={(distance) => changeSetbacks({ [key]: distance * metresPerUnit })}
      />
    )
  }

  return (
    <Section
      title="Setbacks"
      className="gap-0"
      trailing={
        <Button
          label="Presets"
          icon={SlidersHorizontal}
          variant="ghost"
          size="small"
          className="-mr-2 px-2"
          onPress={() => setIsChoosingPreset(true)}
        />
      }
    >
      {CONSTRAINT_KINDS.map(renderSetback)}
      {renderSetback("propertyLines")}
      <SwitchRow
        title="Leave out steep land"
        isChecked={maxSlopePct !== null}
        onChange={(isChecked) =>
          onChange({ maxSlopePct: isChecked ? DEFAULT_MAX_SLOPE_PCT[type] : null })
        }
        className="px-0"
      />
      {maxSlopePct !== null && (
        <StepperRow
          label="Slope limit"
          description={describeCause("slope")}
          leading={<LegendSwatch cause="slope" />}
          unit="%"
          value={maxSlopePct}
          min={1}
          max={60}
          step={1}
          onChange={(value) => onChange({ maxSlopePct: value })}
        />
      )}
      {maxSlopePct !== null && analysis?.hasSparseSlopes && (
        <Banner tone="warning" message={SPARSE_SLOPES_MESSAGE} className="mt-2" />
      )}
      <Text variant="secondary" className="mt-2">
        Where constraints overlap, each shows its full area and the total counts the land once.
      </Text>
      <ActionSheet
        isOpen={isChoosingPreset}
        onClose={() => setIsChoosingPreset(false)}
        title="Start from a preset"
        note="Setbacks are local law. Check the rules that apply to this site."
        actions={listSetbackPresets(type, settings.wind).map((preset) => ({
          label: preset.name,
          description: preset.description,
          icon: Ruler,
          onPress: () => changeSetbacks(preset.setbacksM),
        }))}
      />
    </Section>
  )
}

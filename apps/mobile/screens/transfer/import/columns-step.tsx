import type { Project } from "@acrewatt/domain/projects/project"
import type { FeatureLayer } from "@acrewatt/formats/features/feature-layer"
import { listColumns } from "@acrewatt/formats/import/suggest-columns"
import { sumBy } from "es-toolkit"
import { type ReactNode, useMemo, useState } from "react"
import { FormStep } from "@/components/import/form-step"
import { formatCount } from "@/lib/format-number"
import { type ImportSettings, suggestSettings } from "./import-settings"
import type { ProjectImportTarget } from "./import-targets"
import { FIELDS_BY_TARGET } from "./settings-fields"

interface ColumnsStepProps {
  target: ProjectImportTarget
  project: Project
  layers: FeatureLayer[]
  onConfirm: (settings: ImportSettings) => void
}

export function ColumnsStep({ target, project, layers, onConfirm }: ColumnsStepProps): ReactNode {
  const columns = useMemo(() => listColumns(layers), [layers])
  const [settings, setSettings] = useState(() => suggestSettings(target, project, layers, columns))
  const [isSubmitted, setIsSubmitted] = useState(false)
  const Fields = FIELDS_BY_TARGET[target]
  const featureCount = sumBy(layers, (layer) => layer.features.length)

  function submitSettings(): void {
    setIsSubmitted(true)
    const isLayerDescribed = settings.constraintKind !== null && settings.layerName.trim() !== ""
    if (target !== "constraints" || isLayerDescribed) onConfirm(settings)
  }

  return (
    <FormStep
      title={target === "constraints" ? "Describe the layer" : "Check the columns"}
      message={`${formatCount(featureCount, "feature")} found. Nothing is saved until you have seen the preview.`}
      submitLabel="Preview"
      onSubmit={submitSettings}
    >
      <Fields
        columns={columns}
        settings={settings}
        isSubmitted={isSubmitted}
        onChange={(changes) => setSettings({ ...settings, ...changes })}
      />
    </FormStep>
  )
}

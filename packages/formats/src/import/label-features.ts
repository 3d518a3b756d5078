import { isEqual } from "es-toolkit"
import type { LayerFeature } from "../features/feature-layer"
import { mapInSteps, type ReportProgress } from "../progress"
import { getColumnText, getMatchKey } from "./import-plan"

/** Google Earth's default names, which are treated as no label. */
const DEFAULT_NAME_PATTERN = /^untitled (polygon|placemark|path)$/i

/** The features that become one document. */
export interface LabelledFeatures {
  /** Empty where the file gives none. */
  label: string
  features: [LayerFeature, ...LayerFeature[]]
}

/**
 * `merge` joins features with the same label, as county data stores a parcel in several pieces.
 * `number` keeps them apart as "Turbine", "Turbine (2)" and so on, unless they also coincide.
 */
export type RepeatedLabelPolicy = "merge" | "number"

export async function labelFeatures(
  features: LayerFeature[],
  column: string | null,
  policy: RepeatedLabelPolicy,
  onProgress: ReportProgress,
): Promise<LabelledFeatures[]> {
  const groups: LabelledFeatures[] = []
  const groupsByKey = new Map<string, LabelledFeatures>()
  const lastNumbersByKey = new Map<string, number>()

  function getUnusedLabel(label: string): string {
    const key = getMatchKey(label)
    let number = lastNumbersByKey.get(key) ?? 2
    while (groupsByKey.has(`${key} (${number})`)) number++
    lastNumbersByKey.set(key, number)
    return `${label} (${number})`
  }

  await mapInSteps(features, onProgress, (feature) => {
    const label = getColumnText(feature, column).replace(DEFAULT_NAME_PATTERN, "")
    const earlierGroup = groupsByKey.get(getMatchKey(label))
    if (
      earlierGroup &&
      (policy === "merge" || isEqual(earlierGroup.features[0].geometry, feature.geometry))
    ) {
      earlierGroup.features.push(feature)
      return
    }
    const group: LabelledFeatures = {
      label: earlierGroup ? getUnusedLabel(label) : label,
      features: [feature],
    }
    groups.push(group)
    if (label !== "") groupsByKey.set(getMatchKey(group.label), group)
  })
  return groups
}

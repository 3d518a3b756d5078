import type { Project } from "@acrewatt/domain/projects/project"
import {
  getScreeningSettings,
  listGenerationTypes,
} from "@acrewatt/domain/screening/default-settings"
import type { ReactNode } from "react"
import { Banner } from "@/components/ui/banner"
import { Sheet, type SheetProps } from "@/components/ui/sheet"
import { Text } from "@/components/ui/text"
import { useUnitSystem } from "@/hooks/use-workspace"
import { describeLeaseRule } from "@/lib/lease-rule"
import type { EstimateAccuracy } from "@/sync/lease-calculator"

interface LeaseAssumptionsSheetProps extends Pick<SheetProps, "isOpen" | "onClose"> {
  project: Project
  accuracy: EstimateAccuracy
}

export function LeaseAssumptionsSheet({
  project,
  accuracy,
  ...sheetProps
}: LeaseAssumptionsSheetProps): ReactNode {
  const unitSystem = useUnitSystem()
  return (
    <Sheet title="How this is estimated" {...sheetProps}>
      <Text>
        It starts from the estimated capacity of every site that is not rejected. Land in two sites
        counts once.
      </Text>
      {listGenerationTypes(project.technology).map((type) => (
        <Text key={type}>{describeLeaseRule(type, getScreeningSettings(project), unitSystem)}</Text>
      ))}
      <Text>
        No setback applies between signed neighbours, so a parcel can add more than fits on its own
        land. Its figure is what signing it next would add.
      </Text>
      {accuracy.isUpperBound && (
        <Banner
          tone="warning"
          message="Constraint data does not cover every site, so the real figures may be lower."
        />
      )}
      {accuracy.usesSparseSlopes && (
        <Banner
          tone="warning"
          message="These figures are rough until every site's detailed terrain is downloaded."
        />
      )}
    </Sheet>
  )
}

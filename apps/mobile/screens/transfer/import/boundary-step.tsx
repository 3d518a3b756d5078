import type { ImportedBoundary } from "@acrewatt/formats/import/build-boundary"
import type { PlannedFeature } from "@acrewatt/formats/import/import-plan"
import { getAreaHa } from "@acrewatt/geo/measurement"
import { MAX_BOUNDARY_VERTEX_COUNT } from "@acrewatt/geo/outline/validation"
import { countVertices, getPolygons } from "@acrewatt/geo/positions"
import { uniq } from "es-toolkit"
import { type ReactNode, useMemo } from "react"
import { View } from "react-native"
import { Banner } from "@/components/ui/banner"
import { Button } from "@/components/ui/button"
import { BottomBar, ScreenScrollView } from "@/components/ui/screen"
import { Stat } from "@/components/ui/stat"
import { useUnitSystem } from "@/hooks/use-workspace"
import { formatCount, formatNumber } from "@/lib/format-number"
import { formatArea, getAreaQuantity, type UnitSystem } from "@/lib/units"
import { PreviewMap } from "./preview-map"

function describeSimplification(
  { original, boundary }: ImportedBoundary,
  unitSystem: UnitSystem,
): string {
  const changeHa = getAreaHa(boundary) - getAreaHa(original)
  const changePct = (Math.abs(changeHa) / getAreaHa(original)) * 100
  const share = changePct < 0.01 ? `under ${formatNumber(0.01, 2)}` : formatNumber(changePct, 2)
  return (
    `The original outline has ${formatNumber(countVertices(original))} points and the limit is ${MAX_BOUNDARY_VERTEX_COUNT}. ` +
    `Simplifying it ${changeHa < 0 ? "removes" : "adds"} ${formatArea(Math.abs(changeHa), unitSystem)} (${share}%).`
  )
}

interface BoundaryStepProps {
  result: ImportedBoundary
  onConfirm: () => void
}

export function BoundaryStep({ result, onConfirm }: BoundaryStepProps): ReactNode {
  const { original, boundary, skippedFeatures } = result
  const unitSystem = useUnitSystem()
  const features = useMemo(
    (): PlannedFeature[] => [{ label: "Boundary", geometry: original, action: "update" }],
    [original],
  )
  const isSimplified = boundary !== original
  const skipReasons = uniq(skippedFeatures.map((feature) => feature.reason))

  return (
    <>
      <PreviewMap features={features} boundary={boundary} className="h-[58%] pt-2" />
      <ScreenScrollView className="gap-3 pt-4">
        <View className="flex-row flex-wrap gap-4">
          <Stat
            label="Area"
            {...getAreaQuantity(getAreaHa(boundary), unitSystem)}
            className="grow"
          />
          <Stat label="Points" value={formatNumber(countVertices(boundary))} className="grow" />
          <Stat label="Parts" value={formatNumber(getPolygons(boundary).length)} className="grow" />
        </View>
        {isSimplified && (
          <Banner tone="info" message={describeSimplification(result, unitSystem)} />
        )}
        {skipReasons.map((reason) => {
          const [first, ...others] = skippedFeatures.filter((feature) => feature.reason === reason)
          const otherText = others.length > 0 ? ` and ${formatCount(others.length, "other")}` : ""
          return (
            <Banner
              key={reason}
              tone="warning"
              message={`Skipped ${first?.label}${otherText}. ${reason}`}
            />
          )
        })}
      </ScreenScrollView>
      <BottomBar>
        <Button
          label={isSimplified ? "Use simplified boundary" : "Use this boundary"}
          onPress={onConfirm}
          className="flex-1"
        />
      </BottomBar>
    </>
  )
}

import type { FeatureLayer } from "@acrewatt/formats/features/feature-layer"
import { listOutlinePolygons } from "@acrewatt/formats/import/outline"
import { getAreaHa } from "@acrewatt/geo/measurement"
import { toAreaGeometry } from "@acrewatt/geo/positions"
import { countBy, xor } from "es-toolkit"
import type { Geometry } from "geojson"
import { type ReactNode, useState } from "react"
import { View } from "react-native"
import { StepHeading } from "@/components/import/step-heading"
import { Button } from "@/components/ui/button"
import { List } from "@/components/ui/list"
import { Separator } from "@/components/ui/list-row"
import { BottomBar } from "@/components/ui/screen"
import { CheckRow } from "@/components/ui/toggle-rows"
import { useUnitSystem } from "@/hooks/use-workspace"
import { formatCount, formatNumber } from "@/lib/format-number"
import { formatArea } from "@/lib/units"

const SHAPE_NOUNS: Record<Geometry["type"], string> = {
  Point: "point",
  MultiPoint: "point",
  LineString: "line",
  MultiLineString: "line",
  Polygon: "area",
  MultiPolygon: "area",
  GeometryCollection: "mixed shape",
}

function describeLayer({ features, skippedFeatures }: FeatureLayer): string {
  const counts = countBy(features, (feature) => SHAPE_NOUNS[feature.geometry.type])
  const parts = Object.entries(counts).map(([noun, count]) => formatCount(count, noun))
  if (skippedFeatures.length > 0) parts.push(`${formatNumber(skippedFeatures.length)} unusable`)
  return parts.join(" · ")
}

function getLayerAreaHa({ features }: FeatureLayer): number {
  return getAreaHa(
    toAreaGeometry(features.flatMap(({ geometry }) => listOutlinePolygons(geometry))),
  )
}

interface LayersStepProps {
  /** Each entry of `layers` is a layer of the file, or holds one area. */
  noun: "layer" | "area"
  layers: FeatureLayer[]
  onSelect: (layers: FeatureLayer[]) => void
}

export function LayersStep({ noun, layers, onSelect }: LayersStepProps): ReactNode {
  const unitSystem = useUnitSystem()
  const [selectedLayers, setSelectedLayers] = useState<FeatureLayer[]>([])
  const hasSelection = selectedLayers.length > 0

  const header = (
    <>
      <View className="px-4 pt-2 pb-3">
        <StepHeading
          title={`Choose ${noun}s`}
          message={`${formatCount(layers.length, noun)} found. Tick the ones to use.`}
        />
      </View>
      <CheckRow
        title="Select all"
        isChecked={selectedLayers.length === layers.length}
        onChange={(isChecked) => setSelectedLayers(isChecked ? layers : [])}
      />
      <Separator />
    </>
  )

  return (
    <>
      <List
        data={layers}
        extraData={selectedLayers}
        ListHeaderComponent={header}
        renderItem={({ item: layer }) => (
          <CheckRow
            title={layer.name}
            subtitle={
              noun === "area" ? formatArea(getLayerAreaHa(layer), unitSystem) : describeLayer(layer)
            }
            isChecked={selectedLayers.includes(layer)}
            onChange={() => setSelectedLayers(xor(selectedLayers, [layer]))}
          />
        )}
      />
      <BottomBar>
        <Button
          label={hasSelection ? "Continue" : "Choose at least one"}
          isDisabled={!hasSelection}
          onPress={() => onSelect(layers.filter((layer) => selectedLayers.includes(layer)))}
          className="flex-1"
        />
      </BottomBar>
    </>
  )
}

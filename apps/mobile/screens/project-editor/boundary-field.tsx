import type { AreaGeometry } from "@acrewatt/domain/geometry"
import { getBoundingBox } from "@acrewatt/geo/bounding-box"
import { getAreaHa } from "@acrewatt/geo/measurement"
import { countVertices } from "@acrewatt/geo/positions"
import FileUp from "lucide-react-native/icons/file-up"
import LandPlot from "lucide-react-native/icons/land-plot"
import PenLine from "lucide-react-native/icons/pen-line"
import { type ReactNode, useMemo } from "react"
import { View } from "react-native"
import { MapCard } from "@/components/map/map-card"
import { createBoundaryOverlay } from "@/components/map/overlays/boundary-overlay"
import { Button } from "@/components/ui/button"
import { FormField } from "@/components/ui/form-field"
import { Icon } from "@/components/ui/icon"
import { Text } from "@/components/ui/text"
import { useThemeColors } from "@/hooks/use-theme-colors"
import { useUnitSystem } from "@/hooks/use-workspace"
import { cn } from "@/lib/cn"
import { formatCount } from "@/lib/format-number"
import { formatArea } from "@/lib/units"

interface BoundaryFieldProps {
  boundary: AreaGeometry | null
  error: string | undefined
  onDraw: () => void
  onImport: () => void
}

function BoundaryPreview({ boundary }: { boundary: AreaGeometry }): ReactNode {
  const colors = useThemeColors()
  const unitSystem = useUnitSystem()
  const overlays = useMemo(() => [createBoundaryOverlay(boundary, colors)], [boundary, colors])
  return (
    <>
      <MapCard
        label="Map of the boundary"
        bounds={getBoundingBox(boundary)}
        overlays={overlays}
        className="h-40"
      />
      <Text variant="secondary">
        {`${formatArea(getAreaHa(boundary), unitSystem)} · ${formatCount(countVertices(boundary), "point")}`}
      </Text>
    </>
  )
}

export function BoundaryField({
  boundary,
  error,
  onDraw,
  onImport,
}: BoundaryFieldProps): ReactNode {
  return (
    <FormField label="Boundary" error={error}>
      {boundary ? (
        <BoundaryPreview boundary={boundary} />
      ) : (
        <View
          className={cn(
            "items-center gap-2 rounded-xl border border-dashed px-6 py-6",
            error ? "border-danger-text" : "border-muted-foreground",
          )}
        >
          <Icon as={LandPlot} size={28} />
          <Text variant="secondary" className="text-center">
            Outline the whole search area. Candidate sites go inside it.
          </Text>
        </View>
      )}
      <View className="flex-row flex-wrap gap-2">
        <Button
          variant="secondary"
          size="small"
          icon={PenLine}
          label={boundary ? "Edit boundary" : "Draw boundary"}
          onPress={onDraw}
          className="grow"
        />
        <Button
          variant="secondary"
          size="small"
          icon={FileUp}
          label="Import file"
          onPress={onImport}
          className="grow"
        />
      </View>
    </FormField>
  )
}

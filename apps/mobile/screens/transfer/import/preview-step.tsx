import type { AreaGeometry } from "@acrewatt/domain/geometry"
import type { SkippedFeature } from "@acrewatt/formats/features/feature-layer"
import type { ImportAction, ImportPlan, PlannedFeature } from "@acrewatt/formats/import/import-plan"
import { sampleEvenly } from "@acrewatt/formats/import/suggest-columns"
import {
  doBoundingBoxesIntersect,
  expandBoundingBox,
  getBoundingBox,
  getBoundingBoxCenter,
} from "@acrewatt/geo/bounding-box"
import { getDistanceM } from "@acrewatt/geo/measurement"
import { countBy } from "es-toolkit"
import TriangleAlert from "lucide-react-native/icons/triangle-alert"
import { type ReactNode, useMemo } from "react"
import { View } from "react-native"
import { Banner } from "@/components/ui/banner"
import { Button } from "@/components/ui/button"
import { Chip } from "@/components/ui/chip"
import { List } from "@/components/ui/list"
import { ListRow, Separator } from "@/components/ui/list-row"
import { BottomBar } from "@/components/ui/screen"
import { Stat } from "@/components/ui/stat"
import { Text } from "@/components/ui/text"
import { useUnitSystem } from "@/hooks/use-workspace"
import { formatCount, formatNumber } from "@/lib/format-number"
import { formatDistance } from "@/lib/units"
import { IMPORT_ACTION_TONES, PreviewMap } from "./preview-map"

/** Passing more features to the map at once would block the JavaScript thread. */
const MAX_MAP_FEATURE_COUNT = 5000
const NEARBY_DISTANCE_M = 10_000

const ACTION_LABELS: Record<ImportAction, string> = {
  create: "New",
  update: "Updated",
  unchanged: "Unchanged",
}

/** Returns how far the first feature is from the project, or null if any feature is near it. */
function getRemoteDistanceM(features: PlannedFeature[], boundary: AreaGeometry): number | null {
  const nearbyBox = expandBoundingBox(getBoundingBox(boundary), NEARBY_DISTANCE_M)
  const boxes = features.map((feature) => getBoundingBox(feature.geometry))
  if (!boxes[0] || boxes.some((box) => doBoundingBoxesIntersect(box, nearbyBox))) return null
  return getDistanceM(getBoundingBoxCenter(boxes[0]), getBoundingBoxCenter(nearbyBox))
}

function FeatureRow({ feature }: { feature: PlannedFeature | SkippedFeature }): ReactNode {
  if ("reason" in feature) {
    return (
      <ListRow
        title={feature.label}
        subtitle={feature.reason}
        trailing={<Chip label="Skipped" tone="warning" />}
      />
    )
  }
  const chip = (
    <Chip label={ACTION_LABELS[feature.action]} tone={IMPORT_ACTION_TONES[feature.action]} />
  )
  return <ListRow title={feature.label} subtitle={feature.description} trailing={chip} />
}

interface PreviewStepProps {
  plan: ImportPlan
  boundary: AreaGeometry
  noun: string
  /** `summary` is what will be written, such as "48 parcels". */
  onImport: (summary: string) => void
  onRestart: () => void
}

export function PreviewStep({
  plan,
  boundary,
  noun,
  onImport,
  onRestart,
}: PreviewStepProps): ReactNode {
  const unitSystem = useUnitSystem()
  const rows = useMemo(() => [...plan.skippedFeatures, ...plan.features], [plan])
  const counts: Partial<Record<ImportAction, number>> = useMemo(
    () => countBy(plan.features, ({ action }) => action),
    [plan],
  )
  const mapFeatures = useMemo(() => sampleEvenly(plan.features, MAX_MAP_FEATURE_COUNT), [plan])
  const remoteDistanceM = useMemo(
    () => getRemoteDistanceM(mapFeatures, boundary),
    [mapFeatures, boundary],
  )
  const { create = 0, update = 0, unchanged = 0 } = counts
  const summary = formatCount(create + update, noun)
  const hasChanges = create + update > 0

  const header = (
    <>
      <View className="gap-3 p-4">
        {mapFeatures.length < plan.features.length && (
          <Text variant="secondary">{`The map shows a sample of ${formatCount(mapFeatures.length, noun)}.`}</Text>
        )}
        {remoteDistanceM !== null && (
          <Banner
            tone="warning"
            icon={TriangleAlert}
            message={`This is ${formatDistance(remoteDistanceM, unitSystem)} from the project. Check the file and its coordinate system.`}
          />
        )}
        <View className="flex-row flex-wrap justify-between gap-x-4 gap-y-2">
          <Stat label={ACTION_LABELS.create} value={formatNumber(create)} className="grow" />
          <Stat label={ACTION_LABELS.update} value={formatNumber(update)} className="grow" />
          <Stat label={ACTION_LABELS.unchanged} value={formatNumber(unchanged)} className="grow" />
          <Stat
            label="Skipped"
            value={formatNumber(plan.skippedFeatures.length)}
            className="grow"
          />
        </View>
      </View>
      <Separator />
    </>
  )

  return (
    <>
      <PreviewMap features={mapFeatures} boundary={boundary} className="h-[36%] pt-2" />
      <List
        tabIndex={0}
        data={rows}
        ListHeaderComponent={header}
        renderItem={({ item }) => <FeatureRow feature={item} />}
      />
      <BottomBar className="flex-col">
        {hasChanges ? (
          <Button label={`Import ${summary}`} onPress={() => onImport(summary)} />
        ) : (
          <>
            <Banner message="Nothing new to import" />
            <Button label="Choose another file" onPress={onRestart} />
          </>
        )}
      </BottomBar>
    </>
  )
}

import type { AreaGeometry } from "@acrewatt/domain/geometry"
import {
  CONSTRAINT_KIND_LABELS,
  CONSTRAINT_KINDS,
  type ConstraintKind,
} from "@acrewatt/domain/screening/constraint-layer"
import { type Constraints, getVectorLayers } from "@acrewatt/domain/screening/constraints"
import { MAX_SETBACK_M } from "@acrewatt/domain/screening/screening-settings"
import type { SiteAssessment } from "@acrewatt/domain/screening/site-assessment"
import type { Computation } from "@acrewatt/geo/computation"
import { projectSite } from "@acrewatt/geo/planar/shapes"
import { findNearestFeature, type NearestFeature } from "@acrewatt/geo/screening/proximity"
import { useNavigation } from "@react-navigation/native"
import Ban from "lucide-react-native/icons/ban"
import HousePlus from "lucide-react-native/icons/house-plus"
import { type ReactNode, useMemo } from "react"
import { View } from "react-native"
import { Button } from "@/components/ui/button"
import { Icon } from "@/components/ui/icon"
import { ListRow } from "@/components/ui/list-row"
import { Panel, Section } from "@/components/ui/section"
import { Text } from "@/components/ui/text"
import { useAccess } from "@/hooks/use-access"
import { useComputation } from "@/hooks/use-computation"
import { useProjectConstraints } from "@/hooks/use-project-constraints"
import { useUnitSystem } from "@/hooks/use-workspace"
import { formatDistance } from "@/lib/units"
import { CONSTRAINT_ICONS } from "./constraint-display"
import type { SketchKind } from "./constraint-sketch-screen"

type NearestFeatures = Partial<Record<ConstraintKind, NearestFeature>>

function* findNearestFeatures(
  geometry: AreaGeometry,
  constraints: Constraints,
): Computation<NearestFeatures> {
  const site = projectSite(geometry)
  const nearestFeatures: NearestFeatures = {}
  for (const kind of CONSTRAINT_KINDS) {
    const nearest = yield* findNearestFeature(site, getVectorLayers(constraints, kind))
    // Farther away, the phone has only the power lines in full.
    if (nearest && (kind === "powerLines" || nearest.distanceM <= MAX_SETBACK_M))
      nearestFeatures[kind] = nearest
  }
  return nearestFeatures
}

/** The nearest constraint of each kind, and the buttons that add one that the data lacks. */
export function NearbyConstraints({
  assessment: { site, uncoveredCauses },
}: {
  assessment: SiteAssessment
}): ReactNode {
  const { projectId, geometry } = site
  const navigation = useNavigation()
  const unitSystem = useUnitSystem()
  const access = useAccess("editConstraintLayers")
  const { constraints } = useProjectConstraints(projectId)
  const { result: nearestFeatures } = useComputation(
    useMemo(
      () => constraints && (() => findNearestFeatures(geometry, constraints)),
      [geometry, constraints],
    ),
  )

  function describeDistance(kind: ConstraintKind): string {
    if (!nearestFeatures) return ""
    const distanceM = nearestFeatures[kind]?.distanceM
    if (distanceM === 0) return "On site"
    if (distanceM !== undefined) return `${formatDistance(distanceM, unitSystem)} away`
    return uncoveredCauses.includes(kind) ? "No data" : "None nearby"
  }

  function openSketch(kind: SketchKind): void {
    navigation.navigate("ConstraintSketch", { projectId, kind, siteId: site.id })
  }

  return (
    <Section title="Nearest constraints">
      <Panel>
        {CONSTRAINT_KINDS.map((kind) => (
          <ListRow
            key={kind}
            title={CONSTRAINT_KIND_LABELS[kind]}
            subtitle={nearestFeatures?.[kind]?.feature.properties.name}
            leading={<Icon as={CONSTRAINT_ICONS[kind]} className="text-muted-foreground" />}
            trailing={<Text variant="secondary">{describeDistance(kind)}</Text>}
          />
        ))}
      </Panel>
      {access.isAllowed && (
        <View className="mt-1 flex-row flex-wrap gap-3">
          <Button
            label="Add a home"
            icon={HousePlus}
            variant="secondary"
            size="small"
            className="grow"
            onPress={() => openSketch("dwellings")}
          />
          <Button
            label="Exclude an area"
            icon={Ban}
            variant="secondary"
            size="small"
            className="grow"
            onPress={() => openSketch("exclusions")}
          />
        </View>
      )}
    </Section>
  )
}

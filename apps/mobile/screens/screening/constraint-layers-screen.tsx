import { getLayerKey } from "@acrewatt/domain/screening/constraint-layer"
import { ORG_SCOPE } from "@acrewatt/domain/sync/collections"
import { type StaticScreenProps, useNavigation } from "@react-navigation/native"
import { groupBy, sortBy, uniqBy } from "es-toolkit"
import Ban from "lucide-react-native/icons/ban"
import FileUp from "lucide-react-native/icons/file-up"
import HousePlus from "lucide-react-native/icons/house-plus"
import { type ReactNode, useState } from "react"
import { View } from "react-native"
import { MissingItemScreen, WhenLoaded } from "@/components/load-states"
import { RoleNote } from "@/components/role-note"
import { StatusBanners } from "@/components/status-banners"
import { ActionSheet } from "@/components/ui/action-sheet"
import { FloatingButton } from "@/components/ui/floating-button"
import { List } from "@/components/ui/list"
import { Screen } from "@/components/ui/screen"
import { ScreenHeader } from "@/components/ui/screen-header"
import { ListSkeleton } from "@/components/ui/skeleton"
import { Text } from "@/components/ui/text"
import { useAccess } from "@/hooks/use-access"
import { useDocuments, useProject } from "@/hooks/use-documents"
import { LayerRow } from "./layer-row"
import { RegionSources } from "./region-sources"

export function ConstraintLayersScreen({
  route,
}: StaticScreenProps<{ projectId: string }>): ReactNode {
  const { projectId } = route.params
  const { navigate } = useNavigation()
  const project = useProject(projectId)
  const documents = useDocuments(projectId, "constraintLayers")
  const access = useAccess("editConstraintLayers")
  const [isAdding, setIsAdding] = useState(false)
  if (!project) return <MissingItemScreen scopeId={ORG_SCOPE} noun="project" />

  const partsByKey = groupBy(documents, getLayerKey)
  const layers = sortBy(uniqBy(documents, getLayerKey), ["createdAt"]).reverse()

  return (
    <Screen>
      <ScreenHeader title="Constraint layers" subtitle={project.name} />
      <StatusBanners className="mx-4 my-1" />
      <List
        data={layers}
        keyExtractor={getLayerKey}
        renderItem={({ item }) => (
          <LayerRow
            key={getLayerKey(item)}
            layer={item}
            parts={partsByKey[getLayerKey(item)] ?? []}
          />
        )}
        ListHeaderComponent={
          <Text role="heading" variant="heading" className="px-4 py-2">
            Added by your team
          </Text>
        }
        ListEmptyComponent={
          <WhenLoaded scopeId={projectId} skeleton={<ListSkeleton rowCount={2} />}>
            <Text variant="secondary" className="px-4">
              Nothing yet. Homes and exclusion areas found on site, and imported GIS layers, count
              in every site's screening.
            </Text>
          </WhenLoaded>
        }
        ListFooterComponent={
          <View className="px-4 pt-3">
            <RegionSources project={project} />
          </View>
        }
      />
      {access.isAllowed && (
        <FloatingButton label="Add constraint" onPress={() => setIsAdding(true)} />
      )}
      <RoleNote access={access} actionText="add layers" />
      <ActionSheet
        isOpen={isAdding}
        onClose={() => setIsAdding(false)}
        title="Add a constraint"
        actions={[
          {
            label: "Add a home",
            icon: HousePlus,
            onPress: () => navigate("ConstraintSketch", { projectId, kind: "dwellings" }),
          },
          {
            label: "Exclude an area",
            description: "A wetland, an easement or a cemetery",
            icon: Ban,
            onPress: () => navigate("ConstraintSketch", { projectId, kind: "exclusions" }),
          },
          {
            label: "Import a layer",
            description: "Shapefile, KML, KMZ or GeoJSON",
            icon: FileUp,
            onPress: () => navigate("Import", { projectId, target: "constraints" }),
          },
        ]}
      />
    </Screen>
  )
}

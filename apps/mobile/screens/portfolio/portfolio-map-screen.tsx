import { fitCamera } from "@acrewatt/domain/maps/viewport"
import {
  type PortfolioEntry,
  sortPortfolioEntries,
} from "@acrewatt/domain/portfolio/portfolio-entry"
import { TECHNOLOGIES, type Technology, TECHNOLOGY_LABELS } from "@acrewatt/domain/projects/project"
import { type StaticScreenProps, useNavigation } from "@react-navigation/native"
import Scan from "lucide-react-native/icons/scan"
import { type ReactNode, useCallback, useRef, useState } from "react"
import { View } from "react-native"
import { useSafeAreaInsets } from "react-native-safe-area-context"
import { MAP_HEADER_HEIGHT, MapHeader } from "@/components/map/map-header"
import { type MapHandle, ThemedMap } from "@/components/map/themed-map"
import { IconButton } from "@/components/ui/icon-button"
import { BackButton } from "@/components/ui/screen-header"
import { Sheet } from "@/components/ui/sheet"
import { Text } from "@/components/ui/text"
import { TONE_FILL_CLASSES } from "@/components/ui/tone-classes"
import { cn } from "@/lib/cn"
import { formatCount } from "@/lib/format-number"
import type { MapPress } from "@/services/map-services"
import { EmptyPortfolio } from "./empty-portfolio"
import { TECHNOLOGY_TONES } from "./portfolio-display"
import { PortfolioRow } from "./portfolio-row"
import { getEntriesBoundingBox } from "./project-markers"
import { usePortfolioEntries } from "./use-portfolio-entries"
import { usePortfolioMap } from "./use-portfolio-map"

/** A press on more projects than this zooms in on them. */
const MAX_LISTED_COUNT = 5
const MAX_ZOOM = 15
/** A smaller zoom step would not separate the projects, so they are listed. */
const MIN_ZOOM_STEP = 1

function MapLegend(): ReactNode {
  return (
    <View className="pointer-events-none flex-row flex-wrap items-center justify-center gap-x-3 self-center rounded-3xl border border-border bg-card px-3.5 py-1.5">
      {TECHNOLOGIES.map((technology) => (
        <View key={technology} className="flex-row items-center gap-1.5">
          <View
            className={cn("size-2.5 rounded-full", TONE_FILL_CLASSES[TECHNOLOGY_TONES[technology]])}
          />
          <Text className="text-xs font-medium">{TECHNOLOGY_LABELS[technology]}</Text>
        </View>
      ))}
      <Text variant="caption">Sized by MW</Text>
    </View>
  )
}

function PortfolioMap({ entries }: { entries: readonly PortfolioEntry[] }): ReactNode {
  const navigation = useNavigation()
  const insets = useSafeAreaInsets()
  const mapRef = useRef<MapHandle>(null)
  const [selectedIds, setSelectedIds] = useState<string[]>([])
  const selectProject = useCallback((projectId: string) => setSelectedIds([projectId]), [])
  const { bounds, overlays, labels } = usePortfolioMap(entries, selectProject)

  const selectedEntries = entries.filter(({ project }) => selectedIds.includes(project.id))
  const padding = {
    top: insets.top + MAP_HEADER_HEIGHT + 64,
    bottom: insets.bottom + 80,
    horizontal: 48,
  }

  function handlePress({ features }: MapPress): void {
    const pressedIds = features.map((feature): string => feature.properties?.id)
    const pressedEntries = entries.filter(({ project }) => pressedIds.includes(project.id))
    if (pressedEntries.length > MAX_LISTED_COUNT && mapRef.current) {
      const viewport = mapRef.current.getViewport()
      const camera = fitCamera(getEntriesBoundingBox(pressedEntries), viewport, padding, MAX_ZOOM)
      if (camera.zoom >= viewport.zoom + MIN_ZOOM_STEP) return mapRef.current.easeTo(camera)
    }
    setSelectedIds(pressedIds)
  }

  function openProject(projectId: string): void {
    setSelectedIds([])
    navigation.navigate("ProjectHome", { projectId })
  }

  return (
    <View className="flex-1 overflow-hidden">
      <ThemedMap
        ref={mapRef}
        initialBounds={bounds}
        padding={padding}
        overlays={overlays}
        labels={labels}
        bottomInset={insets.bottom}
        onPress={handlePress}
      />
      <MapHeader
        title={formatCount(entries.length, "project")}
        leading={<BackButton variant="floating" />}
        trailing={
          <IconButton
            variant="floating"
            icon={Scan}
            label="Show all projects"
            onPress={() => mapRef.current?.fitBounds(bounds)}
          />
        }
      >
        <MapLegend />
      </MapHeader>
      <Sheet
        title={`${formatCount(selectedEntries.length, "project")} here`}
        isOpen={selectedEntries.length > 0}
        onClose={() => setSelectedIds([])}
        className="gap-0 px-0"
      >
        {sortPortfolioEntries(selectedEntries, "name").map((entry) => (
          <PortfolioRow key={entry.project.id} entry={entry} onPress={openProject} />
        ))}
      </Sheet>
    </View>
  )
}

export function PortfolioMapScreen({
  route,
}: StaticScreenProps<{ technology?: Technology } | undefined>): ReactNode {
  const entries = usePortfolioEntries({ technology: route.params?.technology })
  return entries.length > 0 ? <PortfolioMap entries={entries} /> : <EmptyPortfolio />
}

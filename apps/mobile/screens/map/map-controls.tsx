import type { Project } from "@acrewatt/domain/projects/project"
import { getBoundingBox } from "@acrewatt/geo/bounding-box"
import { useNavigation } from "@react-navigation/native"
import Bookmark from "lucide-react-native/icons/bookmark"
import Download from "lucide-react-native/icons/download"
import Ellipsis from "lucide-react-native/icons/ellipsis"
import ListOrdered from "lucide-react-native/icons/list-ordered"
import Lock from "lucide-react-native/icons/lock"
import Plus from "lucide-react-native/icons/plus"
import Ruler from "lucide-react-native/icons/ruler"
import Scan from "lucide-react-native/icons/scan"
import { type ReactNode, type RefObject, useState } from "react"
import { useSafeAreaInsets } from "react-native-safe-area-context"
import { OwnPositionButton } from "@/components/map/own-position-button"
import { PassThroughView } from "@/components/map/pass-through-view"
import type { MapHandle } from "@/components/map/themed-map"
import { ActionSheet } from "@/components/ui/action-sheet"
import { Button } from "@/components/ui/button"
import { Chip } from "@/components/ui/chip"
import { IconButton } from "@/components/ui/icon-button"
import { useAccess } from "@/hooks/use-access"
import type { LocationFix } from "@/services/location"

/** Leaves room for the attribution. */
const BOTTOM_MARGIN = 36

interface MapControlsProps {
  project: Project
  mapRef: RefObject<MapHandle | null>
  hasPanel: boolean
  bottomInset: number
  onOwnPositionChange: (fix: LocationFix | null) => void
  onOpenPanel: (panel: "measure" | "views") => void
  onAdd: () => void
}

export function MapControls({
  project,
  mapRef,
  hasPanel,
  bottomInset,
  onOwnPositionChange,
  onOpenPanel,
  onAdd,
}: MapControlsProps): ReactNode {
  const navigation = useNavigation()
  const { right } = useSafeAreaInsets()
  const access = useAccess("addRecords")
  const [isMenuOpen, setIsMenuOpen] = useState(false)

  return (
    <PassThroughView
      className="absolute items-end gap-3"
      style={{ right: right + 16, bottom: bottomInset + BOTTOM_MARGIN }}
    >
      {!hasPanel && (
        <>
          <IconButton
            variant="floating"
            icon={Ellipsis}
            label="Map tools"
            onPress={() => setIsMenuOpen(true)}
          />
          <IconButton
            variant="floating"
            icon={Ruler}
            label="Measure"
            onPress={() => onOpenPanel("measure")}
          />
        </>
      )}
      <OwnPositionButton
        onPositionChange={onOwnPositionChange}
        onLocate={(point) => mapRef.current?.goToPoint(point)}
      />
      {!hasPanel && access.isAllowed && (
        <Button
          icon={Plus}
          label="Add"
          onPress={onAdd}
          className="min-h-14 rounded-full px-6 shadow-lg"
        />
      )}
      {!hasPanel && !access.isAllowed && access.cause === "role" && (
        <Chip
          icon={Lock}
          label="Read-only for viewers"
          className="self-end border border-border bg-card"
        />
      )}
      <ActionSheet
        title="Map tools"
        isOpen={isMenuOpen}
        onClose={() => setIsMenuOpen(false)}
        note={access.isAllowed ? undefined : access.reason}
        actions={[
          {
            label: "Show the whole project",
            icon: Scan,
            onPress: () => mapRef.current?.fitBounds(getBoundingBox(project.boundary)),
          },
          {
            label: "Site ranking",
            icon: ListOrdered,
            onPress: () => navigation.navigate("Sites", { projectId: project.id }),
          },
          { label: "Saved views", icon: Bookmark, onPress: () => onOpenPanel("views") },
          {
            label: "Download for offline",
            icon: Download,
            onPress: () => navigation.navigate("OfflineDownload", { projectId: project.id }),
          },
        ]}
      />
    </PassThroughView>
  )
}

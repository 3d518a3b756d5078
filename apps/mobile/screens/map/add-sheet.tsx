import type { GeoPoint } from "@acrewatt/domain/geometry"
import type { Project } from "@acrewatt/domain/projects/project"
import { useNavigation } from "@react-navigation/native"
import Ban from "lucide-react-native/icons/ban"
import ClipboardList from "lucide-react-native/icons/clipboard-list"
import House from "lucide-react-native/icons/house"
import LandPlot from "lucide-react-native/icons/land-plot"
import TriangleAlert from "lucide-react-native/icons/triangle-alert"
import type { ReactNode } from "react"
import { ActionSheet } from "@/components/ui/action-sheet"
import { useAccess } from "@/hooks/use-access"
import { useOpenIssueForm } from "@/hooks/use-open-form"
import { formatCoordinates } from "@/lib/units"

interface AddSheetProps {
  project: Project
  /** The position of a long press. Without one, a record takes its position from the GPS. */
  point: GeoPoint | null
  onClose: () => void
}

export function AddSheet({ project, point, onClose }: AddSheetProps): ReactNode {
  const navigation = useNavigation()
  const recordAccess = useAccess("addRecords")
  const siteAccess = useAccess("editSites")
  const constraintAccess = useAccess("editConstraintLayers")
  const openIssueForm = useOpenIssueForm()
  const params = { projectId: project.id, ...point }

  function getNote(): string | undefined {
    if (!recordAccess.isAllowed) return recordAccess.reason
    return siteAccess.isAllowed ? undefined : `Adding a site or a constraint: ${siteAccess.reason}`
  }

  return (
    <ActionSheet
      isOpen
      onClose={onClose}
      title={point ? `Add at ${formatCoordinates(point)}` : "Add to the map"}
      note={getNote()}
      actions={[
        siteAccess.isAllowed && {
          label: "Candidate site",
          description: "Draw it and see its score",
          icon: LandPlot,
          onPress: () => navigation.navigate("SiteEditor", params),
        },
        recordAccess.isAllowed && {
          label: "Field record",
          description: point ? "Pinned to this spot" : "At your position",
          icon: ClipboardList,
          onPress: () => navigation.navigate("TemplatePicker", params),
        },
        recordAccess.isAllowed && {
          label: "Issue",
          description: "Something that needs fixing",
          icon: TriangleAlert,
          onPress: () => openIssueForm(params),
        },
        constraintAccess.isAllowed && {
          label: "Home",
          description: "A dwelling that the map is missing",
          icon: House,
          onPress: () => navigation.navigate("ConstraintSketch", { ...params, kind: "dwellings" }),
        },
        constraintAccess.isAllowed && {
          label: "Exclusion area",
          description: "Land that cannot be built on",
          icon: Ban,
          onPress: () => navigation.navigate("ConstraintSketch", { ...params, kind: "exclusions" }),
        },
      ]}
    />
  )
}

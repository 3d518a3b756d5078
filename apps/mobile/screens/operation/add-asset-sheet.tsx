import type { Project } from "@acrewatt/domain/projects/project"
import { useNavigation } from "@react-navigation/native"
import FileUp from "lucide-react-native/icons/file-up"
import MapPin from "lucide-react-native/icons/map-pin"
import Wind from "lucide-react-native/icons/wind"
import type { ReactNode } from "react"
import { ActionSheet } from "@/components/ui/action-sheet"

interface AddAssetSheetProps {
  project: Project
  isOpen: boolean
  onClose: () => void
}

export function AddAssetSheet({ project, ...sheetProps }: AddAssetSheetProps): ReactNode {
  const navigation = useNavigation()
  const projectId = project.id
  return (
    <ActionSheet
      title="Add assets"
      actions={[
        {
          label: "Drop a pin",
          description: "One asset, placed on the map",
          icon: MapPin,
          onPress: () => navigation.navigate("AssetEditor", { projectId }),
        },
        {
          label: "Import a file",
          description: "A spreadsheet, KML or shapefile of positions",
          icon: FileUp,
          onPress: () => navigation.navigate("Import", { projectId, target: "assets" }),
        },
        project.technology !== "solar" && {
          label: "Use a site’s layout",
          description: "Its indicative turbine positions",
          icon: Wind,
          onPress: () => navigation.navigate("SiteTurbines", { projectId }),
        },
      ]}
      {...sheetProps}
    />
  )
}

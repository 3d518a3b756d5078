import { useNavigation } from "@react-navigation/native"
import Columns3 from "lucide-react-native/icons/columns-3"
import FileDown from "lucide-react-native/icons/file-down"
import FileText from "lucide-react-native/icons/file-text"
import FileUp from "lucide-react-native/icons/file-up"
import Layers from "lucide-react-native/icons/layers"
import Scale from "lucide-react-native/icons/scale"
import type { ReactNode } from "react"
import { MenuButton } from "@/components/ui/action-sheet"
import { IconButton } from "@/components/ui/icon-button"
import { useAccess } from "@/hooks/use-access"

/** The header buttons of the site list. */
export function SitesActions({
  projectId,
  siteCount,
}: {
  projectId: string
  siteCount: number
}): ReactNode {
  const { navigate } = useNavigation()
  const access = useAccess("editSites")
  return (
    <>
      {siteCount > 1 && (
        <IconButton
          icon={Columns3}
          label="Compare sites"
          onPress={() => navigate("SiteComparison", { projectId })}
        />
      )}
      <MenuButton
        title="Sites"
        note={access.isAllowed ? undefined : `You cannot add sites. ${access.reason}`}
        actions={[
          {
            label: "Default weights",
            icon: Scale,
            onPress: () => navigate("SiteWeights", { projectId }),
          },
          {
            label: "Constraint layers",
            icon: Layers,
            onPress: () => navigate("ConstraintLayers", { projectId }),
          },
          access.isAllowed && {
            label: "Import sites",
            icon: FileUp,
            onPress: () => navigate("Import", { projectId, target: "sites" }),
          },
          siteCount > 0 && {
            label: "Export sites",
            icon: FileDown,
            onPress: () => navigate("Export", { projectId, subject: "sites" }),
          },
          siteCount > 0 && {
            label: "PDF report",
            icon: FileText,
            onPress: () => navigate("Report", { projectId, kind: "sites" }),
          },
        ]}
      />
    </>
  )
}

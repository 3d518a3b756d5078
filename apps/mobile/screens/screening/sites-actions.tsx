import type { CandidateSite } from "@acrewatt/domain/screening/candidate-site"
import { useNavigation } from "@react-navigation/native"
import Columns3 from "lucide-react-native/icons/columns-3"
import FileDown from "lucide-react-native/icons/file-down"
import FileText from "lucide-react-native/icons/file-text"
import FileUp from "lucide-react-native/icons/file-up"
import Layers from "lucide-react-native/icons/layers"
import Ruler from "lucide-react-native/icons/ruler"
import Scale from "lucide-react-native/icons/scale"
import type { ReactNode } from "react"
import { MenuButton } from "@/components/ui/action-sheet"
import { IconButton } from "@/components/ui/icon-button"
import { useAccess } from "@/hooks/use-access"

interface SitesActionsProps {
  projectId: string
  /** In list order. The setbacks are edited on the map of the first. */
  sites: readonly CandidateSite[]
}

/** The header buttons of the site list. */
export function SitesActions({ projectId, sites }: SitesActionsProps): ReactNode {
  const [firstSite] = sites
  const { navigate } = useNavigation()
  const access = useAccess("editSites")
  return (
    <>
      {sites.length > 1 && (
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
          firstSite && {
            label: "Setbacks and equipment",
            icon: Ruler,
            onPress: () => navigate("BuildableArea", { projectId, siteId: firstSite.id }),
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
          sites.length > 0 && {
            label: "Export sites",
            icon: FileDown,
            onPress: () => navigate("Export", { projectId, subject: "sites" }),
          },
          sites.length > 0 && {
            label: "PDF report",
            icon: FileText,
            onPress: () => navigate("Report", { projectId, kind: "sites" }),
          },
        ]}
      />
    </>
  )
}

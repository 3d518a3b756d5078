import { ASSETS_CLOSED_MESSAGE } from "@acrewatt/domain/operation/asset"
import { useNavigation } from "@react-navigation/native"
import CloudDownload from "lucide-react-native/icons/cloud-download"
import FileChartColumn from "lucide-react-native/icons/file-chart-column"
import Share from "lucide-react-native/icons/share"
import type { ReactNode } from "react"
import { IconTile } from "@/components/ui/icon"
import { ListRow } from "@/components/ui/list-row"
import { Panel, Section } from "@/components/ui/section"
import { formatNumber } from "@/lib/format-number"
import type { ProjectFigure } from "./use-project-figures"

const LINKS = [
  {
    route: "Reports",
    title: "Reports",
    subtitle: "PDFs for partners and lenders",
    icon: FileChartColumn,
  },
  { route: "Export", title: "Export data", subtitle: "For spreadsheets and GIS", icon: Share },
  {
    route: "OfflineDownload",
    title: "Download for offline",
    subtitle: "For work with no signal",
    icon: CloudDownload,
  },
] as const

interface ProjectLinksProps {
  projectId: string
  /** The figure that has no card in the project's phase. */
  figure: ProjectFigure
}

function FigureRow({ projectId, figure }: ProjectLinksProps): ReactNode {
  const navigation = useNavigation()
  const { name, icon, count, totalCount, status } = figure
  const leading = <IconTile icon={icon} />

  if (name === "Assets")
    return <ListRow title={name} subtitle={ASSETS_CLOSED_MESSAGE} leading={leading} />
  return (
    <ListRow
      title={name}
      subtitle={
        totalCount > 0
          ? `${formatNumber(count)} of ${formatNumber(totalCount)} ${status}`
          : undefined
      }
      leading={leading}
      onPress={() => navigation.navigate(name, { projectId })}
    />
  )
}

export function ProjectLinks({ projectId, figure }: ProjectLinksProps): ReactNode {
  const navigation = useNavigation()
  return (
    <Section title="More">
      <Panel>
        <FigureRow projectId={projectId} figure={figure} />
        {LINKS.map(({ route, icon, ...row }) => (
          <ListRow
            key={route}
            {...row}
            leading={<IconTile icon={icon} />}
            onPress={() => navigation.navigate(route, { projectId })}
          />
        ))}
      </Panel>
    </Section>
  )
}

import { ORG_SCOPE } from "@acrewatt/domain/sync/collections"
import { type StaticScreenProps, useNavigation } from "@react-navigation/native"
import ChartNoAxesColumn from "lucide-react-native/icons/chart-no-axes-column"
import ClipboardList from "lucide-react-native/icons/clipboard-list"
import LandPlot from "lucide-react-native/icons/land-plot"
import ListChecks from "lucide-react-native/icons/list-checks"
import type { ReactNode } from "react"
import { MissingItemScreen } from "@/components/load-states"
import { IconTile } from "@/components/ui/icon"
import { ListRow } from "@/components/ui/list-row"
import { Screen, ScreenScrollView } from "@/components/ui/screen"
import { ScreenHeader } from "@/components/ui/screen-header"
import { Panel } from "@/components/ui/section"
import { Text } from "@/components/ui/text"
import { useProject } from "@/hooks/use-documents"
import { useUnitSystem } from "@/hooks/use-workspace"
import { REPORT_TITLES, type ReportKind } from "./document/page"

const REPORTS = [
  {
    kind: "status",
    icon: ChartNoAxesColumn,
    description: "Phase, land, sites, assets and open issues, for an investor or a board",
  },
  {
    kind: "sites",
    icon: LandPlot,
    description: "Ranked sites with outlines, scores and the assumptions behind them",
  },
  {
    kind: "punchList",
    icon: ListChecks,
    description: "Open items with assignees, photos and locations",
  },
  {
    kind: "record",
    icon: ClipboardList,
    description: "One record with its answers, photos and signature",
  },
] as const

const FORMAT_LABELS = { metric: "metric units on A4", us: "US units on Letter" }

export function ReportsScreen({ route }: StaticScreenProps<{ projectId: string }>): ReactNode {
  const { projectId } = route.params
  const navigation = useNavigation()
  const project = useProject(projectId)
  const unitSystem = useUnitSystem()

  function openReport(kind: ReportKind): void {
    if (kind === "record") navigation.navigate("ReportRecords", { projectId })
    else navigation.navigate("Report", { projectId, kind })
  }

  if (!project) return <MissingItemScreen scopeId={ORG_SCOPE} noun="project" />
  return (
    <Screen>
      <ScreenHeader title="Reports" subtitle={project.name} />
      <ScreenScrollView className="gap-3">
        <Panel>
          {REPORTS.map(({ kind, icon, description }) => (
            <ListRow
              key={kind}
              title={REPORT_TITLES[kind]}
              subtitle={description}
              leading={<IconTile icon={icon} />}
              onPress={() => openReport(kind)}
              className="py-4"
            />
          ))}
        </Panel>
        <Text variant="secondary">
          {`Reports are PDFs that you can make without a connection. They use ${FORMAT_LABELS[unitSystem]} paper, following your units in Settings.`}
        </Text>
      </ScreenScrollView>
    </Screen>
  )
}

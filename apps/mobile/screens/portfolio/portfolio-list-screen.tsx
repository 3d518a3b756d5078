import {
  type PortfolioFilter,
  sortPortfolioEntries,
} from "@acrewatt/domain/portfolio/portfolio-entry"
import { sumCapacityMw } from "@acrewatt/domain/portfolio/portfolio-totals"
import { PHASE_LABELS, TECHNOLOGY_LABELS } from "@acrewatt/domain/projects/project"
import { ORG_SCOPE } from "@acrewatt/domain/sync/collections"
import { type StaticScreenProps, useNavigation } from "@react-navigation/native"
import { compact } from "es-toolkit"
import CircleCheck from "lucide-react-native/icons/circle-check"
import MapPinned from "lucide-react-native/icons/map-pinned"
import type { ReactNode } from "react"
import { GoBackState } from "@/components/go-back-state"
import { WhenLoaded } from "@/components/load-states"
import { List } from "@/components/ui/list"
import { Screen } from "@/components/ui/screen"
import { ScreenHeader } from "@/components/ui/screen-header"
import { formatCount } from "@/lib/format-number"
import { formatCapacity } from "@/lib/units"
import { ExportButton } from "./export-button"
import { PortfolioRow } from "./portfolio-row"
import { usePortfolioEntries } from "./use-portfolio-entries"

const FILTER_LABELS = {
  ...PHASE_LABELS,
  ...TECHNOLOGY_LABELS,
  active: "Active projects",
  openIssues: "Open issues",
  unhealthyAssets: "Unhealthy assets",
}

const EMPTY_STATES = {
  projects: {
    icon: MapPinned,
    title: "No projects here",
    message: "Projects appear here as your team adds and advances them.",
  },
  openIssues: {
    icon: CircleCheck,
    title: "No open issues",
    message: "A project is listed here while it has an issue that is not closed.",
  },
  unhealthyAssets: {
    icon: CircleCheck,
    title: "No unhealthy assets",
    message: "A project is listed here while an asset is on watch, faulty or offline.",
  },
}

/** Lists the projects that match the `PortfolioFilter` in the route parameters. */
export function PortfolioListScreen({
  route,
}: StaticScreenProps<PortfolioFilter | undefined>): ReactNode {
  const { technology, phase, problem } = route.params ?? {}
  const navigation = useNavigation()
  const entries = sortPortfolioEntries(
    usePortfolioEntries({ technology, phase, problem }),
    problem ?? "capacity",
  )
  const filterLabels = compact([problem, phase, technology]).map((value) => FILTER_LABELS[value])

  function openProject(projectId: string): void {
    if (problem === "openIssues") navigation.navigate("Issues", { projectId, status: "unclosed" })
    else if (problem === "unhealthyAssets") navigation.navigate("Assets", { projectId })
    else navigation.navigate("ProjectHome", { projectId })
  }

  return (
    <Screen>
      <ScreenHeader
        title={filterLabels.join(" · ") || "All projects"}
        subtitle={
          entries.length > 0
            ? `${formatCount(entries.length, "project")} · ${formatCapacity(sumCapacityMw(entries))}`
            : undefined
        }
        trailing={
          <ExportButton entries={entries} baseName={["Portfolio", ...filterLabels].join(" ")} />
        }
      />
      <WhenLoaded scopeId={ORG_SCOPE}>
        {entries.length > 0 ? (
          <List
            data={entries}
            keyExtractor={({ project }) => project.id}
            renderItem={({ item }) => <PortfolioRow entry={item} onPress={openProject} />}
          />
        ) : (
          <GoBackState {...EMPTY_STATES[problem ?? "projects"]} />
        )}
      </WhenLoaded>
    </Screen>
  )
}

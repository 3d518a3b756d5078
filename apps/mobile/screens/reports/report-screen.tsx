import type { Project } from "@acrewatt/domain/projects/project"
import { ORG_SCOPE } from "@acrewatt/domain/sync/collections"
import { type StaticScreenProps, useNavigation } from "@react-navigation/native"
import LandPlot from "lucide-react-native/icons/land-plot"
import ListChecks from "lucide-react-native/icons/list-checks"
import RefreshCw from "lucide-react-native/icons/refresh-cw"
import Star from "lucide-react-native/icons/star"
import { type ReactNode, useState } from "react"
import { useStore } from "zustand"
import { MissingItemScreen, WhenLoaded } from "@/components/load-states"
import { EmptyState } from "@/components/ui/empty-state"
import { IconButton } from "@/components/ui/icon-button"
import { Screen } from "@/components/ui/screen"
import { ScreenHeader } from "@/components/ui/screen-header"
import { useDocument, useDocuments, useLoadStatus, useProject } from "@/hooks/use-documents"
import { useProjectConstraints } from "@/hooks/use-project-constraints"
import { useWorkspace } from "@/hooks/use-workspace"
import { DEFAULT_REPORT_OPTIONS } from "./build-report"
import { REPORT_TITLES, type ReportKind } from "./document/page"
import { ReportOptionBar } from "./report-option-bar"
import { ReportPreview, ReportSkeleton } from "./report-preview"

type ReportParams = { projectId: string; kind: ReportKind; recordId?: string }

const EMPTY_STATES = {
  sites: {
    icon: LandPlot,
    title: "No sites to compare",
    message: "Add a candidate site, and this report shows its score, outline and capacity.",
    actionLabel: "Open sites",
    route: "Sites",
  },
  shortlist: {
    icon: Star,
    title: "No shortlisted sites",
    message: "Sites appear here once the owner or an admin has shortlisted them.",
    actionLabel: "Open sites",
    route: "Sites",
  },
  punchList: {
    icon: ListChecks,
    title: "No punch items yet",
    message: "Issues that the team raises are listed here with their photos and locations.",
    actionLabel: "Open issues",
    route: "Issues",
  },
} as const

function EmptyReport({
  projectId,
  kind,
}: {
  projectId: string
  kind: keyof typeof EMPTY_STATES
}): ReactNode {
  const navigation = useNavigation()
  const { actionLabel, route, ...content } = EMPTY_STATES[kind]
  return (
    <EmptyState
      {...content}
      action={{ label: actionLabel, onPress: () => navigation.navigate(route, { projectId }) }}
    />
  )
}

function ReportDetail({ project, params }: { project: Project; params: ReportParams }): ReactNode {
  const { projectId, kind, recordId } = params
  const [options, setOptions] = useState(DEFAULT_REPORT_OPTIONS)
  const [refreshCount, setRefreshCount] = useState(0)
  const loadStatus = useLoadStatus(projectId)
  const isLive = useStore(useWorkspace().pull, (state) => state.statuses[projectId] === "live")
  const [hasBeenLive, setHasBeenLive] = useState(isLive)
  if (isLive && !hasBeenLive) setHasBeenLive(true)
  const { constraints, regionConstraints, slopeStatus } = useProjectConstraints(projectId)
  const sites = useDocuments(projectId, "sites")
  const issues = useDocuments(projectId, "issues")

  const request = { ...options, kind, recordId }
  const refreshReport = (): void => setRefreshCount(refreshCount + 1)

  function renderContent(): ReactNode {
    // Totals from part of a project would be wrong, but the user's own unsent record is complete.
    if (loadStatus === "unavailable" && kind !== "record") {
      return <WhenLoaded scopeId={projectId}>{null}</WhenLoaded>
    }
    if (loadStatus === "loading") return <ReportSkeleton />
    if ((kind === "sites" && sites.length === 0) || (kind === "punchList" && issues.length === 0)) {
      return <EmptyReport projectId={projectId} kind={kind} />
    }
    const hasEstimates = kind === "status" || kind === "sites"
    if (hasEstimates && (!constraints || slopeStatus === "downloading")) return <ReportSkeleton />

    // A report of a stale copy is rendered again after the first pull. Later edits need a refresh.
    const revision = JSON.stringify([
      request,
      refreshCount,
      hasBeenLive,
      regionConstraints !== null,
      slopeStatus === "complete",
    ])
    const isShortlistEmpty =
      kind === "sites" &&
      options.isShortlistOnly &&
      !sites.some(({ status }) => status === "shortlisted")
    return (
      <>
        <ReportOptionBar
          projectId={projectId}
          request={request}
          onChange={(changes) => setOptions({ ...options, ...changes })}
        />
        {isShortlistEmpty ? (
          <EmptyReport projectId={projectId} kind="shortlist" />
        ) : (
          <ReportPreview
            key={revision}
            project={project}
            request={request}
            onRetry={refreshReport}
          />
        )}
      </>
    )
  }

  return (
    <Screen>
      <ScreenHeader
        title={REPORT_TITLES[kind]}
        subtitle={project.name}
        trailing={<IconButton icon={RefreshCw} label="Refresh report" onPress={refreshReport} />}
      />
      {renderContent()}
    </Screen>
  )
}

export function ReportScreen({ route: { params } }: StaticScreenProps<ReportParams>): ReactNode {
  const { projectId, kind, recordId } = params
  const project = useProject(projectId)
  const record = useDocument(projectId, "records", recordId)

  if (!project) return <MissingItemScreen scopeId={ORG_SCOPE} noun="project" />
  // A deep link can carry any `kind`.
  if (!Object.hasOwn(REPORT_TITLES, kind))
    return <MissingItemScreen scopeId={projectId} noun="report" />
  if (kind === "record" && !record) return <MissingItemScreen scopeId={projectId} noun="record" />
  return <ReportDetail key={projectId} project={project} params={params} />
}

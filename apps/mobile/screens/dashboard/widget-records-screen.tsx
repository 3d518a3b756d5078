import { SERIES_DAY_COUNT } from "@acrewatt/domain/dashboard/daily-series"
import type { WidgetKind } from "@acrewatt/domain/dashboard/widget"
import type { RecordEntry } from "@acrewatt/domain/forms/field-record"
import type { TemplateField } from "@acrewatt/domain/forms/template"
import type { Project } from "@acrewatt/domain/projects/project"
import { ORG_SCOPE } from "@acrewatt/domain/sync/collections"
import type { StaticScreenProps } from "@react-navigation/native"
import { compact } from "es-toolkit"
import ClipboardList from "lucide-react-native/icons/clipboard-list"
import type { ReactNode } from "react"
import { RecordRow } from "@/components/form/record-row"
import { GoBackState } from "@/components/go-back-state"
import { MissingItemScreen, WhenLoaded } from "@/components/load-states"
import { StatusBanners } from "@/components/status-banners"
import { List } from "@/components/ui/list"
import { Screen } from "@/components/ui/screen"
import { ScreenHeader } from "@/components/ui/screen-header"
import { ListSkeleton } from "@/components/ui/skeleton"
import { useProject } from "@/hooks/use-documents"
import { formatAnswer } from "@/lib/format-answer"
import { formatDate } from "@/lib/format-date"
import { formatCount } from "@/lib/format-number"
import type { UnitSystem } from "@/lib/units"
import { findDefinition } from "./catalog/widget-catalog"
import type { WidgetDefinition } from "./catalog/widget-definition"
import { useWidgetCatalog } from "./use-widget-catalog"
import { useWidgetInputs } from "./use-widget-inputs"

interface WidgetRecordsProps {
  project: Project
  definition: WidgetDefinition
  option: string | undefined
}

/** Returns "12.5 ha · 4 Jan" for a number field, whose answer a record's row does not show. */
function describeNumberAnswer(
  entry: RecordEntry,
  field: TemplateField | undefined,
  unitSystem: UnitSystem,
): string | undefined {
  if (field?.type !== "number") return undefined
  const answer = formatAnswer(field, Number(entry.values[field.key]), unitSystem)
  return `${answer} · ${formatDate(entry.recordDate)}`
}

function WidgetRecords({ project, definition, option }: WidgetRecordsProps): ReactNode {
  const inputs = useWidgetInputs(project)
  const records = definition.listRecords?.(inputs, option) ?? []
  const subtitleParts = [
    option,
    records.length > 0 && formatCount(records.length, "record"),
    definition.kind === "timeseries" && `Last ${SERIES_DAY_COUNT} days`,
  ]

  return (
    <Screen>
      <ScreenHeader title={definition.title} subtitle={compact(subtitleParts).join(" · ")} />
      <StatusBanners className="mx-4 mb-2" />
      {records.length > 0 ? (
        <List
          data={records}
          keyExtractor={({ id }) => id}
          renderItem={({ item }) => (
            <RecordRow
              entry={item}
              timeLabel={describeNumberAnswer(
                item,
                definition.answerSource?.field,
                inputs.unitSystem,
              )}
            />
          )}
        />
      ) : (
        <WhenLoaded scopeId={project.id}>
          <GoBackState
            icon={ClipboardList}
            title="No records behind this figure"
            message="Records appear here once they are submitted from the Field tab."
          />
        </WhenLoaded>
      )}
    </Screen>
  )
}

/** Lists the records from which a widget's figure is computed. */
export function WidgetRecordsScreen({
  route,
}: StaticScreenProps<{
  projectId: string
  kind: WidgetKind
  source: string
  option?: string
}>): ReactNode {
  const { projectId, option } = route.params
  const project = useProject(projectId)
  const definition = findDefinition(useWidgetCatalog(projectId), route.params)

  if (!project) return <MissingItemScreen scopeId={ORG_SCOPE} noun="project" />
  if (!definition)
    return <MissingItemScreen scopeId={projectId} noun="question" skeleton={<ListSkeleton />} />
  return <WidgetRecords project={project} definition={definition} option={option} />
}

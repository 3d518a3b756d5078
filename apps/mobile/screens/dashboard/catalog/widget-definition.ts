import type { CalendarDate } from "@acrewatt/domain/calendar-date"
import type {
  AnswerSource,
  RecordsByTemplateId,
  Statistic,
} from "@acrewatt/domain/dashboard/answer-statistics"
import type { WidgetKey } from "@acrewatt/domain/dashboard/widget"
import type { RecordEntry } from "@acrewatt/domain/forms/field-record"
import type { Issue } from "@acrewatt/domain/issues/issue"
import type { Parcel } from "@acrewatt/domain/land/parcel"
import type { PhaseChecklistItem } from "@acrewatt/domain/lifecycle/checklist-item"
import type { Asset } from "@acrewatt/domain/operation/asset"
import type { FleetOutput } from "@acrewatt/domain/operation/fleet-output"
import type { Phase } from "@acrewatt/domain/projects/project"
import type { CandidateSite } from "@acrewatt/domain/screening/candidate-site"
import type { DocumentEntry } from "@/lib/document-entries"
import type { UnitSystem } from "@/lib/units"
import type { WidgetContent } from "./widget-content"

/** Everything that widgets are computed from. Each property keeps its identity until it changes. */
export interface WidgetInputs {
  recordEntries: readonly RecordEntry[]
  effectiveRecords: RecordsByTemplateId
  issues: readonly Issue[]
  parcels: readonly Parcel[]
  sites: readonly CandidateSite[]
  documentEntries: readonly DocumentEntry[]
  checklistItems: readonly PhaseChecklistItem[]
  assets: readonly Asset[]
  fleetOutput: FleetOutput | null
  phase: Phase
  timeZone: string
  today: CalendarDate
  unitSystem: UnitSystem
}

export interface WidgetDefinition<
  InputName extends keyof WidgetInputs = keyof WidgetInputs,
> extends WidgetKey {
  title: string
  /** The heading under which the widget is offered. */
  group: string
  /** The widget is recomputed only when one of these inputs changes. */
  inputNames: readonly InputName[]
  computeContent: (inputs: Pick<WidgetInputs, InputName>) => WidgetContent
  /** Returns the records that the widget counts, where the Field tab has no filter for them. */
  listRecords?: (inputs: Pick<WidgetInputs, InputName>, option?: string) => RecordEntry[]
  answerSource?: AnswerSource
  statistic?: Statistic
}

/** Restricts the functions of `definition` to its `inputNames`, so that it cannot become stale. */
export function defineWidget<InputName extends keyof WidgetInputs>(
  definition: WidgetDefinition<InputName>,
): WidgetDefinition {
  return { ...definition }
}

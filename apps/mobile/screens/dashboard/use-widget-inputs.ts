import { groupEffectiveRecords } from "@acrewatt/domain/dashboard/answer-statistics"
import type { Project } from "@acrewatt/domain/projects/project"
import { useMemo } from "react"
import { useAssets, useFleetOutput } from "@/hooks/use-assets"
import { useDocumentEntries } from "@/hooks/use-document-entries"
import { useDocuments } from "@/hooks/use-documents"
import { useRecordEntries } from "@/hooks/use-records"
import { useToday } from "@/hooks/use-today"
import { useUnitSystem } from "@/hooks/use-workspace"
import type { WidgetInputs } from "./catalog/widget-definition"

/** Reads through the hooks of the lists. Call it once a screen, so that widgets share the work. */
export function useWidgetInputs(project: Project): WidgetInputs {
  const { id, phase, timeZone } = project
  const recordEntries = useRecordEntries(id)
  return {
    recordEntries,
    effectiveRecords: useMemo(
      () => groupEffectiveRecords(recordEntries, timeZone),
      [recordEntries, timeZone],
    ),
    issues: useDocuments(id, "issues"),
    parcels: useDocuments(id, "parcels"),
    sites: useDocuments(id, "sites"),
    documentEntries: useDocumentEntries(id),
    checklistItems: useDocuments(id, "checklistItems"),
    assets: useAssets(id),
    fleetOutput: useFleetOutput(project),
    phase,
    timeZone,
    today: useToday(timeZone),
    unitSystem: useUnitSystem(),
  }
}

import { toCalendarDate } from "@acrewatt/domain/calendar-date"
import type { PortfolioEntry } from "@acrewatt/domain/portfolio/portfolio-entry"
import { PHASE_LABELS, TECHNOLOGY_LABELS } from "@acrewatt/domain/projects/project"
import type { ExportFeature } from "@acrewatt/formats/writers/export-layer"
import { writeLayer } from "@acrewatt/formats/writers/write-layer"
import { getInteriorPoint } from "@acrewatt/geo/point-in-area"
import { toPosition } from "@acrewatt/geo/positions"
import { round } from "es-toolkit"

/** About one metre. */
const COORDINATE_DIGIT_COUNT = 5

function toExportFeature({ project, ...entry }: PortfolioEntry): ExportFeature {
  const coordinates = toPosition(getInteriorPoint(project.boundary)).map((degrees) =>
    round(degrees, COORDINATE_DIGIT_COUNT),
  )
  return {
    name: project.name,
    geometry: { type: "Point", coordinates },
    properties: {
      Project: project.name,
      Technology: TECHNOLOGY_LABELS[project.technology],
      "Capacity (MW)": project.capacityMw,
      Phase: PHASE_LABELS[project.phase],
      "In phase since": toCalendarDate(entry.phaseStartedAt, project.timeZone),
      "Days in phase": entry.phaseDayCount,
      "Checklist items done": entry.checklist.doneCount,
      "Checklist items": entry.checklist.itemCount,
      "Open issues": project.openIssueCount,
      Assets: entry.assetCount,
      "Unhealthy assets": entry.unhealthyAssetCount,
    },
  }
}

export function writePortfolioCsv(entries: readonly PortfolioEntry[]): Promise<Uint8Array> {
  return writeLayer({ name: "Portfolio", features: entries.map(toExportFeature) }, "csv")
}

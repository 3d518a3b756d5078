import { isOpenIssue } from "@acrewatt/domain/issues/issue"
import { listPhaseItems } from "@acrewatt/domain/lifecycle/checklist-item"
import { isGenerator } from "@acrewatt/domain/operation/asset"
import { type FleetOutput, sumEnergyKwh } from "@acrewatt/domain/operation/fleet-output"
import type { Project } from "@acrewatt/domain/projects/project"
import { sumBy } from "es-toolkit"
import { formatCount, formatNumber, formatPercent } from "@/lib/format-number"
import { formatCapacity, getCapacityQuantity, getEnergyQuantity } from "@/lib/units"
import { getEstimateLabel, type LeaseEstimate } from "@/sync/lease-calculator"
import type { Figure } from "./blocks"
import { isOverdue, isUrgent } from "./issue-parts"
import type { ReportData } from "./report-data"
import { formatCalendarDate } from "./report-dates"

function getTargetFigure({ capacityMw }: Project): Figure {
  return { label: "Target capacity", ...getCapacityQuantity(capacityMw), note: "As planned" }
}

function getShareFigure<Item>(
  label: string,
  items: readonly Item[],
  isMatch: (item: Item) => boolean,
  note: string,
): Figure {
  if (items.length === 0) return { label, value: "–", note: "None yet" }
  const value = formatNumber(items.filter(isMatch).length)
  return { label, value, unit: `of ${formatNumber(items.length)}`, note }
}

/** Shows the capacity of the sites until the project has parcels, and then what is under lease. */
function getCapacityFigure({ project, parcels }: ReportData, estimate: LeaseEstimate): Figure {
  if (estimate.estimatedMw === 0) return getTargetFigure(project)
  const capacityMw = parcels.length > 0 ? estimate.securedMw : estimate.estimatedMw
  const isUpperBound = estimate.isUpperBound && capacityMw > 0
  return {
    label: parcels.length > 0 ? "Under signed lease" : "Capacity of the sites",
    value: (isUpperBound ? "≤" : "") + getCapacityQuantity(capacityMw).value,
    unit: capacityMw <= project.capacityMw ? `of ${formatCapacity(project.capacityMw)}` : "MW",
    note: `${getEstimateLabel({ ...estimate, isUpperBound })}, ${formatPercent(capacityMw / project.capacityMw)} of target`,
  }
}

function getInstalledFigure({ project, assets }: ReportData): Figure {
  const generators = assets.filter(isGenerator)
  const ratedCount = generators.filter(({ ratedPowerKw }) => ratedPowerKw !== null).length
  if (ratedCount === 0) return getTargetFigure(project)
  const share = ratedCount < generators.length ? `${formatNumber(ratedCount)} of ` : ""
  return {
    label: "Installed capacity",
    ...getCapacityQuantity(sumBy(generators, ({ ratedPowerKw }) => ratedPowerKw ?? 0) / 1000),
    note: `Rating of ${share}${formatCount(generators.length, "unit")}`,
  }
}

function getEnergyFigure(output: FleetOutput | null): Figure {
  if (!output) return { label: "Energy", value: "–", note: "No readings yet" }
  const { dailyTotals, dateRange } = output
  return {
    label: "Energy",
    ...getEnergyQuantity(sumEnergyKwh(output)),
    note: `${dailyTotals.length} days to ${formatCalendarDate(dateRange.endDate)}`,
  }
}

function getIssueFigure({ issues, today }: ReportData): Figure {
  const overdueCount = issues.filter((issue) => isOverdue(issue, today)).length
  return {
    label: "Open issues",
    value: formatNumber(issues.filter(isOpenIssue).length),
    note: `${formatNumber(issues.filter(isUrgent).length)} high or critical, ${formatNumber(overdueCount)} overdue`,
  }
}

export function listDevelopmentFigures(data: ReportData, estimate: LeaseEstimate): Figure[] {
  const checklist = listPhaseItems(data.checklistItems, data.project.phase)
  return [
    getCapacityFigure(data, estimate),
    getShareFigure(
      "Parcels",
      data.parcels,
      ({ leaseStatus }) => leaseStatus === "signed",
      "With a signed lease",
    ),
    getShareFigure("Checklist", checklist, ({ done }) => done, "Done in this phase"),
    getIssueFigure(data),
  ]
}

export function listOperationFigures(data: ReportData, output: FleetOutput | null): Figure[] {
  return [
    getInstalledFigure(data),
    getEnergyFigure(output),
    getShareFigure(
      "Assets OK",
      data.assets,
      ({ health }) => health === "ok",
      "With no current finding",
    ),
    getIssueFigure(data),
  ]
}

// The first page of the status report: phases, key figures and the plan.
import { LEASE_STATUS_LABELS, LEASE_STATUSES } from "@acrewatt/domain/land/parcel"
import { listPhaseItems } from "@acrewatt/domain/lifecycle/checklist-item"
import { getPhaseStartTime } from "@acrewatt/domain/lifecycle/phase-change"
import { ASSET_HEALTH_LABELS, ASSET_HEALTH_STATES } from "@acrewatt/domain/operation/asset"
import { PHASE_LABELS, PHASES, type Project } from "@acrewatt/domain/projects/project"
import { getBoundingBox } from "@acrewatt/geo/bounding-box"
import { formatNumber, formatPercent } from "@/lib/format-number"
import { ASSET_HEALTH_TONES, LEASE_STATUS_TONES } from "@/lib/tones"
import { formatCapacity, getCapacityQuantity } from "@/lib/units"
import type { LeaseEstimate } from "@/sync/lease-calculator"
import { type Figure, renderCaption, renderFigures } from "./blocks"
import { html, type Markup } from "./html"
import { isOpen, isOverdue, isUrgent } from "./issue-parts"
import { createBoundaryLayer, createContextLayers, type PlanLayer, renderPlan } from "./plan"
import type { ReportData } from "./report-data"
import { formatSiteDate } from "./report-dates"
import { createSiteLayer, listSiteMarkers, type Screening } from "./site-parts"

export function renderPhases(project: Project): Markup {
  const currentIndex = PHASES.indexOf(project.phase)
  const phases = PHASES.filter((phase) => phase !== "decommissioned" || phase === project.phase)
  const steps = phases.map((phase, index) => {
    const isReached = index <= currentIndex
    const isCurrent = index === currentIndex
    const startedAt = isReached ? getPhaseStartTime(project, phase) : undefined
    const note =
      startedAt &&
      `${isCurrent ? "Now, since" : "From"} ${formatSiteDate(startedAt, project.timeZone)}`
    return html`<div class="phase ${isReached && "reached"} ${isCurrent && "current"}">
      ${PHASE_LABELS[phase]} ${renderCaption(note)}
    </div>`
  })
  return html`<div class="columns phases spaced">${steps}</div>`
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
  if (estimate.estimatedMw === 0) {
    return {
      label: "Target capacity",
      ...getCapacityQuantity(project.capacityMw),
      note: "As planned",
    }
  }
  const capacityMw = parcels.length > 0 ? estimate.securedMw : estimate.estimatedMw
  const isUpperBound = estimate.isUpperBound && capacityMw > 0
  return {
    label: parcels.length > 0 ? "Under signed lease" : "Capacity of the sites",
    value: (isUpperBound ? "≤" : "") + getCapacityQuantity(capacityMw).value,
    unit: capacityMw <= project.capacityMw ? `of ${formatCapacity(project.capacityMw)}` : "MW",
    note: `${isUpperBound ? "Upper estimate" : "Estimate"}, ${formatPercent(capacityMw / project.capacityMw)} of target`,
  }
}

export function renderKeyFigures(data: ReportData, estimate: LeaseEstimate): Markup {
  const { project, parcels, assets, issues, today } = data
  const overdueCount = issues.filter((issue) => isOverdue(issue, today)).length
  const checklist = listPhaseItems(data.checklistItems, project.phase)
  return renderFigures([
    getCapacityFigure(data, estimate),
    assets.length > 0
      ? getShareFigure(
          "Assets OK",
          assets,
          ({ health }) => health === "ok",
          "With no finding on record",
        )
      : getShareFigure(
          "Parcels",
          parcels,
          ({ leaseStatus }) => leaseStatus === "signed",
          "With a signed lease",
        ),
    getShareFigure("Checklist", checklist, ({ done }) => done, "Done in this phase"),
    {
      label: "Open issues",
      value: formatNumber(issues.filter(isOpen).length),
      note: `${formatNumber(issues.filter(isUrgent).length)} high or critical, ${formatNumber(overdueCount)} overdue`,
    },
  ])
}

export function renderProjectPlan(
  data: ReportData,
  { constraints, assessments }: Screening,
): Markup {
  const { project, parcels, assets, unitSystem } = data
  const parcelLayers = LEASE_STATUSES.map((status): PlanLayer => ({
    label: LEASE_STATUS_LABELS[status],
    className: `area ${LEASE_STATUS_TONES[status]}`,
    symbol: "area",
    geometries: parcels
      .filter(({ leaseStatus }) => leaseStatus === status)
      .map(({ geometry }) => geometry),
  }))
  const assetLayers = ASSET_HEALTH_STATES.map((state): PlanLayer => ({
    label: `Asset: ${ASSET_HEALTH_LABELS[state]}`,
    className: `point ${ASSET_HEALTH_TONES[state]}`,
    symbol: "point",
    points: assets.filter(({ health }) => health === state).map(({ location }) => location),
  }))
  const plan = renderPlan({
    bounds: getBoundingBox(project.boundary),
    height: 300,
    unitSystem,
    markers: listSiteMarkers(assessments),
    layers: [
      ...parcelLayers,
      ...createContextLayers(constraints),
      createSiteLayer(assessments),
      createBoundaryLayer(project.boundary),
      ...assetLayers,
    ],
  })
  return html`<div class="spaced">${plan}</div>`
}

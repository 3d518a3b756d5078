import { LEASE_STATUS_LABELS, LEASE_STATUSES } from "@acrewatt/domain/land/parcel"
import { getPhaseStartTime } from "@acrewatt/domain/lifecycle/phase-change"
import { ASSET_HEALTH_LABELS, ASSET_HEALTH_STATES } from "@acrewatt/domain/operation/asset"
import { PHASE_LABELS, PHASES, type Project } from "@acrewatt/domain/projects/project"
import { getBoundingBox } from "@acrewatt/geo/bounding-box"
import { ASSET_HEALTH_TONES, LEASE_STATUS_TONES } from "@/lib/tones"
import { renderCaption } from "./blocks"
import { html, type Markup } from "./html"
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

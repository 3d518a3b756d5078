import { TECHNOLOGY_LABELS } from "@acrewatt/domain/projects/project"
import { METRIC_LABELS } from "@acrewatt/domain/screening/candidate-site"
import { listDataGapNames, SPARSE_SLOPES_MESSAGE } from "@acrewatt/domain/screening/data-gaps"
import type { MetricScore } from "@acrewatt/domain/screening/score"
import type { SiteLayout } from "@acrewatt/domain/screening/site-analysis"
import type { SiteAssessment } from "@acrewatt/domain/screening/site-assessment"
import { getBoundingBox } from "@acrewatt/geo/bounding-box"
import { compact, partition } from "es-toolkit"
import { formatMetric } from "@/lib/format-metric"
import { formatCount, formatNumber } from "@/lib/format-number"
import { formatArea, formatCapacity, type UnitSystem } from "@/lib/units"
import { GENERATION_LABELS, renderAssumptions } from "./assumptions"
import {
  renderCaption,
  renderColumns,
  renderNotice,
  renderOmission,
  renderSection,
  renderTable,
} from "./blocks"
import { type Content, html, type Markup, renderUserText } from "./html"
import { renderPage } from "./page"
import { createBoundaryLayer, createContextLayers, type PlanLayer, renderPlan } from "./plan"
import type { ReportData } from "./report-data"
import {
  createSiteLayer,
  listSiteMarkers,
  addUpperBoundPrefix,
  renderScore,
  renderSiteStatus,
  renderSiteTable,
  renderSparseSlopesNotice,
  type Screening,
} from "./site-parts"

const MAX_RANKED_SITE_COUNT = 200
const MAX_DETAILED_SITE_COUNT = 30

export interface SiteFilter {
  isShortlistOnly: boolean
}

/** For a hybrid site, draws the layout whose area is the site's `buildableHa`. */
function createBuildableLayer(assessments: SiteAssessment[]): PlanLayer {
  const areas = assessments.map(({ layouts, buildableHa }) =>
    layouts.map((layout) => layout.buildableArea).find(({ areaHa }) => areaHa === buildableHa),
  )
  const geometries = compact(areas).map((area) => area.geometry)
  return { label: "Buildable land", className: "area success", symbol: "area", geometries }
}

function renderSitePlan(assessment: SiteAssessment, unitSystem: UnitSystem): Markup {
  const { site, turbinePositions } = assessment
  return renderPlan({
    bounds: getBoundingBox(site.geometry),
    width: 328,
    height: 225,
    unitSystem,
    layers: [
      createBuildableLayer([assessment]),
      createBoundaryLayer(site.geometry, "Site"),
      {
        label: "Indicative turbines",
        className: "point",
        symbol: "point",
        points: turbinePositions,
      },
    ],
  })
}

function renderMetrics(data: ReportData, { breakdown, metricSources }: SiteAssessment): Markup {
  function renderMetricName({ key }: MetricScore): Content {
    const memberId = metricSources[key]?.enteredBy
    return [
      METRIC_LABELS[key],
      memberId && renderCaption(`Entered by ${data.getMemberName(memberId)}`),
    ]
  }

  return renderTable(breakdown, [
    { title: "Metric", widthPct: 42, renderCell: renderMetricName },
    {
      title: "Value",
      widthPct: 28,
      isNumeric: true,
      renderCell: ({ key, value }) => formatMetric(key, value, data.unitSystem),
    },
    {
      title: "Score",
      isNumeric: true,
      renderCell: ({ subScore }) => (subScore === null ? "–" : formatNumber(subScore)),
    },
    { title: "Weight", isNumeric: true, renderCell: ({ weight }) => formatNumber(weight, 2) },
  ])
}

function renderLayout(
  assessment: SiteAssessment,
  layout: SiteLayout,
  unitSystem: UnitSystem,
): Markup {
  const { type, capacityMw, buildableArea, turbinePositions } = layout
  const turbines = type === "wind" ? `, ${formatCount(turbinePositions.length, "turbine")}` : ""
  const estimate = `${formatCapacity(capacityMw)} on ${formatArea(buildableArea.areaHa, unitSystem)}${turbines}`
  return html`<div class="split">
    <span class="fixed secondary">${GENERATION_LABELS[type]} estimate</span>
    <b class="numeric">${addUpperBoundPrefix(assessment, estimate)}</b>
  </div>`
}

function renderSiteDetail(data: ReportData, assessment: SiteAssessment, index: number): Markup {
  const { name, rejectionReason, weights } = assessment.site
  const gapNames = listDataGapNames(assessment)
  const gapMessage = `No data covers this site for ${gapNames.join(", ")}. Less land may be buildable than shown.`
  const figures = html`<div class="stack">
    <div class="split">
      <span class="fixed secondary">Score out of 100</span>
      <div class="numeric">${renderScore(assessment)}</div>
    </div>
    ${assessment.layouts.map((layout) => renderLayout(assessment, layout, data.unitSystem))}
    <div class="item">${renderMetrics(data, assessment)}</div>
    ${weights && renderCaption("This site has its own weights.")}
  </div>`

  return html`<div class="item unbroken stack">
    <div class="split">
      <h3>${index + 1}. ${name}</h3>
      <div class="fixed">${renderSiteStatus(assessment)}</div>
    </div>
    ${renderColumns([renderSitePlan(assessment, data.unitSystem), figures])}
    ${rejectionReason && renderNotice(renderUserText(`Rejected: ${rejectionReason}`), "neutral")}
    ${gapNames.length > 0 && renderNotice(gapMessage, "warning")}
    ${assessment.hasSparseSlopes && renderNotice(SPARSE_SLOPES_MESSAGE, "warning")}
  </div>`
}

export function renderSitesReport(
  data: ReportData,
  screening: Screening,
  { isShortlistOnly }: SiteFilter,
): string {
  const { project, unitSystem } = data
  const assessments = screening.assessments.filter(
    ({ site }) => !isShortlistOnly || site.status === "shortlisted",
  )
  const siteCount = assessments.length
  const totalText = formatCount(screening.assessments.length, "site")
  const countText = isShortlistOnly
    ? `Shortlist: ${formatNumber(siteCount)} of ${totalText}`
    : totalText
  const rankedSites = assessments.slice(0, MAX_RANKED_SITE_COUNT)
  const detailedSites = rankedSites.slice(0, MAX_DETAILED_SITE_COUNT)
  const [rejectedSites, activeSites] = partition(
    rankedSites,
    ({ site }) => site.status === "rejected",
  )
  const plan = renderPlan({
    bounds: getBoundingBox(project.boundary),
    height: 440,
    unitSystem,
    markers: listSiteMarkers(rankedSites),
    layers: [
      { ...createSiteLayer(rejectedSites), label: "Rejected sites", className: "area neutral" },
      createBuildableLayer(activeSites),
      ...createContextLayers(screening.constraints, ["protectedAreas", "roads", "powerLines"]),
      createSiteLayer(activeSites),
      createBoundaryLayer(project.boundary),
    ],
  })

  return renderPage(data, {
    kind: "sites",
    heading: project.name,
    subtitle: `${TECHNOLOGY_LABELS[project.technology]} · ${formatCapacity(project.capacityMw)} target · ${countText}`,
    content: [
      html`<div class="spaced">${plan}</div>`,
      renderSection("Ranking", "Complete sites with no blocking finding first", [
        renderOmission(rankedSites.length, siteCount, "sites"),
        renderSiteTable(rankedSites, unitSystem),
        renderSparseSlopesNotice(rankedSites),
      ]),
      renderSection("Site by site", "Each plan has its own scale", [
        ...detailedSites.map((assessment, index) => renderSiteDetail(data, assessment, index)),
        renderOmission(detailedSites.length, siteCount, "sites"),
      ]),
      renderAssumptions(data, screening),
    ],
  })
}

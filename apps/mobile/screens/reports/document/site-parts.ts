// The parts about candidate sites that the status report and the site comparison share.
import { SITE_STATUS_LABELS } from "@acrewatt/domain/screening/candidate-site"
import type { Constraints } from "@acrewatt/domain/screening/constraints"
import { listDataGaps, SPARSE_SLOPES_LABEL } from "@acrewatt/domain/screening/data-gaps"
import {
  describeMetricCount,
  type SiteAssessment,
} from "@acrewatt/domain/screening/site-assessment"
import { getInteriorPoint } from "@acrewatt/geo/point-in-area"
import { formatCount } from "@/lib/format-number"
import { getAssessmentTone } from "@/lib/score-tone"
import { SITE_STATUS_TONES } from "@/lib/tones"
import { formatArea, formatCapacity, type UnitSystem } from "@/lib/units"
import { renderCaption, renderChip, renderNotice, renderTable } from "./blocks"
import { type Content, html, type Markup } from "./html"
import type { PlanLayer, PlanMarker } from "./plan"

export interface Screening {
  constraints: Constraints
  /** In rank order. */
  assessments: SiteAssessment[]
}

/** Marks `text` as an upper bound where constraint data does not cover the site. */
export function addUpperBoundPrefix(assessment: SiteAssessment, text: string): string {
  return listDataGaps(assessment).length > 0 && assessment.capacityMw > 0 ? `Up to ${text}` : text
}

/** A score always comes with its metric count and its blocking findings. */
export function renderScore(assessment: SiteAssessment): Markup {
  const label = String(assessment.score ?? "Not enough data")
  return html`${renderChip(label, getAssessmentTone(assessment))}
    <span class="caption nowrap">${describeMetricCount(assessment)}</span>
    <div class="caption toned danger">${assessment.blockingFindings.join(" · ")}</div>`
}

export function renderSiteStatus({ site }: SiteAssessment): Markup {
  return renderChip(SITE_STATUS_LABELS[site.status], SITE_STATUS_TONES[site.status])
}

export function createSiteLayer(assessments: SiteAssessment[]): PlanLayer {
  const geometries = assessments.map(({ site }) => site.geometry)
  return { label: "Sites", className: "site", symbol: "area", geometries }
}

/** The numbers are those of `renderSiteTable`. */
export function listSiteMarkers(assessments: SiteAssessment[]): PlanMarker[] {
  return assessments.map(({ site }, index) => ({
    point: getInteriorPoint(site.geometry),
    number: index + 1,
    tone: "neutral",
  }))
}

export function renderSparseSlopesNotice(assessments: SiteAssessment[]): Content {
  const siteCount = assessments.filter(({ hasSparseSlopes }) => hasSparseSlopes).length
  const message = `Slope and steep land are rough estimates for ${formatCount(siteCount, "site")} whose detailed terrain has not been downloaded.`
  return siteCount > 0 && renderNotice(message, "warning")
}

function renderSiteName({ site, hasSparseSlopes }: SiteAssessment): Markup {
  return html`<b>${site.name}</b>${hasSparseSlopes && renderCaption(SPARSE_SLOPES_LABEL)}`
}

export function renderSiteTable(assessments: SiteAssessment[], unitSystem: UnitSystem): Markup {
  return renderTable(assessments, [
    { title: "No.", widthPct: 5, renderCell: (row) => assessments.indexOf(row) + 1 },
    { title: "Site", widthPct: 20, renderCell: renderSiteName },
    { title: "Status", widthPct: 13, renderCell: renderSiteStatus },
    { title: "Score out of 100", widthPct: 21, renderCell: renderScore },
    {
      title: "Area",
      widthPct: 10,
      isNumeric: true,
      renderCell: ({ site }) => formatArea(site.areaHa, unitSystem),
    },
    {
      title: "Buildable",
      widthPct: 15,
      isNumeric: true,
      renderCell: (row) => addUpperBoundPrefix(row, formatArea(row.buildableHa, unitSystem)),
    },
    {
      title: "Estimated capacity",
      isNumeric: true,
      renderCell: (row) => addUpperBoundPrefix(row, formatCapacity(row.capacityMw)),
    },
  ])
}

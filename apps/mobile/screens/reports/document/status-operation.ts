import {
  ASSET_HEALTH_LABELS,
  ASSET_TYPE_LABELS,
  getLabelSortKey,
} from "@acrewatt/domain/operation/asset"
import {
  type FleetOutput,
  getFleetCoverage,
  listDailyEnergyMwh,
} from "@acrewatt/domain/operation/fleet-output"
import { sortByKeys } from "@acrewatt/domain/sort-by-keys"
import { buildChartGeometry } from "@/components/charts/chart-geometry"
import { formatCount, formatNumber, formatPercent } from "@/lib/format-number"
import { ASSET_HEALTH_TONES } from "@/lib/tones"
import {
  renderBreakdown,
  renderCaption,
  renderChip,
  renderOmission,
  renderSection,
  renderTable,
} from "./blocks"
import { html, type Markup } from "./html"
import { CONTENT_WIDTH } from "./plan"
import type { ReportData } from "./report-data"
import { formatCalendarDate, formatSiteDate } from "./report-dates"

const MAX_ASSET_COUNT = 12
const CHART_HEIGHT = 126
const PLOT_BOX = { left: 40, right: CONTENT_WIDTH - 3, top: 6, bottom: CHART_HEIGHT - 18 }

function renderEnergyChart(output: FleetOutput): Markup {
  const { dateRange } = output
  const { left, right } = PLOT_BOX
  const points = listDailyEnergyMwh(output).map(({ value }, x) => ({ x, value }))
  const { getX, getY, ticks, linePath, areaPath, isolatedPoints } = buildChartGeometry(
    points,
    PLOT_BOX,
  )
  const gridLines = ticks.map(
    (tick) =>
      html`<path class="grid-line" d="M${left} ${getY(tick)}H${right}" />
        <text y="${getY(tick) + 3}">${formatNumber(tick, 3)}</text>`,
  )
  const dots = isolatedPoints.map(
    ({ x, value }) =>
      html`<circle class="series-line" cx="${getX(x)}" cy="${getY(value ?? 0)}" r="1.5" />`,
  )
  return html`<svg
    viewBox="0 0 ${CONTENT_WIDTH} ${CHART_HEIGHT}"
    role="img"
    aria-label="Daily energy"
  >
    ${gridLines} ${dots}
    <path class="series-area" d="${areaPath}" />
    <path class="series-line" d="${linePath}" />
    <g transform="translate(0 ${CHART_HEIGHT - 3})">
      <text x="${left}">${formatCalendarDate(dateRange.startDate)}</text>
      <text x="${right}" text-anchor="end">${formatCalendarDate(dateRange.endDate)}</text>
    </g>
  </svg>`
}

export function renderProduction(output: FleetOutput): Markup {
  const coverage = getFleetCoverage(output)
  const caption = `Readings cover ${formatPercent(coverage)} of the period across the generating assets, and missing readings are not estimated.`
  return renderSection("Production", "MWh a day", [
    [renderEnergyChart(output), renderCaption(caption)],
  ])
}

export function renderAssetHealth({ assets, project }: ReportData): Markup | null {
  if (assets.length === 0) return null
  const uninspectedCount = assets.filter(({ healthSource }) => !healthSource).length
  const unhealthyAssets = sortByKeys(
    assets.filter(({ health }) => health !== "ok"),
    (asset) => [asset.health === "watch", getLabelSortKey(asset)],
  )
  const table = renderTable(unhealthyAssets.slice(0, MAX_ASSET_COUNT), [
    { title: "Needs attention", renderCell: ({ label }) => html`<b>${label}</b>` },
    { title: "Type", renderCell: ({ type }) => ASSET_TYPE_LABELS[type] },
    {
      title: "Health",
      renderCell: ({ health }) =>
        renderChip(ASSET_HEALTH_LABELS[health], ASSET_HEALTH_TONES[health]),
    },
    {
      title: "Inspected",
      isNumeric: true,
      renderCell: ({ healthSource }) =>
        healthSource && formatSiteDate(healthSource.observedAt, project.timeZone),
    },
  ])
  const states = assets.map(({ health }) => health)
  const content = [
    renderBreakdown(states, ASSET_HEALTH_LABELS, ASSET_HEALTH_TONES),
    uninspectedCount > 0 &&
      renderCaption(
        `OK includes ${formatCount(uninspectedCount, "asset")} with no inspection yet.`,
      ),
    unhealthyAssets.length > 0 && table,
    renderOmission(MAX_ASSET_COUNT, unhealthyAssets.length, "assets that need attention"),
  ]
  return renderSection("Asset health", formatCount(assets.length, "asset"), [content])
}

import {
  CONSTRAINT_KIND_LABELS,
  CONSTRAINT_KINDS,
} from "@acrewatt/domain/screening/constraint-layer"
import {
  getScreeningSettings,
  listGenerationTypes,
} from "@acrewatt/domain/screening/default-settings"
import {
  ARRAY_TYPE_LABELS,
  type GenerationType,
  getTurbineSpacingM,
  type LandUseLimits,
  type ScreeningSettings,
} from "@acrewatt/domain/screening/screening-settings"
import { TURBINE_POSITIONS_MESSAGE } from "@acrewatt/domain/screening/site-analysis"
import { SOLAR_DENSITY_MW_PER_HA } from "@acrewatt/geo/screening/capacity"
import { uniq } from "es-toolkit"
import { formatNumber } from "@/lib/format-number"
import { formatArea, formatCapacity, formatDistance, type UnitSystem } from "@/lib/units"
import { renderProperty, renderSection } from "./blocks"
import { type Content, html, type Markup } from "./html"
import type { ReportData } from "./report-data"
import type { Screening } from "./site-parts"

export const GENERATION_LABELS: Record<GenerationType, string> = { wind: "Wind", solar: "Solar" }

const NO_BREAK_SPACE = "\u00A0"

const SCORE_METHOD =
  "The weighted average of the metrics that have data, each scaled from 0 to 100. A missing metric is left out, so scores with different metrics do not compare. Complete sites with no blocking finding rank first."

const LIMITS =
  "Capacities are screening estimates, not a design or an energy assessment. “Up to” means that constraint data does not cover the land, so the real figure may be lower. Setbacks are local law and need checking for each site."

/** Prevents a line break between a number and its unit. */
export function joinUnits(text: string): string {
  return text.replace(/(\d) /g, `$1${NO_BREAK_SPACE}`)
}

function describeCapacity(
  type: GenerationType,
  { wind, solar }: ScreeningSettings,
  unitSystem: UnitSystem,
): string {
  if (type === "wind") {
    const spacing = formatDistance(getTurbineSpacingM(wind), unitSystem)
    const size = `${formatDistance(wind.rotorDiameterM, unitSystem)} rotor, ${formatDistance(wind.hubHeightM, unitSystem)} hub`
    return `The number of turbines (${size}) that fit on buildable land ${spacing} apart, times ${formatCapacity(wind.ratedPowerMw)}. ${TURBINE_POSITIONS_MESSAGE}`
  }
  const density = SOLAR_DENSITY_MW_PER_HA[solar.arrayType]
  return `${ARRAY_TYPE_LABELS[solar.arrayType]} at ${formatNumber(density, 2)} MWdc per buildable hectare (${formatArea(1 / density, unitSystem)} per MW), Berkeley Lab's figure for US plants built in 2019.`
}

function describeSetbacks(
  { setbacksM, maxSlopePct }: LandUseLimits,
  unitSystem: UnitSystem,
): string {
  const setbacks = CONSTRAINT_KINDS.map(
    (kind) => `${CONSTRAINT_KIND_LABELS[kind]} ${formatDistance(setbacksM[kind], unitSystem)}`,
  )
  const slopeLimit =
    maxSlopePct === null
      ? "No slope limit"
      : `Slopes over ${formatNumber(maxSlopePct, 2)}% left out`
  return [...setbacks, slopeLimit].map((text) => text.replaceAll(" ", NO_BREAK_SPACE)).join(" · ")
}

/** Renders how the estimates were made. `extraRows` are properties that one report adds. */
export function renderAssumptions(
  { project, unitSystem }: ReportData,
  { constraints }: Screening,
  extraRows?: Content,
): Markup {
  const settings = getScreeningSettings(project)
  const sourceNames = uniq(
    [...constraints.vectorLayers, ...constraints.rasterLayers].map(({ source }) => source.name),
  )
  const rows = [
    listGenerationTypes(project.technology).map((type) => [
      renderProperty(
        `${GENERATION_LABELS[type]} capacity`,
        joinUnits(describeCapacity(type, settings, unitSystem)),
      ),
      renderProperty(
        `${GENERATION_LABELS[type]} setbacks`,
        describeSetbacks(settings[type], unitSystem),
      ),
    ]),
    project.technology === "hybrid" &&
      renderProperty(
        "Hybrid sites",
        "Wind and solar share the land: their capacities are added, and the buildable area is the larger of the two.",
      ),
    extraRows,
    renderProperty("Score", SCORE_METHOD),
    renderProperty("Constraint data", sourceNames.join("; ") || "None was available."),
    renderProperty("Limits", LIMITS),
  ]
  return renderSection("Assumptions", "", [html`<div>${rows}</div>`])
}

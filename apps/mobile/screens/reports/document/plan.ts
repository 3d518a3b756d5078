// Plans are vector drawings of the project's own data, so they need no map tiles.
import type { AreaGeometry, BoundingBox, GeoPoint } from "@acrewatt/domain/geometry"
import { CONSTRAINT_KIND_LABELS } from "@acrewatt/domain/screening/constraint-layer"
import { type Constraints, getVectorLayers } from "@acrewatt/domain/screening/constraints"
import { compact, uniq } from "es-toolkit"
import type { Geometry } from "geojson"
import { getMapScale } from "@/components/map/map-scale"
import type { Tone } from "@/lib/tones"
import type { UnitSystem } from "@/lib/units"
import { renderCaption } from "./blocks"
import { html, type Markup } from "./html"
import { createPlanFrame, type PlanFrame } from "./plan-frame"

/** About the width between the page margins, in CSS pixels. */
export const CONTENT_WIDTH = 680

export interface PlanLayer {
  label: string
  /** Classes of the stylesheet. */
  className: string
  symbol: "area" | "line" | "point"
  geometries?: Geometry[]
  points?: GeoPoint[]
  sourceNames?: string[]
}

export interface PlanMarker {
  point: GeoPoint
  number: number
  tone: Tone
}

interface Plan {
  bounds: BoundingBox
  width?: number
  height: number
  /** From bottom to top. A layer with nothing in the frame is left out of the legend. */
  layers: PlanLayer[]
  markers?: PlanMarker[]
  unitSystem: UnitSystem
}

const CONTEXT_STYLES = {
  protectedAreas: { className: "protected-land", symbol: "area" },
  roads: { className: "road", symbol: "line" },
  powerLines: { className: "power-line", symbol: "line" },
} as const

const LEGEND_SYMBOL_PATHS = {
  area: "M1 1h12v8H1Z",
  line: "M0 5h14",
  point: "M3 5a4 4 0 1 0 8 0a4 4 0 1 0-8 0",
}

export function createBoundaryLayer(boundary: AreaGeometry, label = "Boundary"): PlanLayer {
  return { label, className: "boundary", symbol: "area", geometries: [boundary] }
}

/** Returns the constraints of `kinds`. The defaults are those by which a reader locates a plan. */
export function createContextLayers(
  constraints: Constraints,
  kinds: (keyof typeof CONTEXT_STYLES)[] = ["roads", "powerLines"],
): PlanLayer[] {
  return kinds.map((kind) => {
    const layers = getVectorLayers(constraints, kind)
    return {
      ...CONTEXT_STYLES[kind],
      label: CONSTRAINT_KIND_LABELS[kind],
      geometries: layers.flatMap(({ features }) => features.map((feature) => feature.geometry)),
      sourceNames: layers.map(({ source }) => source.name),
    }
  })
}

function renderShapes({ geometries = [], points = [] }: PlanLayer, frame: PlanFrame): Markup[] {
  return [
    ...compact(geometries.map(frame.buildPath)).map((path) => html`<path d="${path}" />`),
    ...points.map(frame.projectPoint).map(([x, y]) => html`<circle cx="${x}" cy="${y}" r="3.5" />`),
  ]
}

function renderMarker({ point, number, tone }: PlanMarker, frame: PlanFrame): Markup {
  const [x, y] = frame.projectPoint(point)
  return html`<g class="marker ${tone}" transform="translate(${x} ${y})">
    <circle r="10" />
    <text y="3.5">${number}</text>
  </g>`
}

function renderScaleAndNorth(frame: PlanFrame, unitSystem: UnitSystem): Markup {
  const scale = getMapScale(frame.metresPerUnit, unitSystem)
  return html`
    <g transform="translate(12 ${frame.height - 8})">
      <path class="boundary" d="M0 -4v4h${scale.width}v-4" />
      <text x="${scale.width + 5}" y="1">${scale.label}</text>
    </g>
    <g transform="translate(${frame.width - 14} 10)">
      <path class="point" d="M0 0l5 14l-5 -3l-5 3Z" />
      <text y="25" text-anchor="middle">N</text>
    </g>
  `
}

function renderLegendEntry({ label, className, symbol }: PlanLayer): Markup {
  const shape = html`<path class="${className}" d="${LEGEND_SYMBOL_PATHS[symbol]}" />`
  return html`<span><svg viewBox="0 0 14 10">${shape}</svg>${label}</span>`
}

export function renderPlan(plan: Plan): Markup {
  const { width = CONTENT_WIDTH, height, markers = [] } = plan
  const frame = createPlanFrame(plan.bounds, width, height)
  const layers = plan.layers
    .map((layer) => ({ ...layer, shapes: renderShapes(layer, frame) }))
    .filter(({ shapes }) => shapes.length > 0)
  const sourceNames = uniq(layers.flatMap((layer) => layer.sourceNames ?? []))
  // Where markers overlap, the lowest number stays on top.
  const markerShapes = markers.map((marker) => renderMarker(marker, frame)).reverse()

  return html`<div class="unbroken">
    <svg class="plan" viewBox="0 0 ${width} ${height}" role="img" aria-label="Plan">
      ${layers.map(({ className, shapes }) => html`<g class="${className}">${shapes}</g>`)}
      ${markerShapes} ${renderScaleAndNorth(frame, plan.unitSystem)}
    </svg>
    <div class="legend caption">${layers.map(renderLegendEntry)}</div>
    ${sourceNames.length > 0 && renderCaption(`Map data: ${sourceNames.join("; ")}`)}
  </div>`
}

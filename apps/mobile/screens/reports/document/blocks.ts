import { countBy } from "es-toolkit"
import { formatNumber } from "@/lib/format-number"
import type { Tone } from "@/lib/tones"
import { type Content, html, type Markup } from "./html"

export function renderChip(label: string, tone: Tone): Markup {
  return html`<span class="chip ${tone}">${label}</span>`
}

export function renderCaption(content: Content): Markup {
  return html`<div class="caption">${content}</div>`
}

export function renderNotice(content: Content, tone: Tone): Markup {
  return html`<div class="notice spaced ${tone}">${content}</div>`
}

export function renderSwatch(label: string, tone: Tone): Markup {
  return html`<span class="swatch ${tone}"></span>${label}`
}

export function renderColumns(columns: Content[]): Markup {
  return html`<div class="unbroken">
    <div class="columns">${columns.map((column) => html`<div>${column}</div>`)}</div>
  </div>`
}

/** WebKit ignores `break-after: avoid`, so the heading shares one unbroken box with the first block. */
export function renderSection(title: string, note: string, blocks: Content[]): Markup {
  const [firstBlock, ...otherBlocks] = blocks
  return html`<section class="stack">
    <div class="unbroken stack">
      <div class="split">
        <h2>${title}</h2>
        <span class="fixed secondary">${note}</span>
      </div>
      ${firstBlock}
    </div>
    ${otherBlocks}
  </section>`
}

export function renderProperty(label: string, value: Content): Markup {
  return html`<div class="unbroken property-row">
    <div class="property">
      <div class="secondary">${label}</div>
      <div>${value}</div>
    </div>
  </div>`
}

export interface Figure {
  label: string
  value: string
  unit?: string
  note?: string
}

export function renderFigures(figures: Figure[]): Markup {
  const cells = figures.map(
    ({ label, value, unit, note }) =>
      html`<div class="figure">
        <div class="secondary">${label}</div>
        <b>${value} <small class="secondary">${unit}</small></b>
        ${renderCaption(note)}
      </div>`,
  )
  return html`<div class="columns narrow spaced">${cells}</div>`
}

export interface Column<Row> {
  title: string
  renderCell: (row: Row) => Content
  /** Columns without a width share the rest equally. */
  widthPct?: number
  isNumeric?: boolean
}

export function renderTable<Row>(rows: readonly Row[], columns: Column<Row>[]): Markup {
  const headings = columns.map(({ title, widthPct, isNumeric }) => {
    const style = widthPct && `width: ${widthPct}%`
    return html`<th class="caption ${isNumeric && "numeric"}" style="${style}">${title}</th>`
  })
  const renderCells = (row: Row): Markup[] =>
    columns.map(
      ({ renderCell, isNumeric }) =>
        html`<td class="${isNumeric && "numeric"}">${renderCell(row)}</td>`,
    )
  return html`<table>
    <thead>
      <tr>
        ${headings}
      </tr>
    </thead>
    ${rows.map(
      (row) =>
        html`<tr>
          ${renderCells(row)}
        </tr>`,
    )}
  </table>`
}

export function renderBar(segments: { tone: Tone; amount: number }[]): Markup {
  // Flex factors that add up to less than 1 would leave part of the bar empty.
  const parts = segments.map(
    ({ tone, amount }) => html`<div class="${tone}" style="flex-grow: ${amount * 1000}"></div>`,
  )
  return html`<div class="bar">${parts}</div>`
}

/** Renders a stacked bar of `statuses`, with the count of each status that occurs. */
export function renderBreakdown<Status extends string>(
  statuses: Status[],
  labels: Record<Status, string>,
  tones: Record<Status, Tone>,
): Markup {
  const counts = countBy(statuses, (status) => status)
  const segments = (Object.keys(labels) as Status[])
    .filter((status) => status in counts)
    .map((status) => ({ label: labels[status], tone: tones[status], amount: counts[status] }))
  const entries = segments.map(
    ({ label, tone, amount }) =>
      html`<span>${renderSwatch(label, tone)} <b>${formatNumber(amount)}</b></span>`,
  )
  return html`<div>
    ${renderBar(segments)}
    <div class="legend">${entries}</div>
  </div>`
}

/** States how much of a list was left out, if anything. */
export function renderOmission(
  shownCount: number,
  totalCount: number,
  pluralNoun: string,
): Content {
  return (
    shownCount < totalCount &&
    renderCaption(
      `The first ${formatNumber(shownCount)} of ${formatNumber(totalCount)} ${pluralNoun} are shown.`,
    )
  )
}

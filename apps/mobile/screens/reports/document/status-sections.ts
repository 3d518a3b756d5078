import { DOCUMENT_STATUS_LABELS } from "@acrewatt/domain/documents/document"
import { RECORD_STATUS_LABELS } from "@acrewatt/domain/forms/field-record"
import { DISCIPLINE_LABELS, DISCIPLINES } from "@acrewatt/domain/forms/template"
import { findTemplate } from "@acrewatt/domain/forms/template-catalog"
import { isOpenIssue } from "@acrewatt/domain/issues/issue"
import { sortIssues } from "@acrewatt/domain/issues/issue-order"
import { LEASE_STATUS_LABELS, type LeaseStatus } from "@acrewatt/domain/land/parcel"
import { listPhaseItems } from "@acrewatt/domain/lifecycle/checklist-item"
import { getRangeEndingOn } from "@acrewatt/domain/operation/date-range"
import { PHASE_LABELS } from "@acrewatt/domain/projects/project"
import { getAreaHa } from "@acrewatt/geo/measurement"
import { groupBy, orderBy, sumBy } from "es-toolkit"
import {
  countDocuments,
  describeStatusOverlap,
  DOCUMENT_STATUS_ORDER,
  filterByStatus,
} from "@/lib/document-counts"
import { formatCount, formatNumber } from "@/lib/format-number"
import { DOCUMENT_STATUS_TONES, LEASE_STATUS_TONES, RECORD_STATUS_TONES } from "@/lib/tones"
import { formatArea } from "@/lib/units"
import {
  type Column,
  renderBar,
  renderBreakdown,
  renderCaption,
  renderChip,
  renderOmission,
  renderSection,
  renderSwatch,
  renderTable,
} from "./blocks"
import { html, type Markup } from "./html"
import { renderDueDate, renderIssueStatus, renderPriority } from "./issue-parts"
import type { ReportData } from "./report-data"

const MAX_ISSUE_COUNT = 8
const MAX_FORM_COUNT = 6
const RECENT_DAY_COUNT = 30
const LEASE_STATUS_ORDER: LeaseStatus[] = [
  "signed",
  "negotiating",
  "contacted",
  "unknown",
  "declined",
]

function createCountColumn<Row>(title: string, getCount: (row: Row) => number): Column<Row> {
  return { title, widthPct: 22, isNumeric: true, renderCell: (row) => formatNumber(getCount(row)) }
}

/** Landowners are not named, because the report leaves the organisation. */
export function renderLand({ parcels, unitSystem }: ReportData): Markup | null {
  if (parcels.length === 0) return null
  const rows = LEASE_STATUS_ORDER.map((status) => {
    const matches = parcels.filter(({ leaseStatus }) => leaseStatus === status)
    return {
      label: LEASE_STATUS_LABELS[status],
      tone: LEASE_STATUS_TONES[status],
      parcelCount: matches.length,
      areaHa: sumBy(matches, ({ geometry }) => getAreaHa(geometry)),
    }
  }).filter(({ parcelCount }) => parcelCount > 0)
  const table = renderTable(rows, [
    { title: "Lease status", renderCell: ({ label, tone }) => renderSwatch(label, tone) },
    createCountColumn("Parcels", ({ parcelCount }) => parcelCount),
    {
      title: "Area",
      widthPct: 28,
      isNumeric: true,
      renderCell: ({ areaHa }) => formatArea(areaHa, unitSystem),
    },
  ])
  const bar = renderBar(rows.map(({ tone, parcelCount }) => ({ tone, amount: parcelCount })))
  return renderSection("Land", formatCount(parcels.length, "parcel"), [bar, table])
}

export function renderChecklist({ project, checklistItems }: ReportData): Markup | null {
  const items = listPhaseItems(checklistItems, project.phase)
  if (items.length === 0) return null
  const doneCount = items.filter(({ done }) => done).length
  return renderSection(
    `${PHASE_LABELS[project.phase]} checklist`,
    `${doneCount} of ${items.length} done`,
    [
      renderBar([
        { tone: "success", amount: doneCount },
        { tone: "neutral", amount: items.length - doneCount },
      ]),
      renderTable(items, [
        { title: "Item", renderCell: ({ label }) => label },
        {
          title: "Status",
          widthPct: 18,
          isNumeric: true,
          renderCell: ({ done }) =>
            done ? renderChip("Done", "success") : renderChip("Open", "neutral"),
        },
      ]),
    ],
  )
}

export function renderIssues({ issues, today }: ReportData): Markup | null {
  const openIssues = sortIssues(issues.filter(isOpenIssue))
  if (openIssues.length === 0) return null
  const table = renderTable(openIssues.slice(0, MAX_ISSUE_COUNT), [
    { title: "Issue", renderCell: ({ title }) => html`<b>${title}</b>` },
    { title: "Priority", widthPct: 11, renderCell: renderPriority },
    { title: "Status", widthPct: 18, renderCell: renderIssueStatus },
    {
      title: "Due",
      widthPct: 22,
      isNumeric: true,
      renderCell: (issue) => renderDueDate(issue, today),
    },
  ])
  const note = `${formatNumber(openIssues.length)} open · ${formatNumber(issues.length - openIssues.length)} closed`
  return renderSection("Open issues", note, [
    table,
    renderOmission(MAX_ISSUE_COUNT, openIssues.length, "open issues by priority"),
  ])
}

export function renderDocuments({ documentEntries: entries }: ReportData): Markup | null {
  if (entries.length === 0) return null
  const rows = DISCIPLINES.map((discipline) => ({
    label: DISCIPLINE_LABELS[discipline],
    matches: entries.filter(({ document }) => document.discipline === discipline),
  })).filter(({ matches }) => matches.length > 0)
  const statuses = DOCUMENT_STATUS_ORDER.flatMap((status) =>
    filterByStatus(entries, status).map(() => status),
  )
  const overlapNote = describeStatusOverlap(entries)
  return renderSection("Documents", formatCount(entries.length, "document"), [
    renderBreakdown(statuses, DOCUMENT_STATUS_LABELS, DOCUMENT_STATUS_TONES),
    renderTable(rows, [
      { title: "Discipline", renderCell: ({ label }) => label },
      createCountColumn("Approved", ({ matches }) => countDocuments(matches, "approved")),
      createCountColumn("In all", ({ matches }) => matches.length),
    ]),
    overlapNote && renderCaption(overlapNote),
  ])
}

export function renderFieldWork({ records, templates, today }: ReportData): Markup | null {
  if (records.length === 0) return null
  const { startDate } = getRangeEndingOn(today, RECENT_DAY_COUNT)
  const rows = Object.values(groupBy(records, (record) => record.templateId)).map((matches) => ({
    name: (matches[0] && findTemplate(templates, matches[0])?.name) ?? "Field record",
    recentCount: matches.filter(({ recordDate }) => recordDate >= startDate).length,
    totalCount: matches.length,
  }))
  const statuses = records.map(({ status }) => status)
  return renderSection("Field work", formatCount(records.length, "record"), [
    renderBreakdown(statuses, RECORD_STATUS_LABELS, RECORD_STATUS_TONES),
    renderTable(orderBy(rows, ["totalCount"], ["desc"]).slice(0, MAX_FORM_COUNT), [
      { title: "Form", renderCell: ({ name }) => name },
      createCountColumn(`Last ${RECENT_DAY_COUNT} days`, ({ recentCount }) => recentCount),
      createCountColumn("In all", ({ totalCount }) => totalCount),
    ]),
    renderOmission(MAX_FORM_COUNT, rows.length, "forms"),
  ])
}

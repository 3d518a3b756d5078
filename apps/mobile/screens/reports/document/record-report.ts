import { listVisibleFields } from "@acrewatt/domain/forms/answers"
import { RECORD_STATUS_LABELS, type RecordEntry } from "@acrewatt/domain/forms/field-record"
import type { TemplateDefinition } from "@acrewatt/domain/forms/template"
import type { Constraints } from "@acrewatt/domain/screening/constraints"
import {
  getBoundingBox,
  getPositionsBoundingBox,
  mergeBoundingBoxes,
} from "@acrewatt/geo/bounding-box"
import { toPosition } from "@acrewatt/geo/positions"
import { compact } from "es-toolkit"
import { formatCount } from "@/lib/format-number"
import { RECORD_STATUS_TONES } from "@/lib/tones"
import {
  renderCaption,
  renderChip,
  renderColumns,
  renderNotice,
  renderProperty,
  renderSection,
} from "./blocks"
import { type Content, html, type Markup, renderUserText } from "./html"
import { renderPage } from "./page"
import { type LoadPreviews, renderPhotoRows } from "./photos"
import { createBoundaryLayer, createContextLayers, renderPlan } from "./plan"
import { listFiles, renderAnswers, renderLocation } from "./record-answers"
import type { ReportData } from "./report-data"
import { formatCalendarDate, formatSiteDate, formatSiteDateTime } from "./report-dates"

interface RecordSubject {
  record: RecordEntry
  /** The version that the record was filed against. */
  template: TemplateDefinition
}

/** Renders a notice for a correction of the record, its original and a correction request. */
function renderNotices(data: ReportData, { id, review, correctsRecordId }: RecordEntry): Content {
  const correction = data.records.find((record) => record.correctsRecordId === id)
  const original = data.records.find((record) => record.id === correctsRecordId)
  const { timeZone } = data.project
  return [
    correction &&
      renderNotice(
        `This record was replaced by a correction filed on ${formatSiteDateTime(correction.createdAt, timeZone)}.`,
        "danger",
      ),
    original &&
      renderNotice(
        `This corrects a record filed on ${formatSiteDateTime(original.createdAt, timeZone)}.`,
        "neutral",
      ),
    review?.outcome === "correction_requested" &&
      renderNotice(
        renderUserText(`The reviewer asked for a correction: ${review.comment}`),
        "warning",
      ),
  ]
}

function renderProperties(data: ReportData, constraints: Constraints, record: RecordEntry): Markup {
  const { project, unitSystem, getMemberName } = data
  const { status, review, location } = record
  const parcel = data.parcels.find(({ id }) => id === record.parcelId)
  const asset = data.assets.find(({ id }) => id === record.assetId)
  const statusChip =
    review?.outcome === "correction_requested"
      ? renderChip("Correction requested", "danger")
      : renderChip(RECORD_STATUS_LABELS[status], RECORD_STATUS_TONES[status])
  const properties = [
    renderProperty("Recorded by", getMemberName(record.authorId)),
    renderProperty("Recorded on", formatSiteDateTime(record.createdAt, project.timeZone)),
    renderProperty("Status", statusChip),
    review &&
      renderProperty(
        "Reviewed by",
        `${getMemberName(review.reviewerId)}, ${formatSiteDate(review.reviewedAt, project.timeZone)}`,
      ),
    parcel && renderProperty("Parcel", [parcel.parcelNumber, renderCaption(parcel.ownerRef)]),
    asset && renderProperty("Asset", asset.label),
    renderProperty("Location", location ? renderLocation(location, unitSystem) : "Not recorded"),
  ]
  const plan =
    location &&
    renderPlan({
      bounds: mergeBoundingBoxes([
        getBoundingBox(project.boundary),
        getPositionsBoundingBox([toPosition(location)]),
      ]),
      width: 328,
      height: 170,
      unitSystem,
      layers: [
        ...createContextLayers(constraints, ["roads"]),
        {
          label: "Parcel",
          className: "area info",
          symbol: "area",
          geometries: parcel && [parcel.geometry],
        },
        createBoundaryLayer(project.boundary),
        { label: "Record", className: "point danger", symbol: "point", points: [location] },
      ],
    })
  return html`<div class="spaced">${renderColumns(compact([properties, plan]))}</div>`
}

export async function renderRecordReport(
  data: ReportData,
  constraints: Constraints,
  { record, template }: RecordSubject,
  loadPreviews: LoadPreviews,
): Promise<string> {
  const { name, timeZone } = data.project
  const fields = listVisibleFields(template.fields, record.values)
  const photoFields = fields
    .filter(({ type }) => type === "photo")
    .map((field) => ({ label: field.label, photos: listFiles(data, record.values[field.key]) }))
    .filter(({ photos }) => photos.length > 0)
  const previews = await loadPreviews(photoFields.flatMap(({ photos }) => photos))
  const photoOptions = { previews, timeZone, columnCount: 2, showsLocation: true }

  return renderPage(data, {
    kind: "record",
    heading: template.name,
    subtitle: `${name} · ${formatCalendarDate(record.recordDate)}`,
    content: [
      renderNotices(data, record),
      renderProperties(data, constraints, record),
      renderSection(
        "Answers",
        `Version ${template.version} of the form`,
        renderAnswers(data, fields, record.values),
      ),
      photoFields.map(({ label, photos }) =>
        renderSection(
          label,
          formatCount(photos.length, "photo"),
          renderPhotoRows(photos, photoOptions),
        ),
      ),
    ],
  })
}

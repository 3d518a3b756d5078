import {
  isAnswered,
  isLocationAnswer,
  isSignatureAnswer,
  listVisibleFields,
  toAnswerList,
} from "@acrewatt/domain/forms/answers"
import {
  RECORD_STATUS_LABELS,
  type RecordEntry,
  type RecordLocation,
  type Signature,
} from "@acrewatt/domain/forms/field-record"
import {
  isFileFieldType,
  type TemplateDefinition,
  type TemplateField,
} from "@acrewatt/domain/forms/template"
import type { MediaItem } from "@acrewatt/domain/media/media-item"
import type { Constraints } from "@acrewatt/domain/screening/constraints"
import {
  getBoundingBox,
  getPositionsBoundingBox,
  mergeBoundingBoxes,
} from "@acrewatt/geo/bounding-box"
import { toPosition } from "@acrewatt/geo/positions"
import { compact, keyBy } from "es-toolkit"
import { formatAnswer } from "@/lib/format-answer"
import { formatBytes, formatCount } from "@/lib/format-number"
import { RECORD_STATUS_TONES } from "@/lib/tones"
import { formatCoordinates, formatDistance, type UnitSystem } from "@/lib/units"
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
import type { ReportData } from "./report-data"
import { formatCalendarDate, formatSiteDate, formatSiteDateTime } from "./report-dates"

interface RecordSubject {
  record: RecordEntry
  /** The version that the record was filed against. */
  template: TemplateDefinition
}

function renderLocation(location: RecordLocation, unitSystem: UnitSystem): Content {
  const accuracy =
    location.accuracyM === null
      ? "accuracy unknown"
      : `± ${formatDistance(location.accuracyM, unitSystem)}`
  const source = location.source === "manual" ? "Manual pin" : `GPS, ${accuracy}`
  return [formatCoordinates(location), renderCaption(source)]
}

function renderSignature({ path, width, height }: Signature): Markup {
  return html`<svg
    class="signature"
    viewBox="0 0 ${width} ${height}"
    role="img"
    aria-label="Signed"
  >
    <path d="${path}" />
  </svg>`
}

function listFiles({ media }: ReportData, record: RecordEntry, field: TemplateField): MediaItem[] {
  const mediaById = keyBy(media, ({ id }) => id)
  return compact(toAnswerList(record.values[field.key]).map((id) => mediaById[id]))
}

function renderAnswer(data: ReportData, record: RecordEntry, field: TemplateField): Content {
  const value = record.values[field.key]
  if (!isAnswered(value)) return html`<span class="secondary">Not answered</span>`
  if (isSignatureAnswer(value)) return renderSignature(value)
  if (isLocationAnswer(value)) return renderLocation(value, data.unitSystem)
  const answer = renderUserText(formatAnswer(field, value))
  if (field.type === "photo" || !isFileFieldType(field.type)) return answer
  const fileNames = listFiles(data, record, field).map(({ fileName, sizeBytes }) =>
    renderCaption(`${fileName} (${formatBytes(sizeBytes)})`),
  )
  return [answer, fileNames]
}

/** Renders what a reader must know before relying on the answers. */
function renderNotices(data: ReportData, { id, review, correctsRecordId }: RecordEntry): Content {
  const correction = data.records.find((record) => record.correctsRecordId === id)
  const original = data.records.find((record) => record.id === correctsRecordId)
  return [
    correction &&
      renderNotice(
        `This record was replaced by a correction dated ${formatCalendarDate(correction.recordDate)}.`,
        "danger",
      ),
    original &&
      renderNotice(
        `This corrects a record dated ${formatCalendarDate(original.recordDate)}.`,
        "neutral",
      ),
    review?.outcome === "correction_requested" &&
      renderNotice(
        renderUserText(`The reviewer asked for a correction: ${review.comment}`),
        "warning",
      ),
  ]
}

function renderFacts(data: ReportData, constraints: Constraints, record: RecordEntry): Markup {
  const { project, unitSystem, getMemberName } = data
  const { status, review, location } = record
  const parcel = data.parcels.find(({ id }) => id === record.parcelId)
  const asset = data.assets.find(({ id }) => id === record.assetId)
  const statusChip =
    review?.outcome === "correction_requested"
      ? renderChip("Correction requested", "danger")
      : renderChip(RECORD_STATUS_LABELS[status], RECORD_STATUS_TONES[status])
  const facts = [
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
        ...createContextLayers(constraints),
        {
          label: "Parcel",
          className: "area info",
          symbol: "area",
          geometries: parcel && [parcel.geometry],
        },
        createBoundaryLayer(project.boundary, "Project"),
        { label: "Record", className: "point danger", symbol: "point", points: [location] },
      ],
    })
  return html`<div class="spaced">${renderColumns(compact([facts, plan]))}</div>`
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
    .map((field) => ({ label: field.label, photos: listFiles(data, record, field) }))
    .filter(({ photos }) => photos.length > 0)
  const previews = await loadPreviews(photoFields.flatMap(({ photos }) => photos))
  const photoOptions = { previews, timeZone, columnCount: 2, showsLocation: true }
  const answers = fields.map((field) =>
    renderProperty(field.label, renderAnswer(data, record, field)),
  )

  return renderPage(data, {
    kind: "record",
    heading: template.name,
    subtitle: `${name} · ${formatCalendarDate(record.recordDate)}`,
    content: [
      renderNotices(data, record),
      renderFacts(data, constraints, record),
      renderSection("Answers", `Version ${template.version} of the form`, [
        null,
        html`<div>${answers}</div>`,
      ]),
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

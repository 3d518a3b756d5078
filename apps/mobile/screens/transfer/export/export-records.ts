import {
  type FieldValue,
  RECORD_STATUS_LABELS,
  type RecordEntry,
} from "@acrewatt/domain/forms/field-record"
import type { TemplateField } from "@acrewatt/domain/forms/template"
import { findTemplate } from "@acrewatt/domain/forms/template-catalog"
import type { FeatureProperties, PropertyValue } from "@acrewatt/formats/features/feature-layer"
import type { ExportFeature } from "@acrewatt/formats/writers/export-layer"
import { RECORD_STATUS_TONES } from "@/lib/tones"
import {
  type ExportContext,
  formatInstant,
  getLocationGeometry,
  getMemberName,
} from "./export-context"

/** Numbers stay numbers, so that a spreadsheet can add them up. */
function toCellValue({ workspace, projectId }: ExportContext, value: FieldValue): PropertyValue {
  if (typeof value === "boolean") return value ? "Yes" : "No"
  if (typeof value !== "object") return value
  if (Array.isArray(value)) {
    return value
      .map((item) => workspace.view.getDocument(projectId, "media", item)?.fileName ?? item)
      .join("; ")
  }
  return "latitude" in value ? `${value.latitude}, ${value.longitude}` : "Signed"
}

function getHeading(field: TemplateField): string {
  return field.unit ? `${field.label} (${field.unit})` : field.label
}

export function buildRecordFeature(
  context: ExportContext,
  record: RecordEntry,
  isCorrected: boolean,
): ExportFeature {
  const {
    workspace: { view },
    projectId,
  } = context
  const template = findTemplate(view.listDocuments(projectId, "templates"), record)
  const formName = template?.name ?? "Field record"
  const properties: FeatureProperties = {
    Date: record.recordDate,
    Form: formName,
    Author: getMemberName(context, record.authorId),
    Status: isCorrected ? "Corrected" : RECORD_STATUS_LABELS[record.status],
    Parcel: view.getDocument(projectId, "parcels", record.parcelId ?? "")?.parcelNumber ?? null,
    Asset: view.getDocument(projectId, "assets", record.assetId ?? "")?.label ?? null,
    "Recorded at (UTC)": formatInstant(record.createdAt),
    "Position accuracy (m)": record.location?.accuracyM ?? null,
    Review:
      record.review && (record.review.outcome === "accepted" ? "Accepted" : "Correction requested"),
    "Review comment": record.review?.comment ?? null,
    ID: record.id,
    "Corrects ID": record.correctsRecordId,
  }

  const headingsByKey = new Map(template?.fields.map((field) => [field.key, getHeading(field)]))
  for (const key of new Set([...headingsByKey.keys(), ...Object.keys(record.values)])) {
    let heading = headingsByKey.get(key) ?? key
    while (heading in properties) heading += " (answer)"
    const value = record.values[key]
    properties[heading] = value === undefined ? null : toCellValue(context, value)
  }

  return {
    name: `${formName}, ${record.recordDate}`,
    geometry: getLocationGeometry(record.location),
    color: context.getColor(RECORD_STATUS_TONES[record.status]),
    properties,
  }
}

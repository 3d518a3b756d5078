import {
  isAnswered,
  isLocationAnswer,
  isSignatureAnswer,
  toAnswerList,
} from "@acrewatt/domain/forms/answers"
import type {
  FieldValue,
  FieldValues,
  RecordLocation,
  Signature,
} from "@acrewatt/domain/forms/field-record"
import { isFileFieldType, type TemplateField } from "@acrewatt/domain/forms/template"
import type { MediaItem } from "@acrewatt/domain/media/media-item"
import { compact, keyBy } from "es-toolkit"
import { formatAnswer } from "@/lib/format-answer"
import { formatBytes } from "@/lib/format-number"
import { formatCoordinates, formatDistance, type UnitSystem } from "@/lib/units"
import { renderCaption, renderProperty } from "./blocks"
import { type Content, html, type Markup, renderUserText } from "./html"
import type { ReportData } from "./report-data"

export function renderLocation(location: RecordLocation, unitSystem: UnitSystem): Content {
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

export function listFiles({ media }: ReportData, value: FieldValue | undefined): MediaItem[] {
  const mediaById = keyBy(media, ({ id }) => id)
  return compact(toAnswerList(value).map((id) => mediaById[id]))
}

function renderAnswer(data: ReportData, field: TemplateField, value: FieldValue): Content {
  if (isSignatureAnswer(value)) return renderSignature(value)
  if (isLocationAnswer(value)) return renderLocation(value, data.unitSystem)
  const answer = renderUserText(formatAnswer(field, value, data.unitSystem))
  if (field.type === "photo" || !isFileFieldType(field.type)) return answer
  const fileNames = listFiles(data, value).map(({ fileName, sizeBytes }) =>
    renderCaption(`${fileName} (${formatBytes(sizeBytes)})`),
  )
  return [answer, fileNames]
}

/** Returns a row for each answer, and one that names the fields without an answer. */
export function renderAnswers(
  data: ReportData,
  fields: TemplateField[],
  values: FieldValues,
): Content[] {
  const rows = fields.flatMap((field) => {
    const value = values[field.key]
    return isAnswered(value) ? [renderProperty(field.label, renderAnswer(data, field, value))] : []
  })
  const blankLabels = fields.filter(({ key }) => !isAnswered(values[key])).map(({ label }) => label)
  return [
    ...rows,
    blankLabels.length > 0 && renderProperty("Not answered", blankLabels.join(" · ")),
  ]
}

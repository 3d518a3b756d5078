import { groupBy, identity, mean, sortBy, sum } from "es-toolkit"
import { getMaxCorrectionDate, type RecordEntry } from "../forms/field-record"
import { hasOptions, type TemplateDefinition, type TemplateField } from "../forms/template"
import { listLatestVersions } from "../forms/template-catalog"

export type Statistic = "sum" | "mean"

export const STATISTIC_LABELS: Record<Statistic, string> = { sum: "Total", mean: "Average" }

/** A number or choice field, across the versions of its template. */
export interface AnswerSource {
  /** The latest version. */
  template: TemplateDefinition
  field: TemplateField
  /** The versions in which the field has the unit of `field`, so that answers are comparable. */
  versions: ReadonlySet<number>
}

export type RecordsByTemplateId = ReadonlyMap<string, readonly RecordEntry[]>

export function listAnswerSources(allVersions: readonly TemplateDefinition[]): AnswerSource[] {
  return listLatestVersions(allVersions).flatMap((template) => {
    const history = allVersions.filter(({ templateId }) => templateId === template.templateId)
    return template.fields
      .filter(({ type }) => type === "number" || type === "boolean" || hasOptions(type))
      .map((field) => {
        const comparableVersions = history.filter(({ fields }) =>
          fields.some(({ key, unit }) => key === field.key && unit === field.unit),
        )
        return {
          template,
          field,
          versions: new Set(comparableVersions.map(({ version }) => version)),
        }
      })
  })
}

/**
 * Returns the records whose answers count, in the order of `entries`. Drafts are excluded, and the
 * latest correction of a record replaces it, at the latest on the day that the record was filed.
 */
export function groupEffectiveRecords(
  entries: readonly RecordEntry[],
  timeZone: string,
): RecordsByTemplateId {
  const recordsByOriginalId = new Map<string | null, RecordEntry>()
  const corrections: RecordEntry[] = []
  for (const entry of entries) {
    if (entry.status === "draft") continue
    if (entry.correctsRecordId === null) recordsByOriginalId.set(entry.id, entry)
    else corrections.push(entry)
  }

  const originalIds = new Map<string | null, string | null>()
  const maxDates = new Map<string | null, string>()
  for (const correction of sortBy(corrections, ["createdAt", "id"])) {
    const originalId = originalIds.get(correction.correctsRecordId) ?? correction.correctsRecordId
    const replaced = recordsByOriginalId.get(originalId) ?? correction
    const maxDate = maxDates.get(originalId) ?? getMaxCorrectionDate(replaced, timeZone)
    const recordDate = correction.recordDate < maxDate ? correction.recordDate : maxDate
    maxDates.set(originalId, maxDate)
    originalIds.set(correction.id, originalId)
    recordsByOriginalId.set(originalId, { ...correction, recordDate })
  }

  const groups = groupBy([...recordsByOriginalId.values()], (record) => record.templateId)
  return new Map(Object.entries(groups))
}

/** Returns the labels of the options that `record` chose in a choice or yes-or-no field. */
export function listChosenOptions({ values }: RecordEntry, { key }: TemplateField): string[] {
  const value = values[key]
  if (typeof value === "string") return [value]
  if (typeof value === "boolean") return [value ? "Yes" : "No"]
  return Array.isArray(value) ? value : []
}

export function listAnsweredRecords(
  recordsByTemplateId: RecordsByTemplateId,
  { template, field, versions }: AnswerSource,
): RecordEntry[] {
  return (recordsByTemplateId.get(template.templateId) ?? []).filter(
    (record) =>
      versions.has(record.templateVersion) &&
      (field.type === "number"
        ? Number.isFinite(record.values[field.key])
        : listChosenOptions(record, field).length > 0),
  )
}

/** Returns the record count of each chosen option, including those that `field` no longer offers. */
export function countChosenOptions(
  records: readonly RecordEntry[],
  field: TemplateField,
): Map<string, number> {
  const counts = new Map<string, number>()
  for (const record of records) {
    for (const option of listChosenOptions(record, field)) {
      counts.set(option, (counts.get(option) ?? 0) + 1)
    }
  }
  return counts
}

/** Each of `records` must have answered `field`. With no records the sum is 0 and the mean null. */
export function computeStatistic(
  records: readonly RecordEntry[],
  field: TemplateField,
  statistic: Statistic,
  convertAnswer: (storedValue: number) => number = identity,
): number | null {
  const answers = records.map(({ values }) => convertAnswer(Number(values[field.key])))
  if (statistic === "sum") return sum(answers)
  return answers.length > 0 ? mean(answers) : null
}

import { toCalendarDate } from "@acrewatt/domain/calendar-date"
import { type PartialAnswers, pickVisibleAnswers } from "@acrewatt/domain/forms/answers"
import type { FieldValues, RecordEntry } from "@acrewatt/domain/forms/field-record"
import type { TemplateDefinition, TemplateField } from "@acrewatt/domain/forms/template"
import type { Project } from "@acrewatt/domain/projects/project"
import { omit } from "es-toolkit"
import type { Draft } from "@/stores/draft-store"
import { toStoredNumber } from "./answer-units"
import { requestConfirmation } from "./confirmation"
import { parseNumber } from "./parse-number"
import type { UnitSystem } from "./units"

export function createDraft(
  project: Pick<Project, "id" | "timeZone">,
  template: TemplateDefinition,
  fields: Pick<Draft, "id" | "authorId" | "createdAt"> & Partial<Draft>,
): Draft {
  return {
    projectId: project.id,
    templateId: template.templateId,
    templateVersion: template.version,
    recordDate: toCalendarDate(fields.createdAt, project.timeZone),
    parcelId: null,
    assetId: null,
    correctsRecordId: null,
    location: null,
    isParcelChosen: Boolean(fields.parcelId),
    unitSystem: "metric",
    answers: {},
    attachments: [],
    pickerFieldKey: null,
    submissionId: null,
    ...fields,
  }
}

export function confirmDraftDeletion(areFilesKept = false): Promise<boolean> {
  return requestConfirmation({
    title: "Delete this draft?",
    message: areFilesKept
      ? "Its answers will be removed now, and its files once you are online. To free their space sooner, open Offline storage in Settings."
      : "Its answers and files will be removed from this phone.",
    confirmLabel: "Delete",
    isDestructive: true,
  })
}

/** Returns the values that `answers` would submit. Text that is not a number becomes NaN. */
export function parseAnswers(
  fields: readonly TemplateField[],
  answers: PartialAnswers,
  unitSystem: UnitSystem,
): FieldValues {
  const parsed = { ...answers }
  for (const field of fields) {
    const text = answers[field.key]
    if (field.type !== "number" || typeof text !== "string") continue
    const value = parseNumber(text)
    parsed[field.key] = value === null ? null : toStoredNumber(field, value, unitSystem)
  }
  return pickVisibleAnswers(fields, parsed)
}

/** Returns `draft` as a record, without any half-typed number. */
export function toRecordEntry(draft: Draft, fields: readonly TemplateField[]): RecordEntry {
  const answers = Object.entries(parseAnswers(fields, draft.answers, draft.unitSystem))
  return {
    ...omit(draft, [
      "isParcelChosen",
      "unitSystem",
      "answers",
      "attachments",
      "pickerFieldKey",
      "submissionId",
    ]),
    values: Object.fromEntries(answers.filter(([, value]) => !Number.isNaN(value))),
    status: "draft",
    review: null,
  }
}

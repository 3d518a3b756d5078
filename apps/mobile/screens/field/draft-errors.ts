import { listVisibleFields } from "@acrewatt/domain/forms/answers"
import type { TemplateContent } from "@acrewatt/domain/forms/template"
import { compact } from "es-toolkit"
import { findInputError } from "@/lib/answer-units"
import { parseAnswers } from "@/lib/drafts"
import type { Draft } from "@/stores/draft-store"

type LinkPath = "parcelId" | "assetId" | "location"

/** The path within a draft of a value that has its own control. */
export type DraftPath = LinkPath | `answers.${string}`

const LINK_MESSAGES: Record<LinkPath, string> = {
  parcelId: "Choose the parcel whose lease status this sets",
  assetId: "Choose the asset that you inspected",
  location: "Use your position or drop a pin",
}

export function listRequiredLinks(draft: Draft, { purpose, fields }: TemplateContent): LinkPath[] {
  const setsLeaseStatus =
    Boolean(draft.answers.leaseStatus) ||
    fields.some(({ key, required }) => key === "leaseStatus" && required)
  return compact([
    purpose === "lease" && setsLeaseStatus && "parcelId",
    purpose === "inspection" && "assetId",
    "location",
  ])
}

/** Returns what stops `draft` from being submitted, in the order of the form. */
export function listDraftErrors(
  draft: Draft,
  template: TemplateContent,
): { path: DraftPath; message: string }[] {
  const missingLinks = listRequiredLinks(draft, template).filter((path) => draft[path] === null)
  const values = parseAnswers(template.fields, draft.answers, draft.unitSystem)
  const answerErrors = listVisibleFields(template.fields, values).flatMap((field) => {
    const message = findInputError(field, values[field.key], draft.unitSystem)
    return message ? [{ path: `answers.${field.key}` as const, message }] : []
  })
  return [...missingLinks.map((path) => ({ path, message: LINK_MESSAGES[path] })), ...answerErrors]
}

/** An answer that is present but invalid does not count. */
export function countRequiredAnswers(
  draft: Draft,
  template: TemplateContent,
): { answeredCount: number; requiredCount: number } {
  const invalidPaths = listDraftErrors(draft, template).map((error) => error.path)
  const requiredFields = listVisibleFields(template.fields, draft.answers).filter(
    (field) => field.required,
  )
  const requiredPaths = [
    ...listRequiredLinks(draft, template),
    ...requiredFields.map(({ key }) => `answers.${key}` as const),
  ]
  return {
    answeredCount: requiredPaths.filter((path) => !invalidPaths.includes(path)).length,
    requiredCount: requiredPaths.length,
  }
}

import { ISSUE_PRIORITY_LABELS } from "../issues/issue"
import { CONDITION_FIELD } from "./built-in/inspection-templates"
import { LEASE_STATUS_OPTIONS } from "./built-in/land-templates"
import type { TemplateField, TemplatePurpose } from "./template"

/** The fields from which a submission updates a parcel, raises an issue or sets an asset's health. */
export const PURPOSE_FIELDS: Record<TemplatePurpose, TemplateField[]> = {
  general: [],
  lease: [
    {
      key: "leaseStatus",
      label: "Lease status",
      type: "choice",
      required: false,
      options: LEASE_STATUS_OPTIONS,
    },
  ],
  issue: [
    { key: "title", label: "Title", type: "text", required: true },
    {
      key: "priority",
      label: "Priority",
      type: "choice",
      required: true,
      options: Object.values(ISSUE_PRIORITY_LABELS),
    },
  ],
  inspection: [CONDITION_FIELD],
}

/** For users: what submitting the form does besides filing a record. */
export const PURPOSE_DESCRIPTIONS: Record<TemplatePurpose, string | null> = {
  general: null,
  lease: "Updates the parcel",
  issue: "Raises an issue",
  inspection: "Sets asset health",
}

export function isPurposeField(purpose: TemplatePurpose, key: string): boolean {
  return PURPOSE_FIELDS[purpose].some((field) => field.key === key)
}

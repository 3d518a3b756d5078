import type { DocumentStatus } from "@acrewatt/domain/documents/document"
import type { RecordStatus } from "@acrewatt/domain/forms/field-record"
import type { IssuePriority, IssueStatus } from "@acrewatt/domain/issues/issue"
import type { LeaseStatus } from "@acrewatt/domain/land/parcel"
import type { AssetHealth } from "@acrewatt/domain/operation/asset"
import type { SiteStatus } from "@acrewatt/domain/screening/candidate-site"

/** The colour of a status. It is the same in chips, maps and charts. */
export type Tone = "neutral" | "success" | "warning" | "info" | "danger"

export const RECORD_STATUS_TONES: Record<RecordStatus, Tone> = {
  draft: "neutral",
  queued: "warning",
  submitted: "info",
  reviewed: "success",
}

export const SITE_STATUS_TONES: Record<SiteStatus, Tone> = {
  candidate: "neutral",
  shortlisted: "success",
  rejected: "danger",
}

export const LEASE_STATUS_TONES: Record<LeaseStatus, Tone> = {
  unknown: "neutral",
  contacted: "info",
  negotiating: "warning",
  signed: "success",
  declined: "danger",
}

export const ISSUE_STATUS_TONES: Record<IssueStatus, Tone> = {
  open: "warning",
  ready_for_review: "info",
  closed: "success",
}

export const ISSUE_PRIORITY_TONES: Record<IssuePriority, Tone> = {
  low: "neutral",
  medium: "info",
  high: "warning",
  critical: "danger",
}

export const DOCUMENT_STATUS_TONES: Record<DocumentStatus, Tone> = {
  draft: "neutral",
  in_review: "warning",
  approved: "success",
  superseded: "neutral",
}

export const ASSET_HEALTH_TONES: Record<AssetHealth, Tone> = {
  ok: "success",
  watch: "warning",
  fault: "danger",
  offline: "neutral",
}

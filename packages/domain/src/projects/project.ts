import type { ProjectSummary } from "../dashboard/project-summary"
import type { AreaGeometry } from "../geometry"
import type { ScreeningSettings } from "../screening/screening-settings"
import type { CreatedByUser, SyncedDocument } from "../sync/synced-document"

export const TECHNOLOGIES = ["wind", "solar", "hybrid"] as const

export type Technology = (typeof TECHNOLOGIES)[number]

export const TECHNOLOGY_LABELS: Record<Technology, string> = {
  wind: "Wind",
  solar: "Solar",
  hybrid: "Hybrid",
}

export const PHASES = [
  "screening",
  "development",
  "permitting",
  "construction",
  "operation",
  "decommissioned",
] as const

export type Phase = (typeof PHASES)[number]

export const PHASE_LABELS: Record<Phase, string> = {
  screening: "Screening",
  development: "Development",
  permitting: "Permitting",
  construction: "Construction",
  operation: "Operation",
  decommissioned: "Decommissioned",
}

export interface Project extends SyncedDocument, CreatedByUser {
  orgId: string
  name: string
  technology: Technology
  capacityMw: number
  boundary: AreaGeometry
  /** The IANA zone in which the project's calendar dates are counted. */
  timeZone: string
  /** Null until the creator changes the defaults. */
  screening: ScreeningSettings | null
  /** The planned number of days between drone flights over an asset. */
  flightIntervalDays: number | null
  phase: Phase
  /** When each phase after screening was last entered. Screening starts at `createdAt`. */
  phaseStartTimes: Partial<Record<Phase, number>>
  openIssueCount: number
  summary: ProjectSummary | null
}

/** The values that the rules require of a new project in the fields that the server writes. */
export const NEW_PROJECT_STATE = {
  phase: "screening",
  phaseStartTimes: {},
  flightIntervalDays: null,
  openIssueCount: 0,
  summary: null,
} satisfies Partial<Project>

export const PROJECT_DELETED_MESSAGE = "This project has been deleted."

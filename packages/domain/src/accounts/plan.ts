import { milliseconds } from "date-fns"
import type { Organization, PlanStatus } from "./organization"

/** firestore.rules repeats this period. */
export const GRACE_PERIOD_MS = milliseconds({ days: 7 })

export function getPlanStatus(
  { planExpiresAt }: Pick<Organization, "planExpiresAt">,
  nowMs: number,
): PlanStatus {
  if (planExpiresAt === null) return "none"
  if (nowMs < planExpiresAt) return "active"
  return nowMs < planExpiresAt + GRACE_PERIOD_MS ? "grace" : "expired"
}

export function isPlanWritable(planStatus: PlanStatus): boolean {
  return planStatus === "active" || planStatus === "grace"
}

export const PLAN_READ_ONLY_MESSAGE =
  "Your organisation has no active subscription, so Acrewatt is read-only."

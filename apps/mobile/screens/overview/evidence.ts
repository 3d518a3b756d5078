import type { FieldRecord } from "@acrewatt/domain/forms/field-record"
import { isOpenIssue, type Issue } from "@acrewatt/domain/issues/issue"
import type { Parcel } from "@acrewatt/domain/land/parcel"
import type { Technology } from "@acrewatt/domain/projects/project"
import type {
  CandidateSite,
  MetricKey,
  SiteMetrics,
} from "@acrewatt/domain/screening/candidate-site"
import { compact } from "es-toolkit"
import { formatCount, formatNumber } from "@/lib/format-number"
import type { Tone } from "@/lib/tones"
import { formatCapacity, formatDistance, getCapacityQuantity, type UnitSystem } from "@/lib/units"

/**
 * A value from the project's data that is shown beside a checklist item. It never completes the
 * item.
 */
export interface Evidence {
  label: string
  tone?: Tone
}

interface AssessedSite {
  site: Pick<CandidateSite, "status">
  metrics: SiteMetrics
}

function listMetricValues(assessments: readonly AssessedSite[], key: MetricKey): number[] {
  return assessments
    .filter(({ site }) => site.status !== "rejected")
    .flatMap(({ metrics }) => metrics[key] ?? [])
}

export function getResourceEvidence(
  assessments: readonly AssessedSite[],
  technology: Technology,
): Evidence | null {
  const windSpeeds = technology === "solar" ? [] : listMetricValues(assessments, "windSpeedMs")
  const irradiances = technology === "wind" ? [] : listMetricValues(assessments, "irradianceKwhM2")
  const maxima = compact([
    windSpeeds.length > 0 && `${formatNumber(Math.max(...windSpeeds), 1)} m/s`,
    irradiances.length > 0 && `${formatNumber(Math.max(...irradiances))} kWh/m²`,
  ])
  return maxima.length > 0 ? { label: `Up to ${maxima.join(" and ")}` } : null
}

export function getGridEvidence(
  assessments: readonly AssessedSite[],
  unitSystem: UnitSystem,
): Evidence | null {
  const distancesKm = listMetricValues(assessments, "gridDistanceKm")
  if (distancesKm.length === 0) return null
  const distanceM = Math.min(...distancesKm) * 1000
  return {
    label:
      distanceM === 0
        ? "A power line crosses a site"
        : `Grid ${formatDistance(distanceM, unitSystem)} from the nearest site`,
  }
}

export function getShortlistEvidence(
  sites: readonly Pick<CandidateSite, "status">[],
): Evidence | null {
  if (sites.length === 0) return null
  const count = sites.filter((site) => site.status === "shortlisted").length
  return count > 0
    ? { label: `${formatCount(count, "site")} shortlisted`, tone: "success" }
    : { label: "No site shortlisted", tone: "warning" }
}

/** Counts parcels if no site gives an estimate. `capacity` is null until it has been computed. */
export function getLeaseEvidence(
  parcels: readonly Pick<Parcel, "leaseStatus">[],
  capacity: { securedMw: number; estimatedMw: number } | null,
  targetMw: number,
): Evidence | null {
  if (parcels.length === 0 || !capacity) return null
  if (capacity.estimatedMw > 0) {
    return {
      label: `${getCapacityQuantity(capacity.securedMw).value} of ${formatCapacity(targetMw)} under lease`,
      tone: capacity.securedMw >= targetMw ? "success" : "warning",
    }
  }
  const signedCount = parcels.filter((parcel) => parcel.leaseStatus === "signed").length
  return {
    label: `${formatNumber(signedCount)} of ${formatCount(parcels.length, "parcel")} signed`,
  }
}

export function getIssueEvidence(issues: readonly Pick<Issue, "status">[]): Evidence | null {
  if (issues.length === 0) return null
  const count = issues.filter(isOpenIssue).length
  return count > 0
    ? { label: `${formatCount(count, "issue")} open`, tone: "warning" }
    : { label: "All issues closed", tone: "success" }
}

/** A record and its correction count once. */
export function getRecordEvidence(
  records: readonly Pick<FieldRecord, "templateId" | "correctsRecordId">[],
  templateId: string,
  noun: string,
): Evidence | null {
  const count = records.filter(
    (record) => record.templateId === templateId && record.correctsRecordId === null,
  ).length
  return count > 0 ? { label: `${formatCount(count, noun)} filed` } : null
}

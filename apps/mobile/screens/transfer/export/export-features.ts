import {
  type Issue,
  ISSUE_PRIORITY_LABELS,
  ISSUE_STATUS_LABELS,
} from "@acrewatt/domain/issues/issue"
import { LEASE_STATUS_LABELS, type Parcel } from "@acrewatt/domain/land/parcel"
import {
  type Asset,
  ASSET_HEALTH_LABELS,
  ASSET_TYPE_LABELS,
} from "@acrewatt/domain/operation/asset"
import {
  type CandidateSite,
  type MetricKey,
  SITE_STATUS_LABELS,
} from "@acrewatt/domain/screening/candidate-site"
import { CONSTRAINT_KIND_LABELS } from "@acrewatt/domain/screening/constraint-layer"
import { SPARSE_SLOPES_MESSAGE } from "@acrewatt/domain/screening/data-gaps"
import {
  describeMetricCount,
  type SiteAssessment,
} from "@acrewatt/domain/screening/site-assessment"
import type { FeatureProperties } from "@acrewatt/formats/features/feature-layer"
import type { ExportFeature } from "@acrewatt/formats/writers/export-layer"
import { getAreaHa } from "@acrewatt/geo/measurement"
import { round } from "es-toolkit"
import {
  ASSET_HEALTH_TONES,
  ISSUE_STATUS_TONES,
  LEASE_STATUS_TONES,
  SITE_STATUS_TONES,
} from "@/lib/tones"
import { HECTARES_PER_ACRE } from "@/lib/units"
import {
  type ExportContext,
  formatInstant,
  getLocationGeometry,
  getMemberName,
} from "./export-context"

const METRIC_HEADINGS: [MetricKey, string][] = [
  ["windSpeedMs", "Wind speed (m/s)"],
  ["irradianceKwhM2", "Irradiance (kWh/m² a year)"],
  ["slopePct", "Slope (%)"],
  ["gridDistanceKm", "Distance to grid (km)"],
  ["protectedOverlapPct", "Protected land (%)"],
  ["dwellingsWithin500m", "Homes within 500 m"],
]

const EXCLUSION_CAUSE_LABELS = { ...CONSTRAINT_KIND_LABELS, slope: "Slope" }

export function getAreaProperties(heading: string, areaHa: number): FeatureProperties {
  return {
    [`${heading} (ha)`]: round(areaHa, 3),
    [`${heading} (acres)`]: round(areaHa / HECTARES_PER_ACRE, 3),
  }
}

function getAssessmentProperties(assessment: SiteAssessment): FeatureProperties {
  const metricEntries = METRIC_HEADINGS.map(([key, heading]) => {
    const value = assessment.metrics[key]
    return [heading, value === undefined ? null : round(value, 2)]
  })
  return {
    Score: assessment.score,
    "Score based on": describeMetricCount(assessment),
    "Blocking findings": assessment.blockingFindings.join("; "),
    ...getAreaProperties("Buildable area", assessment.buildableHa),
    "Estimated capacity (MW)": round(assessment.capacityMw, 1),
    "Estimate has no data for": assessment.uncoveredCauses
      .map((cause) => EXCLUSION_CAUSE_LABELS[cause])
      .join("; "),
    "Estimate warning": assessment.hasSparseSlopes ? SPARSE_SLOPES_MESSAGE : "",
    ...Object.fromEntries(metricEntries),
  }
}

export function buildSiteFeature(
  context: ExportContext,
  site: CandidateSite,
  assessment?: SiteAssessment,
): ExportFeature {
  return {
    name: site.name,
    geometry: site.geometry,
    color: context.getColor(SITE_STATUS_TONES[site.status]),
    properties: {
      "Site name": site.name,
      Status: SITE_STATUS_LABELS[site.status],
      "Rejection reason": site.rejectionReason,
      ...getAreaProperties("Area", site.areaHa),
      ...(assessment && getAssessmentProperties(assessment)),
      "Added by": getMemberName(context, site.createdBy),
    },
  }
}

export function buildParcelFeature(context: ExportContext, parcel: Parcel): ExportFeature {
  return {
    name: parcel.parcelNumber,
    geometry: parcel.geometry,
    color: context.getColor(LEASE_STATUS_TONES[parcel.leaseStatus]),
    properties: {
      "Parcel number": parcel.parcelNumber,
      Landowner: parcel.ownerRef,
      "Lease status": LEASE_STATUS_LABELS[parcel.leaseStatus],
      ...getAreaProperties("Area", getAreaHa(parcel.geometry)),
      "Assigned to": getMemberName(context, parcel.assigneeId),
      "Follow-up date": parcel.followUpDate,
      Contact: parcel.contact?.name ?? null,
      Phone: parcel.contact?.phone ?? null,
      Email: parcel.contact?.email ?? null,
      "Access notes": parcel.accessNotes,
      "Added by": getMemberName(context, parcel.createdBy),
    },
  }
}

export function buildIssueFeature(context: ExportContext, issue: Issue): ExportFeature {
  const asset = context.workspace.view.getDocument(context.projectId, "assets", issue.assetId ?? "")
  return {
    name: issue.title,
    geometry: getLocationGeometry(issue.location),
    color: context.getColor(ISSUE_STATUS_TONES[issue.status]),
    properties: {
      Title: issue.title,
      Description: issue.description,
      Status: ISSUE_STATUS_LABELS[issue.status],
      Priority: ISSUE_PRIORITY_LABELS[issue.priority],
      "Assigned to": getMemberName(context, issue.assigneeId),
      "Due date": issue.dueDate,
      Asset: asset?.label ?? null,
      "Raised by": getMemberName(context, issue.createdBy),
      "Raised at (UTC)": formatInstant(issue.createdAt),
      "Closed at (UTC)": formatInstant(issue.closedAt),
      ID: issue.id,
    },
  }
}

export function buildAssetFeature(context: ExportContext, asset: Asset): ExportFeature {
  return {
    name: asset.label,
    geometry: getLocationGeometry(asset.location),
    color: context.getColor(ASSET_HEALTH_TONES[asset.health]),
    properties: {
      Label: asset.label,
      Type: ASSET_TYPE_LABELS[asset.type],
      "Rated power (kW)": asset.ratedPowerKw,
      Health: ASSET_HEALTH_LABELS[asset.health],
      "Last inspected (UTC)": formatInstant(asset.healthSource?.observedAt ?? null),
      ID: asset.id,
    },
  }
}

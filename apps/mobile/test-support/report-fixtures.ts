import type { RecordEntry } from "@acrewatt/domain/forms/field-record"
import type { AreaGeometry } from "@acrewatt/domain/geometry"
import { type Issue, NEW_ISSUE_STATE } from "@acrewatt/domain/issues/issue"
import { NEW_PARCEL_STATE, type Parcel } from "@acrewatt/domain/land/parcel"
import type { MediaItem } from "@acrewatt/domain/media/media-item"
import { NEW_PROJECT_STATE, type Project } from "@acrewatt/domain/projects/project"
import { type CandidateSite, NEW_SITE_STATE } from "@acrewatt/domain/screening/candidate-site"
import { EMPTY_CONSTRAINTS } from "@acrewatt/domain/screening/constraints"
import { getBoundingBoxPolygon } from "@acrewatt/geo/bounding-box"
import { runToCompletion } from "@acrewatt/geo/computation"
import { getMetresPerDegree } from "@acrewatt/geo/wgs84"
import { unescape } from "es-toolkit"
import type { Previews } from "@/screens/reports/document/photos"
import type { ReportData } from "@/screens/reports/document/report-data"
import type { Screening } from "@/screens/reports/document/site-parts"
import { assessSites } from "@/sync/site-assessments"
import { COUNTY_CENTER } from "../../../dev/seed/demo-projects"
import { buildSurveyRecord } from "../../../dev/seed/survey-record"

/** 8 Jan 2027, 12:00 in Chicago. */
const NOW_MS = Date.UTC(2027, 0, 8, 18)
const COMMON_FIELDS = {
  projectId: "project",
  createdBy: "Priya",
  createdAt: NOW_MS,
  updatedAt: NOW_MS,
  syncedAt: NOW_MS,
  mutationId: "create",
  deletedAt: null,
}

function buildSquare(sideM: number): AreaGeometry {
  const { longitude: west, latitude: south } = COUNTY_CENTER
  const scale = getMetresPerDegree(south)
  return getBoundingBoxPolygon([
    west,
    south,
    west + sideM / scale.longitude,
    south + sideM / scale.latitude,
  ])
}

export function buildProject(fields: Partial<Project> = {}): Project {
  return {
    ...NEW_PROJECT_STATE,
    ...COMMON_FIELDS,
    id: "project",
    orgId: "org",
    name: "Sand Creek",
    technology: "solar",
    capacityMw: 100,
    boundary: buildSquare(2000),
    timeZone: "America/Chicago",
    screening: null,
    ...fields,
  }
}

/** A member's id is also their name. */
export function buildReportData(fields: Partial<ReportData> = {}): ReportData {
  return {
    project: buildProject(),
    organizationName: "Tallgrass Renewables",
    preparerName: "Maya",
    unitSystem: "metric",
    preparedAt: NOW_MS,
    today: "2027-01-08",
    copiedAt: null,
    unsentChangeCount: 0,
    records: [],
    assets: [],
    checklistItems: [],
    documentEntries: [],
    issues: [],
    media: [],
    parcels: [],
    templates: [],
    getMemberName: (userId) => userId,
    ...fields,
  }
}

export function buildIssue(fields: Partial<Issue> = {}): Issue {
  return {
    ...NEW_ISSUE_STATE,
    ...COMMON_FIELDS,
    id: "issue",
    title: "Silt fence down",
    description: "",
    priority: "medium",
    location: COUNTY_CENTER,
    assetId: null,
    recordId: null,
    ...fields,
  }
}

export function buildRecord(fields: Partial<RecordEntry> = {}): RecordEntry {
  return { ...buildSurveyRecord("project", "Priya"), id: "record", ...fields }
}

export function buildPhoto(fields: Partial<MediaItem> = {}): MediaItem {
  return {
    ...COMMON_FIELDS,
    id: "photo",
    kind: "photo",
    storageKey: "org/project/photo.jpg",
    fileName: "photo.jpg",
    mimeType: "image/jpeg",
    sizeBytes: 1000,
    uploadState: "done",
    viewerUrl: null,
    ownerType: "record",
    ownerId: "record",
    caption: "",
    capturedAt: NOW_MS,
    location: null,
    hasPreview: true,
    ...fields,
  }
}

/** The parcel covers 100 ha. */
export function buildParcel(fields: Partial<Parcel> = {}): Parcel {
  const geometry = buildSquare(1000)
  return {
    ...NEW_PARCEL_STATE,
    ...COMMON_FIELDS,
    id: "parcel",
    parcelNumber: "14-220",
    ownerRef: "",
    geometry,
    ...fields,
  }
}

/** Assesses one 100 ha site for each entry of `siteFields`, with no constraint data. */
export function buildScreening(siteFields: Partial<CandidateSite>[]): Screening {
  const sites = siteFields.map((fields, index) => ({
    ...NEW_SITE_STATE,
    ...COMMON_FIELDS,
    id: `site-${index}`,
    name: "East Bench",
    geometry: buildSquare(1000),
    areaHa: 100,
    ...fields,
  }))
  const inputs = { project: buildProject(), constraints: EMPTY_CONSTRAINTS, hasRegionData: false }
  return {
    constraints: EMPTY_CONSTRAINTS,
    assessments: runToCompletion(assessSites(sites, inputs)),
  }
}

/** A fake `LoadPreviews`: the base64 text of a photo is its id. */
export async function loadAllPreviews(photos: readonly MediaItem[]): Promise<Previews> {
  return new Map(photos.map(({ id }) => [id, id]))
}

/** Returns what a reader sees in the body of `html`, with single spaces. */
export function getReportText(html: string): string {
  const body = html.slice(html.indexOf("<body>"))
  return unescape(body.replace(/<[^>]*>/g, " ").replace(/\s+/g, " "))
}

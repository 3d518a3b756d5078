import type { Action } from "@acrewatt/domain/accounts/permissions"
import { NEW_DOCUMENT_STATE } from "@acrewatt/domain/documents/document"
import { NEW_ISSUE_STATE } from "@acrewatt/domain/issues/issue"
import { NEW_PARCEL_STATE } from "@acrewatt/domain/land/parcel"
import { MAX_MEDIA_BYTES } from "@acrewatt/domain/media/media-item"
import { NEW_ASSET_STATE } from "@acrewatt/domain/operation/asset"
import { NEW_PROJECT_STATE } from "@acrewatt/domain/projects/project"
import { NEW_SITE_STATE } from "@acrewatt/domain/screening/candidate-site"
import type { CollectionName } from "@acrewatt/domain/sync/collections"
import { range } from "es-toolkit"
import { COUNTY_CENTER, DEMO_PROJECTS } from "../../../../dev/seed/demo-projects"

const geometry = DEMO_PROJECTS.cedarRidge.boundary
const location = COUNTY_CENTER
const buildText = (length: number) => "x".repeat(length)

interface DocumentIds {
  orgId: string
  projectId: string
  id: string
  userId: string
}

/** A collection whose documents their creator writes directly. */
export interface OwnedCollection {
  collection: CollectionName
  /** The permission in packages/domain with which the rules must agree. */
  action: Action
  buildFields: (ids: DocumentIds) => object
  /** A valid edit by the creator, or null if the document is locked. */
  edit: object | null
  isDeletable: boolean
  /** Changes that only the server may make. */
  serverChanges: object[]
  /** Oversized or malformed values. */
  invalidValues: object[]
}

function buildChildFields(fields: object) {
  return ({ projectId, userId }: DocumentIds) => ({
    projectId,
    createdBy: userId,
    createdAt: 1,
    ...fields,
  })
}

export const OWNED_COLLECTIONS: OwnedCollection[] = [
  {
    collection: "projects",
    action: "editProjects",
    buildFields: ({ orgId, userId }) => ({
      ...NEW_PROJECT_STATE,
      orgId,
      createdBy: userId,
      createdAt: 1,
      name: "Cedar Ridge",
      technology: "wind",
      capacityMw: 180,
      boundary: geometry,
      timeZone: "America/Chicago",
      screening: null,
    }),
    edit: { name: "Cedar Ridge II", screening: { weights: {}, wind: {}, solar: {} } },
    isDeletable: false,
    serverChanges: [{ phase: "development" }, { openIssueCount: 3 }, { summary: {} }],
    invalidValues: [
      { name: buildText(81) },
      { name: "" },
      { capacityMw: 5001 },
      { boundary: buildText(50_001) },
    ],
  },
  {
    collection: "sites",
    action: "editSites",
    buildFields: buildChildFields({ ...NEW_SITE_STATE, name: "East Bench", geometry, areaHa: 12 }),
    edit: { name: "West Bench" },
    isDeletable: true,
    serverChanges: [{ status: "shortlisted" }, { score: 99 }, { metrics: { slopePct: 1 } }],
    invalidValues: [{ name: buildText(81) }, { areaHa: -1 }],
  },
  {
    collection: "constraintLayers",
    action: "editConstraintLayers",
    buildFields: buildChildFields({
      name: "Wetlands",
      kind: "exclusions",
      origin: "import",
      features: [],
    }),
    edit: { name: "Marsh" },
    isDeletable: true,
    serverChanges: [],
    invalidValues: [{ features: buildText(900_001) }, { kind: "rivers" }],
  },
  {
    collection: "parcels",
    action: "editParcels",
    buildFields: buildChildFields({
      ...NEW_PARCEL_STATE,
      parcelNumber: "14-220",
      ownerRef: "",
      geometry,
    }),
    edit: { ownerRef: "Novak Farms" },
    isDeletable: true,
    serverChanges: [{ leaseStatus: "signed" }, { assigneeId: "landman" }],
    invalidValues: [{ parcelNumber: buildText(81) }],
  },
  {
    collection: "records",
    action: "addRecords",
    buildFields: ({ projectId, userId }) => ({
      projectId,
      authorId: userId,
      createdAt: 1,
      recordDate: "2027-01-08",
      templateId: "site-survey",
      templateVersion: 1,
      parcelId: "parcel",
      assetId: null,
      correctsRecordId: null,
      location: { ...location, source: "gps", accuracyM: 4 },
      values: { ground: "Firm" },
      status: "submitted",
      review: null,
    }),
    edit: null,
    isDeletable: false,
    serverChanges: [{ status: "reviewed" }, { review: { outcome: "accepted" } }],
    invalidValues: [
      { templateId: buildText(129) },
      { location: { latitude: 91, longitude: 0 } },
      { values: Object.fromEntries(range(201).map((index) => [`field${index}`, index])) },
    ],
  },
  {
    collection: "issues",
    action: "editIssues",
    buildFields: buildChildFields({
      ...NEW_ISSUE_STATE,
      title: "Loose bolt",
      description: "",
      priority: "high",
      location,
      assetId: null,
      recordId: null,
    }),
    edit: { priority: "low" },
    isDeletable: true,
    serverChanges: [{ status: "closed" }, { assigneeId: "contractor" }, { dueDate: "2027-02-01" }],
    invalidValues: [{ description: buildText(10_001) }],
  },
  {
    collection: "comments",
    action: "editIssues",
    buildFields: buildChildFields({ issueId: "issue", text: "Torqued." }),
    edit: { text: "Torqued and marked." },
    isDeletable: true,
    serverChanges: [],
    invalidValues: [{ text: buildText(10_001) }],
  },
  {
    collection: "media",
    action: "addMedia",
    buildFields: (ids) => ({
      ...buildChildFields({})(ids),
      ownerType: "project",
      ownerId: ids.projectId,
      kind: "photo",
      storageKey: `${ids.orgId}/${ids.projectId}/${ids.id}.jpg`,
      viewerUrl: null,
      sizeBytes: MAX_MEDIA_BYTES.photo,
      fileName: "pad.jpg",
      mimeType: "image/jpeg",
      caption: "",
      capturedAt: 1,
      location,
      hasPreview: true,
      uploadState: "pending",
    }),
    edit: { uploadState: "done" },
    isDeletable: true,
    serverChanges: [],
    invalidValues: [
      { sizeBytes: MAX_MEDIA_BYTES.photo + 1 },
      { storageKey: "other/project/photo.jpg" },
      { viewerUrl: "http://viewer.example", storageKey: "" },
    ],
  },
  {
    collection: "mediaPreviews",
    action: "addMedia",
    buildFields: buildChildFields({ jpegBase64: "/9j/" }),
    edit: null,
    isDeletable: false,
    serverChanges: [],
    invalidValues: [{ jpegBase64: buildText(64_001) }],
  },
  {
    collection: "documents",
    action: "editDocuments",
    buildFields: buildChildFields({
      ...NEW_DOCUMENT_STATE,
      title: "Site plan",
      discipline: "civil",
      linkedRecordIds: [],
    }),
    edit: { title: "Grading plan" },
    isDeletable: true,
    serverChanges: [{ status: "approved" }, { currentVersion: 2 }],
    invalidValues: [{ title: buildText(201) }],
  },
  {
    collection: "assets",
    action: "editAssets",
    buildFields: buildChildFields({
      ...NEW_ASSET_STATE,
      label: "T17",
      type: "turbine",
      location,
      ratedPowerKw: 4000,
    }),
    edit: { label: "T18" },
    isDeletable: true,
    serverChanges: [{ health: "fault" }, { readingSummary: {} }],
    invalidValues: [{ label: buildText(81) }, { ratedPowerKw: 0 }],
  },
  {
    collection: "droneFlights",
    action: "addDroneFlights",
    buildFields: buildChildFields({ flownAt: "2026-10-12", notes: "", mediaIds: [] }),
    edit: { mediaIds: ["image"] },
    isDeletable: true,
    serverChanges: [],
    invalidValues: [{ notes: buildText(10_001) }, { flownAt: "12/10/2026" }],
  },
  {
    collection: "mapViews",
    action: "editOwnViews",
    buildFields: buildChildFields({
      name: "Leases",
      bounds: [0, 0, 1, 1],
      baseStyle: "street",
      layerOpacities: {},
    }),
    edit: { name: "Sites" },
    isDeletable: true,
    serverChanges: [],
    invalidValues: [{ name: buildText(81) }],
  },
  {
    collection: "widgets",
    action: "editOwnViews",
    buildFields: ({ projectId, userId }) => ({
      projectId,
      userId,
      kind: "counter",
      source: "records",
      position: 0,
    }),
    edit: { position: 1 },
    isDeletable: true,
    serverChanges: [],
    invalidValues: [{ source: buildText(301) }],
  },
]

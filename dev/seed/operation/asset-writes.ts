import { toCalendarDate } from "@acrewatt/domain/calendar-date"
import type { FieldValues } from "@acrewatt/domain/forms/field-record"
import { INSPECTION_TEMPLATE_IDS, NEW_ASSET_STATE } from "@acrewatt/domain/operation/asset"
import type { ImportReadingsInput } from "@acrewatt/domain/operation/reading-call"
import { importReadings } from "@acrewatt/domain/operation/reading-transitions"
import type { Project } from "@acrewatt/domain/projects/project"
import type { CollectionDocument } from "@acrewatt/domain/sync/collections"
import {
  buildCreate,
  type DocumentFields,
  type DocumentWrite,
  getServerWriteFields,
  mergeFields,
} from "@acrewatt/domain/sync/document-write"
import { applyTransition } from "@acrewatt/domain/sync/transition"
import { createServerStamp } from "../../../apps/backend/src/core/audit"
import { COUNTY_TIME_ZONE } from "../demo-projects"
import type { DemoAsset } from "./demo-assets"

interface Authorship {
  projectId: string
  createdBy: string
  createdAt: number
}

export function buildAssetCreate(
  { id, ...fields }: DemoAsset,
  authorship: Authorship,
): DocumentWrite {
  return buildCreate("assets", id, { ...NEW_ASSET_STATE, ...fields, ...authorship })
}

export function buildInspection(
  asset: DemoAsset,
  values: FieldValues,
  { projectId, createdBy, createdAt }: Authorship,
): DocumentFields<"records"> {
  return {
    projectId,
    authorId: createdBy,
    createdAt,
    recordDate: toCalendarDate(createdAt, COUNTY_TIME_ZONE),
    templateId: INSPECTION_TEMPLATE_IDS[asset.type],
    templateVersion: 1,
    assetId: asset.id,
    parcelId: null,
    correctsRecordId: null,
    location: { ...asset.location, source: "gps", accuracyM: 5 },
    values,
    status: "submitted",
    review: null,
  }
}

/** Runs `importReadings` in memory, and returns the creates of the resulting asset and its blocks. */
export function addReadings(
  project: Project,
  assetCreate: DocumentWrite,
  calls: ImportReadingsInput[],
): DocumentWrite[] {
  const stamp = createServerStamp()
  const creates = new Map([[assetCreate.documentId, assetCreate]])

  function toDocument(write: DocumentWrite): CollectionDocument {
    return {
      collection: write.collection,
      document: mergeFields(write.documentId, undefined, getServerWriteFields(write, stamp)),
    }
  }

  for (const input of calls) {
    const documents = [...creates.values()]
      .filter(({ collection, fields }) => collection === "assets" || fields.metric === input.metric)
      .map(toDocument)
    const actor = { id: project.createdBy, role: "owner" } as const
    for (const write of applyTransition(importReadings, input, {
      ...stamp,
      deviceId: "seed",
      actor,
      project,
      documents,
    }).writes) {
      const fields = { ...creates.get(write.documentId)?.fields, ...write.fields }
      creates.set(write.documentId, { ...write, operation: "create", fields })
    }
  }
  return [...creates.values()]
}

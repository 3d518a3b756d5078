import { hasPermission } from "@acrewatt/domain/accounts/permissions"
import type { User } from "@acrewatt/domain/accounts/user"
import type { FieldRecord } from "@acrewatt/domain/forms/field-record"
import {
  type MyWork,
  PARCEL_SUMMARY_FIELDS,
  type ParcelSummary,
  type ProjectWork,
  selectProjectWork,
} from "@acrewatt/domain/my-work/project-work"
import { limitWorkLists } from "@acrewatt/domain/my-work/work-lists"
import type { CollectionName, DocumentTypes } from "@acrewatt/domain/sync/collections"
import { decodeDocument } from "@acrewatt/domain/sync/firestore-encoding"
import { flatMapAsync, mapAsync, unionBy } from "es-toolkit"
import type { Query } from "firebase-admin/firestore"
import Joi from "joi"
import { defineCallable } from "../core/callable"
import { requireMember } from "../core/caller"
import { buildInQueries, getCollection, getOrganizationScope, type Scope } from "../core/documents"

const PROJECT_CONCURRENCY = 20

async function readLiveDocuments<Collection extends CollectionName>(
  query: Query,
): Promise<DocumentTypes[Collection][]> {
  const { docs } = await query.where("deletedAt", "==", null).get()
  return docs.map((snapshot) => decodeDocument<Collection>(snapshot.id, snapshot.data()))
}

/** Returns the member's assigned parcels, and the unassigned ones with a follow-up that they created. */
async function readParcelSummaries(scope: Scope, member: User): Promise<ParcelSummary[]> {
  const parcels = getCollection(scope, "parcels").select("syncedAt", ...PARCEL_SUMMARY_FIELDS)
  const results = await Promise.all([
    readLiveDocuments<"parcels">(parcels.where("assigneeId", "==", member.id)),
    // firestore.indexes.json declares the composite index for this query.
    readLiveDocuments<"parcels">(
      parcels
        .where("assigneeId", "==", null)
        .where("createdBy", "==", member.id)
        .where("followUpDate", "!=", null),
    ),
  ])
  return results.flat()
}

/** Returns the member's records for which a correction was requested, and those corrections. */
async function readCorrectionRecords(scope: Scope, member: User): Promise<FieldRecord[]> {
  const requests = await readLiveDocuments<"records">(
    getCollection(scope, "records")
      .where("authorId", "==", member.id)
      .where("review.outcome", "==", "correction_requested"),
  )
  const requestIds = requests.map(({ id }) => id)
  const corrections = await flatMapAsync(
    buildInQueries(getCollection(scope, "records"), "correctsRecordId", requestIds),
    (query) => readLiveDocuments<"records">(query),
  )
  return unionBy(requests, corrections, ({ id }) => id)
}

async function countSubmittedRecords(scope: Scope): Promise<number> {
  const snapshot = await getCollection(scope, "records")
    .where("status", "==", "submitted")
    .count()
    .get()
  return snapshot.data().count
}

async function readProjectWork(member: User, projectId: string): Promise<ProjectWork> {
  const scope = { orgId: member.orgId, projectId }
  const issues = getCollection(scope, "issues")
  const [parcels, assignedIssues, readyIssues, records, submittedRecordCount] = await Promise.all([
    readParcelSummaries(scope, member),
    readLiveDocuments<"issues">(
      issues.where("status", "==", "open").where("assigneeId", "==", member.id),
    ),
    readLiveDocuments<"issues">(issues.where("status", "==", "ready_for_review")),
    readCorrectionRecords(scope, member),
    hasPermission(member.role, "reviewRecords") ? countSubmittedRecords(scope) : 0,
  ])
  return selectProjectWork(projectId, member, {
    parcels,
    issues: [...assignedIssues, ...readyIssues],
    records,
    submittedRecordCount,
  })
}

/** Returns the caller's work in every project, so that a phone need not download them. */
export const listMyWork = defineCallable(
  Joi.object({}),
  async (_data, request): Promise<MyWork> => {
    const member = await requireMember(request)
    const queriedAt = Date.now()
    const { docs } = await getCollection(getOrganizationScope(member.orgId), "projects")
      .where("deletedAt", "==", null)
      .select()
      .get()
    const projects = await mapAsync(docs, ({ id }) => readProjectWork(member, id), {
      concurrency: PROJECT_CONCURRENCY,
    })
    return { queriedAt, projects: limitWorkLists(projects) }
  },
  { memory: "512MiB", concurrency: 16 },
)

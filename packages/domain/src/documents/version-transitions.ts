import { pick } from "es-toolkit"
import Joi from "joi"
import { describeRequiredRoles } from "../accounts/permissions"
import { buildCreate, buildUpdate, type DocumentWrite } from "../sync/document-write"
import { buildFieldEdit, isEditSuperseded } from "../sync/field-edits"
import { idSchema } from "../sync/id-schema"
import type { Transition, TransitionContext } from "../sync/transition"
import { UserFacingError } from "../user-facing-error"
import {
  DOCUMENT_STATUSES,
  type DocumentStatus,
  type DocumentVersion,
  type ProjectDocument,
} from "./document"
import { listAllowedStatuses } from "./document-versions"

export function describeUpload(version: number, title: string): string {
  return `Uploaded version ${version} of ${title}`
}

/** Makes a MediaItem the next version of its document. The version has the id of the MediaItem. */
export const addDocumentVersion: Transition<{ documentId: string; mediaId: string }> = {
  name: "addDocumentVersion",
  action: "editDocuments",
  inputSchema: Joi.object({ documentId: idSchema, mediaId: idSchema }),
  listQueries: ({ documentId, mediaId }) => [
    { collection: "documents", id: documentId },
    { collection: "media", id: mediaId },
    { collection: "documentVersions", id: mediaId },
  ],
  apply({ documentId, mediaId }, { actor, editedAt, getDocument, listDocuments }) {
    const document = getDocument("documents", documentId)
    const media = getDocument("media", mediaId)
    const isOwnUpload =
      media.ownerType === "document" && media.ownerId === documentId && media.createdBy === actor.id
    if (!isOwnUpload || media.viewerUrl !== null) {
      throw new UserFacingError("You did not upload this file to this document.")
    }
    if (listDocuments("documentVersions").length > 0) {
      throw new UserFacingError("This file is already a version of the document.")
    }

    const version = document.currentVersion + 1
    return {
      writes: [
        buildCreate("documentVersions", mediaId, {
          ...pick(media, ["projectId", "storageKey", "sizeBytes", "mimeType"]),
          documentId,
          mediaId,
          version,
          status: "draft",
          statusChangedAt: editedAt,
          fieldEdits: {},
          uploadedBy: actor.id,
          uploadedAt: editedAt,
          approvedBy: null,
        }),
        buildUpdate("documents", documentId, { currentVersion: version, status: "draft" }),
      ],
      subjectIds: [documentId],
      summary: describeUpload(version, document.title),
    }
  },
}

export function describeStatusChange(
  status: DocumentStatus,
  version: number,
  title: string,
): string {
  const subject = `version ${version} of ${title}`
  switch (status) {
    case "draft":
      return `Returned ${subject} to draft`
    case "in_review":
      return `Sent ${subject} for review`
    case "approved":
      return `Approved ${subject}`
    case "superseded":
      return `Marked ${subject} as superseded`
  }
}

function buildStatusWrites(
  document: ProjectDocument,
  version: DocumentVersion,
  status: DocumentStatus,
  context: TransitionContext,
): DocumentWrite[] {
  const { actor, editedAt } = context
  const approvers = {
    draft: null,
    in_review: null,
    approved: actor.id,
    superseded: version.approvedBy,
  }
  const versionWrite = buildUpdate("documentVersions", version.id, {
    status,
    statusChangedAt: editedAt,
    fieldEdits: { status: buildFieldEdit(context) },
    approvedBy: approvers[status],
  })
  return version.version === document.currentVersion
    ? [versionWrite, buildUpdate("documents", document.id, { status })]
    : [versionWrite]
}

interface StatusInput {
  documentId: string
  versionId: string
  status: DocumentStatus
}

/** An approval supersedes the version that was approved before, so at most one is approved. */
export const setDocumentVersionStatus: Transition<StatusInput> = {
  name: "setDocumentVersionStatus",
  action: "editDocuments",
  inputSchema: Joi.object({
    documentId: idSchema,
    versionId: idSchema,
    status: Joi.valid(...DOCUMENT_STATUSES),
  }),
  listQueries: ({ documentId }) => [
    { collection: "documents", id: documentId },
    { collection: "documentVersions", field: "documentId", value: documentId },
  ],
  apply({ documentId, versionId, status }, context) {
    const document = context.getDocument("documents", documentId)
    const version = context.getDocument("documentVersions", versionId)
    const replacedVersions = context
      .listDocuments("documentVersions")
      .filter(
        (other) => status === "approved" && other.status === "approved" && other.id !== versionId,
      )
    const result = {
      subjectIds: [documentId],
      summary: describeStatusChange(status, version.version, document.title),
    }

    const lastEdits = [version, ...replacedVersions].map(({ fieldEdits }) => fieldEdits.status)
    if (lastEdits.some((lastEdit) => isEditSuperseded(lastEdit, context))) {
      return { ...result, writes: [], isSuperseded: version.status !== status }
    }
    if (!listAllowedStatuses(context.actor, version).includes(status)) {
      throw new UserFacingError(describeRequiredRoles("approveDocuments"))
    }
    const writes = [
      ...replacedVersions.flatMap((other) =>
        buildStatusWrites(document, other, "superseded", context),
      ),
      ...buildStatusWrites(document, version, status, context),
    ]
    return { ...result, writes }
  },
}

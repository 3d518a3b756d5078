import { orderBy } from "es-toolkit"
import { hasPermission } from "../accounts/permissions"
import type { Actor } from "../accounts/user"
import { DOCUMENT_STATUSES, type DocumentStatus, type DocumentVersion } from "./document"

const UPLOADER_STATUSES: readonly DocumentStatus[] = ["draft", "in_review"]

/** Returns the versions of one document, newest first. */
export function listVersions(
  versions: readonly DocumentVersion[],
  documentId: string,
): DocumentVersion[] {
  return orderBy(
    versions.filter((version) => version.documentId === documentId),
    ["version", "uploadedAt"],
    ["desc", "desc"],
  )
}

/** Returns the approved one of `versions`, which are newest first, or else the newest. */
export function getDefaultVersion(
  versions: readonly DocumentVersion[],
): DocumentVersion | undefined {
  return versions.find((version) => version.status === "approved") ?? versions[0]
}

/** An approver sets any status. An uploader moves their own version between draft and review. */
export function listAllowedStatuses(
  actor: Actor,
  version: DocumentVersion,
): readonly DocumentStatus[] {
  if (hasPermission(actor.role, "approveDocuments")) return DOCUMENT_STATUSES
  const isOwnOpenVersion =
    version.uploadedBy === actor.id && UPLOADER_STATUSES.includes(version.status)
  return isOwnOpenVersion ? UPLOADER_STATUSES : []
}

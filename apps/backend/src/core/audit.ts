import { randomUUID } from "node:crypto"
import type { User } from "@acrewatt/domain/accounts/user"
import {
  buildCreate,
  type DocumentWrite,
  type WriteStamp,
} from "@acrewatt/domain/sync/document-write"
import type { TransitionResult } from "@acrewatt/domain/sync/transition"

/** Returns the stamp of a change that does not come from a phone's queue. */
export function createServerStamp(): WriteStamp {
  return { mutationId: randomUUID(), editedAt: Date.now() }
}

export function buildAuditWrite(
  functionName: string,
  actor: Pick<User, "id" | "displayName">,
  { mutationId, editedAt }: WriteStamp,
  { subjectIds, summary, details = {}, isSuperseded }: Omit<TransitionResult, "writes">,
): DocumentWrite {
  return buildCreate("auditEntries", mutationId, {
    functionName,
    actorId: actor.id,
    actorName: actor.displayName,
    at: editedAt,
    subjectIds,
    summary,
    outcome: isSuperseded ? "superseded" : "applied",
    details,
  })
}

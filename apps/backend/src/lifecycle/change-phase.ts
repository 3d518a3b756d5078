import type { User } from "@acrewatt/domain/accounts/user"
import type { PhaseChangeRequest } from "@acrewatt/domain/lifecycle/phase-change"
import { PHASE_LABELS, PHASES, type Project } from "@acrewatt/domain/projects/project"
import { idSchema } from "@acrewatt/domain/sync/id-schema"
import type { TransitionResult } from "@acrewatt/domain/sync/transition"
import { UserFacingError } from "@acrewatt/domain/user-facing-error"
import { getFirestore, type Transaction } from "firebase-admin/firestore"
import Joi from "joi"
import { buildAuditWrite, createServerStamp } from "../core/audit"
import { requireProject } from "../core/caller"
import { addWrites } from "../core/documents"

export const PHASE_CHANGE_KEYS = { projectId: idSchema, fromPhase: Joi.valid(...PHASES) }

/** Stores the result of `buildChange` with its audit entry, if the project is still in `fromPhase`. */
export async function changePhase(
  functionName: string,
  actor: User,
  { projectId, fromPhase }: PhaseChangeRequest,
  buildChange: (project: Project, transaction: Transaction) => Promise<TransitionResult>,
): Promise<void> {
  const scope = { orgId: actor.orgId, projectId }
  await getFirestore().runTransaction(async (transaction) => {
    const project = await requireProject(scope, transaction)
    if (project.phase !== fromPhase) {
      throw new UserFacingError(`This project has already moved to ${PHASE_LABELS[project.phase]}.`)
    }
    const change = await buildChange(project, transaction)
    const stamp = createServerStamp()
    const auditWrite = buildAuditWrite(functionName, actor, stamp, change)
    addWrites(transaction, scope, [...change.writes, auditWrite], stamp)
  })
}

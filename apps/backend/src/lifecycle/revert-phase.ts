import {
  buildPhaseRevert,
  type PhaseChangeRequest,
  revertReasonSchema,
} from "@acrewatt/domain/lifecycle/phase-change"
import Joi from "joi"
import { defineCallable } from "../core/callable"
import { requireAccess } from "../core/caller"
import { changePhase, PHASE_CHANGE_KEYS } from "./change-phase"

const schema = Joi.object<PhaseChangeRequest & { reason: string }>({
  ...PHASE_CHANGE_KEYS,
  reason: revertReasonSchema,
})

export const revertPhase = defineCallable(schema, async (data, request) => {
  const actor = await requireAccess(request, "revertPhase")
  await changePhase("revertPhase", actor, data, async (project) =>
    buildPhaseRevert(project, data.reason),
  )
})

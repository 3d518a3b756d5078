import { buildPhaseAdvance, type PhaseChangeRequest } from "@acrewatt/domain/lifecycle/phase-change"
import Joi from "joi"
import { defineCallable } from "../core/callable"
import { requireAccess } from "../core/caller"
import { queryDocuments } from "../core/documents"
import { changePhase, PHASE_CHANGE_KEYS } from "./change-phase"

const schema = Joi.object<PhaseChangeRequest>(PHASE_CHANGE_KEYS)

export const advancePhase = defineCallable(schema, async (data, request) => {
  const actor = await requireAccess(request, "advancePhase")
  const scope = { orgId: actor.orgId, projectId: data.projectId }
  await changePhase("advancePhase", actor, data, async (project, transaction) => {
    const query = { field: "phase", value: project.phase }
    const items = await queryDocuments(scope, "checklistItems", query, transaction)
    return buildPhaseAdvance(project, items, Date.now())
  })
})

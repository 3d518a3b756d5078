import Joi from "joi"
import { defineCallable } from "../../core/callable"
import { requireMember } from "../../core/caller"
import { endOwnMembership } from "./end-membership"
import { REASSIGNMENT_OPTIONS } from "./reassign-work"

export const leaveOrganization = defineCallable(
  Joi.object({}),
  async (_, request) => endOwnMembership(await requireMember(request)),
  REASSIGNMENT_OPTIONS,
)

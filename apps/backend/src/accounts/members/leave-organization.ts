import { findOwnerLeavingProblem } from "@acrewatt/domain/accounts/membership"
import Joi from "joi"
import { defineCallable } from "../../core/callable"
import { requireMember } from "../../core/caller"
import { closeOrganization } from "../organization/close-organization"
import { endOwnMembership } from "./end-membership"
import { REASSIGNMENT_OPTIONS } from "./reassign-work"

/** An owner can leave an organisation that they created by mistake, which deletes it. */
export const leaveOrganization = defineCallable(
  Joi.object({}),
  async (_, request) => {
    const member = await requireMember(request)
    if (member.role === "owner") await closeOrganization(member, findOwnerLeavingProblem)
    else await endOwnMembership(member)
  },
  REASSIGNMENT_OPTIONS,
)

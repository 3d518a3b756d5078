import { setIssueStatus as transition } from "@acrewatt/domain/issues/set-issue-status"
import { defineTransitionFunction } from "../core/transition-function"

export const setIssueStatus = defineTransitionFunction(transition)

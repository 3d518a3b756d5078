import { assignIssue as transition } from "@acrewatt/domain/issues/assign-issue"
import { defineTransitionFunction } from "../core/transition-function"

export const assignIssue = defineTransitionFunction(transition)

import { setSiteStatusTransition } from "@acrewatt/domain/screening/set-site-status"
import { defineTransitionFunction } from "../core/transition-function"

export const setSiteStatus = defineTransitionFunction(setSiteStatusTransition)

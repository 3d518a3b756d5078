import { updateLease as transition } from "@acrewatt/domain/land/update-lease"
import { defineTransitionFunction } from "../core/transition-function"

export const updateLease = defineTransitionFunction(transition)

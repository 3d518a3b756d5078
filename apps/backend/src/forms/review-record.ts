import { reviewRecord as transition } from "@acrewatt/domain/forms/review-record"
import { defineTransitionFunction } from "../core/transition-function"

export const reviewRecord = defineTransitionFunction(transition)

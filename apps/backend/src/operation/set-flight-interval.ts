import { setFlightInterval as transition } from "@acrewatt/domain/operation/set-flight-interval"
import { defineTransitionFunction } from "../core/transition-function"

export const setFlightInterval = defineTransitionFunction(transition)

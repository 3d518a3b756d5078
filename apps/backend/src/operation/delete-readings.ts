import { deleteReadings as transition } from "@acrewatt/domain/operation/reading-transitions"
import { defineTransitionFunction } from "../core/transition-function"

export const deleteReadings = defineTransitionFunction(transition, { concurrency: 4 })

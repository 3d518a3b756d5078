import { importReadings as transition } from "@acrewatt/domain/operation/reading-transitions"
import { defineTransitionFunction } from "../core/transition-function"

export const importReadings = defineTransitionFunction(transition, { concurrency: 4 })

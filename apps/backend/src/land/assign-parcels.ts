import { assignParcels as transition } from "@acrewatt/domain/land/assign-parcels"
import { defineTransitionFunction } from "../core/transition-function"

export const assignParcels = defineTransitionFunction(transition)

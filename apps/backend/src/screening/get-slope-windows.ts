import type { SlopeWindows } from "@acrewatt/domain/screening/constraints"
import {
  MAX_SLOPE_WINDOWS_PER_REQUEST,
  type SlopeWindowsRequest,
} from "@acrewatt/domain/screening/project-constraints"
import Joi from "joi"
import { type Callable, defineCallable } from "../core/callable"
import { requireMember } from "../core/caller"
import { listDatasets } from "./regions/dataset"
import { boundingBoxSchema, validateBoxSize } from "./requested-box"

const requestSchema = Joi.object<SlopeWindowsRequest>({
  boxes: Joi.array().items(boundingBoxSchema).min(1).max(MAX_SLOPE_WINDOWS_PER_REQUEST),
})

/** Returns the slopes within the first of `boxes`. The caller asks again for the remaining ones. */
export function defineGetSlopeWindows(regionsDirectory: string): Callable<SlopeWindows> {
  return defineCallable(
    requestSchema,
    async ({ boxes }, request) => {
      await requireMember(request)
      boxes.forEach(validateBoxSize)

      const datasets = await listDatasets(regionsDirectory)
      const { readSlopeWindows } = await import("./regions/read-raster-layers")
      return readSlopeWindows(datasets, boxes)
    },
    { memory: "1GiB", concurrency: 2 },
  )
}

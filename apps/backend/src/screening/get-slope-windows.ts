import type { SlopeWindows } from "@acrewatt/domain/screening/constraints"
import {
  MAX_SLOPE_WINDOWS_PER_REQUEST,
  type SlopeWindowsRequest,
} from "@acrewatt/domain/screening/project-constraints"
import { countSlopes, getSlopeWindowKey } from "@acrewatt/geo/raster/slope-windows"
import Joi from "joi"
import { type Callable, defineCallable } from "../core/callable"
import { requireMember } from "../core/caller"
import { listDatasets } from "./regions/dataset"
import { boundingBoxSchema, validateBoxSize } from "./requested-box"

/** A response ends with the window that reaches this count, which bounds its time and size. */
const PAGE_SLOPE_COUNT = 1_000_000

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
      const { readSlopeWindow } = await import("./regions/read-raster-layers")
      const windows: SlopeWindows = {}
      for (const box of boxes) {
        windows[getSlopeWindowKey(box)] = await readSlopeWindow(datasets, box)
        if (countSlopes(windows) >= PAGE_SLOPE_COUNT) break
      }
      return windows
    },
    { memory: "1GiB", concurrency: 2 },
  )
}

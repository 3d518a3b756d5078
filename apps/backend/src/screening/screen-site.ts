import { screenSiteTransition } from "@acrewatt/domain/screening/screen-site"
import type { TransitionResponse } from "@acrewatt/domain/sync/transition"
import type { Callable } from "../core/callable"
import { requireProject } from "../core/caller"
import { queryDocuments, readDocument } from "../core/documents"
import { defineTransitionFunction } from "../core/transition-function"
import { listDatasets } from "./regions/dataset"

export function defineScreenSite(regionsDirectory: string): Callable<TransitionResponse> {
  return defineTransitionFunction(screenSiteTransition, {
    // Each call parses all of the project's constraint layers.
    memory: "1GiB",
    concurrency: 2,
    async completeInput(input, scope) {
      const [{ measureSite }, { boundary }, site, projectLayers, datasets] = await Promise.all([
        import("./measure-site"),
        requireProject(scope),
        readDocument(scope, "sites", input.siteId),
        queryDocuments(scope, "constraintLayers", { field: "deletedAt", value: null }),
        listDatasets(regionsDirectory),
      ])
      if (site?.deletedAt !== null) return input
      return {
        ...input,
        measurement: await measureSite(site.geometry, { boundary, datasets, projectLayers }),
      }
    },
  })
}

import { createHash } from "node:crypto"
import type {
  ProjectConstraintsRequest,
  ProjectConstraintsResponse,
} from "@acrewatt/domain/screening/project-constraints"
import { MAX_SETBACK_M } from "@acrewatt/domain/screening/screening-settings"
import { UserFacingError } from "@acrewatt/domain/user-facing-error"
import Joi from "joi"
import { type Callable, defineCallable } from "../core/callable"
import { requireMember } from "../core/caller"
import { listDatasets } from "./regions/dataset"
import { boundingBoxSchema, TOO_LARGE_MESSAGE, validateBoxSize } from "./requested-box"

/** Part of `version`. Raising it makes phones replace copies that were computed differently. */
const METHOD_VERSION = 3
/** Leaves room for escaping within the 32 MB that a function may return. */
const MAX_JSON_BYTES = 24_000_000

const requestSchema = Joi.object<ProjectConstraintsRequest>({
  boundingBox: boundingBoxSchema,
  knownVersion: Joi.string().allow(null),
})

/** Returns the region data around a project, which the phone stores to screen sites offline. */
export function defineGetProjectConstraints(
  regionsDirectory: string,
): Callable<ProjectConstraintsResponse> {
  return defineCallable(
    requestSchema,
    async ({ boundingBox, knownVersion }, request) => {
      await requireMember(request)
      validateBoxSize(boundingBox)

      const datasets = await listDatasets(regionsDirectory)
      const fingerprints = datasets.map(({ fingerprint }) => fingerprint)
      const version = createHash("sha256")
        .update(JSON.stringify([METHOD_VERSION, boundingBox, fingerprints]))
        .digest("hex")
      if (version === knownVersion) return { version, constraintsJson: null }

      const { readConstraints } = await import("./regions/read-constraints")
      const constraintsJson = JSON.stringify(
        await readConstraints(datasets, boundingBox, MAX_SETBACK_M),
      )
      if (Buffer.byteLength(constraintsJson) > MAX_JSON_BYTES)
        throw new UserFacingError(TOO_LARGE_MESSAGE)
      return { version, constraintsJson }
    },
    { memory: "1GiB", concurrency: 2 },
  )
}

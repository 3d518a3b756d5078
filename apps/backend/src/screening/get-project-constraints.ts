import { createHash } from "node:crypto"
import type {
  ProjectConstraintsRequest,
  ProjectConstraintsResponse,
} from "@acrewatt/domain/screening/project-constraints"
import { MAX_SETBACK_M } from "@acrewatt/domain/screening/screening-settings"
import { UserFacingError } from "@acrewatt/domain/user-facing-error"
import { getLengthM } from "@acrewatt/geo/measurement"
import Joi from "joi"
import { type Callable, defineCallable } from "../core/callable"
import { requireMember } from "../core/caller"
import { listDatasets } from "./regions/dataset"

/** Part of `version`. Raising it makes phones replace copies that were computed differently. */
const METHOD_VERSION = 2
const MAX_DIAGONAL_M = 150_000
/** Leaves room for escaping within the 32 MB that a function may return. */
const MAX_JSON_BYTES = 24_000_000
const TOO_LARGE_MESSAGE =
  "This project covers too much land to keep its constraints on a phone. Split it into smaller projects."

const longitudeSchema = Joi.number().min(-180).max(180)
const latitudeSchema = Joi.number().min(-90).max(90)

const requestSchema = Joi.object<ProjectConstraintsRequest>({
  boundingBox: Joi.array()
    .length(4)
    .ordered(longitudeSchema, latitudeSchema, longitudeSchema, latitudeSchema),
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
      const [west, south, east, north] = boundingBox
      // With the midpoint, a box wider than 180° is not measured across the antimeridian.
      const diagonalM = getLengthM([
        [west, south],
        [(west + east) / 2, (south + north) / 2],
        [east, north],
      ])
      if (!(diagonalM <= MAX_DIAGONAL_M)) throw new UserFacingError(TOO_LARGE_MESSAGE)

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

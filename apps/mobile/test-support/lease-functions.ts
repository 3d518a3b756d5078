import { UserFacingError } from "@acrewatt/domain/user-facing-error"
import pLimit from "p-limit"
import type { CloudFunctions } from "@/services/cloud-functions"
import type { SeededMember } from "../../../dev/seed/seed-organization"
import { updateLease } from "../../backend/src/land/update-lease"
import { callFunction } from "../../backend/tests/support/call-function"

const runSerially = pLimit(1)

/**
 * Runs the `updateLease` calls of all clients in this process, in order of arrival. The Functions
 * emulator starts a process for each concurrent call, and the Firestore emulator times out
 * transactions that contend for one document.
 */
export function createLeaseFunctions(caller: SeededMember): CloudFunctions {
  return {
    call: (_name, data) =>
      runSerially(callFunction, updateLease, caller, data).catch((error) => {
        throw error.details?.userMessage ? new UserFacingError(error.details.userMessage) : error
      }),
  }
}

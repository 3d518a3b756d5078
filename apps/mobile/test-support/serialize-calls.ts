import pLimit from "p-limit"
import type { CloudFunctions } from "@/services/cloud-functions"

const runSerially = pLimit(1)

/**
 * Sends the calls of all clients one at a time, in order of arrival. The Functions emulator starts a
 * process for each concurrent call, and the Firestore emulator times out transactions that contend
 * for one document.
 */
export function serializeCalls(functions: CloudFunctions): CloudFunctions {
  return { call: (...args) => runSerially(() => functions.call(...args)) }
}

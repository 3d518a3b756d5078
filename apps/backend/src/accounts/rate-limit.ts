import { getFirestore, Timestamp } from "firebase-admin/firestore"
import { buildRefusal } from "../core/callable"
import { getServerDocument } from "./server-collections"

export interface RateLimit {
  name: string
  maxRequestCount: number
  windowMs: number
  /** Shown to the user who exceeds the limit. */
  message: string
}

/** Counts one request by `subject` in a fixed window, or refuses it if the window is full. */
export async function enforceRateLimit(limit: RateLimit, subject: string): Promise<void> {
  const reference = getServerDocument("rateLimits", `${limit.name}:${subject}`)
  await getFirestore().runTransaction(async (transaction) => {
    const usage = (await transaction.get(reference)).data()
    if (!usage || usage.deleteAt.toMillis() <= Date.now()) {
      const deleteAt = Timestamp.fromMillis(Date.now() + limit.windowMs)
      transaction.set(reference, { requestCount: 1, deleteAt })
    } else if (usage.requestCount < limit.maxRequestCount) {
      transaction.update(reference, { requestCount: usage.requestCount + 1 })
    } else {
      throw buildRefusal("resource-exhausted", limit.message)
    }
  })
}

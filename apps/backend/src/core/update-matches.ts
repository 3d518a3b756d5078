import { getFirestore, GrpcStatus, type Query } from "firebase-admin/firestore"
import { toFirestoreData } from "./documents"

const MAX_PAGE_SIZE = 400

/** For `catch` on a write with a `lastUpdateTime`. */
export function ignoreFailedPrecondition(error: Error & { code?: GrpcStatus }): undefined {
  if (error.code !== GrpcStatus.FAILED_PRECONDITION) throw error
}

/**
 * Stores `fields` in each match of `query` and returns their number. It has no cursor, so `fields`
 * must make a document stop matching. A page whose commit fails is read again at half the size: a
 * document may have changed since it was read, and a dozen large outlines exceed a commit's 10 MiB.
 */
export async function updateMatches(
  query: Query,
  fields: Record<string, unknown>,
): Promise<number> {
  let updatedCount = 0
  let pageSize = MAX_PAGE_SIZE
  for (;;) {
    const { docs } = await query.select().limit(pageSize).get()
    if (docs.length === 0) return updatedCount
    const batch = getFirestore().batch()
    for (const { ref, updateTime } of docs)
      batch.update(ref, toFirestoreData(fields), { lastUpdateTime: updateTime })
    try {
      await batch.commit()
      updatedCount += docs.length
      if (docs.length < pageSize) return updatedCount
    } catch (error) {
      if (docs.length === 1) ignoreFailedPrecondition(error as Error)
      pageSize = Math.ceil(docs.length / 2)
    }
  }
}

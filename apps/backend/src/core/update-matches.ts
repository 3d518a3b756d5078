import { getFirestore, GrpcStatus, type Query } from "firebase-admin/firestore"
import { toFirestoreData } from "./documents"

const PAGE_SIZE = 400

/** For `catch` on a write with a `lastUpdateTime`. */
export function ignoreFailedPrecondition(error: Error & { code?: GrpcStatus }): undefined {
  if (error.code !== GrpcStatus.FAILED_PRECONDITION) throw error
}

/**
 * Stores `fields` in each match of `query` and returns their number. It has no cursor, so `fields`
 * must make a document stop matching. Each write commits alone, because a dozen large outlines
 * exceed the 10 MiB of a transaction. A document that changed after it was read is read again.
 */
export async function updateMatches(
  query: Query,
  fields: Record<string, unknown>,
): Promise<number> {
  let updatedCount = 0
  for (;;) {
    const { docs } = await query.select().limit(PAGE_SIZE).get()
    const expectedCount = updatedCount + docs.length
    const writer = getFirestore().bulkWriter()
    const updates = docs.map(({ ref, updateTime }) =>
      writer
        .update(ref, toFirestoreData(fields), { lastUpdateTime: updateTime })
        .then(() => updatedCount++, ignoreFailedPrecondition),
    )
    await Promise.all([...updates, writer.close()])
    if (docs.length < PAGE_SIZE && updatedCount === expectedCount) return updatedCount
  }
}

import type { DocumentWrite } from "@acrewatt/domain/sync/document-write"
import { UserFacingError } from "@acrewatt/domain/user-facing-error"
import { MAX_FIELDS_LENGTH } from "./import-plan"

/** Small enough that saving or sending one batch does not stall the screen. */
const MAX_BATCH_LENGTH = 250_000
const MAX_CREATE_COUNT = 100
/** Sending an update reads its document first, and all reads must fit one request timeout. */
const MAX_UPDATE_COUNT = 20

/** Returns a function that appends a write to `batches`, and refuses one that is too large. */
export function createBatchWriter(batches: DocumentWrite[][]): (write: DocumentWrite) => void {
  const openBatches = new Map<
    DocumentWrite["operation"],
    { writes: DocumentWrite[]; length: number }
  >()
  return (write) => {
    const length = JSON.stringify(write.fields).length
    if (length > MAX_FIELDS_LENGTH) {
      throw new UserFacingError("Its outline has too many points. Simplify it and try again.")
    }
    const maxCount = write.operation === "create" ? MAX_CREATE_COUNT : MAX_UPDATE_COUNT
    let batch = openBatches.get(write.operation)
    if (!batch || batch.writes.length === maxCount || batch.length + length > MAX_BATCH_LENGTH) {
      batch = { writes: [], length: 0 }
      openBatches.set(write.operation, batch)
      batches.push(batch.writes)
    }
    batch.writes.push(write)
    batch.length += length
  }
}

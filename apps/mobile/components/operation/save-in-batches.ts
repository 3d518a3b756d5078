import type { DocumentWrite } from "@acrewatt/domain/sync/document-write"
import { createBatchWriter } from "@acrewatt/formats/import/batch-writer"
import type { Workspace } from "@/sync/workspace"
import type { WriteRequest } from "@/sync/writer"

/** Queues any number of writes as one row of the sync queue. */
export function saveInBatches({ writer }: Workspace, request: WriteRequest): Promise<void> {
  const batches: DocumentWrite[][] = []
  request.writes.forEach(createBatchWriter(batches))
  return writer.saveBatches({ ...request, batches })
}

import { chunk } from "es-toolkit"
import type { Workspace } from "@/sync/workspace"
import type { WriteRequest } from "@/sync/writer"

/** Small enough for one request to finish on a weak signal. */
const WRITES_PER_BATCH = 100

/** Queues any number of writes as one row of the sync queue. */
export async function saveInBatches(
  { writer, services }: Workspace,
  request: WriteRequest,
): Promise<void> {
  const groupId = services.createId()
  for (const writes of chunk(request.writes, WRITES_PER_BATCH)) {
    await writer.saveWrites({ ...request, groupId, writes })
  }
}

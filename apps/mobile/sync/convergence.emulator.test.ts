import { NEW_PARCEL_STATE } from "@acrewatt/domain/land/parcel"
import { updateLease } from "@acrewatt/domain/land/update-lease"
import { buildCreate } from "@acrewatt/domain/sync/document-write"
import { range, sortBy } from "es-toolkit"
import { expect, test } from "vitest"
import { startProjectClient } from "@/test-support/project-client"
import { queueRecord } from "@/test-support/queue-record"
import { startTestClient } from "@/test-support/test-client"
import { seedDocuments } from "../../../dev/seed/seed-documents"

test(
  "20 clients that add records and edit one lease at once converge",
  { timeout: 300_000 },
  async () => {
    const { members, scope, projectId, listServerDocuments } = await startProjectClient("viewer")
    const parcel = {
      ...NEW_PARCEL_STATE,
      projectId,
      parcelNumber: "1",
      createdBy: members.landman.id,
    }
    await seedDocuments(scope, [buildCreate("parcels", "parcel", parcel)])
    const writers = [members.owner, members.admin, members.landman]
    const clients = []
    for (const index of range(20)) {
      clients.push(await startTestClient(writers[index % writers.length]))
      await clients[index].openScope(projectId)
    }

    await Promise.all(
      clients.map(async ({ workspace }, index) => {
        const changes = { accessNotes: `Note ${index}` }
        await workspace.writer.saveTransition(updateLease, projectId, {
          parcelId: "parcel",
          recordId: null,
          changes,
        })
        await queueRecord(workspace, projectId)
      }),
    )
    // A call that loses the contention for the parcel is retried after its backoff.
    await expect
      .poll(() => clients.flatMap(({ workspace }) => workspace.mutations.listItems()), {
        timeout: 240_000,
      })
      .toEqual([])

    for (const collection of ["records", "parcels"] as const) {
      const expected = sortBy(await listServerDocuments(collection), ["id"])
      for (const { workspace } of clients) {
        await expect
          .poll(() => sortBy(workspace.view.listDocuments(projectId, collection), ["id"]))
          .toEqual(expected)
      }
    }
  },
)

import { updateLease } from "@acrewatt/domain/land/update-lease"
import { range, sortBy } from "es-toolkit"
import { expect, test } from "vitest"
import { queueRecord } from "@/test-support/queue-record"
import { serializeCalls } from "@/test-support/serialize-calls"
import { startTestClient } from "@/test-support/test-client"
import { seedParcel } from "../../../dev/seed/land/seed-parcel"
import { seedOrganization } from "../../../dev/seed/seed-organization"
import { seedProject } from "../../../dev/seed/seed-project"
import { queryDocuments } from "../../backend/src/core/documents"
import { listQueueItems } from "./queue-items"

const CLIENT_COUNT = 20
const REQUEST_TIMEOUT_MS = 100_000

async function openWritingWorkspace(member, projectId) {
  const { workspace } = await startTestClient(member, {
    overrideServices: ({ functions }) => ({ functions: serializeCalls(functions) }),
    requestTimeoutMs: REQUEST_TIMEOUT_MS,
  })
  await workspace.pull.downloadScope(projectId)
  return workspace
}

test(
  `${CLIENT_COUNT} clients that add records and edit one lease at once converge`,
  { timeout: 300_000 },
  async () => {
    const organization = await seedOrganization()
    const scope = await seedProject(organization)
    const { members } = organization
    const { projectId } = scope
    const parcelId = await seedParcel(scope, { createdBy: members.landman.id })
    const writers = [members.owner, members.admin, members.landman]
    const workspaces = []
    for (const index of range(CLIENT_COUNT)) {
      workspaces.push(await openWritingWorkspace(writers[index % writers.length], projectId))
    }

    await Promise.all(
      workspaces.map(async (workspace, index) => {
        const input = { parcelId, recordId: null, changes: { accessNotes: `Note ${index}` } }
        await workspace.writer.saveTransition(updateLease, projectId, input)
        await queueRecord(workspace, projectId)
      }),
    )
    await expect
      .poll(() => workspaces.flatMap(listQueueItems), { timeout: REQUEST_TIMEOUT_MS })
      .toEqual([])
    for (const { pull } of workspaces) await pull.downloadScope(projectId)

    const expectedCounts = { records: CLIENT_COUNT, auditEntries: CLIENT_COUNT, parcels: 1 }
    for (const [collection, expectedCount] of Object.entries(expectedCounts)) {
      const stored = await queryDocuments(scope, collection, { field: "deletedAt", value: null })
      expect(stored).toHaveLength(expectedCount)
      for (const { view } of workspaces) {
        expect(sortBy(view.listDocuments(projectId, collection), ["id"])).toEqual(
          sortBy(stored, ["id"]),
        )
      }
    }
  },
)

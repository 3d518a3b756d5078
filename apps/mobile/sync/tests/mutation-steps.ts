import { randomUUID } from "node:crypto"
import { updateLease } from "@acrewatt/domain/land/update-lease"
import {
  buildCreate,
  buildDelete,
  buildUpdate,
  type DocumentWrite,
} from "@acrewatt/domain/sync/document-write"
import { queueRecord } from "@/test-support/queue-record"
import type { ModelPhone } from "./model-phone"
import type { AcceptedMutation, ModelStep, ModelWorld } from "./model-world"

export const MUTATIONS_PER_PARCEL = 25

function recordAccepted(
  world: ModelWorld,
  phone: ModelPhone,
  mutation: Omit<AcceptedMutation, "phone" | "hasReliableTime">,
) {
  world.accepted.push({ ...mutation, phone, hasReliableTime: phone.clockErrorMs === 0 })
}

/** The text of each write is its mutation id, so the server's value names the edit that won. */
async function saveWrite(
  world: ModelWorld,
  phone: ModelPhone,
  kind: AcceptedMutation["kind"],
  buildWrite: (text: string) => DocumentWrite,
) {
  const id = randomUUID()
  const write = buildWrite(id)
  const request = { mutationId: id, projectId: world.scope.projectId, label: kind, writes: [write] }
  if (await phone.trySave(({ writer }) => writer.saveWrites(request))) {
    recordAccepted(world, phone, { id, kind, documentId: write.documentId })
  }
}

async function findRecentOwnComment({ accepted, scope }: ModelWorld, phone: ModelPhone) {
  await phone.ensureRunning()
  return accepted.findLast(({ kind, documentId }) => {
    const comment =
      kind === "createComment" &&
      phone.workspace.view.getDocument(scope.projectId, "comments", documentId)
    return comment && comment.createdBy === phone.member.id && comment.deletedAt === null
  })?.documentId
}

/** What users do. */
export const MUTATION_STEPS: Record<string, ModelStep> = {
  submitRecord: {
    weight: 80,
    async run(world, phone, choice) {
      await phone.trySave(async (workspace) => {
        const { recordId, mediaIds } = await queueRecord(
          workspace,
          world.scope.projectId,
          choice < 25 ? 1 : 0,
        )
        recordAccepted(world, phone, {
          id: recordId,
          kind: "record",
          documentId: recordId,
          mediaIds,
        })
      })
    },
  },
  createComment: {
    weight: 50,
    run: (world, phone) =>
      saveWrite(world, phone, "createComment", (text) =>
        buildCreate("comments", randomUUID(), {
          projectId: world.scope.projectId,
          createdBy: phone.member.id,
          createdAt: 1,
          issueId: "issue",
          text,
        }),
      ),
  },
  editComment: {
    weight: 120,
    async run(world, phone) {
      const id = await findRecentOwnComment(world, phone)
      if (id)
        await saveWrite(world, phone, "editComment", (text) =>
          buildUpdate("comments", id, { text }),
        )
    },
  },
  deleteComment: {
    weight: 12,
    async run(world, phone) {
      const id = await findRecentOwnComment(world, phone)
      if (id) await saveWrite(world, phone, "deleteComment", () => buildDelete("comments", id))
    },
  },
  updateLease: {
    weight: 60,
    async run(world, phone) {
      const id = randomUUID()
      const parcelId = `parcel-${Math.floor(world.accepted.length / MUTATIONS_PER_PARCEL)}`
      const input = { parcelId, recordId: null, changes: { accessNotes: id } }
      if (
        await phone.trySave(({ writer }) =>
          writer.saveTransition(updateLease, world.scope.projectId, input, { mutationId: id }),
        )
      ) {
        recordAccepted(world, phone, { id, kind: "lease", documentId: parcelId })
      }
    },
  },
  renameOwnersProject: {
    weight: 2,
    run: (world, phone) =>
      saveWrite(world, phone, "forbidden", (name) =>
        buildUpdate("projects", world.scope.projectId, { name }),
      ),
  },
}

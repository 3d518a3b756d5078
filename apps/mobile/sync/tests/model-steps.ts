import { randomUUID } from "node:crypto"
import type { Role } from "@acrewatt/domain/accounts/user"
import { updateLease } from "@acrewatt/domain/land/update-lease"
import {
  buildCreate,
  buildDelete,
  buildUpdate,
  type DocumentWrite,
} from "@acrewatt/domain/sync/document-write"
import { addDays } from "date-fns"
import { delay } from "es-toolkit"
import { getAuth } from "firebase-admin/auth"
import { expect } from "vitest"
import { listQueueItems } from "@/sync/queue-items"
import { queueRecord } from "@/test-support/queue-record"
import { seedDocuments } from "../../../../dev/seed/seed-documents"
import type { ModelPhone } from "./model-phone"
import type { AcceptedMutation, ModelWorld } from "./model-world"

export const MUTATIONS_PER_PARCEL = 25

/** `choice` is a random integer from 0 to 99. */
type Step = (world: ModelWorld, phone: ModelPhone, choice: number) => unknown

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

export async function setLandmanRole({ members, scope }: ModelWorld, role: Role) {
  await getAuth().setCustomUserClaims(members.landman.id, { orgId: scope.orgId, role })
  await seedDocuments(scope, [buildUpdate("users", members.landman.id, { role })])
}

export function setPlanDaysLeft({ scope }: ModelWorld, dayCount: number) {
  return seedDocuments(scope, [
    buildUpdate("orgs", scope.orgId, { planExpiresAt: addDays(Date.now(), dayCount).getTime() }),
  ])
}

/** What users do, what goes wrong and what recovers, each with its relative frequency. */
export const STEPS: Record<string, { weight: number; run: Step }> = {
  submitRecord: {
    weight: 40,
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
    weight: 25,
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
    weight: 60,
    async run(world, phone) {
      const id = await findRecentOwnComment(world, phone)
      if (id)
        await saveWrite(world, phone, "editComment", (text) =>
          buildUpdate("comments", id, { text }),
        )
    },
  },
  deleteComment: {
    weight: 6,
    async run(world, phone) {
      const id = await findRecentOwnComment(world, phone)
      if (id) await saveWrite(world, phone, "deleteComment", () => buildDelete("comments", id))
    },
  },
  updateLease: {
    weight: 30,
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
    weight: 1,
    run: (world, phone) =>
      saveWrite(world, phone, "forbidden", (name) =>
        buildUpdate("projects", world.scope.projectId, { name }),
      ),
  },

  stallRequest: {
    weight: 2,
    run: (_, phone, choice) =>
      phone.faults.requestFaults.push(choice < 50 ? "stall" : "lateDelivery"),
  },
  loseAcknowledgement: {
    weight: 6,
    run: (_, phone) => phone.faults.requestFaults.push("lostAcknowledgement"),
  },
  crash: {
    weight: 3,
    run: (_, phone, choice) => (phone.faults.fileChangesUntilCrash = 1 + (choice % 12)),
  },
  fillStorage: {
    weight: 3,
    run: (_, phone, choice) => (phone.faults.failingWriteCount = 1 + (choice % 4)),
  },
  disconnect: {
    weight: 3,
    run(world, phone) {
      world.faultKinds.push("disconnection")
      phone.network.setState({ isConnected: false })
    },
  },
  setClock: {
    weight: 2,
    async run(world, phone, choice) {
      const clockErrorMs = [-Date.now(), 365 * 86_400_000][choice % 8] ?? 0
      if (clockErrorMs === phone.clockErrorMs) return
      world.faultKinds.push("clockChange")
      await phone.ensureRunning()
      phone.clockErrorMs = clockErrorMs
      for (const mutation of world.accepted) {
        if (phone.workspace.mutations.getItem(mutation.id)) mutation.hasReliableTime = false
      }
    },
  },
  changeRole: {
    weight: 2,
    run(world, _, choice) {
      if (choice < 25) world.faultKinds.push("demotion")
      return setLandmanRole(world, choice < 25 ? "viewer" : "landman")
    },
  },
  changePlan: {
    weight: 2,
    run(world, _, choice) {
      if (choice < 15) world.faultKinds.push("expiry")
      return setPlanDaysLeft(world, choice < 15 ? -8 : 30)
    },
  },
  signInAnotherUser: {
    weight: 1,
    async run(world, phone) {
      await phone.signIn(world.members.contractor)
      expect(listQueueItems(phone.workspace), "the queue that another user sees").toEqual([])
      expect(phone.workspace.notices.listItems(), "the notices that another user sees").toEqual([])
      await phone.signIn(phone.member)
    },
  },

  reconnect: { weight: 9, run: (_, phone) => phone.network.setState({ isConnected: true }) },
  pause: { weight: 20, run: (_, __, choice) => delay(choice * 3) },
}

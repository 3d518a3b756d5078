import { randomUUID } from "node:crypto"
import { LEASE_STATUSES } from "@acrewatt/domain/land/parcel"
import { LEASE_ACCESS_MESSAGE } from "@acrewatt/domain/land/update-lease"
import { buildCreate, buildUpdate } from "@acrewatt/domain/sync/document-write"
import { seedDocuments } from "../../../../dev/seed/seed-documents"
import type { ModelPhone } from "./model-phone"
import { recordEdit, saveEdit, saveLease, saveWrite, submitRecord } from "./model-saves"
import {
  advanceClock,
  type EditTarget,
  isLeaseField,
  type ModelStep,
  type ModelWorld,
  PARCEL_IDS,
  REASSIGNED_PARCEL_ID,
} from "./model-world"

/** Direct writes and calls in equal proportion. */
const PARCEL_FIELDS = ["ownerRef", "accessNotes", "ownerRef", "leaseStatus"] as const

function getParcelTarget({ parcelIndex }: ModelWorld, choice: number): EditTarget {
  return {
    collection: "parcels",
    documentId: PARCEL_IDS[parcelIndex % PARCEL_IDS.length],
    field: PARCEL_FIELDS[choice % PARCEL_FIELDS.length],
  }
}

/** Only the admin, who added the parcels, writes them directly. */
function listEditors({ phones }: ModelWorld, target: EditTarget) {
  return phones.filter(({ member }) => isLeaseField(target) || member.role === "admin")
}

/** Returns a value that differs from those of the last edits of `target`. */
function createValue({ edits }: ModelWorld, { documentId, field }: EditTarget) {
  if (field !== "leaseStatus") return `Edit ${edits.length}`
  const earlierEdits = edits.filter(
    (edit) => edit.documentId === documentId && edit.field === field,
  )
  return LEASE_STATUSES[(earlierEdits.length + 1) % LEASE_STATUSES.length]
}

/** One phone edits a parcel on a slow link, and another's later change arrives first. */
async function editOutOfOrder(world: ModelWorld, choice: number, isDeletion: boolean) {
  const target = getParcelTarget(world, choice)
  const laterTarget: EditTarget = isDeletion ? { ...target, field: "ownerRef" } : target
  const editors = listEditors(world, laterTarget)
  const fastPhone = editors[Math.floor(choice / PARCEL_FIELDS.length) % editors.length]
  const slowPhone = listEditors(world, target).findLast((phone) => phone !== fastPhone)!

  async function saveBothEdits() {
    await saveEdit(world, slowPhone, target, createValue(world, target))
    await advanceClock(world)
    await saveEdit(world, fastPhone, laterTarget, isDeletion ? null : createValue(world, target))
    await fastPhone.waitUntilIdle()
  }

  slowPhone.faults.slowLink = saveBothEdits()
  await slowPhone.faults.slowLink
  slowPhone.faults.slowLink = undefined
  // A further edit would hide which of the two won.
  world.parcelIndex++
}

async function editRecentComment(world: ModelWorld, phone: ModelPhone, isDeletion: boolean) {
  await phone.ensureRunning()
  const target = world.edits.findLast(({ documentId }) => {
    const comment = phone.workspace.view.getDocument(world.scope.projectId, "comments", documentId)
    return comment?.createdBy === phone.member.id && comment.deletedAt === null
  })
  if (target) await saveEdit(world, phone, target, isDeletion ? null : createValue(world, target))
}

/** The model steps in which a user saves a change. */
export const MUTATION_STEPS: Record<string, ModelStep> = {
  submitRecord: {
    weight: 45,
    run: (world, phone, choice) => submitRecord(world, phone, choice < 25 ? 1 : 0),
  },

  createComment: {
    weight: 25,
    async run(world, phone) {
      const target: EditTarget = { collection: "comments", documentId: randomUUID(), field: "text" }
      const text = createValue(world, target)
      const write = buildCreate("comments", target.documentId, {
        projectId: world.scope.projectId,
        createdBy: phone.member.id,
        createdAt: 1,
        issueId: "issue",
        text,
      })
      const id = await saveWrite(world, phone, write)
      if (id) recordEdit(world, phone, target, id, text)
    },
  },
  editComment: { weight: 60, run: (world, phone) => editRecentComment(world, phone, false) },
  deleteComment: { weight: 8, run: (world, phone) => editRecentComment(world, phone, true) },

  editParcel: {
    weight: 70,
    async run(world, phone, choice) {
      const target = getParcelTarget(world, choice)
      if (listEditors(world, target).includes(phone))
        await saveEdit(world, phone, target, createValue(world, target))
    },
  },
  editParcelOutOfOrder: {
    weight: 26,
    run: (world, _, choice) => editOutOfOrder(world, choice, false),
  },
  deleteEditedParcel: { weight: 8, run: (world, _, choice) => editOutOfOrder(world, choice, true) },

  renameOwnersProject: {
    weight: 2,
    async run(world, phone) {
      const documentId = world.scope.projectId
      const id = await saveWrite(
        world,
        phone,
        buildUpdate("projects", documentId, { name: "Mine" }),
      )
      if (id) world.forbiddenMutations.push({ id, phone, documentId, reason: "permission" })
    },
  },
  editReassignedParcel: {
    weight: 1,
    async run(world) {
      const phone = world.phones.find(({ member }) => member.role === "landman")!
      const documentId = REASSIGNED_PARCEL_ID
      phone.network.setState({ isConnected: false })
      const id = await saveLease(world, phone, documentId, { leaseStatus: "signed" })
      if (!id) return
      world.forbiddenMutations.push({ id, phone, documentId, reason: LEASE_ACCESS_MESSAGE })
      await seedDocuments(world.scope, [buildUpdate("parcels", documentId, { assigneeId: null })])
    },
  },
}

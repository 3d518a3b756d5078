import { NEW_PARCEL_STATE } from "@acrewatt/domain/land/parcel"
import { encodeFields } from "@acrewatt/domain/sync/firestore-encoding"
import { delay, range } from "es-toolkit"
import { getFirestore, Timestamp } from "firebase-admin/firestore"
import { onTestFinished } from "vitest"
import { waitUntil } from "@/test-support/test-client"
import { createRectangle } from "../../../../dev/county/county-geometry"
import { type SeededOrganization, seedOrganization } from "../../../../dev/seed/seed-organization"
import { seedProject } from "../../../../dev/seed/seed-project"
import { getCollection, type Scope } from "../../../backend/src/core/documents"
import type { FaultKind, FaultObserver } from "./faulty-services"
import { ModelPhone } from "./model-phone"

export const PARCEL_IDS = range(60).map((index) => `parcel-${index}`)
/** The landman is unassigned from this parcel while their change to it is queued. */
export const REASSIGNED_PARCEL_ID = "reassigned-parcel"

/** A mutation whose save resolved, so that the user was told it is safe. */
interface AcceptedMutation {
  id: string
  phone: ModelPhone
}

interface AcceptedRecord extends AcceptedMutation {
  mediaIds: string[]
  /** True if the user saw the submission fail, or a power loss undid it. */
  mayRemainDraft: boolean
  submit: () => Promise<void>
}

/** One field of one document. Lease fields are set by a function, the others by direct writes. */
export interface EditTarget {
  collection: "comments" | "parcels"
  documentId: string
  field: "text" | "ownerRef" | "accessNotes" | "leaseStatus"
}

export interface AcceptedEdit extends AcceptedMutation, EditTarget {
  /** Null for the deletion of the document. */
  value: string | null
  timeMs: number
  /** True if the clock was set both before and after the edit, so that the phone cannot date it. */
  hasUnknownTime: boolean
}

interface ForbiddenMutation extends AcceptedMutation {
  documentId: string
  /** Part of the reason that the user must be shown. */
  reason: string
}

export function isLeaseField({ field }: EditTarget) {
  return field === "accessNotes" || field === "leaseStatus"
}

/** The cost of each query in the emulator grows with all the documents that it holds. */
async function deleteRoundDocuments(scope: Scope) {
  for (const collection of [
    "records",
    "comments",
    "parcels",
    "media",
    "mediaPreviews",
    "auditEntries",
  ] as const) {
    const batch = getFirestore().batch()
    const { docs } = await getCollection(scope, collection).select().get()
    for (const { ref } of docs) batch.delete(ref)
    await batch.commit()
  }
}

/** Their `syncedAt` precedes the overlap of any cursor, so a pull that skips one is never corrected. */
async function seedOldParcels(scope: Scope, { admin, landman }: SeededOrganization["members"]) {
  const fields = encodeFields({
    ...NEW_PARCEL_STATE,
    projectId: scope.projectId,
    createdBy: admin.id,
    assigneeId: landman.id,
    parcelNumber: "1",
    ownerRef: "",
    geometry: createRectangle([0.4, 0.4], 0.8, 0.8),
    mutationId: "seed",
    createdAt: 1,
    updatedAt: 1,
    deletedAt: null,
  })
  const batch = getFirestore().batch()
  for (const [index, id] of [REASSIGNED_PARCEL_ID, ...PARCEL_IDS].entries()) {
    const syncedAt = Timestamp.fromMillis((index + 1) * 1000)
    batch.set(getCollection(scope, "parcels").doc(id), { ...fields, syncedAt })
  }
  await batch.commit()
}

/** Three phones in one project: two of an admin, who added the parcels, and one of a landman. */
export async function createModelWorld(hasQueryListeners: boolean) {
  const organization = await seedOrganization()
  const { members } = organization
  const scope = await seedProject(organization)
  onTestFinished(() => deleteRoundDocuments(scope))
  await seedOldParcels(scope, members)

  const faultKinds: FaultKind[] = []
  /** `{mutationId} {documentId}` for each direct write that the server committed. */
  const commits: string[] = []
  const appliedWriteIds = new Set<unknown>()
  /** By document id, each deleted document as its deletion left it. */
  const tombstones = new Map<string, Record<string, unknown>>()
  const observer: FaultObserver = {
    onFault: (kind) => faultKinds.push(kind),
    onCommit({ path, fields }, stored) {
      commits.push(`${String(fields.mutationId)} ${path.split("/").at(-1)}`)
      appliedWriteIds.add(fields.mutationId)
      if (stored && fields.deletedAt) tombstones.set(stored.id, { ...stored, ...fields })
    },
    onRead(stored) {
      appliedWriteIds.add(stored.mutationId)
      if (stored.deletedAt && !tombstones.has(stored.id)) tombstones.set(stored.id, { ...stored })
    },
  }
  const clock = { timeMs: Date.now() }
  const phones = [members.admin, members.admin, members.landman].map(
    (member) => new ModelPhone(member, scope.projectId, clock, observer, hasQueryListeners),
  )
  await Promise.all(
    phones.map(async (phone) => {
      onTestFinished(() => phone.dispose())
      await phone.signIn(phone.member)
      await waitUntil(() => phone.workspace.cursors.listItems().length === 2)
    }),
  )

  return {
    members,
    scope,
    phones,
    clock,
    faultKinds,
    commits,
    appliedWriteIds,
    tombstones,
    records: [] as AcceptedRecord[],
    /** In the order in which the users made them. */
    edits: [] as AcceptedEdit[],
    forbiddenMutations: [] as ForbiddenMutation[],
    /** Selects the parcel that all users edit. */
    parcelIndex: 0,
    isLandmanDemoted: false,
    isPlanExpired: false,
  }
}

export type ModelWorld = Awaited<ReturnType<typeof createModelWorld>>

export function countMutations({ records, edits, forbiddenMutations }: ModelWorld) {
  return records.length + edits.length + forbiddenMutations.length
}

export async function advanceClock({ clock }: ModelWorld) {
  await delay(3)
  clock.timeMs = Date.now()
}

export interface ModelStep {
  /** How often the step occurs in each cycle. */
  weight: number
  /** `choice` is a random integer from 0 to 99. */
  run: (world: ModelWorld, phone: ModelPhone, choice: number) => unknown
}

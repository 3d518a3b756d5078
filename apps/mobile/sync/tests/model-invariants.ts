import type { CollectionName } from "@acrewatt/domain/sync/collections"
import { countBy, isEqual, keyBy, omit, uniqBy } from "es-toolkit"
import { expect } from "vitest"
import { getCollection, queryDocuments } from "../../../backend/src/core/documents"
import { listExpectedFields } from "./conflict-oracle"
import type { ModelPhone } from "./model-phone"
import { type AcceptedEdit, isLeaseField, type ModelWorld, PARCEL_IDS } from "./model-world"

export async function readServerState({ scope }: ModelWorld) {
  async function readDocuments<Collection extends CollectionName>(collection: Collection) {
    const query = { field: "projectId", value: scope.projectId }
    return keyBy(await queryDocuments(scope, collection, query), (document) => document.id)
  }

  const auditEntries = await getCollection(scope, "auditEntries").select("outcome").get()
  return {
    records: await readDocuments("records"),
    comments: await readDocuments("comments"),
    parcels: await readDocuments("parcels"),
    media: await readDocuments("media"),
    previews: await readDocuments("mediaPreviews"),
    auditSnapshots: keyBy(auditEntries.docs, ({ id }) => id),
  }
}

type ServerState = Awaited<ReturnType<typeof readServerState>>

function describeEdit({ phones }: ModelWorld, edit: AcceptedEdit) {
  return { ...omit(edit, ["phone"]), phoneIndex: phones.indexOf(edit.phone) }
}

/** Returns what must remain in the queue of `phone`: each refusal, and the mutations it blocks. */
export function listExpectedQueueItems({ forbiddenMutations }: ModelWorld, phone: ModelPhone) {
  const mutations = forbiddenMutations.filter((mutation) => mutation.phone === phone)
  const refused = uniqBy(mutations, ({ documentId }) => documentId)
  return mutations.map((mutation) => ({
    groupId: mutation.id,
    state: refused.includes(mutation)
      ? { status: "refused", reason: expect.stringContaining(mutation.reason) }
      : { status: "blocked" },
  }))
}

/** Returns the records that are incomplete on the server, and the edits neither applied nor reported. */
export function listLostMutations(world: ModelWorld, server: ServerState) {
  const { records, media, previews, auditSnapshots } = server
  const isUploaded = (id: string) =>
    media[id]?.uploadState === "done" && (id in previews || !media[id].hasPreview)
  const isApplied = (edit: AcceptedEdit) =>
    isLeaseField(edit)
      ? auditSnapshots[edit.id]?.get("outcome") === "applied"
      : world.appliedWriteIds.has(edit.id) ||
        (edit.value === null && world.tombstones.has(edit.documentId))

  return [
    ...world.records
      .filter(({ id, mediaIds }) => !records[id] || !mediaIds.every(isUploaded))
      .map(({ id, mediaIds }) => ({ recordId: id, mediaIds })),
    ...world.edits
      .filter((edit) => !isApplied(edit) && !edit.phone.workspace.notices.getItem(edit.id))
      .map((edit) => describeEdit(world, edit)),
  ]
}

/** Returns the writes and calls that were applied twice, and the records that no user saved. */
export function listDuplicates(world: ModelWorld, { records, auditSnapshots }: ServerState) {
  const commitCounts = Object.entries(countBy(world.commits, (commit) => commit))
  return [
    ...Object.values(auditSnapshots)
      .filter((entry) => !entry.updateTime.isEqual(entry.createTime))
      .map(({ id }) => id),
    ...commitCounts.filter(([, count]) => count > 1).map(([commit]) => commit),
    ...Object.keys(records).filter((id) => !world.records.some((record) => record.id === id)),
  ]
}

/** Returns the fields whose value on the server the model does not permit. */
export function listWrongValues(world: ModelWorld, server: ServerState) {
  return listExpectedFields(world).flatMap(({ target, edits, permittedValues }) => {
    const document = server[target.collection][target.documentId]
    const storedValue = document?.deletedAt ? null : Reflect.get(document ?? {}, target.field)
    if (permittedValues.includes(storedValue)) return []
    return [{ storedValue, permittedValues, edits: edits.map((edit) => describeEdit(world, edit)) }]
  })
}

/** Returns the ids of the documents that changed after their deletion. */
export function listChangedTombstones({ tombstones }: ModelWorld, server: ServerState) {
  return [...tombstones].flatMap(([id, tombstone]) => {
    const stored = server.comments[id] ?? server.parcels[id]
    return isEqual({ ...tombstone, syncedAt: stored.syncedAt }, stored) ? [] : [id]
  })
}

/** Returns the parcels that a phone lacks although its cursor says that its copy is complete. */
export function listSkippedParcels(
  { scope: { projectId } }: ModelWorld,
  { workspace }: ModelPhone,
) {
  const scope = workspace.cache.getState().scopes[projectId]
  if (!scope || !workspace.cursors.getItem(projectId)) return []
  return PARCEL_IDS.filter((id) => !scope.parcels?.has(id))
}

/** Returns the documents of which a phone shows another version than the server has. */
export function listDivergentDocuments(world: ModelWorld, server: ServerState) {
  const divergent = []
  for (const [phoneIndex, phone] of world.phones.entries()) {
    const refusedIds = world.forbiddenMutations
      .filter((mutation) => mutation.phone === phone)
      .map(({ documentId }) => documentId)
    for (const collection of ["records", "comments", "parcels", "media"] as const) {
      for (const stored of Object.values(server[collection])) {
        const shown = phone.workspace.view.getDocument(world.scope.projectId, collection, stored.id)
        if (!refusedIds.includes(stored.id) && !isEqual(shown, stored))
          divergent.push({ phoneIndex, collection, stored, shown })
      }
    }
  }
  return divergent
}

import type { CollectionName } from "@acrewatt/domain/sync/collections"
import { countBy, groupBy, isEqual, keyBy, omit } from "es-toolkit"
import { getCollection, queryDocuments, readDocument } from "../../../backend/src/core/documents"
import type { AcceptedMutation, ModelWorld } from "./model-world"

async function readServerDocuments<Collection extends CollectionName>(
  { scope }: ModelWorld,
  collection: Collection,
) {
  const documents = await queryDocuments(scope, collection, {
    field: "projectId",
    value: scope.projectId,
  })
  return keyBy(documents, (document) => document.id)
}

/** Returns the accepted mutations that are not on the server, not reported and not queued. */
export async function listLostMutations(world: ModelWorld) {
  const commits = new Set(world.commits)
  const records = await readServerDocuments(world, "records")
  const comments = await readServerDocuments(world, "comments")
  const media = await readServerDocuments(world, "media")
  const previews = await readServerDocuments(world, "mediaPreviews")

  async function isTracked({ id, kind, documentId, phone, mediaIds = [] }: AcceptedMutation) {
    if (kind === "forbidden") return phone.workspace.mutations.getItem(id)
    if (kind === "deleteComment" && comments[documentId].deletedAt !== null) return true
    if (kind === "record") {
      return (
        records[documentId] &&
        mediaIds.every((mediaId) => media[mediaId]?.uploadState === "done" && previews[mediaId])
      )
    }
    const isApplied =
      kind === "lease"
        ? (await readDocument(world.scope, "auditEntries", id))?.outcome === "applied"
        : commits.has(`${id} ${documentId}`)
    return isApplied || phone.workspace.notices.getItem(id)
  }

  const lost = []
  for (const mutation of world.accepted) {
    if (!(await isTracked(mutation))) lost.push(omit(mutation, ["phone"]))
  }
  return lost
}

/** Returns the writes and calls that were applied twice, and the records that no user was told are saved. */
export async function listDuplicates(world: ModelWorld) {
  const acceptedIds = new Set(world.accepted.map((mutation) => mutation.id))
  const commitCounts = Object.entries(countBy(world.commits, (commit) => commit))
  const auditEntries = await getCollection(world.scope, "auditEntries").select().get()
  return [
    ...auditEntries.docs
      .filter((entry) => !entry.updateTime.isEqual(entry.createTime))
      .map(({ id }) => id),
    ...commitCounts.filter(([, count]) => count > 1).map(([commit]) => commit),
    ...Object.keys(await readServerDocuments(world, "records")).filter(
      (id) => !acceptedIds.has(id),
    ),
  ]
}

/** Returns the documents whose value is not that of the last edit, as far as clocks decide that. */
export async function listLastWriteViolations(world: ModelWorld) {
  const comments = await readServerDocuments(world, "comments")
  const parcels = await readServerDocuments(world, "parcels")
  const edits = world.accepted.filter(({ kind }) => kind !== "record" && kind !== "forbidden")

  return Object.entries(groupBy(edits, (edit) => edit.documentId)).flatMap(
    ([documentId, documentEdits]) => {
      if (documentEdits.some((edit) => edit.kind === "deleteComment")) return []
      const storedEditId = comments[documentId]?.text ?? parcels[documentId].accessNotes
      const candidates = documentEdits.every((edit) => edit.hasReliableTime)
        ? documentEdits.slice(-1)
        : documentEdits
      if (candidates.some((edit) => edit.id === storedEditId)) return []
      return [
        {
          documentId,
          storedEditId,
          edits: documentEdits.map(
            ({ id, phone }) => `${id} on phone ${world.phones.indexOf(phone)}`,
          ),
        },
      ]
    },
  )
}

/** Returns the documents of which a phone shows another version than the server has. */
export async function listDivergentDocuments(world: ModelWorld) {
  const divergent = []
  for (const collection of ["records", "comments", "parcels", "media"] as const) {
    for (const stored of Object.values(await readServerDocuments(world, collection))) {
      for (const phone of world.phones) {
        const shown = phone.workspace.view.getDocument(world.scope.projectId, collection, stored.id)
        if (!isEqual(shown, stored)) divergent.push({ collection, stored, shown })
      }
    }
  }
  return divergent
}

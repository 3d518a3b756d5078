import { groupBy, uniq } from "es-toolkit"
import { type AcceptedEdit, isLeaseField, type ModelWorld } from "./model-world"

/**
 * Returns the final values that the edits of one field permit, with null for a deleted document.
 * There is exactly one, unless a phone could not date an edit.
 */
function listPermittedValues({ appliedWriteIds }: ModelWorld, edits: AcceptedEdit[]) {
  const undatedPhones = edits.filter((edit) => edit.hasUnknownTime).map(({ phone }) => phone)
  if (undatedPhones.length === 0) {
    // A deletion is final, so it loses only to a later edit that reached the server before it.
    const lastCommitIndex = edits.findLastIndex(({ id }) => appliedWriteIds.has(id))
    const isDeleted = edits.some(({ value }, index) => value === null && index >= lastCommitIndex)
    return [isDeleted ? null : edits.at(-1)!.value]
  }

  // Such an edit counts as made when it is sent, and its phone's later edits follow it.
  const updates = edits.filter(({ value }) => value !== null)
  const winners = [
    updates.at(-1),
    ...undatedPhones.map((phone) => updates.findLast((edit) => edit.phone === phone)),
    edits.find(({ value }) => value === null),
  ]
  return uniq(winners.flatMap((edit) => (edit ? [edit.value] : [])))
}

/** Returns each edited field with its edits. The lease of a deleted parcel is that of its tombstone. */
export function listExpectedFields(world: ModelWorld) {
  const edits = world.edits.filter(
    (edit) => !(isLeaseField(edit) && world.tombstones.has(edit.documentId)),
  )
  return Object.values(groupBy(edits, ({ documentId, field }) => `${documentId} ${field}`)).map(
    (fieldEdits) => ({
      target: fieldEdits[0],
      edits: fieldEdits,
      permittedValues: listPermittedValues(world, fieldEdits),
    }),
  )
}

/**
 * Classifies each field that several phones edited. All kinds but `undecided` have one permitted
 * value. In those named `late…`, a losing edit reached the server after a later one or a deletion.
 */
export function listConflictKinds(world: ModelWorld) {
  return listExpectedFields(world)
    .filter(({ edits, target }) => edits.some(({ phone }) => phone !== target.phone))
    .map(({ target, edits, permittedValues }) => {
      if (permittedValues.length > 1) return "undecided"
      if (!edits.some(({ id, phone }) => phone.workspace.notices.getItem(id))) return "inOrder"
      if (permittedValues[0] === null) return "lateAfterDeletion"
      return isLeaseField(target) ? "lateCall" : "lateWrite"
    })
}

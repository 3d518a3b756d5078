import type { Mutation } from "@/stores/mutation-store"

/** Returns the values of the fields that name a parent document, such as `parcelId`. */
function listParentIds(fields: object): unknown[] {
  return Object.entries(fields)
    .filter(([name]) => name.endsWith("Id"))
    .map(([, value]) => value)
}

/**
 * Yields the mutations that may be sent now. One waits behind an earlier mutation that writes the
 * same document or creates one of its parents. The batches of one group, such as an import, go one at
 * a time: together they would exceed the request timeout on a slow link.
 */
export function* listReadyMutations(queue: Mutation[]): Generator<Mutation> {
  const writtenIds = new Set<string>()
  const createdIds = new Set<unknown>()
  const groupIds = new Set<string>()

  for (const mutation of queue) {
    const parentIds = [
      mutation.projectId,
      ...listParentIds(mutation.call?.input ?? {}),
      ...mutation.writes.flatMap((write) => listParentIds(write.fields)),
    ]
    const isBlocked =
      groupIds.has(mutation.groupId) ||
      mutation.writes.some((write) => writtenIds.has(write.documentId)) ||
      parentIds.some((id) => createdIds.has(id))
    if (!isBlocked) yield mutation

    groupIds.add(mutation.groupId)
    for (const { operation, documentId } of mutation.writes) {
      writtenIds.add(documentId)
      if (operation === "create") createdIds.add(documentId)
    }
  }
}

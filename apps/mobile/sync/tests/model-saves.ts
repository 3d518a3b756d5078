import { randomUUID } from "node:crypto"
import { updateLease } from "@acrewatt/domain/land/update-lease"
import { buildDelete, buildUpdate, type DocumentWrite } from "@acrewatt/domain/sync/document-write"
import type { Workspace } from "@/sync/workspace"
import { saveDraft } from "@/test-support/save-draft"
import type { ModelPhone } from "./model-phone"
import { type EditTarget, isLeaseField, type ModelWorld } from "./model-world"

/**
 * Returns the id of the mutation if it was accepted. It is then flushed, because a new file has no
 * earlier state that could survive a power loss.
 */
async function saveMutation(
  phone: ModelPhone,
  save: (workspace: Workspace, mutationId: string) => Promise<void>,
) {
  const id = randomUUID()
  if (!(await phone.trySave((workspace) => save(workspace, id)))) return undefined
  phone.fileSystem.flushWrites()
  return id
}

export function saveWrite({ scope }: ModelWorld, phone: ModelPhone, write: DocumentWrite) {
  return saveMutation(phone, ({ writer }, mutationId) =>
    writer.saveWrites({ mutationId, projectId: scope.projectId, label: "Change", writes: [write] }),
  )
}

export function saveLease(
  { scope }: ModelWorld,
  phone: ModelPhone,
  parcelId: string,
  changes: object,
) {
  const input = { parcelId, recordId: null, changes }
  return saveMutation(phone, ({ writer }, mutationId) =>
    writer.saveTransition(updateLease, scope.projectId, input, { mutationId }),
  )
}

export function recordEdit(
  world: ModelWorld,
  phone: ModelPhone,
  target: EditTarget,
  id: string,
  value: string | null,
) {
  world.edits.push({
    ...target,
    id,
    phone,
    value,
    timeMs: world.clock.timeMs,
    hasUnknownTime: false,
  })
}

/** Sets the field to `value`, or deletes its document if `value` is null. The phone must show it. */
export async function saveEdit(
  world: ModelWorld,
  phone: ModelPhone,
  target: EditTarget,
  value: string | null,
) {
  const { collection, documentId, field } = target
  await phone.ensureRunning()
  const shown = phone.workspace.view.getDocument(world.scope.projectId, collection, documentId)
  if (shown?.deletedAt !== null) return
  const changes = { [field]: value }
  const write =
    value === null
      ? buildDelete(collection, documentId)
      : buildUpdate(collection, documentId, changes)
  const id = isLeaseField(target)
    ? await saveLease(world, phone, documentId, changes)
    : await saveWrite(world, phone, write)
  if (id) recordEdit(world, phone, target, id, value)
}

/** Saves a draft, flushes it as the time of filling in a form would, and submits it. */
export async function submitRecord(world: ModelWorld, phone: ModelPhone, photoCount: number) {
  const isSaved = await phone.trySave(async () => {
    const { projectId } = world.scope
    const { draft, submit } = await saveDraft(phone, projectId, "site-survey", { photoCount })
    const mediaIds = draft.attachments.map(({ id }) => id)
    world.records.push({ id: draft.id, phone, mediaIds, mayRemainDraft: true, submit })
  })
  if (!isSaved) return
  phone.fileSystem.flushWrites()
  const record = world.records.at(-1)!
  record.mayRemainDraft = !(await phone.trySave(record.submit))
}

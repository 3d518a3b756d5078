import type { TransitionContext } from "./transition"

interface FieldEdit {
  actorId: string
  deviceId: string
  editedAt: number
}

/** The last edit of each workflow field that colleagues can change concurrently, by field name. */
export type FieldEdits = Record<string, FieldEdit>

type EditContext = Pick<TransitionContext, "actor" | "deviceId" | "editedAt">

export function buildFieldEdit({ actor, deviceId, editedAt }: EditContext): FieldEdit {
  return { actorId: actor.id, deviceId, editedAt }
}

/**
 * Returns true when `lastEdit` is later than the edit in `context`. Edits from one queue arrive in
 * order, so they never supersede each other, whatever that phone's clock said.
 */
export function isEditSuperseded(lastEdit: FieldEdit | undefined, context: EditContext): boolean {
  if (lastEdit === undefined) return false
  const isSameQueue =
    lastEdit.actorId === context.actor.id && lastEdit.deviceId === context.deviceId
  return !isSameQueue && lastEdit.editedAt > context.editedAt
}

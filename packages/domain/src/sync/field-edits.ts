import type { TransitionContext } from "./transition"

export interface FieldEdit {
  actorId: string
  editedAt: number
}

/** The last edit of each workflow field that colleagues can change concurrently, by field name. */
export type FieldEdits = Record<string, FieldEdit>

type EditContext = Pick<TransitionContext, "actor" | "editedAt">

export function buildFieldEdit({ actor, editedAt }: EditContext): FieldEdit {
  return { actorId: actor.id, editedAt }
}

/**
 * Returns true when a colleague's `lastEdit` is later than the edit in `context`. A user's own
 * edits arrive in order, so they never supersede each other, whatever the phone's clock said.
 */
export function isEditSuperseded(lastEdit: FieldEdit | undefined, context: EditContext): boolean {
  if (lastEdit === undefined || lastEdit.actorId === context.actor.id) return false
  return lastEdit.editedAt > context.editedAt
}

import { type CalendarDate, toCalendarDate } from "../calendar-date"
import type { TransitionContext } from "./transition"

interface EditTime {
  editedAt: number
  /** The day that a backdated edit counts for. */
  effectiveDate?: CalendarDate
}

interface FieldEdit extends EditTime {
  actorId: string
  deviceId: string
}

/** The last edit of each workflow field that colleagues can change concurrently, by field name. */
export type FieldEdits = Record<string, FieldEdit>

export type EditContext = EditTime & Pick<TransitionContext, "actor" | "deviceId" | "project">

export function buildFieldEdit(context: EditContext): FieldEdit {
  const { actor, deviceId, editedAt, effectiveDate } = context
  return { actorId: actor.id, deviceId, editedAt, ...(effectiveDate && { effectiveDate }) }
}

function getEditDate({ editedAt, effectiveDate }: EditTime, timeZone: string): CalendarDate {
  return effectiveDate ?? toCalendarDate(editedAt, timeZone)
}

/**
 * Returns true when `lastEdit` is later than the edit in `context`. Edits from one queue arrive in
 * order, so unless one is backdated they never supersede each other, whatever that phone's clock said.
 */
export function isEditSuperseded(lastEdit: FieldEdit | undefined, context: EditContext): boolean {
  if (lastEdit === undefined) return false
  if (lastEdit.effectiveDate || context.effectiveDate) {
    const lastDate = getEditDate(lastEdit, context.project.timeZone)
    const date = getEditDate(context, context.project.timeZone)
    if (lastDate !== date) return lastDate > date
  }
  const isSameQueue =
    lastEdit.actorId === context.actor.id && lastEdit.deviceId === context.deviceId
  return !isSameQueue && lastEdit.editedAt > context.editedAt
}

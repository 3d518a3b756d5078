import { isEqual, partition, pick } from "es-toolkit"
import { buildFieldEdit, type EditContext, type FieldEdits, isEditSuperseded } from "./field-edits"

interface MergedEdits<Fields> {
  /** The fields to store. */
  update: Partial<Fields> & { fieldEdits: FieldEdits }
  /** The changes that lost to a different value which a colleague set later. */
  supersededChanges: Partial<Fields>
  isSuperseded: boolean
}

/** Resolves `changes` against `stored` field by field: of two edits to one field, the later wins. */
export function mergeEdits<Fields extends object>(
  stored: Fields & { fieldEdits: FieldEdits },
  changes: Partial<Fields>,
  context: EditContext,
): MergedEdits<Fields> {
  const [olderNames, newerNames] = partition(
    Object.keys(changes) as (keyof Fields & string)[],
    (name) => isEditSuperseded(stored.fieldEdits[name], context),
  )
  const supersededNames = olderNames.filter((name) => !isEqual(changes[name], stored[name]))
  const newEdits = Object.fromEntries(
    newerNames.map((name) => {
      // A queue's edit times can decrease. If the field's stored time decreased too, an edit could
      // win after a later one had lost.
      const editedAt = Math.max(context.editedAt, stored.fieldEdits[name]?.editedAt ?? 0)
      return [name, buildFieldEdit({ ...context, editedAt })]
    }),
  )
  return {
    update: {
      ...(pick(changes, newerNames) as Partial<Fields>),
      fieldEdits: { ...stored.fieldEdits, ...newEdits },
    },
    supersededChanges: pick(changes, supersededNames) as Partial<Fields>,
    isSuperseded: supersededNames.length > 0,
  }
}

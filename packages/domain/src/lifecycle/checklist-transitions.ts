import { pick } from "es-toolkit"
import Joi from "joi"
import { PHASE_LABELS, PHASES } from "../projects/project"
import { buildCreate, buildDelete, buildUpdate } from "../sync/document-write"
import { buildFieldEdit, isEditSuperseded } from "../sync/field-edits"
import { idSchema } from "../sync/id-schema"
import { mergeEdits } from "../sync/merge-edits"
import type { Transition, TransitionContext, TransitionResult } from "../sync/transition"
import { UserFacingError } from "../user-facing-error"
import { checklistLabelSchema, OPEN_ITEM_STATE, type PhaseChecklistItem } from "./checklist-item"

export type ChecklistItemDetails = Pick<PhaseChecklistItem, "label" | "documentId">

interface ItemReference extends Pick<PhaseChecklistItem, "phase"> {
  itemId: string
}

interface CreateItemInput extends ItemReference, ChecklistItemDetails {
  /** Distinguishes a new item from an edit of one that a colleague has removed. */
  isNew: true
}

/** Holds only the changed details, so that a colleague's edit of the other one is kept. */
interface EditItemInput extends ItemReference, Partial<ChecklistItemDetails> {
  isNew: false
}

function createItem(
  { itemId, phase, label, documentId }: CreateItemInput,
  { project, listDocuments }: TransitionContext,
): TransitionResult {
  const items = listDocuments("checklistItems")
  if (items.some((item) => item.id === itemId)) {
    throw new UserFacingError("This item is already on the checklist.")
  }
  const position = Math.max(-1, ...items.map((item) => item.position)) + 1
  const fields = { projectId: project.id, phase, label, documentId, position, fieldEdits: {} }
  return {
    writes: [buildCreate("checklistItems", itemId, { ...fields, ...OPEN_ITEM_STATE })],
    subjectIds: [itemId],
    summary: `Added “${label}” to the ${PHASE_LABELS[phase]} checklist`,
  }
}

function describeItemEdit(
  item: PhaseChecklistItem,
  changes: Partial<ChecklistItemDetails>,
): string {
  const { label, documentId } = { ...item, ...changes }
  if (label !== item.label) return `Renamed “${item.label}” to “${label}”`
  if (documentId === item.documentId) return `Edited “${label}”`
  return documentId ? `Linked a document to “${label}”` : `Unlinked the document from “${label}”`
}

function editItem(input: EditItemInput, context: TransitionContext): TransitionResult {
  const item = context.getDocument("checklistItems", input.itemId)
  const changes = pick(input, ["label", "documentId"])
  const { update, isSuperseded } = mergeEdits<ChecklistItemDetails>(item, changes, context)
  return {
    writes: [buildUpdate("checklistItems", item.id, update)],
    subjectIds: [item.id],
    summary: describeItemEdit(item, changes),
    isSuperseded,
  }
}

const OPTIONAL_IN_EDIT = { is: true, otherwise: Joi.optional() }

export const saveChecklistItem: Transition<CreateItemInput | EditItemInput> = {
  name: "saveChecklistItem",
  action: "manageChecklists",
  inputSchema: Joi.object({
    itemId: idSchema,
    isNew: Joi.boolean(),
    phase: Joi.valid(...PHASES),
    label: checklistLabelSchema.when("isNew", OPTIONAL_IN_EDIT),
    documentId: idSchema.allow(null).when("isNew", OPTIONAL_IN_EDIT),
  }),
  listQueries: ({ itemId, phase }) => [
    { collection: "checklistItems", id: itemId },
    { collection: "checklistItems", field: "phase", value: phase },
  ],
  apply: (input, context) => (input.isNew ? createItem(input, context) : editItem(input, context)),
}

export function describeCompletion(label: string, done: boolean): string {
  return `${done ? "Completed" : "Reopened"} “${label}”`
}

export const setChecklistItemDone: Transition<{ itemId: string; done: boolean }> = {
  name: "setChecklistItemDone",
  action: "manageChecklists",
  inputSchema: Joi.object({ itemId: idSchema, done: Joi.boolean() }),
  listQueries: ({ itemId }) => [{ collection: "checklistItems", id: itemId }],
  apply({ itemId, done }, context) {
    const item = context.getDocument("checklistItems", itemId)
    const result = { subjectIds: [itemId], summary: describeCompletion(item.label, done) }
    if (isEditSuperseded(item.fieldEdits.done, context)) {
      return { ...result, writes: [], isSuperseded: item.done !== done }
    }
    const state = done
      ? { done, completedBy: context.actor.id, completedAt: context.editedAt }
      : OPEN_ITEM_STATE
    const fieldEdits = { ...item.fieldEdits, done: buildFieldEdit(context) }
    return { ...result, writes: [buildUpdate("checklistItems", itemId, { ...state, fieldEdits })] }
  },
}

export const removeChecklistItem: Transition<{ itemId: string }> = {
  name: "removeChecklistItem",
  action: "manageChecklists",
  inputSchema: Joi.object({ itemId: idSchema }),
  listQueries: ({ itemId }) => [{ collection: "checklistItems", id: itemId }],
  apply({ itemId }, { getDocument }) {
    const { label, phase } = getDocument("checklistItems", itemId)
    return {
      writes: [buildDelete("checklistItems", itemId)],
      subjectIds: [itemId],
      summary: `Removed “${label}” from the ${PHASE_LABELS[phase]} checklist`,
    }
  },
}

import Joi from "joi"
import { PHASE_LABELS, PHASES } from "../projects/project"
import { buildCreate, buildDelete, buildUpdate } from "../sync/document-write"
import { buildFieldEdit, isEditSuperseded } from "../sync/field-edits"
import { idSchema } from "../sync/id-schema"
import type { Transition, TransitionContext, TransitionResult } from "../sync/transition"
import { UserFacingError } from "../user-facing-error"
import { checklistLabelSchema, OPEN_ITEM_STATE, type PhaseChecklistItem } from "./checklist-item"

interface SaveItemInput extends Pick<PhaseChecklistItem, "phase" | "label" | "documentId"> {
  itemId: string
  /** Distinguishes a new item from an edit of one that a colleague has removed. */
  isNew: boolean
}

function createItem(
  { itemId, phase, label, documentId }: SaveItemInput,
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

function describeItemEdit(item: PhaseChecklistItem, { label, documentId }: SaveItemInput): string {
  if (label !== item.label) return `Renamed “${item.label}” to “${label}”`
  if (documentId === item.documentId) return `Edited “${label}”`
  return documentId ? `Linked a document to “${label}”` : `Unlinked the document from “${label}”`
}

function editItem(input: SaveItemInput, context: TransitionContext): TransitionResult {
  const { itemId, label, documentId } = input
  const item = context.getDocument("checklistItems", itemId)
  const result = { subjectIds: [itemId], summary: describeItemEdit(item, input) }
  if (isEditSuperseded(item.fieldEdits.details, context)) {
    return { ...result, writes: [], isSuperseded: true }
  }
  const fieldEdits = { ...item.fieldEdits, details: buildFieldEdit(context) }
  return {
    ...result,
    writes: [buildUpdate("checklistItems", itemId, { label, documentId, fieldEdits })],
  }
}

export const saveChecklistItem: Transition<SaveItemInput> = {
  name: "saveChecklistItem",
  action: "manageChecklists",
  inputSchema: Joi.object({
    itemId: idSchema,
    isNew: Joi.boolean(),
    phase: Joi.valid(...PHASES),
    label: checklistLabelSchema,
    documentId: idSchema.allow(null),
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

import { omit } from "es-toolkit"
import Joi from "joi"
import { expect, test } from "vitest"
import { applyTransition, DeletedDocumentError } from "../sync/transition"
import { saveChecklistItem, setChecklistItemDone } from "./checklist-transitions"

const ITEM = {
  id: "site-visit",
  phase: "screening",
  label: "Site visit",
  position: 3,
  done: false,
  documentId: null,
  fieldEdits: {},
  deletedAt: null,
}
const EDIT = { itemId: ITEM.id, isNew: false, phase: "screening" }
const NEW_ITEM = { ...EDIT, itemId: "radar", isNew: true, label: "Radar study", documentId: null }
const LATER_EDIT = { actorId: "owner", deviceId: "tablet", editedAt: 900 }

function applyToItem(transition, input, itemFields = {}) {
  const validInput = Joi.attempt(input, transition.inputSchema, { presence: "required" })
  return applyTransition(transition, validInput, {
    actor: { id: "admin", role: "admin" },
    project: { id: "cedar" },
    mutationId: "mutation",
    deviceId: "phone",
    editedAt: 500,
    documents: [{ collection: "checklistItems", document: { ...ITEM, ...itemFields } }],
  })
}

test("completing an item records who did it and when", () => {
  const { writes } = applyToItem(setChecklistItemDone, { itemId: ITEM.id, done: true })

  expect(writes[0].fields).toMatchObject({ done: true, completedBy: "admin", completedAt: 500 })
})

test("reopening an item clears its completion", () => {
  const { writes } = applyToItem(
    setChecklistItemDone,
    { itemId: ITEM.id, done: false },
    { done: true },
  )

  expect(writes[0].fields).toMatchObject({ done: false, completedBy: null, completedAt: null })
})

test("an offline completion does not undo a later reopening", () => {
  const result = applyToItem(
    setChecklistItemDone,
    { itemId: ITEM.id, done: true },
    { fieldEdits: { done: LATER_EDIT } },
  )

  expect(result).toMatchObject({ writes: [], isSuperseded: true })
})

test("a new item is open and follows the existing items", () => {
  const { writes } = applyToItem(saveChecklistItem, NEW_ITEM)

  expect(writes[0]).toMatchObject({ operation: "create", fields: { position: 4, done: false } })
})

test("refuses a new item without a label", () => {
  expect(() => applyToItem(saveChecklistItem, omit(NEW_ITEM, ["label"]))).toThrow(
    /"label" is required/,
  )
})

test("linking a document does not write the label", () => {
  const { writes } = applyToItem(saveChecklistItem, { ...EDIT, documentId: "report" })

  expect(writes[0].fields).not.toHaveProperty("label")
})

test("a document linked offline is kept after a colleague's later rename", () => {
  const result = applyToItem(
    saveChecklistItem,
    { ...EDIT, documentId: "report" },
    { fieldEdits: { label: LATER_EDIT } },
  )

  expect(result).toMatchObject({
    writes: [{ fields: { documentId: "report" } }],
    isSuperseded: false,
  })
})

test("an offline rename does not undo a later rename", () => {
  const { writes, isSuperseded } = applyToItem(
    saveChecklistItem,
    { ...EDIT, label: "Walkover" },
    { fieldEdits: { label: LATER_EDIT } },
  )

  expect(isSuperseded).toBe(true)
  expect(writes[0].fields).not.toHaveProperty("label")
})

test("an edit does not restore a removed item", () => {
  expect(() => applyToItem(saveChecklistItem, EDIT, { deletedAt: 1 })).toThrow(DeletedDocumentError)
})

import { expect, test } from "vitest"
import { mergeEdits } from "./merge-edits"

function applyEdit(document, deviceId, editedAt) {
  const context = { actor: { id: deviceId }, deviceId, editedAt }
  return { ...document, ...mergeEdits(document, { status: deviceId }, context).update }
}

test("keeps the edit time of a field when one queue's next edit has an earlier time", () => {
  const editedTwice = applyEdit(applyEdit({ fieldEdits: {} }, "first", 300), "first", 100)

  expect(applyEdit(editedTwice, "second", 200).status).toBe("first")
})

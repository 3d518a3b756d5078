import { expect, test } from "vitest"
import { listReadyMutations } from "./push-order"

function buildMutation(operation: string, documentId: string, fields = {}) {
  return {
    groupId: `${operation} ${documentId}`,
    projectId: "project",
    call: null,
    writes: [{ operation, documentId, fields }],
  }
}

test("sends mutations of unrelated documents together", () => {
  const queue = [buildMutation("create", "a"), buildMutation("update", "b")]

  expect([...listReadyMutations(queue)]).toEqual(queue)
})

test("holds a mutation behind an earlier one of the same document", () => {
  const queue = [buildMutation("update", "a"), buildMutation("delete", "a")]

  expect([...listReadyMutations(queue)]).toEqual([queue[0]])
})

test("holds a document behind the creation of its project", () => {
  const queue = [buildMutation("create", "project"), buildMutation("create", "record")]

  expect([...listReadyMutations(queue)]).toEqual([queue[0]])
})

test("holds a document behind the creation of a parent that it names", () => {
  const queue = [
    buildMutation("create", "issue"),
    buildMutation("create", "comment", { issueId: "issue" }),
  ]

  expect([...listReadyMutations(queue)]).toEqual([queue[0]])
})

test("sends the batches of one group one at a time", () => {
  const queue = ["a", "b"].map((id) => ({ ...buildMutation("create", id), groupId: "import" }))

  expect([...listReadyMutations(queue)]).toEqual([queue[0]])
})

test("does not hold a document behind an edit to its project", () => {
  const queue = [buildMutation("update", "project"), buildMutation("create", "record")]

  expect([...listReadyMutations(queue)]).toEqual(queue)
})

import { range } from "es-toolkit"
import { expect, test } from "vitest"
import { buildAppendWrites, buildMoveWrites, findAdditionProblem, listUserWidgets } from "./widget"

const OPEN_ISSUES = { kind: "counter", source: "issues/open" }

function buildWidgets(positionsById) {
  return Object.entries(positionsById).map(([id, position]) => ({ id, position, userId: "maya" }))
}

function getOrderAfterMove(widgets, fromIndex, toIndex) {
  const writes = buildMoveWrites(widgets, fromIndex, toIndex)
  const updatedWidgets = widgets.map((widget) => ({
    ...widget,
    ...writes.find(({ documentId }) => documentId === widget.id)?.fields,
  }))
  return listUserWidgets(updatedWidgets, "maya").map(({ id }) => id)
}

test("excludes the widgets of other users", () => {
  expect(listUserWidgets(buildWidgets({ a: 0 }), "tom")).toEqual([])
})

test("appends after the highest position when earlier widgets were removed", () => {
  const dashboard = { projectId: "cedar", userId: "maya", widgets: buildWidgets({ a: 7 }) }

  const [write] = buildAppendWrites(dashboard, [OPEN_ISSUES], () => "b")

  expect(write.fields).toEqual({ ...OPEN_ISSUES, projectId: "cedar", userId: "maya", position: 8 })
})

test("moves a widget to a later index", () => {
  expect(getOrderAfterMove(buildWidgets({ a: 0, b: 3, c: 4 }), 0, 2)).toEqual(["b", "c", "a"])
})

test("moves a widget past one with the same position", () => {
  expect(getOrderAfterMove(buildWidgets({ a: 0, b: 0, c: 1 }), 1, 0)).toEqual(["b", "a", "c"])
})

test("writes only the widgets whose position changes", () => {
  const writes = buildMoveWrites(buildWidgets({ a: 0, b: 1, c: 2, d: 3 }), 2, 1)

  expect(writes.map(({ documentId }) => documentId)).toEqual(["c", "b"])
})

test("refuses a duplicate widget", () => {
  expect(findAdditionProblem([OPEN_ISSUES], OPEN_ISSUES)).toMatch("already on your dashboard")
})

test("accepts another kind of the same source", () => {
  expect(findAdditionProblem([OPEN_ISSUES], { ...OPEN_ISSUES, kind: "timeseries" })).toBeNull()
})

test.each([
  ["counter", 30],
  ["map_snapshot", 4],
])("limits %s widgets to %i", (kind, maxCount) => {
  const [key, ...widgets] = range(maxCount + 1).map((index) => ({ kind, source: `${index}` }))

  expect(findAdditionProblem(widgets.slice(1), key)).toBeNull()
  expect(findAdditionProblem(widgets, key)).toMatch(`holds ${maxCount}`)
})

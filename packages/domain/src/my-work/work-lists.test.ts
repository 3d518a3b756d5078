import { range } from "es-toolkit"
import { expect, test } from "vitest"
import { limitWorkLists, MAX_WORK_LIST_LENGTH } from "./work-lists"

function buildWork(projectId, listName, itemCount, fields) {
  const items = range(itemCount).map((index) => ({ id: `item-${index}`, projectId, ...fields }))
  const lists = { corrections: [], issuesToSignOff: [], assignedIssues: [], followUps: [] }
  return { projectId, ...lists, [listName]: items }
}

test.each([
  ["corrections", { createdAt: 2 }, { createdAt: 1 }],
  ["issuesToSignOff", { priority: "low" }, { priority: "critical" }],
  ["assignedIssues", { priority: "low" }, { priority: "critical" }],
  ["followUps", { followUpDate: "2027-02-01" }, { followUpDate: "2027-01-01" }],
])("the limit on %s omits the least urgent across projects", (listName, routine, urgent) => {
  const [first, second] = limitWorkLists([
    buildWork("first", listName, MAX_WORK_LIST_LENGTH, routine),
    buildWork("second", listName, 2, urgent),
  ])

  expect(first[listName]).toHaveLength(MAX_WORK_LIST_LENGTH - 2)
  expect(second[listName]).toHaveLength(2)
  expect([first.omittedCount, second.omittedCount]).toEqual([2, 0])
})

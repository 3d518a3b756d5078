import { EMPTY_CONSTRAINTS } from "@acrewatt/domain/screening/constraints"
import { range } from "es-toolkit"
import { expect, test } from "vitest"
import {
  buildIssue,
  buildPhoto,
  buildReportData,
  getReportText,
  loadAllPreviews,
} from "@/test-support/report-fixtures"
import { renderPunchListReport } from "./punch-list-report"

function renderHtml(dataFields, filterFields = {}) {
  const filter = { includesClosed: false, assigneeId: null, ...filterFields }
  return renderPunchListReport(
    buildReportData(dataFields),
    EMPTY_CONSTRAINTS,
    filter,
    loadAllPreviews,
  )
}

async function renderText(issues, filterFields = {}) {
  return getReportText(await renderHtml({ issues }, filterFields))
}

test("items are numbered by priority", async () => {
  const issues = [
    buildIssue({ title: "Sign" }),
    buildIssue({ title: "Trench", priority: "critical" }),
  ]

  expect(await renderText(issues)).toMatch(/1\. Trench.*2\. Sign/)
})

test("a closed item is left out by default", async () => {
  expect(await renderText([buildIssue({ status: "closed" })])).toContain("No item is open.")
})

test("a closed item is listed on request with its closing date", async () => {
  const issue = buildIssue({ status: "closed", closedAt: Date.UTC(2027, 0, 5, 18) })

  expect(await renderText([issue], { includesClosed: true })).toContain("Closed 5 Jan 2027")
})

test("one assignee's list leaves out the items of others", async () => {
  const issues = [
    buildIssue({ assigneeId: "Luis" }),
    buildIssue({ title: "Trench", assigneeId: "Dan" }),
  ]

  const text = await renderText(issues, { assigneeId: "Luis" })

  expect(text).toContain("Open items assigned to Luis Open 1 ")
  expect(text).not.toContain("Trench")
})

test.each([
  ["2027-01-07", "Due 7 Jan 2027 · Overdue Location"],
  ["2027-01-08", "Due 8 Jan 2027 Location"],
])("on 8 January, the due date %s reads %s", async (dueDate, expected) => {
  expect(await renderText([buildIssue({ dueDate })])).toContain(expected)
})

test("a photo is shown once when the issue and its record share an id", async () => {
  const issues = [buildIssue({ id: "record", recordId: "record" })]

  const html = await renderHtml({ issues, media: [buildPhoto()] })

  expect(html.match(/<img/g)).toHaveLength(1)
})

test("a list embeds at most 120 photos", async () => {
  const issues = range(50).map((index) => buildIssue({ id: `issue-${index}` }))
  const media = range(150).map((index) =>
    buildPhoto({ id: `photo-${index}`, ownerId: `issue-${index % 50}` }),
  )

  expect((await renderHtml({ issues, media })).match(/<img/g)).toHaveLength(120)
})

test("a list beyond the item limit still counts every item", async () => {
  const text = await renderText(range(501).map(() => buildIssue()))

  expect(text).toMatch(/Open 501 .*The first 500 of 501 items are shown/)
})

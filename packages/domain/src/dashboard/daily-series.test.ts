import { expect, test } from "vitest"
import { aggregateRecordsByDay, countOpenIssuesByDay, listRecentRecords } from "./daily-series"

const TODAY = "2027-01-08"

test("includes the first and last of the 30 days, and no other date", () => {
  const entries = ["2026-12-09", "2026-12-10", TODAY, "2027-01-09"].map((recordDate) => ({
    recordDate,
  }))

  expect(listRecentRecords(entries, TODAY)).toEqual([
    { recordDate: "2026-12-10" },
    { recordDate: TODAY },
  ])
})

test("excludes drafts from a series", () => {
  expect(listRecentRecords([{ recordDate: TODAY, status: "draft" }], TODAY)).toEqual([])
})

test("has a value for a day without records", () => {
  const days = aggregateRecordsByDay([{ recordDate: TODAY }], TODAY, (records) => records.length)

  expect(days.slice(-2)).toEqual([
    { date: "2027-01-07", value: 0 },
    { date: TODAY, value: 1 },
  ])
})

test("counts an issue as open between its dates in the project's time zone", () => {
  const issue = {
    createdAt: Date.parse("2027-01-05T23:30:00-06:00"),
    closedAt: Date.parse("2027-01-07T23:30:00-06:00"),
  }

  const days = countOpenIssuesByDay([issue], TODAY, "America/Chicago")

  expect(days.filter(({ value }) => value === 1).map(({ date }) => date)).toEqual([
    "2027-01-05",
    "2027-01-06",
  ])
})

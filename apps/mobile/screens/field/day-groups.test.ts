import { expect, test } from "vitest"
import { formatDayTitle, insertDayHeaders } from "./day-groups"

test("puts a header with the record count before each day", () => {
  const entries = [
    { id: "c", recordDate: "2027-01-08" },
    { id: "b", recordDate: "2027-01-08" },
    { id: "a", recordDate: "2027-01-06" },
  ]

  expect(insertDayHeaders(entries)).toMatchObject([
    { date: "2027-01-08", recordCount: 2 },
    { id: "c" },
    { id: "b" },
    { date: "2027-01-06", recordCount: 1 },
    { id: "a" },
  ])
})

test.each([
  ["2025-03-10", "Today"],
  ["2025-03-09", "Yesterday"],
  ["2025-03-03", "Monday 3 Mar 2025"],
])("titles %s as %s", (date, expectedTitle) => {
  expect(formatDayTitle(date, "2025-03-10")).toBe(expectedTitle)
})

import { expect, test } from "vitest"
import { formatFilingTime, insertDayHeaders } from "./day-groups"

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
  ["2024-04-07", "00:30"],
  ["2024-04-06", "Filed 7 Apr 2024"],
])(
  "labels a report for %s, filed at 00:30 on 7 April in Auckland, as %s",
  (recordDate, expectedLabel) => {
    const entry = { recordDate, createdAt: Date.parse("2024-04-07T00:30+13:00") }

    expect(formatFilingTime(entry, "Pacific/Auckland")).toBe(expectedLabel)
  },
)

import { range } from "es-toolkit"
import { expect, test } from "vitest"
import { getRowKey, listMatchedKinds, listResultRows } from "./search-results"

const buildItems = (itemCount) => range(itemCount).map((index) => ({ id: `${index}` }))

const RESULTS = {
  sites: [],
  parcels: [],
  assets: [],
  documents: [],
  issues: buildItems(1),
  records: buildItems(5),
}

test("several kinds show up to three rows each", () => {
  expect(listResultRows(RESULTS, listMatchedKinds(RESULTS)).map(getRowKey)).toEqual([
    "issues",
    "issues/0",
    "records",
    "records/0",
    "records/1",
    "records/2",
  ])
})

test("only the heading of a kind with hidden rows is marked as truncated", () => {
  const rows = listResultRows(RESULTS, ["issues", "records"])

  expect(rows.filter((row) => row.isTruncated)).toMatchObject([
    { resultKind: "records", resultCount: 5 },
  ])
})

test("a single kind shows all its rows", () => {
  const [, ...rows] = listResultRows(RESULTS, ["records"])

  expect(rows.map(({ item }) => item)).toEqual(RESULTS.records)
})

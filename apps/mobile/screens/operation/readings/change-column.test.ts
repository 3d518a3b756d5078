import { expect, test } from "vitest"
import { changeColumn } from "./change-column"

function changeFirstColumn(metrics, changes) {
  const columns = metrics.map((metric, columnIndex) => ({
    columnIndex,
    metric,
    unit: null,
    assetId: null,
  }))
  return changeColumn(columns, columns[0], { ...columns[0], ...changes })
}

test("carries a chosen asset to the other metrics of a file", () => {
  const columns = changeFirstColumn(["power", "irradiance"], { assetId: "inv-01" })

  expect(columns.map(({ assetId }) => assetId)).toEqual(["inv-01", "inv-01"])
})

test("does not carry a chosen asset in a file with a column for each asset", () => {
  const columns = changeFirstColumn(["power", "power"], { assetId: "inv-01" })

  expect(columns.map(({ assetId }) => assetId)).toEqual(["inv-01", null])
})

test("carries a chosen unit to the later columns of the same metric", () => {
  const megawatts = { symbol: "MW", factor: 1000 }

  const columns = changeFirstColumn(["power", "power", "energy"], { unit: megawatts })

  expect(columns.map(({ unit }) => unit)).toEqual([megawatts, megawatts, null])
})

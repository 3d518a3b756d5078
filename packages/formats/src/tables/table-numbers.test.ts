import "../test-support/phone-runtime"
import { expect, test } from "vitest"
import { createNumberReader } from "./table-numbers"
import { readTextTable } from "./test-support/read-text-table"

async function readSecondColumn(...lines) {
  const table = await readTextTable(...lines)
  return table.rows.map(createNumberReader(table, 1))
}

test.each([
  ["1.5", 1.5],
  ["1,5", 1.5],
  ["−0,5", -0.5],
  ["(1.5)", -1.5],
  ["1.5-", -1.5],
  ["+.5", 0.5],
  ["1.2E+03", 1200],
  ["1,234.5", 1234.5],
  ["1.234,5", 1234.5],
  ["1\u00A0234,5", 1234.5],
  ["1'234.5", 1234.5],
  ["", null],
  ["NaN", null],
  ["0x10", null],
  ["1e999", null],
  ["24.03.2014", null],
])("reads %j as %j", async (text, expected) => {
  expect(await readSecondColumn("Id\tValue", `1\t${text}`, "2\t0")).toEqual([expected, 0])
})

test("reads a point as a thousands separator in a column with decimal commas", async () => {
  expect(await readSecondColumn("Name;Power", "T01;2.050", "T02;980,5")).toEqual([2050, 980.5])
})

test("takes the decimal separator from another column", async () => {
  expect(await readSecondColumn("Name,Power,Latitude", 'T01,"2,050",48.45')).toEqual([2050])
})

test("names a number that could have two values", async () => {
  await expect(readSecondColumn("Name\tPower", "T01\t2,050")).rejects.toThrow(
    "“2,050” in row 2, column “Power”, could mean 2050 or 2.05",
  )
})

import { expect, test } from "vitest"
import { suggestAssetTypeColumn, suggestColumn, suggestPowerUnit } from "./suggest-columns"

function buildColumns(valuesByName) {
  return Object.entries(valuesByName).map(([name, sampleValues]) => ({ name, sampleValues }))
}

test.each([
  ["parcelNumber", { OBJECTID: ["1"], PARCEL: ["18"], APN: ["3-55-18"] }, "APN"],
  ["parcelNumber", { Id: ["0", "0", "0"] }, null],
  ["owner", { OWNER_ADDR: ["Box 4"], OWNERNME1: ["Ruiz"] }, "OWNERNME1"],
  ["name", { p_name: ["Bingham", "Bingham"], case_id: ["1", "2"] }, "case_id"],
  ["power", { p_cap: ["184.8"], t_cap: ["3300"] }, "t_cap"],
  ["power", { "Rated power (kW)": ["2050"] }, "Rated power (kW)"],
])("suggests the %s column of %j", (field, valuesByName, expected) => {
  expect(suggestColumn(buildColumns(valuesByName), field)).toBe(expected)
})

test("a Type column of turbine models is not suggested as the asset type", () => {
  expect(suggestAssetTypeColumn(buildColumns({ Type: ["V150"] }))).toBeNull()
})

test.each([
  [{ Capacity: ["4.2"] }, "MW"],
  [{ Capacity: ["4,200"] }, "kW"],
  [{ "Capacity (MW)": ["120"] }, "MW"],
])("the power unit of %j is %s", (valuesByName, expected) => {
  expect(suggestPowerUnit(buildColumns(valuesByName)[0])).toBe(expected)
})

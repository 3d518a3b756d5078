import { range } from "es-toolkit"
import { expect, test } from "vitest"
import { splitAssignment } from "./assign-parcels"

function buildParcel(id, outlineLength = 0) {
  return { id, geometry: "0".repeat(outlineLength) }
}

test("puts at most 200 parcels in a call", () => {
  const calls = splitAssignment(range(450).map((index) => buildParcel(`p${index}`)))

  expect(calls.map((parcelIds) => parcelIds.length)).toEqual([200, 200, 50])
})

test("starts a new call before its parcels exceed 200 KB", () => {
  const parcels = ["a", "b", "c"].map((id) => buildParcel(id, 90_000))

  expect(splitAssignment(parcels)).toEqual([["a", "b"], ["c"]])
})

test("gives a parcel of more than 200 KB a call of its own", () => {
  const parcels = [buildParcel("a"), buildParcel("b", 900_000), buildParcel("c")]

  expect(splitAssignment(parcels)).toEqual([["a"], ["b"], ["c"]])
})

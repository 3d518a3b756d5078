import { compareRecordRecency } from "@acrewatt/domain/forms/field-record"
import fc from "fast-check"
import { expect, test } from "vitest"
import { sortRecords } from "./sort-records"

const recordArbitrary = fc.record({
  id: fc.uuid(),
  recordDate: fc.constantFrom("2027-01-07", "2027-01-08"),
  createdAt: fc.nat(3),
})

const spliceArbitrary = fc.tuple(fc.nat(12), fc.nat(3), fc.array(recordArbitrary))

test("equals a full stable sort after any insertions, replacements and removals", () => {
  fc.assert(
    fc.property(fc.array(spliceArbitrary), (splices) => {
      let records = []
      for (const [index, removedCount, addedRecords] of splices) {
        records = records.toSpliced(index, removedCount, ...addedRecords)

        expect(sortRecords(records)).toEqual(records.toSorted(compareRecordRecency))
      }
    }),
    { seed: 1 },
  )
})

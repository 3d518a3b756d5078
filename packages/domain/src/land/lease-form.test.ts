import { expect, test } from "vitest"
import { buildLeaseUpdate } from "./lease-form"

const RECORD = { id: "record", parcelId: "parcel" }

test("turns the answers of a lease form into changes to its parcel", () => {
  const values = { leaseStatus: "Signed", followUpDate: "2027-02-01", termYears: 30 }

  expect(buildLeaseUpdate({ ...RECORD, values })).toEqual({
    parcelId: "parcel",
    recordId: "record",
    changes: { leaseStatus: "signed", followUpDate: "2027-02-01" },
  })
})

test("changes nothing for answers that are blank or of another shape", () => {
  const values = { leaseStatus: "Optioned", followUpDate: "next week", accessNotes: " " }

  expect(buildLeaseUpdate({ ...RECORD, values })).toBeNull()
})

test("changes nothing for a record without a parcel", () => {
  expect(
    buildLeaseUpdate({ ...RECORD, parcelId: null, values: { leaseStatus: "Signed" } }),
  ).toBeNull()
})

import { expect, test } from "vitest"
import { buildLeaseUpdate } from "./lease-form"

const VISIT = {
  id: "record",
  parcelId: "parcel",
  recordDate: "2027-01-08",
  correctsRecordId: null,
  values: { contactMethod: "Phone" },
}
const PARCEL = { followUpDate: null }
const DUE_PARCEL = { followUpDate: VISIT.recordDate }

test("turns the answers of a lease form into changes to its parcel", () => {
  const values = { leaseStatus: "Signed", followUpDate: "2027-02-01", termYears: 30 }

  expect(buildLeaseUpdate({ ...VISIT, values }, DUE_PARCEL)).toEqual({
    parcelId: "parcel",
    recordId: "record",
    changes: { leaseStatus: "signed", followUpDate: "2027-02-01" },
  })
})

test("changes nothing for answers that are blank or of another shape", () => {
  const values = { leaseStatus: "Optioned", followUpDate: "next week", accessNotes: " " }

  expect(buildLeaseUpdate({ ...VISIT, values }, PARCEL)).toBeNull()
})

test("changes nothing for a record without a parcel", () => {
  const record = { ...VISIT, parcelId: null, values: { leaseStatus: "Signed" } }

  expect(buildLeaseUpdate(record, PARCEL)).toBeNull()
})

test("clears a follow-up that was due on the day of the visit", () => {
  expect(buildLeaseUpdate(VISIT, DUE_PARCEL).changes).toEqual({ followUpDate: null })
})

test.each([
  ["a visit before its date", { recordDate: "2027-01-07" }],
  ["a visit with nobody home", { values: { contactMethod: "Nobody home" } }],
  ["a correction", { correctsRecordId: "original" }],
])("keeps a follow-up after %s", (_, fields) => {
  expect(buildLeaseUpdate({ ...VISIT, ...fields }, DUE_PARCEL)).toBeNull()
})

import { expect, test } from "vitest"
import { buildLeaseUpdate } from "./lease-form"

const VISIT = {
  id: "record",
  parcelId: "parcel",
  createdAt: Date.parse("2027-01-08T23:30-06:00"),
  recordDate: "2027-01-08",
  correctsRecordId: null,
  values: { contactMethod: "Phone" },
}
const TIME_ZONE = "America/Chicago"
const PARCEL = { followUpDate: null }
const DUE_PARCEL = { followUpDate: VISIT.recordDate }

test("turns the answers of a lease form into changes to its parcel", () => {
  const values = { leaseStatus: "Signed", followUpDate: "2027-02-01", termYears: 30 }

  expect(buildLeaseUpdate({ ...VISIT, values }, DUE_PARCEL, TIME_ZONE)).toEqual({
    parcelId: "parcel",
    recordId: "record",
    changes: { leaseStatus: "signed", followUpDate: "2027-02-01" },
  })
})

test("gives the changes of a backdated form its date", () => {
  const record = { ...VISIT, recordDate: "2027-01-07", values: { leaseStatus: "Signed" } }

  expect(buildLeaseUpdate(record, PARCEL, TIME_ZONE).effectiveDate).toBe("2027-01-07")
})

test("changes nothing for answers that are blank or of another shape", () => {
  const values = { leaseStatus: "Optioned", followUpDate: "next week", accessNotes: " " }

  expect(buildLeaseUpdate({ ...VISIT, values }, PARCEL, TIME_ZONE)).toBeNull()
})

test("changes nothing for a record without a parcel", () => {
  const record = { ...VISIT, parcelId: null, values: { leaseStatus: "Signed" } }

  expect(buildLeaseUpdate(record, PARCEL, TIME_ZONE)).toBeNull()
})

test("clears a follow-up that was due on the day of the visit", () => {
  expect(buildLeaseUpdate(VISIT, DUE_PARCEL, TIME_ZONE).changes).toEqual({ followUpDate: null })
})

test.each([
  ["a visit before its date", { recordDate: "2027-01-07" }],
  ["a visit with nobody home", { values: { contactMethod: "Nobody home" } }],
  ["a correction", { correctsRecordId: "original" }],
])("keeps a follow-up after %s", (_, fields) => {
  expect(buildLeaseUpdate({ ...VISIT, ...fields }, DUE_PARCEL, TIME_ZONE)).toBeNull()
})

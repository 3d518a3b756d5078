import { describe, expect, test } from "vitest"
import { NEW_PARCEL_STATE } from "./parcel"
import { createSharedDocument, MEMBERS } from "./test-support/shared-document"
import { LEASE_ACCESS_MESSAGE, listSameOwnerParcels, updateLease } from "./update-lease"

const { admin, landman, surveyor } = MEMBERS

function createParcel(fields = {}) {
  const { document, applyCall } = createSharedDocument("parcels", {
    ...NEW_PARCEL_STATE,
    parcelNumber: "14-220",
    createdBy: admin.id,
    assigneeId: landman.id,
    ...fields,
  })
  const input = { parcelId: document.id, recordId: null }
  const applyChanges = (actor, changes, editedAt, effectiveDate) =>
    applyCall(updateLease, actor, { ...input, changes, effectiveDate }, editedAt)
  return { parcel: document, applyChanges }
}

describe("a backdated visit", () => {
  const SIGNED_AT = Date.parse("2027-01-06T23:30-06:00")
  const FILED_AT = Date.parse("2027-01-08T12:00-06:00")

  test.each([
    ["2027-01-05", "signed"],
    ["2027-01-06", "declined"],
    ["2027-01-07", "declined"],
  ])("of %s leaves a parcel that was signed on 6 January %s", (effectiveDate, expectedStatus) => {
    const { parcel, applyChanges } = createParcel()
    applyChanges(landman, { leaseStatus: "signed" }, SIGNED_AT)

    const result = applyChanges(landman, { leaseStatus: "declined" }, FILED_AT, effectiveDate)

    expect(parcel.leaseStatus).toBe(expectedStatus)
    expect(result.isSuperseded).toBe(expectedStatus === "signed")
  })

  test("is replaced by a backdated visit of a later day", () => {
    const { parcel, applyChanges } = createParcel()
    applyChanges(landman, { leaseStatus: "contacted" }, FILED_AT, "2027-01-04")

    applyChanges(landman, { leaseStatus: "negotiating" }, FILED_AT, "2027-01-05")

    expect(parcel.leaseStatus).toBe("negotiating")
  })

  test("is replaced by an offline edit of a later day that arrives after it", () => {
    const { parcel, applyChanges } = createParcel()
    applyChanges(landman, { leaseStatus: "contacted" }, FILED_AT, "2027-01-04")

    applyChanges(admin, { leaseStatus: "signed" }, SIGNED_AT)

    expect(parcel.leaseStatus).toBe("signed")
  })

  test("with a future date does not supersede later edits", () => {
    const { parcel, applyChanges } = createParcel()
    applyChanges(landman, { leaseStatus: "contacted" }, SIGNED_AT - 1, "2099-01-01")

    applyChanges(admin, { leaseStatus: "signed" }, SIGNED_AT)

    expect(parcel.leaseStatus).toBe("signed")
  })
})

test.each([
  ["the same owner in capitals", "Novak", { ownerRef: "NOVAK" }, 1],
  ["another owner", "Novak", { ownerRef: "Novak Family Trust" }, 0],
  ["a colleague as assignee", "Novak", { assigneeId: surveyor.id }, 0],
  ["no owner of record", "", {}, 0],
])(
  "counts the same-owner parcels for a parcel with %s",
  (_, ownerRef, otherFields, expectedCount) => {
    const { parcel } = createParcel({ ownerRef })
    const other = { ...parcel, id: "other", ...otherFields }

    expect(listSameOwnerParcels([parcel, other], parcel, landman)).toHaveLength(expectedCount)
  },
)

test("refuses a surveyor on a colleague's parcel", () => {
  const { applyChanges } = createParcel()

  expect(() => applyChanges(surveyor, { leaseStatus: "signed" })).toThrow(LEASE_ACCESS_MESSAGE)
})

test("lets a surveyor update a parcel that they added", () => {
  const { parcel, applyChanges } = createParcel({ createdBy: surveyor.id })

  applyChanges(surveyor, { leaseStatus: "signed" })

  expect(parcel.leaseStatus).toBe("signed")
})

test("applies the other fields of a change whose status lost to a later one", () => {
  const { parcel, applyChanges } = createParcel()
  applyChanges(admin, { leaseStatus: "signed" }, 200)

  const result = applyChanges(landman, { leaseStatus: "contacted", accessNotes: "South gate" }, 100)

  expect(parcel).toMatchObject({ leaseStatus: "signed", accessNotes: "South gate" })
  expect(result.isSuperseded).toBe(true)
})

test("names the field that lost, where the status was applied", () => {
  const { applyChanges } = createParcel()
  applyChanges(admin, { accessNotes: "North gate" }, 200)

  const result = applyChanges(landman, { leaseStatus: "contacted", accessNotes: "South gate" }, 100)

  expect(result).toMatchObject({
    summary: "Updated the access notes of parcel 14-220",
    details: { isStatusSuperseded: false },
  })
})

test("reports no conflict when a colleague set the same status later", () => {
  const { applyChanges } = createParcel()
  applyChanges(admin, { leaseStatus: "signed" }, 200)

  expect(applyChanges(landman, { leaseStatus: "signed" }, 100).isSuperseded).toBe(false)
})

test("clears the follow-up date on signing", () => {
  const { parcel, applyChanges } = createParcel({ followUpDate: "2027-01-12" })

  applyChanges(landman, { leaseStatus: "signed" })

  expect(parcel.followUpDate).toBeNull()
})

test("ignores a follow-up date that was set before the signing and arrives after it", () => {
  const { parcel, applyChanges } = createParcel()
  applyChanges(admin, { leaseStatus: "signed" }, 200)

  applyChanges(landman, { followUpDate: "2027-01-12" }, 100)

  expect(parcel.followUpDate).toBeNull()
})

test("keeps a follow-up date that is set together with the signing", () => {
  const { parcel, applyChanges } = createParcel()

  applyChanges(landman, { leaseStatus: "signed", followUpDate: "2027-03-01" })

  expect(parcel.followUpDate).toBe("2027-03-01")
})

test("keeps a follow-up date that a colleague set after the signing", () => {
  const { parcel, applyChanges } = createParcel()
  applyChanges(admin, { followUpDate: "2027-03-01" }, 200)

  applyChanges(landman, { leaseStatus: "signed" }, 100)

  expect(parcel.followUpDate).toBe("2027-03-01")
})

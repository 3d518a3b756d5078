import { NEW_PARCEL_STATE } from "@acrewatt/domain/land/parcel"
import { range } from "es-toolkit"
import { expect, test } from "vitest"
import { getLeaseConfirmation } from "./lease-confirmation"

const CONTACT = { name: "Dale Novak", phone: "308 555 0142", email: "" }

function buildParcels(parcelCount, fields) {
  return range(parcelCount).map(() => ({ ...NEW_PARCEL_STATE, ...fields }))
}

test("counts the signed parcels whose status would be replaced", () => {
  const parcels = [...buildParcels(1, { leaseStatus: "signed" }), ...buildParcels(1)]

  const { message } = getLeaseConfirmation(parcels, { leaseStatus: "contacted" })

  expect(message).toMatch(/^1 signed parcel will no longer count as signed/)
})

test.each([
  ["Mark 6 parcels as signed?", buildParcels(6), { leaseStatus: "signed" }],
  [
    "Replace the contact of 1 other parcel?",
    buildParcels(1, { contact: { ...CONTACT, name: "Mary Novak" } }),
    { contact: CONTACT },
  ],
  [
    "Remove 6 follow-up dates?",
    buildParcels(6, { followUpDate: "2027-02-01" }),
    { followUpDate: null },
  ],
])("asks “%s”", (expectedTitle, parcels, changes) => {
  expect(getLeaseConfirmation(parcels, changes).title).toBe(expectedTitle)
})

test.each([
  ["the status of 5 unsigned parcels", buildParcels(5), { leaseStatus: "contacted" }],
  ["an equal contact", buildParcels(9, { contact: { ...CONTACT } }), { contact: CONTACT }],
  ["a first contact", buildParcels(9), { contact: CONTACT }],
  ["a first follow-up date", buildParcels(9), { followUpDate: "2027-02-01" }],
])("needs no confirmation to set %s", (_, parcels, changes) => {
  expect(getLeaseConfirmation(parcels, changes)).toBeNull()
})

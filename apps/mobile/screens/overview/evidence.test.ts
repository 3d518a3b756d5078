import { expect, test } from "vitest"
import {
  getGridEvidence,
  getIssueEvidence,
  getLeaseEvidence,
  getRecordEvidence,
  getResourceEvidence,
  getShortlistEvidence,
} from "./evidence"

const PARCELS = [{ leaseStatus: "signed" }, { leaseStatus: "negotiating" }]

test("counts shortlisted sites", () => {
  const sites = [{ status: "shortlisted" }, { status: "shortlisted" }, { status: "rejected" }]

  expect(getShortlistEvidence(sites).label).toBe("2 sites shortlisted")
})

test("compares the leased capacity with the target", () => {
  expect(getLeaseEvidence(PARCELS, { securedMw: 112, estimatedMw: 200 }, 180)).toEqual({
    label: "112 of 180 MW under lease",
    tone: "warning",
  })
})

test("has no lease evidence until the capacity has been computed", () => {
  expect(getLeaseEvidence(PARCELS, null, 180)).toBeNull()
})

test("counts signed parcels when no site gives a capacity", () => {
  expect(getLeaseEvidence(PARCELS, { securedMw: 0, estimatedMw: 0 }, 180).label).toBe(
    "1 of 2 parcels signed",
  )
})

test("an issue that is ready for review is still open", () => {
  expect(getIssueEvidence([{ status: "ready_for_review" }, { status: "closed" }]).label).toBe(
    "1 issue open",
  )
})

test("the resource of a rejected site is ignored", () => {
  const assessments = [
    { site: { status: "rejected" }, metrics: { windSpeedMs: 9 } },
    { site: { status: "candidate" }, metrics: { windSpeedMs: 7 } },
  ]

  expect(getResourceEvidence(assessments, "wind").label).toBe("Up to 7 m/s")
})

test("a solar project shows no wind speed", () => {
  const assessments = [
    { site: { status: "candidate" }, metrics: { windSpeedMs: 7, irradianceKwhM2: 990 } },
  ]

  expect(getResourceEvidence(assessments, "solar").label).toBe("Up to 990 kWh/m²")
})

test("a missing grid distance gives no evidence", () => {
  expect(getGridEvidence([{ site: { status: "candidate" }, metrics: {} }], "metric")).toBeNull()
})

test("a record and its correction count once", () => {
  const records = [
    { templateId: "site-survey", correctsRecordId: null },
    { templateId: "site-survey", correctsRecordId: "first" },
  ]

  expect(getRecordEvidence(records, "site-survey", "site survey").label).toBe("1 site survey filed")
})

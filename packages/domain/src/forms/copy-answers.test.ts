import { expect, test } from "vitest"
import { findPreviousRecord, getCorrectionAnswers, getRepeatableAnswers } from "./copy-answers"
import { findTemplate } from "./template-catalog"

const DAILY_REPORT = findTemplate([], {
  templateId: "daily-construction-report",
  templateVersion: 1,
})
const VISIT = findTemplate([], { templateId: "landowner-visit", templateVersion: 1 })
const SIGNATURE = { path: "M0 0L9 9", width: 600, height: 340 }
const REPORT = { templateId: DAILY_REPORT.templateId, authorId: "luis", recordDate: "2027-01-06" }

test("finds the author's latest record of the template", () => {
  const records = [
    { ...REPORT, createdAt: 1 },
    { ...REPORT, createdAt: 2 },
    { ...REPORT, authorId: "priya", createdAt: 3 },
  ]

  expect(findPreviousRecord(records, DAILY_REPORT, REPORT)).toBe(records[1])
})

test("finds the record before the date of a backdated report", () => {
  const records = ["2027-01-05", "2027-01-08"].map((recordDate) => ({ ...REPORT, recordDate }))

  expect(findPreviousRecord(records, DAILY_REPORT, REPORT)).toBe(records[0])
})

test("does not offer a visit to another parcel as the previous report", () => {
  const visit = { ...REPORT, templateId: VISIT.templateId, parcelId: "north" }

  expect(findPreviousRecord([visit], VISIT, { ...visit, parcelId: "south" })).toBeUndefined()
})

test("does not repeat the access notes of an earlier visit", () => {
  expect(getRepeatableAnswers(VISIT, { accessNotes: "North gate" })).toEqual({})
})

test("repeats the crew and the activities", () => {
  const previous = { crewCount: 42, activities: ["Piles"] }

  expect(getRepeatableAnswers(DAILY_REPORT, previous)).toEqual(previous)
})

test("does not repeat an incident, photos or a signature", () => {
  const previous = {
    hadIncident: true,
    incidentDetails: "Cut hand",
    photos: ["photo"],
    signature: SIGNATURE,
  }

  expect(getRepeatableAnswers(DAILY_REPORT, previous)).toEqual({})
})

test("does not repeat a lease status", () => {
  expect(getRepeatableAnswers(VISIT, { leaseStatus: "Contacted" })).toEqual({})
})

test("does not repeat an option that the template no longer offers", () => {
  expect(getRepeatableAnswers(DAILY_REPORT, { weather: "Fog" })).toEqual({})
})

test("starts a correction with every answer but the signature", () => {
  const answers = { crewCount: 42, hadIncident: false, photos: ["photo"] }

  expect(getCorrectionAnswers(DAILY_REPORT, { ...answers, signature: SIGNATURE })).toEqual(answers)
})

import { findTemplate } from "@acrewatt/domain/forms/template-catalog"
import { expect, test } from "vitest"
import { countRequiredAnswers, listDraftErrors } from "./draft-errors"

const DRAFT = { parcelId: null, assetId: null, location: { latitude: 41.2, longitude: -98.31 } }

function listErrorPaths(templateId, overrides) {
  const template = findTemplate([], { templateId, templateVersion: 1 })
  return listDraftErrors({ ...DRAFT, ...overrides }, template).map((error) => error.path)
}

test("lists errors in the order of the form", () => {
  expect(listErrorPaths("issue-report", { location: null, answers: {} })).toEqual([
    "location",
    "answers.title",
    "answers.priority",
  ])
})

test("does not require a hidden field", () => {
  const answers = { condition: "OK", hasBladeDamage: false }

  expect(listErrorPaths("turbine-inspection", { assetId: "t1", answers })).toEqual([])
})

test("checks a number in the draft's unit system", () => {
  const answers = { roadWidthM: "64" }

  expect(listErrorPaths("site-survey", { unitSystem: "us", answers })).not.toContain(
    "answers.roadWidthM",
  )
})

test("requires the asset of an inspection", () => {
  expect(listErrorPaths("turbine-inspection", { answers: { condition: "OK" } })).toEqual([
    "assetId",
  ])
})

test("requires the parcel of a visit that sets a lease status", () => {
  const answers = { contactMethod: "Phone", leaseStatus: "Contacted" }

  expect(listErrorPaths("landowner-visit", { answers })).toEqual(["parcelId"])
})

test("accepts a visit with neither a lease status nor a parcel", () => {
  expect(listErrorPaths("landowner-visit", { answers: { contactMethod: "Phone" } })).toEqual([])
})

test("does not count a number outside its limits as answered", () => {
  const template = findTemplate([], { templateId: "site-survey", templateVersion: 1 })
  const answers = { groundCondition: "Firm", photos: ["photo"], roadWidthM: "64" }

  expect(countRequiredAnswers({ ...DRAFT, answers }, template)).toEqual({
    answeredCount: 3,
    requiredCount: 5,
  })
})

import { expect, test } from "vitest"
import {
  computeStatistic,
  countChosenOptions,
  groupEffectiveRecords,
  listAnsweredRecords,
  listAnswerSources,
} from "./answer-statistics"

const NUMBER_FIELD = { key: "answer", type: "number", unit: "m" }

function buildRecord(id, answer, overrides) {
  return {
    id,
    templateId: "trench",
    templateVersion: 1,
    status: "submitted",
    correctsRecordId: null,
    recordDate: "2027-01-04",
    createdAt: 1,
    values: { answer },
    ...overrides,
  }
}

function listCountedRecords(entries, fieldVersions = [NUMBER_FIELD]) {
  const [source] = listAnswerSources(
    fieldVersions.map((field, index) => ({
      templateId: "trench",
      version: index + 1,
      fields: [field],
    })),
  )
  return listAnsweredRecords(groupEffectiveRecords(entries, "UTC"), source)
}

test("includes a queued record and excludes a draft", () => {
  const entries = [
    buildRecord("a", 1, { status: "queued" }),
    buildRecord("b", 2, { status: "draft" }),
  ]

  expect(listCountedRecords(entries)).toMatchObject([{ id: "a" }])
})

test("replaces a record with its correction, on the original date", () => {
  const entries = [
    buildRecord("b", 12, { correctsRecordId: "a", recordDate: "2027-01-08" }),
    buildRecord("a", 120),
  ]

  expect(listCountedRecords(entries)).toMatchObject([{ id: "b", recordDate: "2027-01-04" }])
})

test("counts a correction of a backdated record on the later date that it names", () => {
  const entries = [
    buildRecord("b", 12, { correctsRecordId: "a", recordDate: "2027-01-05" }),
    buildRecord("a", 12, { createdAt: Date.parse("2027-01-06T12:00Z") }),
  ]

  expect(listCountedRecords(entries)).toMatchObject([{ id: "b", recordDate: "2027-01-05" }])
})

test("counts a correction on the earlier date that it names", () => {
  const entries = [
    buildRecord("b", 12, { correctsRecordId: "a", recordDate: "2027-01-03" }),
    buildRecord("a", 12),
  ]

  expect(listCountedRecords(entries)).toMatchObject([{ id: "b", recordDate: "2027-01-03" }])
})

test.each([
  ["the first correction", "b"],
  ["the original again", "a"],
])("counts only a second correction of %s", (_, correctsRecordId) => {
  const entries = [
    buildRecord("c", 3, { correctsRecordId, createdAt: 3 }),
    buildRecord("b", 2, { correctsRecordId: "a", createdAt: 2 }),
    buildRecord("a", 1),
  ]

  expect(listCountedRecords(entries)).toMatchObject([{ id: "c" }])
})

test("excludes answers of a template version with another unit", () => {
  const entries = [1, 2, 3].map((templateVersion) =>
    buildRecord(`v${templateVersion}`, 5, { templateVersion }),
  )
  const fieldVersions = [NUMBER_FIELD, { ...NUMBER_FIELD, unit: "ft" }, NUMBER_FIELD]

  expect(listCountedRecords(entries, fieldVersions)).toMatchObject([{ id: "v1" }, { id: "v3" }])
})

test("averages a zero but not a missing or non-numeric answer", () => {
  const records = listCountedRecords(
    [10, 0, undefined, "7"].map((answer, index) => buildRecord(`${index}`, answer)),
  )

  expect(computeStatistic(records, NUMBER_FIELD, "mean")).toBe(5)
})

test("has no mean without records", () => {
  expect(computeStatistic([], NUMBER_FIELD, "mean")).toBeNull()
})

test.each([
  ["choice", ["Firm", "Wet", "Firm"], { Firm: 2, Wet: 1 }],
  ["multi_choice", [["Roads", "Piles"], ["Piles"]], { Roads: 1, Piles: 2 }],
  ["boolean", [false, true, false], { No: 2, Yes: 1 }],
])("counts the options of a %s field", (type, answers, expectedCounts) => {
  const field = { key: "answer", type }
  const records = listCountedRecords(
    answers.map((answer, index) => buildRecord(`${index}`, answer)),
    [field],
  )

  expect(Object.fromEntries(countChosenOptions(records, field))).toEqual(expectedCounts)
})

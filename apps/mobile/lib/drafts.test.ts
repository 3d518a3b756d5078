import { expect, test } from "vitest"
import { createDraft, parseAnswers, toRecordEntry } from "./drafts"

const TEMPLATE = {
  templateId: "level",
  version: 1,
  fields: [{ key: "offset", type: "number", unit: "m" }],
}

function startDraft(timeZone, time) {
  return createDraft({ id: "project", timeZone }, TEMPLATE, {
    id: "draft",
    authorId: "luis",
    createdAt: Date.parse(time),
  })
}

test.each([
  ["Pacific/Auckland", "2027-01-08T00:30+13:00", "2027-01-08"],
  ["America/Chicago", "2027-01-08T23:30-06:00", "2027-01-08"],
  ["America/Chicago", "2027-03-13T23:30-06:00", "2027-03-13"],
  ["America/Chicago", "2027-03-15T00:30-05:00", "2027-03-15"],
  ["Pacific/Auckland", "2027-04-04T23:30+12:00", "2027-04-04"],
])("dates a report in %s at %s by the project's time zone", (timeZone, time, expectedDate) => {
  expect(startDraft(timeZone, time).recordDate).toBe(expectedDate)
})

test.each([
  ["1,5", 1.5],
  ["1.5", 1.5],
  ["-0,5", -0.5],
  ["12.05", 12.05],
])("submits the text %j as %d", (text, expected) => {
  expect(parseAnswers(TEMPLATE.fields, { offset: text }, "metric")).toEqual({ offset: expected })
})

test("submits no answer for an emptied number", () => {
  expect(parseAnswers(TEMPLATE.fields, { offset: "" }, "us")).toStrictEqual({})
})

test("submits a number typed in US units in the unit of the template", () => {
  const draft = { ...startDraft("UTC", "2027-01-08"), unitSystem: "us", answers: { offset: "12" } }

  expect(toRecordEntry(draft, TEMPLATE.fields).values).toEqual({ offset: 3.6576 })
})

test("submits a number copied from a record unchanged", () => {
  expect(parseAnswers(TEMPLATE.fields, { offset: 6.5 }, "us")).toEqual({ offset: 6.5 })
})

test("lists a draft without its half-typed number", () => {
  const draft = { ...startDraft("UTC", "2027-01-08"), answers: { offset: "-" } }

  expect(toRecordEntry(draft, TEMPLATE.fields).values).toStrictEqual({})
})

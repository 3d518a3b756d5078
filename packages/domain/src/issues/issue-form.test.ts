import { expect, test } from "vitest"
import { buildIssueCreate } from "./issue-form"

function buildFields(values, location = null) {
  return buildIssueCreate({ id: "record", values, location }).fields
}

test("raises an open issue from the answers of a report", () => {
  const fields = buildFields({ title: " Silt fence down ", priority: "High" })

  expect(fields).toMatchObject({
    title: "Silt fence down",
    description: "",
    priority: "high",
    status: "open",
    recordId: "record",
  })
})

test("takes the position of the report without its accuracy", () => {
  const fields = buildFields({}, { latitude: 41, longitude: -98, source: "gps", accuracyM: 4 })

  expect(fields.location).toEqual({ latitude: 41, longitude: -98 })
})

test("shortens a long title without splitting a character", () => {
  expect(buildFields({ title: "🚧".repeat(150) }).title).toBe(`${"🚧".repeat(99)}…`)
})

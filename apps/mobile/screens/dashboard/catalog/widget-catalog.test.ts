import { groupEffectiveRecords } from "@acrewatt/domain/dashboard/answer-statistics"
import { SUGGESTED_WIDGETS } from "@acrewatt/domain/dashboard/suggested-widgets"
import { BUILT_IN_TEMPLATES, listActiveTemplates } from "@acrewatt/domain/forms/template-catalog"
import { PHASES } from "@acrewatt/domain/projects/project"
import { pick, uniqBy } from "es-toolkit"
import { expect, test } from "vitest"
import { buildDocumentEntries } from "@/lib/document-entries"
import { findDefinition, isWidgetOffered, listDataWidgets, listMapWidgets } from "./widget-catalog"

const CATALOG = [...listDataWidgets([]), ...listMapWidgets([])]

const EMPTY_INPUTS = {
  recordEntries: [],
  effectiveRecords: new Map(),
  issues: [],
  parcels: [],
  sites: [],
  documentEntries: [],
  checklistItems: [],
  assets: [],
  fleetOutput: null,
  phase: "development",
  timeZone: "America/Chicago",
  today: "2027-01-08",
}

function computeContent(kind, source, inputs) {
  return findDefinition(CATALOG, { kind, source }).computeContent({ ...EMPTY_INPUTS, ...inputs })
}

/** Each of `history` is a version's status and the local time at which it was set. */
function buildDocumentEntry(id, discipline, ...history) {
  const versions = history.map(([status, time = "2027-01-01T12:00"], index) => ({
    documentId: id,
    version: index + 1,
    status,
    statusChangedAt: Date.parse(`${time}-06:00`),
  }))
  const { status, version } = versions.at(-1)
  const document = { id, title: id, discipline, status, currentVersion: version, createdAt: 0 }
  return buildDocumentEntries([document], versions)[0]
}

test("has one definition for each kind and source", () => {
  expect(uniqBy(CATALOG, ({ kind, source }) => `${kind}/${source}`)).toHaveLength(CATALOG.length)
})

test.each(PHASES)("offers every widget that is suggested for %s", (phase) => {
  const offered = CATALOG.filter((definition) =>
    isWidgetOffered(definition, phase, BUILT_IN_TEMPLATES),
  )

  expect(SUGGESTED_WIDGETS[phase].filter((key) => !findDefinition(offered, key))).toEqual([])
})

test("shows no NaN or undefined text in an empty project", () => {
  const contents = CATALOG.map((definition) =>
    definition.computeContent(pick(EMPTY_INPUTS, definition.inputNames)),
  )

  expect(JSON.stringify(contents)).not.toMatch(/NaN|undefined/)
})

test("offers no asset widget before construction", () => {
  const definition = findDefinition(CATALOG, { kind: "status_breakdown", source: "assets" })

  expect(isWidgetOffered(definition, "permitting", [])).toBe(false)
})

test("resolves but does not offer a field of an archived template", () => {
  const templates = [
    {
      templateId: "trench",
      version: 1,
      isArchived: true,
      fields: [{ key: "depth", type: "number" }],
    },
  ]

  const definition = findDefinition(listDataWidgets(templates), {
    kind: "counter",
    source: "answers/trench/depth/sum",
  })

  expect(isWidgetOffered(definition, "construction", listActiveTemplates(templates))).toBe(false)
})

test("links each option to the records that it counts", () => {
  const entries = [["Pasture", "Wetland"], ["Pasture"], []].map((landUse, index) => ({
    id: `${index}`,
    templateId: "site-survey",
    templateVersion: 1,
    correctsRecordId: null,
    values: { landUse },
  }))
  const inputs = { effectiveRecords: groupEffectiveRecords(entries, "UTC") }

  const { rows } = computeContent("status_breakdown", "answers/site-survey/landUse", inputs)

  const results = rows.map(({ label, valueText, link }) => [
    label,
    valueText,
    findDefinition(CATALOG, link)
      .listRecords(inputs, link.option)
      .map(({ id }) => id),
  ])
  expect(results).toEqual([
    ["Pasture", "2", ["0", "1"]],
    ["Wetland", "1", ["0"]],
  ])
})

test("shows a total in the user's units", () => {
  const survey = { templateVersion: 1, values: { surveyedHa: 20 } }
  const inputs = {
    effectiveRecords: new Map([["site-survey", [survey, survey]]]),
    unitSystem: "us",
  }

  expect(computeContent("counter", "answers/site-survey/surveyedHa/sum", inputs)).toMatchObject({
    value: "98.84",
    unit: "ac",
  })
})

test("counts only the checklist items of the current phase", () => {
  const checklistItems = [
    { phase: "screening", done: true },
    { phase: "development", done: true },
    { phase: "development", done: false },
  ]

  expect(computeContent("counter", "checklist", { checklistItems })).toMatchObject({
    value: "1",
    unit: "of 2",
  })
})

test("shows a day without readings as a gap", () => {
  const fleetOutput = { dailyTotals: [{ energyKwh: 2500 }, { energyKwh: null }] }

  const { days } = computeContent("timeseries", "readings/energy", { fleetOutput })

  expect(days.map(({ value }) => value)).toEqual([2.5, null])
})

test("ranks documents by the days that their latest version has been in review", () => {
  const documentEntries = [
    buildDocumentEntry(
      "Layout",
      "civil",
      ["approved", "2026-06-01T09:00"],
      ["in_review", "2027-01-08T09:00"],
    ),
    buildDocumentEntry("Lease", "land", ["in_review", "2026-12-29T23:30"]),
    buildDocumentEntry("Permit", "land", ["draft"]),
  ]

  const { rows } = computeContent("status_breakdown", "documents/review-time", { documentEntries })

  expect(rows).toMatchObject([
    { label: "Lease", valueText: "10 days" },
    { label: "Layout", valueText: "Today" },
  ])
})

test("counts document statuses within each discipline", () => {
  const documentEntries = [
    buildDocumentEntry("Layout", "civil", ["draft"]),
    buildDocumentEntry("Lease", "land", ["in_review"]),
    buildDocumentEntry("Permit", "land", ["approved"]),
  ]

  const { rows } = computeContent("status_breakdown", "documents/discipline", { documentEntries })

  expect(rows).toMatchObject([
    { label: "Land", valueText: "2", caption: "1 approved · 1 in review" },
    { label: "Civil", valueText: "1", caption: "1 draft" },
  ])
})

test("says that an approved document with a newer draft counts under both statuses", () => {
  const documentEntries = [buildDocumentEntry("Layout", "civil", ["approved"], ["draft"])]

  expect(computeContent("status_breakdown", "documents", { documentEntries })).toMatchObject({
    totalCount: 1,
    statusCounts: [{ label: "Approved" }, { label: "Draft" }],
    caption: expect.stringContaining("1 approved document is also counted"),
  })
})

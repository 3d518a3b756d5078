import { expect, test } from "vitest"
import { buildDocumentEntries, filterDocumentEntries, suggestTitle } from "./document-entries"

const ENTRIES = buildDocumentEntries(
  [
    { id: "lease", title: "Peña lease", discipline: "land", status: "draft", createdAt: 5 },
    { id: "plan", title: "Site plan", discipline: "civil", status: "in_review", createdAt: 1 },
  ],
  [
    { documentId: "plan", version: 1, status: "approved", statusChangedAt: 2 },
    { documentId: "plan", version: 2, status: "in_review", statusChangedAt: 9 },
  ],
)

function listMatchingIds(filter) {
  return filterDocumentEntries(ENTRIES, {
    query: "",
    status: "all",
    discipline: null,
    ...filter,
  }).map((entry) => entry.document.id)
}

test("lists the most recently changed document first", () => {
  expect(listMatchingIds({})).toEqual(["plan", "lease"])
})

test("searches titles without case or accents", () => {
  expect(listMatchingIds({ query: "PENA" })).toEqual(["lease"])
})

test("filters by discipline", () => {
  expect(listMatchingIds({ discipline: "civil" })).toEqual(["plan"])
})

test("filters by the status of the newest version", () => {
  expect(listMatchingIds({ status: "draft" })).toEqual(["lease"])
})

test("a document stays under Approved while a newer version is in review", () => {
  expect(listMatchingIds({ status: "approved" })).toEqual(["plan"])
})

test("suggests a title without the extension and underscores", () => {
  expect(suggestTitle("E-101_Single_line.v2.pdf")).toBe("E-101 Single line.v2")
})

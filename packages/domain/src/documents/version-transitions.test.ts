import fc from "fast-check"
import { expect, test } from "vitest"
import { applyTransition } from "../sync/transition"
import { DOCUMENT_STATUSES } from "./document"
import { getDefaultVersion, listVersions } from "./document-versions"
import { setDocumentVersionStatus } from "./version-transitions"

/** Returns a document whose versions, uploaded by the contractor, have `statuses`. */
function createDocument(statuses) {
  const document = {
    id: "plan",
    title: "Plan",
    status: statuses.at(-1),
    currentVersion: statuses.length,
    deletedAt: null,
  }
  const versions = statuses.map((status, index) => ({
    id: `v${index + 1}`,
    documentId: "plan",
    version: index + 1,
    status,
    uploadedBy: "contractor",
    fieldEdits: {},
    deletedAt: null,
  }))
  const documents = [
    { collection: "documents", document },
    ...versions.map((version) => ({ collection: "documentVersions", document: version })),
  ]

  function setStatus(role, versionId, status, editedAt = 500) {
    const state = { actor: { id: role, role }, deviceId: role, editedAt, documents }
    const result = applyTransition(
      setDocumentVersionStatus,
      { documentId: "plan", versionId, status },
      state,
    )
    for (const write of result.writes) {
      Object.assign(
        [document, ...versions].find(({ id }) => id === write.documentId),
        write.fields,
      )
    }
    return result
  }

  return {
    document,
    versions,
    setStatus,
    listStatuses: () => versions.map((version) => version.status),
  }
}

test("approving a version supersedes the one approved before", () => {
  const { setStatus, listStatuses } = createDocument(["approved", "draft"])

  setStatus("admin", "v2", "approved")

  expect(listStatuses()).toEqual(["superseded", "approved"])
})

test("keeps the later approval when an earlier one arrives after it", () => {
  const { setStatus, listStatuses } = createDocument(["in_review", "in_review"])
  setStatus("owner", "v2", "approved", 900)

  const result = setStatus("admin", "v1", "approved", 500)

  expect(result.isSuperseded).toBe(true)
  expect(listStatuses()).toEqual(["in_review", "approved"])
})

test("an uploader sends their own version for review", () => {
  const { setStatus, document } = createDocument(["draft"])

  setStatus("contractor", "v1", "in_review")

  expect(document.status).toBe("in_review")
})

test.each([
  ["contractor", "draft", "approved"],
  ["contractor", "approved", "draft"],
  ["surveyor", "draft", "in_review"],
])("a %s cannot move the contractor's version from %s to %s", (role, fromStatus, toStatus) => {
  const { setStatus } = createDocument([fromStatus])

  expect(() => setStatus(role, "v1", toStatus)).toThrow("Only the owner and admins")
})

test("no sequence of status changes leaves two approved versions", () => {
  const change = fc.tuple(
    fc.constantFrom("owner", "admin"),
    fc.constantFrom("v1", "v2", "v3"),
    fc.constantFrom(...DOCUMENT_STATUSES),
    fc.nat(20),
  )
  const property = fc.property(fc.array(change), (changes) => {
    const { setStatus, listStatuses } = createDocument(["approved", "draft", "draft"])

    for (const args of changes) setStatus(...args)

    expect(listStatuses().filter((status) => status === "approved").length).toBeLessThanOrEqual(1)
  })
  fc.assert(property, { seed: 7 })
})

test.each([
  [["approved", "in_review"], 1],
  [["draft", "in_review"], 2],
])("with statuses %j, version %i opens by default", (statuses, expectedVersion) => {
  const { versions } = createDocument(statuses)

  expect(getDefaultVersion(listVersions(versions, "plan")).version).toBe(expectedVersion)
})

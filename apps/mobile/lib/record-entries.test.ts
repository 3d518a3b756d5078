import { expect, test } from "vitest"
import { listRecordEntries } from "./record-entries"

const RECORD = { id: "record", status: "submitted", recordDate: "2027-01-08", createdAt: 1 }
const DRAFT = {
  id: "draft",
  projectId: "cedar",
  recordDate: "2027-01-08",
  createdAt: 2,
  answers: {},
  submissionId: null,
}

function listStatuses({ drafts = [], pendingMutation }) {
  const entries = listRecordEntries({
    projectId: "cedar",
    records: [RECORD],
    pendingMutations: new Map(pendingMutation ? [[RECORD.id, pendingMutation]] : []),
    drafts: new Map(drafts.map((draft) => [draft.id, draft])),
    templates: [],
  })
  return entries.map((entry) => entry.status)
}

test("lists drafts among the records, newest first", () => {
  expect(listStatuses({ drafts: [DRAFT] })).toEqual(["draft", "submitted"])
})

test("lists a backdated entry after the records of later days", () => {
  const drafts = [{ ...DRAFT, recordDate: "2027-01-07" }]

  expect(listStatuses({ drafts })).toEqual(["submitted", "draft"])
})

test("leaves out a draft of another project", () => {
  expect(listStatuses({ drafts: [{ ...DRAFT, projectId: "willow" }] })).toEqual(["submitted"])
})

test("lists an unconfirmed record as queued", () => {
  expect(listStatuses({ pendingMutation: { call: null } })).toEqual(["queued"])
})

test("does not list a record as queued because of an unsent review", () => {
  expect(listStatuses({ pendingMutation: { call: { name: "reviewRecord" } } })).toEqual([
    "submitted",
  ])
})

test("lists a record once while its draft is being removed", () => {
  expect(
    listStatuses({ drafts: [{ ...DRAFT, id: RECORD.id, submissionId: "submission" }] }),
  ).toEqual(["submitted"])
})

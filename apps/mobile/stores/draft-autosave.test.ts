import { expect, test } from "vitest"
import { createDraft } from "@/lib/drafts"
import { createMemoryFileSystem } from "../../../dev/fakes/memory-file-system"
import { createDraftAutosave } from "./draft-autosave"
import { openDraftStore } from "./draft-store"

async function openForm() {
  const files = createMemoryFileSystem()
  const drafts = await openDraftStore(files)
  const values = createDraft(
    { id: "cedar", timeZone: "UTC" },
    { templateId: "site-survey", version: 1 },
    { id: "draft", authorId: "priya", createdAt: 1 },
  )
  const autosave = createDraftAutosave(drafts, () => values)
  const readStoredDrafts = async () => (await openDraftStore(files)).listItems()
  return { values, drafts, autosave, readStoredDrafts }
}

test("stores a draft from the first answer on", async () => {
  const { values, autosave, readStoredDrafts } = await openForm()

  values.answers.roadWidthM = "1,"
  await autosave.saveChanges()

  expect(await readStoredDrafts()).toEqual([values])
})

test("stores no draft for a form that only received a GPS fix", async () => {
  const { values, autosave, readStoredDrafts } = await openForm()

  values.location = { latitude: 41.2, longitude: -98.31, source: "gps", accuracyM: 4 }
  await autosave.saveChanges()

  expect(await readStoredDrafts()).toEqual([])
})

test("stores the removal of the only answer", async () => {
  const { values, autosave, readStoredDrafts } = await openForm()
  values.answers.notes = "Gate"
  await autosave.saveChanges()

  values.answers.notes = ""
  await autosave.saveChanges()

  expect(await readStoredDrafts()).toMatchObject([{ answers: { notes: "" } }])
})

test("does not restore a removed draft on a late change", async () => {
  const { values, drafts, autosave, readStoredDrafts } = await openForm()
  values.answers.notes = "Gate"
  await autosave.saveChanges()

  await Promise.all([
    autosave.finishWith(({ id }) => drafts.removeItem(id)),
    autosave.saveChanges(),
  ])

  expect(await readStoredDrafts()).toEqual([])
})

test("keeps saving after a failed submission", async () => {
  const { values, autosave, readStoredDrafts } = await openForm()
  await expect(autosave.finishWith(() => Promise.reject(new Error("Disk full")))).rejects.toThrow(
    "Disk full",
  )

  values.answers.notes = "Gate"
  await autosave.saveChanges()

  expect(await readStoredDrafts()).toEqual([values])
})

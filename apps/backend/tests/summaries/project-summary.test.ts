import { buildDelete, buildUpdate } from "@acrewatt/domain/sync/document-write"
import { beforeAll, describe, expect, test, vi } from "vitest"
import { buildAssetCreate } from "../../../../dev/seed/operation/asset-writes"
import { PRAIRIE_GATE_TURBINES } from "../../../../dev/seed/operation/demo-assets"
import { seedDocuments } from "../../../../dev/seed/seed-documents"
import { seedOrganization } from "../../../../dev/seed/seed-organization"
import { seedProject } from "../../../../dev/seed/seed-project"
import { getCollection, readDocument } from "../../src/core/documents"
import { createLifecycleFunctions } from "../../src/lifecycle/functions"
import { seedChecklist } from "../../src/lifecycle/seed-checklist"
import { countAssets } from "../../src/summaries/count-assets"
import { countChecklistProgress } from "../../src/summaries/count-checklist-progress"
import { saveTotals } from "../../src/summaries/save-totals"
import { buildTransitionRequest, callFunction } from "../support/call-function"
import { expectFigures } from "./expect-figures"

let organization

beforeAll(async () => {
  organization = await seedOrganization()
})

const seedOperatingProject = () => seedProject(organization, { phase: "operation" })
const readProject = (scope) => readDocument(scope, "projects", scope.projectId)

/** Stores `write` and returns its event. */
async function applyWrite(scope, write) {
  const reference = getCollection(scope, write.collection).doc(write.documentId)
  const before = await reference.get()
  await seedDocuments(scope, [write])
  return { params: scope, data: { before, after: await reference.get() } }
}

describe("countAssets", () => {
  function addTurbine(scope, index = 0) {
    const authorship = { projectId: scope.projectId, createdBy: "operator", createdAt: Date.now() }
    return applyWrite(scope, buildAssetCreate(PRAIRIE_GATE_TURBINES[index], authorship))
  }

  test.each(["watch", "fault", "offline"])("counts the health %s as unhealthy", async (health) => {
    const scope = await seedOperatingProject()
    await Promise.all([addTurbine(scope, 0), addTurbine(scope, 1)])

    await countAssets.run(await applyWrite(scope, buildUpdate("assets", "t01", { health })))

    await expectFigures(scope, { assetCount: 2, unhealthyAssetCount: 1 })
  })

  test("counts an asset once when its event is delivered twice", async () => {
    const scope = await seedOperatingProject()
    const event = await addTurbine(scope)

    await Promise.all([countAssets.run(event), countAssets.run(event)])

    await expectFigures(scope, { assetCount: 1 })
  })

  test("counts the latest state when events are delivered in reverse order", async () => {
    const scope = await seedOperatingProject()
    const events = [
      await addTurbine(scope, 0),
      await addTurbine(scope, 1),
      await applyWrite(scope, buildUpdate("assets", "t01", { health: "fault" })),
      await applyWrite(scope, buildDelete("assets", "t01")),
    ]

    for (const event of events.reverse()) await countAssets.run(event)

    await expectFigures(scope, { assetCount: 1, unhealthyAssetCount: 0 })
  })

  test("writes nothing when the assets of a deleted project are purged", async () => {
    const scope = await seedOperatingProject()
    const creation = await addTurbine(scope)
    await countAssets.run(creation)
    await seedDocuments(scope, [buildDelete("projects", scope.projectId)])
    const tombstone = await readProject(scope)

    await creation.data.after.ref.delete()
    await countAssets.run({ params: scope, data: { before: creation.data.after } })

    expect(await readProject(scope)).toEqual(tombstone)
  })
})

describe("countChecklistProgress", () => {
  async function changeDefaultChecklist(...writes) {
    const scope = await seedProject(organization)
    await seedChecklist.run({ params: scope })
    const events = []
    for (const write of writes) events.push(await applyWrite(scope, write))
    return { scope, events }
  }

  const buildDoneUpdate = (itemId, done) => buildUpdate("checklistItems", itemId, { done })

  test("counts the latest state when events are repeated and out of order", async () => {
    const { scope, events } = await changeDefaultChecklist(
      buildDoneUpdate("site-visit", true),
      buildDoneUpdate("resource", true),
      buildDoneUpdate("resource", false),
    )

    for (const index of [2, 0, 1, 1]) await countChecklistProgress.run(events[index])

    await expectFigures(scope, { checklist: { doneCount: 1, itemCount: 4 } })
  })

  test("leaves out a removed item", async () => {
    const { scope, events } = await changeDefaultChecklist(
      buildDelete("checklistItems", "resource"),
    )

    await countChecklistProgress.run(events[0])

    await expectFigures(scope, { checklist: { doneCount: 0, itemCount: 3 } })
  })

  test("gives the progress of the next phase without a recount after the phase change", async () => {
    const { scope, events } = await changeDefaultChecklist(buildDoneUpdate("title", true))
    await countChecklistProgress.run(events[0])

    await seedDocuments(scope, [buildUpdate("projects", scope.projectId, { phase: "development" })])

    await expectFigures(scope, { checklist: { doneCount: 1, itemCount: 5 } })
  })
})

test("saveChecklistItem counts an added item once when the call is repeated", async () => {
  const scope = await seedProject(organization)
  const { saveChecklistItem } = createLifecycleFunctions({})
  const request = buildTransitionRequest(scope.projectId, {
    itemId: "radar-study",
    isNew: true,
    phase: "screening",
    label: "Radar study",
    documentId: null,
  })

  await callFunction(saveChecklistItem, organization.members.admin, request)
  await callFunction(saveChecklistItem, organization.members.admin, request)

  await expectFigures(scope, { checklist: { doneCount: 0, itemCount: 5 } })
})

describe("saveTotals", () => {
  test("does not write unchanged totals", async () => {
    const scope = await seedOperatingProject()
    await saveTotals(scope, async () => ({ assetCount: 3 }))
    const { syncedAt } = await readProject(scope)

    await saveTotals(scope, async () => ({ assetCount: 3 }))

    expect(await readProject(scope)).toMatchObject({ syncedAt, summary: { assetCount: 3 } })
  })

  test("replaces a count that was outdated by the time of its write", async () => {
    const scope = await seedOperatingProject()
    const countTotals = vi
      .fn()
      .mockResolvedValueOnce({ assetCount: 1 })
      .mockResolvedValue({ assetCount: 0 })

    await saveTotals(scope, countTotals)

    expect((await readProject(scope)).summary.assetCount).toBe(0)
  })

  test("keeps a total that a concurrent call has stored", async () => {
    const scope = await seedOperatingProject()

    await saveTotals(scope, async () => {
      await saveTotals(scope, async () => ({ openIssueCount: 2 }))
      return { assetCount: 3 }
    })

    expect(await readProject(scope)).toMatchObject({
      openIssueCount: 2,
      summary: { assetCount: 3 },
    })
  })

  test("does not write to a project that is deleted during the count", async () => {
    const scope = await seedOperatingProject()

    await saveTotals(scope, async () => {
      await seedDocuments(scope, [buildDelete("projects", scope.projectId)])
      return { assetCount: 3 }
    })

    expect((await readProject(scope)).summary).toBeNull()
  })
})

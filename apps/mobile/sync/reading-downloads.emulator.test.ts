import { queueReadings } from "@acrewatt/domain/operation/reading-transitions"
import { expect, test, vi } from "vitest"
import { startTestClient } from "@/test-support/test-client"
import { seedPlant } from "../../../dev/seed/operation/seed-plant"
import { seedOrganization } from "../../../dev/seed/seed-organization"
import { downloadRecentReadings } from "./reading-downloads"

const MS_PER_DAY = 86_400_000

async function startOperatorClient() {
  const organization = await seedOrganization()
  const { projectId } = await seedPlant(organization)
  const client = await startTestClient(organization.members.operator)
  await client.openScope(projectId)
  return {
    client,
    saveEnergy: (energyKwh) =>
      client.workspace.writer.saveTransition(queueReadings, projectId, {
        assetId: "t01",
        metric: "energy",
        runs: [[Date.parse("2025-12-31T00:00-06:00"), MS_PER_DAY, [energyKwh]]],
      }),
    downloadEnergy: async () => {
      await client.waitUntilSynced()
      await downloadRecentReadings(client.workspace, projectId)
      const blocks = await client.workspace.downloads.readValue(projectId, "readings-t01-2025")
      return JSON.parse(blocks.valuesByMetric.energy)
    },
  }
}

test("keeps the last of several values that were entered offline for one day", async () => {
  const { client, saveEnergy, downloadEnergy } = await startOperatorClient()
  client.goOffline()
  for (const energyKwh of [100, 200, 300]) await saveEnergy(energyKwh)

  client.goOnline()

  expect(await downloadEnergy()).toEqual({ "2025-12-31": [300, 24] })
})

test("downloads a year again after its readings have changed", async () => {
  const { saveEnergy, downloadEnergy } = await startOperatorClient()
  await saveEnergy(100)
  await downloadEnergy()

  await saveEnergy(200)

  expect(await downloadEnergy()).toEqual({ "2025-12-31": [200, 24] })
})

test("reads no documents when the phone's copies are current", async () => {
  const { client, saveEnergy, downloadEnergy } = await startOperatorClient()
  await saveEnergy(100)
  await downloadEnergy()
  const queryDocuments = vi.spyOn(client.services.database, "queryDocuments")

  await downloadEnergy()

  expect(queryDocuments).not.toHaveBeenCalled()
})

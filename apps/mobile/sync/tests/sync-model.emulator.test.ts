import { countBy, delay } from "es-toolkit"
import fc from "fast-check"
import { expect, test, vi } from "vitest"
import { listQueueItems } from "@/sync/queue-items"
import {
  listDivergentDocuments,
  listDuplicates,
  listLostMutations,
  listWrongWinners,
} from "./model-invariants"
import type { ModelPhone } from "./model-phone"
import { MUTATIONS_PER_PARCEL, setLandmanRole, setPlanDaysLeft, STEPS } from "./model-steps"
import { createModelWorld, type ModelWorld } from "./model-world"

const MUTATION_COUNT = Number(process.env.MODEL_MUTATION_COUNT ?? 300)
const SEED = Number(process.env.MODEL_SEED ?? 1)
const TIMEOUT_MS = 300_000 + MUTATION_COUNT * 200

const stepArbitrary = fc.record({
  name: fc.oneof(
    ...Object.entries(STEPS).map(([name, { weight }]) => ({
      weight,
      arbitrary: fc.constant(name),
    })),
  ),
  phoneIndex: fc.nat(2),
  choice: fc.nat(99),
})

async function runSteps(world: ModelWorld) {
  for (const { name, phoneIndex, choice } of fc.sample(stepArbitrary, {
    seed: SEED,
    numRuns: MUTATION_COUNT * 4,
    unbiased: true,
  })) {
    if (world.accepted.length >= MUTATION_COUNT) return
    await STEPS[name].run(world, world.phones[phoneIndex], choice)
    // Gives each edit a time of its own.
    await delay(3)
  }
}

/** Presses "Sync now" whenever the phone is idle, until only the forbidden mutations are queued. */
async function drainQueue({ workspace }: ModelPhone) {
  const hasWorkLeft = () => listQueueItems(workspace).some((item) => item.label !== "forbidden")
  const isIdle = () => listQueueItems(workspace).every((item) => item.state.status !== "sending")
  while (hasWorkLeft()) {
    if (isIdle()) await workspace.connection.reconnect()
    await delay(500)
  }
}

async function endFaults(world: ModelWorld) {
  await setLandmanRole(world, "landman")
  await setPlanDaysLeft(world, 30)
  for (const phone of world.phones) {
    phone.clearFaults()
    phone.requestTimeoutMs = undefined
    phone.network.setState({ isConnected: true })
    phone.endProcess()
    await phone.ensureRunning()
  }
  await Promise.all(world.phones.map(drainQueue))
}

test(
  `three phones lose and duplicate none of ${MUTATION_COUNT} mutations under faults`,
  { timeout: TIMEOUT_MS },
  async () => {
    // The engine warns each time that storage is full.
    vi.spyOn(console, "warn").mockImplementation(() => {})
    const world = await createModelWorld(Math.ceil(MUTATION_COUNT / MUTATIONS_PER_PARCEL))

    await runSteps(world)
    await endFaults(world)

    console.log(
      `Seed ${SEED}: ${world.faultKinds.length} faults`,
      countBy(world.faultKinds, (kind) => kind),
    )
    expect(world.accepted).toHaveLength(MUTATION_COUNT)
    expect(await listLostMutations(world)).toEqual([])
    expect(await listDuplicates(world)).toEqual([])
    expect(await listWrongWinners(world)).toEqual([])
    await expect.poll(() => listDivergentDocuments(world), { interval: 1000 }).toEqual([])
  },
)

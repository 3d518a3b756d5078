import { countBy, delay, difference, range } from "es-toolkit"
import fc from "fast-check"
import { afterAll, expect, test, vi } from "vitest"
import { listQueueItems } from "@/sync/queue-items"
import { FAULT_STEPS, setLandmanDemoted, setPlanExpired } from "./fault-steps"
import { FAULT_KINDS, type FaultKind } from "./faulty-services"
import {
  listDivergentDocuments,
  listDuplicates,
  listLostMutations,
  listLastWriteViolations,
} from "./model-invariants"
import type { ModelPhone } from "./model-phone"
import { createModelWorld, type ModelWorld } from "./model-world"
import { MUTATION_STEPS, MUTATIONS_PER_PARCEL } from "./mutation-steps"

const MUTATIONS_PER_ROUND = Number(process.env.MODEL_MUTATIONS_PER_ROUND ?? 300)
const ROUND_COUNT = Number(process.env.MODEL_ROUND_COUNT ?? 1)
const FIRST_SEED = Number(process.env.MODEL_SEED ?? 1)
const MIN_FAULTS_PER_ROUND = MUTATIONS_PER_ROUND / 10
const POLL_OPTIONS = { timeout: 180_000, interval: 500 }

const CYCLE_STEPS = Object.values({ ...MUTATION_STEPS, ...FAULT_STEPS }).flatMap(
  ({ weight, run }) => range(weight).map(() => run),
)
const cycleLength = { minLength: CYCLE_STEPS.length, maxLength: CYCLE_STEPS.length }

/** A cycle is a permutation of all steps, so that even a short run has the rare ones. */
const cycleArbitrary = fc.record({
  steps: fc.shuffledSubarray(CYCLE_STEPS, cycleLength),
  phoneIndexes: fc.array(fc.nat(2), cycleLength),
  choices: fc.array(fc.nat(99), cycleLength),
})

function isRoundComplete({ accepted, faultKinds }: ModelWorld) {
  return (
    accepted.length >= MUTATIONS_PER_ROUND &&
    faultKinds.length >= MIN_FAULTS_PER_ROUND &&
    difference(FAULT_KINDS, faultKinds).length === 0
  )
}

async function runSteps(world: ModelWorld, seed: number) {
  const numRuns = 10 + Math.ceil(MUTATIONS_PER_ROUND / 50)
  for (const { steps, phoneIndexes, choices } of fc.sample(cycleArbitrary, {
    seed,
    numRuns,
    unbiased: true,
  })) {
    for (const [index, runStep] of steps.entries()) {
      if (isRoundComplete(world)) return
      await runStep(world, world.phones[phoneIndexes[index]], choices[index])
      // Gives each edit a time of its own.
      await delay(3)
    }
  }
  const missingKinds = difference(FAULT_KINDS, world.faultKinds).join()
  throw new Error(
    `${numRuns} cycles gave ${world.accepted.length} mutations and no fault of kinds [${missingKinds}]`,
  )
}

/** Presses "Sync now" whenever the phone is idle, until it holds only refusals with their reason. */
async function drainQueue({ workspace }: ModelPhone) {
  await expect
    .poll(async () => {
      const items = listQueueItems(workspace).filter(
        ({ label, state }) =>
          label !== "forbidden" || !["refused", "blocked"].includes(state.status),
      )
      const isIdle = items.every(({ state }) => state.status !== "sending")
      if (items.length > 0 && isIdle) await workspace.connection.refreshConnection()
      return items
    }, POLL_OPTIONS)
    .toEqual([])
}

async function endFaults(world: ModelWorld) {
  await setLandmanDemoted(world, false)
  await setPlanExpired(world, false)
  for (const phone of world.phones) {
    phone.clearFaults()
    phone.requestTimeoutMs = undefined
    phone.endProcess()
    phone.network.setState({ isConnected: true })
    await phone.ensureRunning()
  }
}

const totals = { mutationCount: 0, faultKinds: [] as FaultKind[] }

afterAll(() => {
  const { mutationCount, faultKinds } = totals
  console.log(
    `${mutationCount} mutations, ${faultKinds.length} faults`,
    countBy(faultKinds, (kind) => kind),
  )
})

test.each(range(FIRST_SEED, FIRST_SEED + ROUND_COUNT))(
  `three phones lose and duplicate none of ${MUTATIONS_PER_ROUND} mutations under faults (seed %d)`,
  { timeout: 400_000 + MUTATIONS_PER_ROUND * 200 },
  async (seed) => {
    // The engine warns each time that storage is full.
    vi.spyOn(console, "warn").mockImplementation(() => {})
    const world = await createModelWorld(Math.ceil(MUTATIONS_PER_ROUND / MUTATIONS_PER_PARCEL))

    await runSteps(world, seed)
    await endFaults(world)
    await Promise.all(world.phones.map(drainQueue))

    totals.mutationCount += world.accepted.length
    totals.faultKinds.push(...world.faultKinds)
    expect.soft(await listLostMutations(world)).toEqual([])
    expect.soft(await listDuplicates(world)).toEqual([])
    expect.soft(await listLastWriteViolations(world)).toEqual([])
    await expect.poll(() => listDivergentDocuments(world), POLL_OPTIONS).toEqual([])
  },
)

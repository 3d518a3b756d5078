import { countBy, difference, identity, range } from "es-toolkit"
import fc from "fast-check"
import { afterAll, expect, test, vi } from "vitest"
import { listQueueItems } from "@/sync/queue-items"
import { listConflictKinds } from "./conflict-oracle"
import { FAULT_STEPS, setLandmanDemoted, setPlanExpired } from "./fault-steps"
import { FAULT_KINDS } from "./faulty-services"
import {
  listChangedTombstones,
  listDivergentDocuments,
  listDuplicates,
  listExpectedQueueItems,
  listLostMutations,
  listSkippedParcels,
  listWrongValues,
  readServerState,
} from "./model-invariants"
import type { ModelPhone } from "./model-phone"
import { advanceClock, countMutations, createModelWorld, type ModelWorld } from "./model-world"
import { MUTATION_STEPS } from "./mutation-steps"

const MUTATIONS_PER_ROUND = Number(process.env.MODEL_MUTATIONS_PER_ROUND ?? 250)
const ROUND_COUNT = Number(process.env.MODEL_ROUND_COUNT ?? 1)
const FIRST_SEED = Number(process.env.MODEL_SEED ?? 1)
/** These rounds run last, because query listeners slow the emulator even after they have closed. */
const LISTENER_ROUND_COUNT = Number(process.env.MODEL_LISTENER_ROUND_COUNT ?? 0)
const MIN_FAULTS_PER_ROUND = MUTATIONS_PER_ROUND / 10
const POLL_OPTIONS = { timeout: 120_000, interval: 100 }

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

function isRoundComplete(world: ModelWorld) {
  return (
    countMutations(world) >= MUTATIONS_PER_ROUND &&
    world.faultKinds.length >= MIN_FAULTS_PER_ROUND &&
    difference(FAULT_KINDS, world.faultKinds).length === 0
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
      const phone = world.phones[phoneIndexes[index]]
      await advanceClock(world)
      await runStep(world, phone, choices[index])
      expect(listSkippedParcels(world, phone), "skipped by a pull").toEqual([])
    }
  }
  const missingKinds = difference(FAULT_KINDS, world.faultKinds).join()
  throw new Error(
    `${numRuns} cycles gave ${countMutations(world)} mutations and no fault of kinds [${missingKinds}]`,
  )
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
  for (const { id, phone, mayRemainDraft, submit } of world.records) {
    if (mayRemainDraft && phone.workspace.drafts.getItem(id)) await submit()
  }
}

/** Presses "Sync now" whenever the phone is idle, until it holds only the expected refusals. */
async function drainQueue(world: ModelWorld, phone: ModelPhone) {
  let attemptCount = 0
  await expect
    .poll(async () => {
      if (attemptCount++ > 0) await phone.workspace.connection.refreshConnection()
      await phone.waitUntilIdle()
      return listQueueItems(phone.workspace)
    }, POLL_OPTIONS)
    .toMatchObject(listExpectedQueueItems(world, phone))
}

const totals = { mutationCount: 0, faultKinds: [] as string[], conflictKinds: [] as string[] }

test.each(range(FIRST_SEED, FIRST_SEED + ROUND_COUNT))(
  `the server and three phones equal the model after ${MUTATIONS_PER_ROUND} mutations under faults (seed %d)`,
  { timeout: 400_000 + MUTATIONS_PER_ROUND * 200 },
  async (seed) => {
    // The engine warns each time that storage is full.
    vi.spyOn(console, "warn").mockImplementation(() => {})
    const hasQueryListeners = seed >= FIRST_SEED + ROUND_COUNT - LISTENER_ROUND_COUNT
    const world = await createModelWorld(hasQueryListeners)

    await runSteps(world, seed)
    await endFaults(world)
    await Promise.all(world.phones.map((phone) => drainQueue(world, phone)))

    totals.mutationCount += countMutations(world)
    totals.faultKinds.push(...world.faultKinds)
    totals.conflictKinds.push(...listConflictKinds(world))
    const server = await readServerState(world)
    expect.soft(listLostMutations(world, server), "lost").toEqual([])
    expect.soft(listDuplicates(world, server), "duplicated").toEqual([])
    expect.soft(listWrongValues(world, server), "wrong values").toEqual([])
    expect.soft(listChangedTombstones(world, server), "changed tombstones").toEqual([])
    // Also with listeners, since the emulator can omit a write that commits while a listener starts.
    for (const { workspace } of world.phones)
      await workspace.pull.downloadScope(world.scope.projectId)
    await expect.poll(() => listDivergentDocuments(world, server), POLL_OPTIONS).toEqual([])
  },
)

afterAll(() => {
  const { mutationCount, faultKinds, conflictKinds } = totals
  const conflictCounts = countBy(conflictKinds, identity)
  const { lateWrite = 0, lateCall = 0, undecided = 0 } = conflictCounts
  const decidedCount = conflictKinds.length - undecided
  console.log(
    `${mutationCount} mutations, ${faultKinds.length} faults`,
    countBy(faultKinds, identity),
  )
  console.log(
    `${decidedCount} of ${conflictKinds.length} conflicts decided exactly`,
    conflictCounts,
  )

  // With fewer, the rounds could pass without last-write-wins.
  expect(decidedCount, "exactly decided conflicts").toBeGreaterThanOrEqual(mutationCount / 20)
  expect(Math.min(lateWrite, lateCall), "late edits").toBeGreaterThanOrEqual(mutationCount / 100)
})

import { buildUpdate } from "@acrewatt/domain/sync/document-write"
import { addDays } from "date-fns"
import { millisecondsInDay } from "date-fns/constants"
import { getAuth } from "firebase-admin/auth"
import { expect } from "vitest"
import { listQueueItems } from "@/sync/queue-items"
import { seedDocuments } from "../../../../dev/seed/seed-documents"
import type { ModelPhone } from "./model-phone"
import { submitRecord } from "./model-saves"
import type { ModelStep, ModelWorld } from "./model-world"

/** Constant, because the engine treats offsets within 30 seconds as equal. */
const YEAR_1970_ERROR_MS = -Date.now()

export async function setLandmanDemoted(world: ModelWorld, isDemoted: boolean) {
  if (world.isLandmanDemoted === isDemoted) return
  world.isLandmanDemoted = isDemoted
  if (isDemoted) world.faultKinds.push("demotion")
  const { id, orgId } = world.members.landman
  const role = isDemoted ? "viewer" : "landman"
  await getAuth().setCustomUserClaims(id, { orgId, role })
  await seedDocuments(world.scope, [buildUpdate("users", id, { role })])
}

export async function setPlanExpired(world: ModelWorld, isExpired: boolean) {
  if (world.isPlanExpired === isExpired) return
  world.isPlanExpired = isExpired
  if (isExpired) world.faultKinds.push("expiry")
  const planExpiresAt = addDays(Date.now(), isExpired ? -8 : 30).getTime()
  await seedDocuments(world.scope, [buildUpdate("orgs", world.scope.orgId, { planExpiresAt })])
}

async function setConnected(world: ModelWorld, phone: ModelPhone, isConnected: boolean) {
  if ((await phone.network.getState()).isConnected === isConnected) return
  if (!isConnected) world.faultKinds.push("disconnection")
  phone.network.setState({ isConnected })
}

async function setClockError(world: ModelWorld, phone: ModelPhone, clockErrorMs: number) {
  if (phone.clockErrorMs === clockErrorMs) return
  world.faultKinds.push("clockChange")
  await phone.ensureRunning()
  phone.clockErrorMs = clockErrorMs
  for (const edit of world.edits) {
    const queued = phone.workspace.mutations.getItem(edit.id)
    if (queued && queued.editedAt !== edit.timeMs) edit.hasUnknownTime = true
  }
}

function losePower(world: ModelWorld, phone: ModelPhone, writeCount: number) {
  const { fileSystem } = phone
  // A phone that loses the corrected time of an edit dates it again, and may then apply it again.
  const isCorrectedTimeUnflushed = fileSystem.unflushedPaths.some(
    (path) => /\/mutations\/.*json$/.test(path) && world.edits.some(({ id }) => path.includes(id)),
  )
  if (phone.isStalled || isCorrectedTimeUnflushed) return
  world.faultKinds.push("powerLoss")
  phone.endProcess()
  const emptiedPaths = fileSystem.losePower(writeCount)
  for (const record of world.records) {
    if (emptiedPaths.some((path) => path.includes(`drafts/${record.id}`)))
      record.mayRemainDraft = true
  }
}

/** The user clears the offline copy, and a request of the pull that follows fails. */
async function interruptFirstPull(world: ModelWorld, phone: ModelPhone, choice: number) {
  await phone.ensureRunning()
  await setConnected(world, phone, true)
  await phone.waitUntilIdle()
  phone.faults.pullRequestsUntilFailure = 2 + (choice % 4)
  await phone.trySave(({ pull }) => pull.clearProject(world.scope.projectId))
  await phone.waitUntilIdle()
  await pressSyncNow(phone)
}

function pressSyncNow(phone: ModelPhone) {
  return phone.trySave(({ connection }) => connection.refreshConnection())
}

async function switchUser(world: ModelWorld, phone: ModelPhone) {
  if (phone.isStalled) return
  world.faultKinds.push("userSwitch")
  await phone.signIn(world.members.contractor)
  expect(listQueueItems(phone.workspace), "the queue that another user sees").toEqual([])
  expect(phone.workspace.notices.listItems(), "the notices that another user sees").toEqual([])
  expect(phone.workspace.drafts.listItems(), "the drafts that another user sees").toEqual([])
  await phone.signIn(phone.member)
}

/** The model steps that inject faults and that clear them. */
export const FAULT_STEPS: Record<string, ModelStep> = {
  stallRequest: { weight: 1, run: (_, { faults }) => faults.pushFaults.push("stall") },
  delayRequest: { weight: 1, run: (_, { faults }) => faults.pushFaults.push("lateDelivery") },
  loseAcknowledgement: {
    weight: 16,
    run: (_, { faults }) => faults.pushFaults.push("lostAcknowledgement"),
  },
  failPull: {
    weight: 1,
    run: (_, { faults }, choice) => (faults.pullRequestsUntilFailure = 1 + (choice % 6)),
  },
  interruptFirstPull: { weight: 2, run: interruptFirstPull },
  losePower: {
    weight: 2,
    run: (world, phone, choice) => losePower(world, phone, 1 + (choice % 12)),
  },
  losePowerAfterSubmitting: {
    weight: 4,
    async run(world, phone, choice) {
      await submitRecord(world, phone, 1)
      if (choice < 50) await phone.waitUntilIdle()
      losePower(world, phone, 2 + (choice % 12))
    },
  },
  crashApp: {
    weight: 3,
    run: (_, { faults }, choice) => (faults.fileChangesUntilCrash = 1 + (choice % 12)),
  },
  fillStorage: {
    weight: 3,
    run: (_, { faults }, choice) => (faults.failingWriteCount = 1 + (choice % 4)),
  },
  switchUser: { weight: 2, run: switchUser },

  disconnectPhone: { weight: 2, run: (world, phone) => setConnected(world, phone, false) },
  reconnectPhone: { weight: 12, run: (world, phone) => setConnected(world, phone, true) },

  setClockTo1970: {
    weight: 1,
    run: (world, phone) => setClockError(world, phone, YEAR_1970_ERROR_MS),
  },
  setClockToNextYear: {
    weight: 1,
    run: (world, phone) => setClockError(world, phone, 365 * millisecondsInDay),
  },
  correctClock: { weight: 18, run: (world, phone) => setClockError(world, phone, 0) },

  demoteLandman: { weight: 1, run: (world) => setLandmanDemoted(world, true) },
  restoreLandman: { weight: 6, run: (world) => setLandmanDemoted(world, false) },

  expirePlan: { weight: 1, run: (world) => setPlanExpired(world, true) },
  renewPlan: { weight: 10, run: (world) => setPlanExpired(world, false) },

  pressSyncNow: { weight: 4, run: (_, phone) => pressSyncNow(phone) },
  waitForRequests: { weight: 20, run: (_, phone) => phone.waitUntilIdle() },
}

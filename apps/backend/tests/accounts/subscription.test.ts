import { randomUUID } from "node:crypto"
import { buildUpdate } from "@acrewatt/domain/sync/document-write"
import { addDays } from "date-fns"
import { Mutex } from "es-toolkit"
import { execa } from "execa"
import { describe, expect, test, vi } from "vitest"
import { buildFakeReceipt } from "../../../../dev/fakes/fake-receipt"
import { seedDocuments } from "../../../../dev/seed/seed-documents"
import { type SeededOrganization, seedOrganization } from "../../../../dev/seed/seed-organization"
import { DEV_PROJECT_ID } from "../../../../dev/settings"
import { createAccountFunctions } from "../../src/accounts/functions"
import { requireOrganization } from "../../src/accounts/organization-writes"
import { defineExpirePlans } from "../../src/accounts/subscription/expire-plans"
import type { ReceiptVerifier } from "../../src/accounts/subscription/receipt-verifier"
import { getOrganizationScope } from "../../src/core/documents"
import { callFunction } from "../support/call-function"
import { callAccountFunction } from "./support"

function buildSubscription(remainingDays: number, subscriptionId: string = randomUUID()) {
  const expiresAt = addDays(Date.now(), remainingDays).getTime()
  return { subscriptionId, planId: "monthly", expiresAt }
}

function applyPurchase({ members }: SeededOrganization, subscription = buildSubscription(30)) {
  const receipt = buildFakeReceipt(subscription)
  return callAccountFunction("applyPurchase", members.owner, { receipt })
}

async function seedSubscriber() {
  const organization = await seedOrganization({ planExpiresAt: null })
  const subscription = buildSubscription(30)
  await applyPurchase(organization, subscription)
  return { ...organization, subscription }
}

/** Leaves `planStatus` as it is when the scheduler has not run. */
function moveExpiryToPast(orgId: string, dayCount: number) {
  const planExpiresAt = addDays(Date.now(), -dayCount).getTime()
  return seedDocuments(getOrganizationScope(orgId), [buildUpdate("orgs", orgId, { planExpiresAt })])
}

describe("applyPurchase", () => {
  test("writes the plan of a verified receipt", async () => {
    const { orgId, subscription } = await seedSubscriber()

    expect(await requireOrganization(orgId)).toMatchObject({
      planStatus: "active",
      planId: "monthly",
      planExpiresAt: subscription.expiresAt,
    })
  })

  test("refuses a receipt that the verifier does not accept", async () => {
    const { owner } = (await seedOrganization()).members

    const call = callAccountFunction("applyPurchase", owner, { receipt: "unknown" })

    await expect(call).rejects.toThrow("could not be verified")
  })

  test("refuses any receipt of a subscription that another organisation has used", async () => {
    const { subscription } = await seedSubscriber()
    const renewal = buildSubscription(60, subscription.subscriptionId)

    const call = applyPurchase(await seedOrganization({ planExpiresAt: null }), renewal)

    await expect(call).rejects.toThrow("another organisation")
  })

  test("does not shorten a plan with an older subscription", async () => {
    const subscriber = await seedSubscriber()

    await applyPurchase(subscriber, buildSubscription(-100))

    const { planExpiresAt } = await requireOrganization(subscriber.orgId)
    expect(planExpiresAt).toBe(subscriber.subscription.expiresAt)
  })

  test("shortens a plan when its own subscription has ended early", async () => {
    const subscriber = await seedSubscriber()
    const refunded = buildSubscription(-8, subscriber.subscription.subscriptionId)

    await expect(applyPurchase(subscriber, refunded)).resolves.toEqual({ planStatus: "expired" })
  })

  test("refuses a fake receipt with the dependencies of the production entry point", async () => {
    vi.doMock("../../src/create-functions", () => ({ createFunctions: createAccountFunctions }))
    const { default: productionFunctions } = await import("../../src/index")
    const { owner } = (await seedOrganization({ planExpiresAt: null })).members
    const receipt = buildFakeReceipt(buildSubscription(30))

    const call = callFunction(Reflect.get(productionFunctions, "applyPurchase"), owner, { receipt })

    await expect(call).rejects.toThrow("could not be verified")
  })
})

describe("before the scheduler has run", () => {
  async function renameAfterExpiry(dayCount: number) {
    const { orgId, members } = await seedOrganization()
    await moveExpiryToPast(orgId, dayCount)
    await callAccountFunction("renameOrganization", members.owner, { name: "Sandhill Energy" })
  }

  test("a function accepts a write 6 days after expiry", async () => {
    await expect(renameAfterExpiry(6)).resolves.toBeUndefined()
  })

  test("a function refuses a write 8 days after expiry", async () => {
    await expect(renameAfterExpiry(8)).rejects.toThrow("read-only")
  })
})

describe("expirePlans", () => {
  async function runScheduler(verifier: ReceiptVerifier | null) {
    await defineExpirePlans(verifier).run({ scheduleTime: new Date().toISOString() })
  }

  test.each([
    ["grace", 1],
    ["expired", 8],
  ])("writes %s for a plan that ended %i days ago", async (expectedStatus, dayCount) => {
    const { orgId } = await seedOrganization()
    await moveExpiryToPast(orgId, dayCount)

    await runScheduler(null)

    expect((await requireOrganization(orgId)).planStatus).toBe(expectedStatus)
  })

  test("updates other plans while the vendor has not answered about one", async () => {
    const [stalled, other] = await Promise.all([seedSubscriber(), seedOrganization()])
    await moveExpiryToPast(stalled.orgId, 2)
    await moveExpiryToPast(other.orgId, 1)
    const vendorLock = new Mutex()
    await vendorLock.acquire()

    const run = runScheduler({
      async verifyReceipt(receipt) {
        if (receipt.includes(stalled.subscription.subscriptionId)) await vendorLock.acquire()
        return null
      },
    })

    await expect
      .poll(() => requireOrganization(other.orgId), { timeout: 30_000 })
      .toHaveProperty("planStatus", "grace")
    vendorLock.release()
    await run
  })

  test("extends a plan that the vendor has renewed", async () => {
    const { orgId, subscription } = await seedSubscriber()
    await moveExpiryToPast(orgId, 1)
    const renewal = buildSubscription(29, subscription.subscriptionId)

    await runScheduler({
      verifyReceipt: async (receipt) => (receipt.includes(renewal.subscriptionId) ? renewal : null),
    })

    expect((await requireOrganization(orgId)).planExpiresAt).toBe(renewal.expiresAt)
  })
})

describe("set-plan", () => {
  function runSetPlan(orgId: string, expiryDate: string) {
    const options = { env: { GOOGLE_CLOUD_PROJECT: DEV_PROJECT_ID }, reject: false }
    return execa("npm", ["run", "-s", "set-plan", "--", orgId, expiryDate], options)
  }

  test("sets a plan that lasts to the end of the date", async () => {
    const { orgId } = await seedOrganization({ planExpiresAt: null })

    await runSetPlan(orgId, "2099-12-31")

    expect(await requireOrganization(orgId)).toMatchObject({
      planStatus: "active",
      planExpiresAt: Date.UTC(2100, 0, 1) - 1,
    })
  })

  test("rejects a date that does not exist and prints it", async () => {
    const { exitCode, stderr } = await runSetPlan("organization", "2099-02-30")

    expect(exitCode).toBe(1)
    expect(stderr).toContain("received 2099-02-30")
  })
})

import { getPlanStatus } from "@acrewatt/domain/accounts/plan"
import { addDays } from "date-fns"
import type { Billing, Entitlement, Plan, PurchaseResult } from "@/services/billing"
import { RemoteError } from "@/services/remote-error"
import type { SyncServices } from "@/services/services"
import type { Subscription } from "../../apps/backend/src/accounts/subscription/receipt-verifier"
import { buildFakeReceipt } from "./fake-receipt"

const SUBSCRIPTION_PATH = "fake-billing/subscription.json"

const YEARLY_PLAN: Plan = {
  id: "yearly",
  name: "Yearly",
  description: "Two months free",
  price: "$4,900",
  period: "year",
}

const PLANS: Plan[] = [
  YEARLY_PLAN,
  {
    id: "monthly",
    name: "Monthly",
    description: "Cancel any time",
    price: "$490",
    period: "month",
  },
]

const DAYS_BY_PERIOD = { month: 30, year: 365 }
const REMAINING_DAYS_BY_STATUS = { active: 365, grace: -2, expired: -8 }

export type StoreResponse = PurchaseResult["outcome"] | "unreachable"

export interface FakeBilling extends Billing {
  /** Starts a yearly subscription without a purchase. */
  startSubscription: () => Promise<Entitlement>
  /** Moves the expiry of the current subscription so that it has `status`. */
  setStatus: (status: Entitlement["status"]) => Promise<Entitlement>
}

interface FakeBillingOptions extends Pick<SyncServices, "fileSystem" | "createId"> {
  getStoreResponse: () => StoreResponse | Promise<StoreResponse>
}

function toEntitlement(subscription: Subscription): Entitlement {
  const { planId, expiresAt } = subscription
  const status = getPlanStatus({ planExpiresAt: expiresAt }, Date.now()) as Entitlement["status"]
  return { planId, expiresAt, status, receipt: buildFakeReceipt(subscription) }
}

/** Keeps one subscription on the device, as a store account does. */
export function createFakeBilling(options: FakeBillingOptions): FakeBilling {
  const { fileSystem, createId, getStoreResponse } = options

  async function requestStoreOutcome(): Promise<PurchaseResult["outcome"]> {
    const response = await getStoreResponse()
    if (response === "unreachable") throw new RemoteError("unavailable", "Simulated store outage")
    return response
  }

  async function readSubscription(): Promise<Subscription | null> {
    if ((await fileSystem.getSizeBytes(SUBSCRIPTION_PATH)) === null) return null
    return JSON.parse(await fileSystem.readText(SUBSCRIPTION_PATH))
  }

  async function saveSubscription(
    { subscriptionId, planId }: Omit<Subscription, "expiresAt">,
    remainingDays: number,
  ): Promise<Entitlement> {
    const expiresAt = addDays(Date.now(), remainingDays).getTime()
    const subscription = { subscriptionId, planId, expiresAt }
    await fileSystem.writeFile(SUBSCRIPTION_PATH, JSON.stringify(subscription))
    return toEntitlement(subscription)
  }

  function startSubscription({ id, period } = YEARLY_PLAN): Promise<Entitlement> {
    return saveSubscription({ subscriptionId: createId(), planId: id }, DAYS_BY_PERIOD[period])
  }

  async function getEntitlement(): Promise<Entitlement | null> {
    await requestStoreOutcome()
    const subscription = await readSubscription()
    return subscription && toEntitlement(subscription)
  }

  return {
    async getPlans() {
      await requestStoreOutcome()
      return PLANS
    },

    async purchase(planId) {
      const plan = PLANS.find(({ id }) => id === planId)
      if (!plan) throw new RangeError(`planId must be a listed plan, received ${planId}`)
      const outcome = await requestStoreOutcome()
      if (outcome !== "purchased") return { outcome }
      return { outcome, entitlement: await startSubscription(plan) }
    },

    restore: getEntitlement,
    getEntitlement,
    startSubscription,

    async setStatus(status) {
      const subscription = await readSubscription()
      if (!subscription) throw new Error(`Cannot set status ${status}: there is no subscription`)
      return saveSubscription(subscription, REMAINING_DAYS_BY_STATUS[status])
    },
  }
}

import type { PlanStatus } from "@acrewatt/domain/accounts/organization"

export interface Plan {
  id: string
  name: string
  description: string
  /** Formatted by the vendor in the buyer's currency: "$490". */
  price: string
  period: "month" | "year"
}

export interface Entitlement {
  planId: string
  status: Exclude<PlanStatus, "none">
  expiresAt: number
  /** The proof of purchase. The server trusts only what its verifier reads from this. */
  receipt: string
}

export type PurchaseResult =
  | { outcome: "purchased"; entitlement: Entitlement }
  | { outcome: "cancelled" | "refused" }

/** The vendor that sells subscriptions. With no answer, a method rejects with `RemoteError`. */
export interface Billing {
  getPlans: () => Promise<Plan[]>
  /** Rejects a `planId` that `getPlans` does not list. */
  purchase: (planId: string) => Promise<PurchaseResult>
  /** Asks the vendor for an earlier purchase, which may prompt the user. Null if there is none. */
  restore: () => Promise<Entitlement | null>
  /** Returns the latest purchase known on this device, without a prompt. */
  getEntitlement: () => Promise<Entitlement | null>
}

import { describe, expect, test } from "vitest"
import type { Billing, Entitlement } from "@/services/billing"
import type { ReceiptVerifier } from "../../backend/src/accounts/subscription/receipt-verifier"

interface BillingFixture {
  /** For a buyer with no earlier purchase. */
  billing: Billing
  verifier: ReceiptVerifier
  /** Decides how the vendor answers from now on. It starts as "purchased". */
  setVendorResponse: (response: "purchased" | "cancelled" | "refused" | "unreachable") => void
}

async function purchaseFirstPlan(billing: Billing) {
  const [plan] = await billing.getPlans()
  const result = await billing.purchase(plan!.id)
  return { plan: plan!, ...(result as { outcome: string; entitlement: Entitlement }) }
}

/** The behaviour that the paywall and the functions need from any Billing and its verifier. */
export function describeBillingContract(name: string, createFixture: () => BillingFixture) {
  describe(`${name} meets the Billing contract`, () => {
    test("has nothing to report or restore before a purchase", async () => {
      const { billing } = createFixture()

      expect([await billing.getEntitlement(), await billing.restore()]).toEqual([null, null])
    })

    test("a purchase gives an active entitlement to its plan", async () => {
      const { plan, entitlement } = await purchaseFirstPlan(createFixture().billing)

      expect(entitlement).toMatchObject({ planId: plan.id, status: "active" })
      expect(entitlement.expiresAt).toBeGreaterThan(Date.now())
    })

    test("the verifier reads the plan and the expiry from a receipt", async () => {
      const { billing, verifier } = createFixture()
      const { receipt, planId, expiresAt } = (await purchaseFirstPlan(billing)).entitlement

      expect(await verifier.verifyReceipt(receipt)).toMatchObject({ planId, expiresAt })
    })

    test.each(["restore", "getEntitlement"] as const)(
      "%s gives a receipt of the purchased subscription",
      async (method) => {
        const { billing, verifier } = createFixture()
        const { entitlement } = await purchaseFirstPlan(billing)
        const expectedSubscription = await verifier.verifyReceipt(entitlement.receipt)

        const { receipt } = (await billing[method]())!

        expect(await verifier.verifyReceipt(receipt)).toEqual(expectedSubscription)
      },
    )

    test("the verifier returns null for a receipt that the vendor did not issue", async () => {
      expect(await createFixture().verifier.verifyReceipt("not a receipt")).toBeNull()
    })

    test.each(["cancelled", "refused"] as const)(
      "a %s purchase resolves with that outcome and no entitlement",
      async (expectedOutcome) => {
        const { billing, setVendorResponse } = createFixture()
        setVendorResponse(expectedOutcome)

        const { outcome } = await purchaseFirstPlan(billing)

        expect([outcome, await billing.getEntitlement()]).toEqual([expectedOutcome, null])
      },
    )

    test("rejects a plan that is not listed", async () => {
      await expect(createFixture().billing.purchase("unlisted")).rejects.toBeInstanceOf(Error)
    })

    test("a restore rejects as unavailable when the vendor cannot be reached", async () => {
      const { billing, setVendorResponse } = createFixture()
      setVendorResponse("unreachable")

      await expect(billing.restore()).rejects.toMatchObject({ kind: "unavailable" })
    })
  })
}

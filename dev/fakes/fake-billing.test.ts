import { randomUUID } from "node:crypto"
import { expect, test } from "vitest"
import { describeBillingContract } from "@/test-support/billing-contract"
import { createFakeBilling, type StoreResponse } from "./fake-billing"
import { fakeReceiptVerifier } from "./fake-receipt"
import { createMemoryFileSystem } from "./memory-file-system"

function createFixture() {
  let storeResponse: StoreResponse = "purchased"
  return {
    billing: createFakeBilling({
      fileSystem: createMemoryFileSystem(),
      createId: randomUUID,
      getStoreResponse: () => storeResponse,
    }),
    verifier: fakeReceiptVerifier,
    setVendorResponse: (response: StoreResponse) => void (storeResponse = response),
  }
}

describeBillingContract("The fake", createFixture)

test.each(["active", "grace", "expired"] as const)("the fake is %s on demand", async (status) => {
  const { billing } = createFixture()
  await billing.startSubscription()

  await billing.setStatus(status)

  expect(await billing.getEntitlement()).toMatchObject({ status })
})

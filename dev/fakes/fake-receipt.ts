import type {
  ReceiptVerifier,
  Subscription,
} from "../../apps/backend/src/accounts/subscription/receipt-verifier"

export const FAKE_RECEIPT_PREFIX = "fake-receipt:"

export function buildFakeReceipt(subscription: Subscription): string {
  return FAKE_RECEIPT_PREFIX + JSON.stringify(subscription)
}

/** Accepts what `buildFakeReceipt` wrote. Only the dev entry point of the functions injects it. */
export const fakeReceiptVerifier: ReceiptVerifier = {
  async verifyReceipt(receipt) {
    if (!receipt.startsWith(FAKE_RECEIPT_PREFIX)) return null
    return JSON.parse(receipt.slice(FAKE_RECEIPT_PREFIX.length))
  },
}

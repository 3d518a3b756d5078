export interface Subscription {
  /** The same for every renewal and every receipt of one subscription. */
  subscriptionId: string
  planId: string
  expiresAt: number
}

/** The server-side interface of a billing vendor. `Billing` is the client side. */
export interface ReceiptVerifier {
  /**
   * Returns the current state of the subscription that `receipt` belongs to, or null if the vendor
   * did not issue it. Rejects if the vendor cannot be reached.
   */
  verifyReceipt: (receipt: string) => Promise<Subscription | null>
}

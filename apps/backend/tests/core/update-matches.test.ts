import { getFirestore, GrpcStatus, WriteBatch } from "firebase-admin/firestore"
import { expect, onTestFinished, test, vi } from "vitest"
import { connectAdminToEmulators } from "../../../../dev/seed/seed-documents"
import { updateMatches } from "../../src/core/update-matches"

const SIZE_ERROR = Object.assign(new Error("Transaction too big"), {
  code: GrpcStatus.INVALID_ARGUMENT,
})

/** The emulator has no size limit, so a test makes `commit` fail. */
async function seedMatches() {
  connectAdminToEmulators()
  const collection = getFirestore().collection(`scratch/${crypto.randomUUID()}/items`)
  await Promise.all([1, 2, 3].map(() => collection.add({ createdBy: "member" })))
  const commit = vi.spyOn(WriteBatch.prototype, "commit")
  onTestFinished(() => commit.mockRestore())
  return { query: collection.where("createdBy", "==", "member"), commit }
}

test("updates every match after a page was too large to commit", async () => {
  const { query, commit } = await seedMatches()
  commit.mockRejectedValueOnce(SIZE_ERROR)

  expect(await updateMatches(query, { createdBy: "successor" })).toBe(3)
})

test("rejects when a single document cannot be committed", async () => {
  const { query, commit } = await seedMatches()
  commit.mockRejectedValue(SIZE_ERROR)

  await expect(updateMatches(query, { createdBy: "successor" })).rejects.toBe(SIZE_ERROR)
})

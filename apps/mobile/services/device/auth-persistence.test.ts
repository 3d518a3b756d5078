import { deleteItemAsync, setItemAsync } from "expo-secure-store"
import { expect, test, vi } from "vitest"
import { createAuthPersistence } from "./auth-persistence"

vi.mock("firebase/auth", () => ({ getReactNativePersistence: (storage) => storage }))
vi.mock("expo-secure-store", () => ({
  AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY: 1,
  setItemAsync: vi.fn(),
  deleteItemAsync: vi.fn(),
}))

test("stores Firebase's user under a key that SecureStore accepts", async () => {
  await createAuthPersistence().setItem("firebase:authUser:key:[DEFAULT]", "{}")

  expect(vi.mocked(setItemAsync).mock.lastCall[0]).toMatch(/^[\w.-]+$/)
})

test("resolves a removal that full storage fails, so that Firebase reads the saved user", async () => {
  vi.spyOn(console, "warn").mockImplementationOnce(() => {})
  vi.mocked(deleteItemAsync).mockRejectedValueOnce(new Error("Could not delete the item"))

  await expect(createAuthPersistence().removeItem("__sak")).resolves.toBeUndefined()
})

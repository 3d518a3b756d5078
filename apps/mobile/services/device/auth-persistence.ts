import * as SecureStore from "expo-secure-store"
import { getReactNativePersistence, type Persistence } from "firebase/auth"

/** Keeps the token readable when an upload continues after the phone has been locked. */
const OPTIONS = { keychainAccessible: SecureStore.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY }

/** SecureStore refuses the `:`, `[` and `]` in Firebase's keys. */
function toSecureStoreKey(key: string): string {
  return key.replace(/[^\w.-]/g, "_")
}

export function createAuthPersistence(): Persistence {
  return getReactNativePersistence({
    getItem: (key) => SecureStore.getItemAsync(toSecureStoreKey(key), OPTIONS),
    setItem: (key, value) => SecureStore.setItemAsync(toSecureStoreKey(key), value, OPTIONS),
    // Android fails a removal when storage is full. Firebase removes a test key at start, and ignores
    // the saved user if that fails.
    removeItem: (key) =>
      SecureStore.deleteItemAsync(toSecureStoreKey(key), OPTIONS).catch((error) =>
        console.warn(`Cannot remove key ${key} from SecureStore`, error),
      ),
  })
}

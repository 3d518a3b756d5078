// The React Native build of firebase/auth exports this function, but its default types omit it.
import type { Persistence, ReactNativeAsyncStorage } from "firebase/auth"

declare module "firebase/auth" {
  export function getReactNativePersistence(storage: ReactNativeAsyncStorage): Persistence
}

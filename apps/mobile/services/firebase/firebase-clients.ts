import { type FirebaseApp, type FirebaseOptions, initializeApp, setLogLevel } from "firebase/app"
import { type Auth, initializeAuth, type Persistence } from "firebase/auth"
import {
  type Firestore,
  initializeFirestore,
  memoryEagerGarbageCollector,
  memoryLocalCache,
} from "firebase/firestore"
import {
  type Firestore as LiteFirestore,
  initializeFirestore as initializeLiteFirestore,
} from "firebase/firestore/lite"
import { type Functions, getFunctions } from "firebase/functions"
import type { SyncServices } from "@/services/services"
import { createFirebaseAuth } from "./firebase-auth"
import { createFirebaseFunctions } from "./firebase-functions"
import { createFirestoreDatabase } from "./firestore-database"
import { createFirestoreListeners } from "./firestore-listeners"

export interface FirebaseClients {
  app: FirebaseApp
  auth: Auth
  firestore: Firestore
  liteFirestore: LiteFirestore
  functions: Functions
}

export function createFirebaseClients(
  options: FirebaseOptions,
  persistence: Persistence,
  appName?: string,
): FirebaseClients {
  // At the default level, each failed write is logged with the content of its documents.
  setLogLevel("error")
  const app = initializeApp(options, appName)
  return {
    app,
    auth: initializeAuth(app, { persistence }),
    // The app has its own cache. By default, each new listener scans every document seen so far.
    firestore: initializeFirestore(app, {
      localCache: memoryLocalCache({ garbageCollector: memoryEagerGarbageCollector() }),
    }),
    liteFirestore: initializeLiteFirestore(app, { ignoreUndefinedProperties: true }),
    functions: getFunctions(app),
  }
}

export function createFirebaseServices(
  clients: FirebaseClients,
): Pick<SyncServices, "auth" | "database" | "functions"> {
  const listeners = createFirestoreListeners(clients.firestore)
  return {
    auth: createFirebaseAuth(clients.auth),
    database: createFirestoreDatabase(clients.liteFirestore, listeners),
    functions: createFirebaseFunctions(clients.functions),
  }
}

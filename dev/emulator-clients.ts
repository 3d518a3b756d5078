import { connectAuthEmulator, type Persistence } from "firebase/auth"
import { connectFirestoreEmulator } from "firebase/firestore"
import { connectFirestoreEmulator as connectLiteFirestoreEmulator } from "firebase/firestore/lite"
import { connectFunctionsEmulator } from "firebase/functions"
import { createFirebaseClients, type FirebaseClients } from "@/services/firebase/firebase-clients"
import { BACKEND_PORTS, DEV_HOST, DEV_PROJECT_ID, getDevUrl } from "./settings"

export const EMULATOR_OPTIONS = { projectId: DEV_PROJECT_ID, apiKey: "demo-key", appId: "demo-app" }

export function createEmulatorClients(persistence: Persistence, appName?: string): FirebaseClients {
  const clients = createFirebaseClients(EMULATOR_OPTIONS, persistence, appName)
  connectAuthEmulator(clients.auth, getDevUrl("auth"), { disableWarnings: true })
  connectFirestoreEmulator(clients.firestore, DEV_HOST, BACKEND_PORTS.firestore)
  connectLiteFirestoreEmulator(clients.liteFirestore, DEV_HOST, BACKEND_PORTS.firestore)
  connectFunctionsEmulator(clients.functions, DEV_HOST, BACKEND_PORTS.functions)
  return clients
}

import { fileURLToPath } from "node:url"
import { configDefaults, defineConfig } from "vitest/config"

const BACKEND_TESTS = ["apps/backend/tests/**/*.test.ts"]
const SYNC_TESTS = ["**/*.emulator.test.ts"]
/**
 * These must run last, because their thousands of documents slow each later query of the emulator.
 * Vitest orders projects by name, and `emulator-sync-isolated` sorts last.
 */
const BULK_SYNC_TESTS = ["**/{push,pull,project-import}.emulator.test.ts"]
const REFERENCE_TESTS = ["**/*.reference.test.ts"]

/** These replace modules or globals, so they cannot share a worker with other files. */
const ISOLATED_DIRECTORIES = "{apps/mobile/services/device,packages/formats}"

function resolvePath(relativePath: string): string {
  return fileURLToPath(new URL(relativePath, import.meta.url))
}

/**
 * The browser build listens over WebChannel, as a phone does. The Node build uses gRPC, whose
 * listen streams the Firestore emulator corrupts under concurrent writes.
 */
const WEB_CHANNEL_ALIAS = {
  find: /^firebase\/firestore$/,
  replacement: resolvePath("node_modules/@firebase/firestore/dist/index.esm.js"),
}

/**
 * The emulator's answer to a read in a transaction that a lock timeout has ended. The Admin SDK
 * retries Firestore's own message, "transaction has expired", but not this one.
 */
const BACKEND_RETRY = { count: 2, condition: /Transaction is invalid or closed/ }

const SYNC_OPTIONS = {
  alias: [WEB_CHANNEL_ALIAS],
  restoreMocks: true,
  // On rare occasions, the emulator omits a write that commits while a listener starts.
  retry: process.env.CI ? 2 : 0,
}

const NON_UNIT_TESTS = [
  ...configDefaults.exclude,
  ...BACKEND_TESTS,
  ...SYNC_TESTS,
  ...REFERENCE_TESTS,
]

export default defineConfig({
  resolve: { alias: { "@": resolvePath("apps/mobile") } },
  test: {
    // More would only queue at the emulators.
    maxWorkers: 2,
    testTimeout: 120_000,
    hookTimeout: 120_000,
    expect: { poll: { timeout: 40_000 } },
    projects: [
      {
        name: "unit",
        include: ["**/*.test.ts"],
        exclude: [...NON_UNIT_TESTS, `${ISOLATED_DIRECTORIES}/**`],
        isolate: false,
      },
      {
        name: "unit-isolated",
        include: [`${ISOLATED_DIRECTORIES}/**/*.test.ts`],
        exclude: NON_UNIT_TESTS,
      },
      { name: "emulator-backend", include: BACKEND_TESTS, isolate: false, retry: BACKEND_RETRY },
      {
        ...SYNC_OPTIONS,
        name: "emulator-sync",
        include: SYNC_TESTS,
        exclude: [...configDefaults.exclude, ...BULK_SYNC_TESTS, `${ISOLATED_DIRECTORIES}/**`],
        isolate: false,
      },
      {
        ...SYNC_OPTIONS,
        name: "emulator-sync-isolated",
        include: [...BULK_SYNC_TESTS, `${ISOLATED_DIRECTORIES}/**/*.emulator.test.ts`],
      },
      { name: "reference", include: REFERENCE_TESTS },
    ].map((test) => ({ extends: true, test })),
  },
})

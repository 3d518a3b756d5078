import { fileURLToPath } from "node:url"
import { configDefaults, defineConfig } from "vitest/config"

const EMULATOR_TESTS = ["apps/backend/tests/**/*.test.ts", "**/*.emulator.test.ts"]
const REFERENCE_TESTS = ["**/*.reference.test.ts"]

export default defineConfig({
  resolve: { alias: { "@": fileURLToPath(new URL("apps/mobile", import.meta.url)) } },
  test: {
    testTimeout: 120_000,
    hookTimeout: 120_000,
    expect: { poll: { timeout: 40_000 } },
    projects: [
      {
        extends: true,
        test: {
          name: "unit",
          include: ["**/*.test.ts"],
          exclude: [...configDefaults.exclude, ...EMULATOR_TESTS, ...REFERENCE_TESTS],
        },
      },
      // The Firestore emulator sometimes corrupts a gRPC listen stream, which then stalls for a minute.
      { extends: true, test: { name: "emulator", include: EMULATOR_TESTS, retry: 2 } },
      { extends: true, test: { name: "reference", include: REFERENCE_TESTS } },
    ],
  },
})

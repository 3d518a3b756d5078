/** Large CommonJS packages. Many of the others ship only ES modules, JSX or TypeScript. */
const PACKAGES_WITHOUT_TRANSFORM = [
  "@?firebase(-admin)?",
  "@google-cloud",
  "@grpc",
  "@babel",
  "@react-native/babel-preset",
  "google-[^/]+",
  "protobufjs",
  "date-fns",
  "es-toolkit",
  "joi",
  "react",
  "react-test-renderer",
  "sharp",
]

function buildProject(platform) {
  const babelTransform = [
    "babel-jest",
    { presets: ["babel-preset-expo"], caller: { name: "metro", bundler: "jest", platform } },
  ]
  return {
    preset: `jest-expo/${platform}`,
    rootDir: `${import.meta.dirname}/../..`,
    roots: ["<rootDir>/apps/mobile"],
    testMatch: ["**/*.test.tsx"],
    // Resolves Firebase to its Node build, which can reach the emulators from Jest.
    testEnvironment: "node",
    transform: {
      "\\.mjs$": babelTransform,
      "\\.[jt]sx?$": babelTransform,
    },
    transformIgnorePatterns: [`/node_modules/(${PACKAGES_WITHOUT_TRANSFORM.join("|")})/`],
    moduleNameMapper: {
      "^@/(.*)$": "<rootDir>/apps/mobile/$1",
      // The build that Metro picks. The Node build needs more than Expo's UTF-8-only TextDecoder.
      "^@exodus/bytes/utf16.js$": "<rootDir>/node_modules/@exodus/bytes/utf16.native.js",
    },
    setupFilesAfterEnv: ["<rootDir>/apps/mobile/test-support/jest-setup.ts"],
  }
}

// Without this, Expo replaces `fetch` with a stub that never answers.
process.env.EXPO_PUBLIC_USE_RN_FETCH = "1"
// Testing Library would take a spy on `setTimeout` for fake timers, and stop waiting in real time.
process.env.RNTL_SKIP_AUTO_DETECT_FAKE_TIMERS = "1"

export default {
  projects: [buildProject("ios"), buildProject("android")],
  testTimeout: 180_000,
  // Each test file leaves a copy of the app in memory, which would exhaust a single worker's heap.
  workerIdleMemoryLimit: "1500MB",
  // The Firebase clients keep their connections open.
  forceExit: true,
}

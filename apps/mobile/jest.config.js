/** Prefixes of the packages that ship Flow or rely on babel-preset-expo. */
const BABEL_PACKAGES = [
  "react-native/(?!Libraries/Renderer/implementations)",
  "@react-native/(?!babel-preset)",
  "jest-expo",
]

/** Prefixes of the other packages that ship JSX, TypeScript or only ES modules. */
const ESBUILD_PACKAGES = [
  "react-native-(gesture-handler|keyboard-controller|reanimated|safe-area|worklets|zoom-toolkit)",
  "@?expo",
  "@react-navigation",
  "standard-navigation",
  "@rn-primitives",
  "uniwind",
  "@exodus",
  "@formatjs",
  "clipper2-ts",
  "d3-",
  "flatbush",
  "kdbush",
  "supercluster",
  "p-limit",
  "yocto-queue",
  "quick-lru",
]

function buildProject(platform) {
  // `engine` selects the transforms that Metro applies for a phone.
  const caller = { name: "metro", bundler: "jest", engine: "hermes", platform }
  const babelTransform = ["babel-jest", { presets: ["babel-preset-expo"], caller }]
  return {
    preset: `jest-expo/${platform}`,
    rootDir: `${import.meta.dirname}/../..`,
    roots: ["<rootDir>/apps/mobile"],
    testMatch: ["**/tests/component-tests.ts"],
    // Resolves Firebase to its Node build, which can reach the emulators from Jest.
    testEnvironment: "node",
    clearMocks: true,
    // Each look-up of a global is slow in Jest's sandbox, unless the global is listed here.
    sandboxInjectedGlobals: ["Array", "Error", "Math", "Number", "Object", "String"],
    transform: {
      [`/node_modules/(${ESBUILD_PACKAGES.join("|")}).*\\.m?[jt]sx?$`]: [
        "<rootDir>/apps/mobile/test-support/esbuild-transformer.js",
        { platform },
      ],
      "\\.[jt]sx?$": babelTransform,
    },
    transformIgnorePatterns: [
      `/node_modules/(?!${[...BABEL_PACKAGES, ...ESBUILD_PACKAGES].join("|")})`,
    ],
    moduleNameMapper: {
      "^@/(.*)$": "<rootDir>/apps/mobile/$1",
      "^lucide-react-native/icons/": "<rootDir>/apps/mobile/test-support/icon-mock.ts",
      // The build that listens over WebChannel. vitest.config.ts gives the reason.
      "^firebase/firestore$": "<rootDir>/node_modules/@firebase/firestore/dist/index.cjs.js",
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
  // One for each platform.
  maxWorkers: 2,
  // The Firebase clients keep their connections open.
  forceExit: true,
}

// Each file in native-modules/setup replaces the native code beneath one group of services.
import "./web-channel-setup"
import { readdirSync } from "node:fs"
import { configure } from "@testing-library/react-native"

configure({ asyncUtilTimeout: 40_000 })

// vitest.config.ts gives the reason.
jest.retryTimes(process.env.CI ? 2 : 0, { logErrorsBeforeRetry: true })

// Jest raises this to 100, and React's development build captures a stack for each element.
// While the modules load, jest-expo needs the deep stack to find their mocks.
beforeAll(() => {
  Error.stackTraceLimit = 5
})

// React Native's preset wraps `Date.now` in a mock, which would record React's millions of calls.
performance.now = Date.now

// Where `Buffer` exists, this library takes Expo's TextDecoder for Node's. A phone has no `Buffer`.
const nodeBuffer = globalThis.Buffer
Object.assign(globalThis, { Buffer: undefined })
require("@exodus/bytes/utf16.js")
Object.assign(globalThis, { Buffer: nodeBuffer })

for (const fileName of readdirSync(`${__dirname}/native-modules/setup`)) {
  require(`./native-modules/setup/${fileName}`)
}

// The sync engine updates screens whenever the emulators answer, which no `act` scope can enclose.
beforeEach(() => {
  Object.assign(globalThis, { IS_REACT_ACT_ENVIRONMENT: false })
})

import { expect, test } from "vitest"
import { isSameName } from "./typed-name"

test.each(["o'neill ridge", "O’Neill Ridge", " O'Neill  Ridge "])(
  "accepts %j, as a phone keyboard types it",
  (typedName) => {
    expect(isSameName(typedName, "O'Neill Ridge")).toBe(true)
  },
)

test.each(["", "O'Neill", "O'Neill Ridge 2"])("rejects the different name %j", (typedName) => {
  expect(isSameName(typedName, "O'Neill Ridge")).toBe(false)
})

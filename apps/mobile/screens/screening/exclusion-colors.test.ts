import { uniq } from "es-toolkit"
import { expect, test } from "vitest"
import { EXCLUSION_COLOR_NAMES } from "./exclusion-colors"

test("gives each cause of exclusion its own colour", () => {
  const colorNames = Object.values(EXCLUSION_COLOR_NAMES)

  expect(colorNames).toEqual(uniq(colorNames))
})

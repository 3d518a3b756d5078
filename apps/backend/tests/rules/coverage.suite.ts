import { expect, test } from "vitest"
import { listUnevaluatedExpressions } from "./rules-environment"

test("the preceding suites evaluate every expression of the rules", async () => {
  expect(await listUnevaluatedExpressions()).toEqual([])
})

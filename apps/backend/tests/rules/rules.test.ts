// The suites share one file, so that the coverage report at the end spans all of them.
import "./reads.suite"
import "./owner-writes.suite"
import "./server-writes.suite"
import "./write-conditions.suite"
import { expect, test } from "vitest"
import { listUnevaluatedExpressions } from "./rules-environment"

test("the suites evaluate every expression of the rules", async () => {
  expect(await listUnevaluatedExpressions()).toEqual([])
})

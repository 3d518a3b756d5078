// The suites share one file, so that the coverage report at the end spans all of them.
// Their tests run one at a time: of concurrent writes by one client, the wrong one can be denied.
import "./reads.suite"
import "./owner-writes.suite"
import "./server-writes.suite"
import "./write-conditions.suite"
import { expect, test } from "vitest"
import { listUnevaluatedExpressions } from "./rules-environment"

test("the suites evaluate every expression of the rules", async () => {
  expect(await listUnevaluatedExpressions()).toEqual([])
})

import { buildPortfolioEntry } from "@acrewatt/domain/portfolio/portfolio-entry"
import { expect } from "vitest"
import { readDocument, type Scope } from "../../src/core/documents"

/** Polls, because the emulator's own delivery of an event can be between a write and its recount. */
export async function expectFigures(scope: Scope, expectedFigures: object) {
  async function readFigures() {
    return buildPortfolioEntry(
      (await readDocument(scope, "projects", scope.projectId))!,
      Date.now(),
    )
  }
  await expect.poll(readFigures, { timeout: 20_000 }).toMatchObject(expectedFigures)
}

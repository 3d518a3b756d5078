import { SPARSE_SLOPES_MESSAGE } from "@acrewatt/domain/screening/data-gaps"
import { expect, test } from "vitest"
import { buildScreening } from "@/test-support/report-fixtures"
import type { ExportContext } from "./export-context"
import { buildSiteFeature } from "./export-features"

const context = {
  workspace: { view: { getDocument: () => undefined } },
  getColor: () => "#000000",
} as unknown as ExportContext

test.each([
  { hasSparseSlopes: true, expected: SPARSE_SLOPES_MESSAGE },
  { hasSparseSlopes: false, expected: "" },
])(
  "an exported site's warning follows hasSparseSlopes=$hasSparseSlopes",
  ({ hasSparseSlopes, expected }) => {
    const assessment = { ...buildScreening([{}]).assessments[0]!, hasSparseSlopes }

    const { properties } = buildSiteFeature(context, assessment.site, assessment)

    expect(properties["Estimate warning"]).toBe(expected)
  },
)

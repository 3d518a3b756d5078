import type { DocumentFields } from "@acrewatt/domain/sync/document-write"
import { COUNTY_CENTER } from "./demo-projects"

/** Returns a submitted record of typical size, for tests and benchmarks of the sync engine. */
export function buildSurveyRecord(projectId: string, authorId: string): DocumentFields<"records"> {
  const location = { ...COUNTY_CENTER, source: "gps", accuracyM: 4 } as const
  return {
    projectId,
    authorId,
    templateId: "site-survey",
    templateVersion: 1,
    parcelId: null,
    assetId: null,
    correctsRecordId: null,
    location,
    values: {
      entrance: location,
      revisitDate: "2027-01-08",
      groundCondition: "Firm",
      roadWidthM: 6.5,
      notes: "Gate on the north side is locked. The culvert at the field entrance needs widening.",
    },
    status: "submitted",
    review: null,
    createdAt: Date.UTC(2027, 0, 8, 15),
    recordDate: "2027-01-08",
  }
}

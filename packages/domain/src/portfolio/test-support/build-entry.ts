import { NEW_PROJECT_STATE, type Project } from "../../projects/project"
import { buildPortfolioEntry } from "../portfolio-entry"

export const NOW_MS = new Date(2027, 0, 8, 12).getTime()

/** Returns the entry at `NOW_MS` of a wind project, by default of 100 MW and just created. */
export function buildEntry(fields: Partial<Project> = {}) {
  const project = {
    ...NEW_PROJECT_STATE,
    name: "Cedar Ridge",
    technology: "wind",
    capacityMw: 100,
    createdAt: NOW_MS,
    ...fields,
  }
  return buildPortfolioEntry(project as Project, NOW_MS)
}

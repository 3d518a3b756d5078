import type { Phase } from "../projects/project"
import { buildCreate, type DocumentFields, type DocumentWrite } from "../sync/document-write"
import { OPEN_ITEM_STATE } from "./checklist-item"

/** The ids are the same in every project, so seeding can be repeated and evidence can refer to them. */
const ITEMS = [
  { id: "resource", phase: "screening", label: "Resource assessed" },
  { id: "grid-options", phase: "screening", label: "Grid options identified" },
  { id: "fatal-flaw-review", phase: "screening", label: "Fatal-flaw review" },
  { id: "site-visit", phase: "screening", label: "Site visit" },
  { id: "site-control", phase: "development", label: "Site control" },
  { id: "interconnection-application", phase: "development", label: "Interconnection application" },
  { id: "environmental-surveys", phase: "development", label: "Environmental surveys" },
  { id: "geotechnical-survey", phase: "development", label: "Geotechnical survey" },
  { id: "title", phase: "development", label: "Title review" },
  { id: "permits", phase: "permitting", label: "Permits issued" },
  { id: "interconnection-agreement", phase: "permitting", label: "Interconnection agreement" },
  { id: "decommissioning-plan", phase: "permitting", label: "Decommissioning plan" },
  { id: "notice-to-proceed", phase: "permitting", label: "Notice to proceed" },
  { id: "mechanical-completion", phase: "construction", label: "Mechanical completion" },
  { id: "punch-items", phase: "construction", label: "Punch items closed" },
  { id: "commissioning", phase: "construction", label: "Commissioning" },
  { id: "as-builts", phase: "construction", label: "As-built drawings" },
  { id: "decommissioning-notice", phase: "operation", label: "Decommissioning notice" },
  { id: "removal", phase: "operation", label: "Equipment removal" },
  { id: "restoration", phase: "operation", label: "Site restoration" },
] as const satisfies { id: string; phase: Phase; label: string }[]

export const DEFAULT_CHECKLIST = ITEMS.map((item, position) => ({ ...item, position }))

export type DefaultChecklistItem = (typeof DEFAULT_CHECKLIST)[number]

/** Returns the default items that `storedItems` lacks. A removed item is stored as a tombstone. */
export function listUnseededItems(storedItems: readonly { id: string }[]): DefaultChecklistItem[] {
  const storedIds = new Set(storedItems.map((item) => item.id))
  return DEFAULT_CHECKLIST.filter((item) => !storedIds.has(item.id))
}

export function buildDefaultItemWrite(
  projectId: string,
  { id, ...item }: DefaultChecklistItem,
  overrides: Partial<DocumentFields<"checklistItems">> = {},
): DocumentWrite {
  return buildCreate("checklistItems", id, {
    ...item,
    ...OPEN_ITEM_STATE,
    projectId,
    documentId: null,
    fieldEdits: {},
    ...overrides,
  })
}

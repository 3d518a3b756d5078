import { differenceInCalendarDays } from "date-fns"
import { deburr } from "es-toolkit"
import { type ChecklistProgress, getProjectSummary } from "../dashboard/project-summary"
import { getPhaseStartTime } from "../lifecycle/phase-change"
import { getNaturalSortKey } from "../natural-sort-key"
import { isAssetPhase } from "../operation/asset"
import { type Phase, PHASES, type Project, type Technology } from "../projects/project"
import { sortByKeys } from "../sort-by-keys"

/** The figures of one project. All of them come from the project document. */
export interface PortfolioEntry {
  project: Project
  phaseStartedAt: number
  /** Calendar days since `phaseStartedAt`. */
  phaseDayCount: number
  /** Of the current phase. */
  checklist: ChecklistProgress
  assetCount: number
  unhealthyAssetCount: number
}

/** `active` is every phase except `decommissioned`. */
export const PORTFOLIO_PHASES = [...PHASES, "active"] as const

export const PORTFOLIO_PROBLEMS = ["openIssues", "unhealthyAssets"] as const

export type PortfolioFilter = {
  technology?: Technology
  phase?: (typeof PORTFOLIO_PHASES)[number]
  problem?: (typeof PORTFOLIO_PROBLEMS)[number]
}

export const PORTFOLIO_ORDER_LABELS = {
  phase: "Phase",
  name: "Name",
  capacity: "Largest first",
  phaseDuration: "Longest in phase",
  checklist: "Closest to next phase",
  openIssues: "Most open issues",
  unhealthyAssets: "Most unhealthy assets",
}

export type PortfolioOrder = keyof typeof PORTFOLIO_ORDER_LABELS

/** Each key ascends. */
const SORT_KEYS: Record<PortfolioOrder, (entry: PortfolioEntry) => number> = {
  phase: ({ project }) => PHASES.indexOf(project.phase),
  name: () => 0,
  capacity: ({ project }) => -project.capacityMw,
  phaseDuration: ({ phaseStartedAt }) => phaseStartedAt,
  checklist: ({ checklist }) => -checklist.doneCount / Math.max(checklist.itemCount, 1),
  openIssues: ({ project }) => -project.openIssueCount,
  unhealthyAssets: ({ unhealthyAssetCount }) => -unhealthyAssetCount,
}

export function buildPortfolioEntry(project: Project, nowMs: number): PortfolioEntry {
  const summary = getProjectSummary(project)
  const phaseStartedAt = getPhaseStartTime(project, project.phase) ?? project.createdAt
  // A project that was moved back to permitting keeps its assets, but they cannot be opened.
  const hasAssets = isAssetPhase(project.phase)
  return {
    project,
    phaseStartedAt,
    phaseDayCount: Math.max(differenceInCalendarDays(nowMs, phaseStartedAt), 0),
    checklist: summary.checklists[project.phase],
    assetCount: hasAssets ? summary.assetCount : 0,
    unhealthyAssetCount: hasAssets ? summary.unhealthyAssetCount : 0,
  }
}

function matchesPhase(project: Project, phase: Phase | "active"): boolean {
  return phase === "active" ? project.phase !== "decommissioned" : project.phase === phase
}

/** Selects the projects of a figure, both to compute it and to list them. */
export function filterPortfolioEntries(
  entries: readonly PortfolioEntry[],
  { technology, phase, problem }: PortfolioFilter,
): PortfolioEntry[] {
  return entries.filter(
    ({ project, unhealthyAssetCount }) =>
      (!technology || project.technology === technology) &&
      (!phase || matchesPhase(project, phase)) &&
      (problem !== "openIssues" || project.openIssueCount > 0) &&
      (problem !== "unhealthyAssets" || unhealthyAssetCount > 0),
  )
}

/** Sorts `entries` by `order`, and ties by project name. */
export function sortPortfolioEntries(
  entries: readonly PortfolioEntry[],
  order: PortfolioOrder,
): PortfolioEntry[] {
  return sortByKeys(entries, (entry) => [
    SORT_KEYS[order](entry),
    getNaturalSortKey(deburr(entry.project.name)),
  ])
}

import { median, sumBy } from "es-toolkit"
import { type Phase, PHASES, TECHNOLOGIES, type Technology } from "../projects/project"
import { filterPortfolioEntries, type PortfolioEntry } from "./portfolio-entry"

export interface TechnologyTotal {
  technology: Technology
  capacityMw: number
}

interface CapacityTotal {
  projectCount: number
  capacityMw: number
  /** Only the technologies that have a project. */
  technologies: TechnologyTotal[]
}

export interface PhaseTotal extends CapacityTotal {
  phase: Phase
  /** Null if the phase has no project. */
  medianDayCount: number | null
}

export interface PortfolioTotals {
  /** Leaves decommissioned projects out. */
  active: CapacityTotal
  operatingMw: number
  /** Every phase in order. `decommissioned` is listed only if it has a project. */
  phases: PhaseTotal[]
  openIssueCount: number
  assetCount: number
  unhealthyAssetCount: number
}

export function sumCapacityMw(entries: readonly PortfolioEntry[]): number {
  return sumBy(entries, ({ project }) => project.capacityMw)
}

function getCapacityTotal(entries: readonly PortfolioEntry[]): CapacityTotal {
  const technologies = TECHNOLOGIES.map((technology) => ({
    technology,
    capacityMw: sumCapacityMw(filterPortfolioEntries(entries, { technology })),
  }))
  return {
    projectCount: entries.length,
    capacityMw: sumCapacityMw(entries),
    technologies: technologies.filter(({ capacityMw }) => capacityMw > 0),
  }
}

function getPhaseTotal(entries: readonly PortfolioEntry[], phase: Phase): PhaseTotal {
  const phaseEntries = filterPortfolioEntries(entries, { phase })
  const dayCounts = phaseEntries.map((entry) => entry.phaseDayCount)
  return {
    ...getCapacityTotal(phaseEntries),
    phase,
    medianDayCount: dayCounts.length > 0 ? Math.round(median(dayCounts)) : null,
  }
}

export function getPortfolioTotals(entries: readonly PortfolioEntry[]): PortfolioTotals {
  return {
    active: getCapacityTotal(filterPortfolioEntries(entries, { phase: "active" })),
    operatingMw: sumCapacityMw(filterPortfolioEntries(entries, { phase: "operation" })),
    phases: PHASES.map((phase) => getPhaseTotal(entries, phase)).filter(
      ({ phase, projectCount }) => phase !== "decommissioned" || projectCount > 0,
    ),
    openIssueCount: sumBy(entries, ({ project }) => project.openIssueCount),
    assetCount: sumBy(entries, (entry) => entry.assetCount),
    unhealthyAssetCount: sumBy(entries, (entry) => entry.unhealthyAssetCount),
  }
}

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
  medianDayCount: number
}

export interface PortfolioTotals {
  /** Leaves decommissioned projects out. */
  active: CapacityTotal
  operatingMw: number
  /** The phases that have a project, in order. */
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
    medianDayCount: Math.round(median(dayCounts)),
  }
}

export function getPortfolioTotals(entries: readonly PortfolioEntry[]): PortfolioTotals {
  return {
    active: getCapacityTotal(filterPortfolioEntries(entries, { phase: "active" })),
    operatingMw: sumCapacityMw(filterPortfolioEntries(entries, { phase: "operation" })),
    phases: PHASES.filter((phase) => entries.some(({ project }) => project.phase === phase)).map(
      (phase) => getPhaseTotal(entries, phase),
    ),
    openIssueCount: sumBy(entries, ({ project }) => project.openIssueCount),
    assetCount: sumBy(entries, (entry) => entry.assetCount),
    unhealthyAssetCount: sumBy(entries, (entry) => entry.unhealthyAssetCount),
  }
}

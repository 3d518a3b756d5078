import { omit } from "es-toolkit"
import Joi from "joi"
import { type Phase, PHASE_LABELS, PHASES, type Project } from "../projects/project"
import { buildUpdate } from "../sync/document-write"
import type { TransitionResult } from "../sync/transition"
import { UserFacingError } from "../user-facing-error"
import { listPhaseItems, type PhaseChecklistItem } from "./checklist-item"
import { listUnseededItems } from "./default-checklist"

export interface PhaseChangeRequest {
  projectId: string
  /** The phase that the caller saw. It makes a repeated or concurrent call fail, not move twice. */
  fromPhase: Phase
}

export const revertReasonSchema = Joi.string().trim().max(500).messages({
  "string.empty": "Give the reason for moving back",
  "string.max": "Use at most {#limit} characters",
})

export function getNextPhase(phase: Phase): Phase | undefined {
  return PHASES[PHASES.indexOf(phase) + 1]
}

export function getPreviousPhase(phase: Phase): Phase | undefined {
  return PHASES[PHASES.indexOf(phase) - 1]
}

/** Returns undefined for a phase that `project` has not reached. */
export function getPhaseStartTime(project: Project, phase: Phase): number | undefined {
  return phase === "screening" ? project.createdAt : project.phaseStartTimes[phase]
}

export function describeOpenItems(openItems: readonly { label: string }[]): string {
  return `Still open: ${openItems.map((item) => item.label).join(", ")}.`
}

export function describeAdvance(toPhase: Phase): string {
  return `Advanced the project to ${PHASE_LABELS[toPhase]}`
}

/** `storedItems` includes tombstones. A default item that has not been seeded yet counts as open. */
export function buildPhaseAdvance(
  project: Project,
  storedItems: readonly PhaseChecklistItem[],
  nowMs: number,
): TransitionResult {
  const toPhase = getNextPhase(project.phase)
  if (!toPhase) throw new UserFacingError("This project is already in its last phase.")

  const storedOpenItems = storedItems.filter((item) => item.deletedAt === null && !item.done)
  const openItems = listPhaseItems(
    [...storedOpenItems, ...listUnseededItems(storedItems)],
    project.phase,
  )
  if (openItems.length > 0) throw new UserFacingError(describeOpenItems(openItems))

  const phaseStartTimes = { ...project.phaseStartTimes, [toPhase]: nowMs }
  return {
    writes: [buildUpdate("projects", project.id, { phase: toPhase, phaseStartTimes })],
    subjectIds: [project.id],
    summary: describeAdvance(toPhase),
    details: { fromPhase: project.phase, toPhase },
  }
}

/** The earlier phase keeps its start time and its checklist. */
export function buildPhaseRevert(project: Project, reason: string): TransitionResult {
  const toPhase = getPreviousPhase(project.phase)
  if (!toPhase) throw new UserFacingError("This project is already in its first phase.")

  const phaseStartTimes = omit(project.phaseStartTimes, [project.phase])
  return {
    writes: [buildUpdate("projects", project.id, { phase: toPhase, phaseStartTimes })],
    subjectIds: [project.id],
    summary: `Moved the project back to ${PHASE_LABELS[toPhase]}`,
    details: { fromPhase: project.phase, toPhase, reason },
  }
}

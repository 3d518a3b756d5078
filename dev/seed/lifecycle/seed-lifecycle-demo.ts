import {
  describeCompletion,
  setChecklistItemDone,
} from "@acrewatt/domain/lifecycle/checklist-transitions"
import {
  buildDefaultItemWrite,
  DEFAULT_CHECKLIST,
  type DefaultChecklistItem,
} from "@acrewatt/domain/lifecycle/default-checklist"
import { describeAdvance } from "@acrewatt/domain/lifecycle/phase-change"
import { PHASES } from "@acrewatt/domain/projects/project"
import type { DocumentWrite } from "@acrewatt/domain/sync/document-write"
import { zip } from "es-toolkit"
import { buildAuditWrite } from "../../../apps/backend/src/core/audit"
import { DEMO_PROJECTS, type DemoProject } from "../demo-projects"
import { getTimeDaysAgo } from "../demo-values"
import { DEMO_DOCUMENTS, type DemoDocument } from "../documents/demo-documents"
import { seedDocuments } from "../seed-documents"
import type { SeededOrganization } from "../seed-organization"
import { createProjectMedia } from "./demo-project-media"

/** An item is done shortly after its document was approved, or else shortly before its phase ended. */
function findCompletionAgeDays(
  project: DemoProject,
  item: DefaultChecklistItem,
  document: DemoDocument | undefined,
): number | undefined {
  const [status, uploadAgeDays = 0] = document?.versions.at(-1) ?? []
  if (status === "approved") return uploadAgeDays - 2
  const phaseEndAgeDays = project.phaseAgesDays[PHASES.indexOf(item.phase) + 1]
  return phaseEndAgeDays && phaseEndAgeDays + 3 * (DEFAULT_CHECKLIST.length - item.position)
}

function buildItemWrites(
  { members }: SeededOrganization,
  project: DemoProject,
  item: DefaultChecklistItem,
): DocumentWrite[] {
  const document = DEMO_DOCUMENTS[project.id]?.find(
    ({ checklistItemId }) => checklistItemId === item.id,
  )
  const documentId = document?.id ?? null
  const ageDays = findCompletionAgeDays(project, item, document)
  if (ageDays === undefined) return [buildDefaultItemWrite(project.id, item, { documentId })]

  const actor = item.position % 2 === 0 ? members.owner : members.admin
  const completedAt = getTimeDaysAgo(ageDays)
  return [
    buildDefaultItemWrite(project.id, item, {
      documentId,
      done: true,
      completedBy: actor.id,
      completedAt,
    }),
    buildAuditWrite(
      setChecklistItemDone.name,
      actor,
      { mutationId: `${item.id}-done`, editedAt: completedAt },
      { subjectIds: [item.id], summary: describeCompletion(item.label, true) },
    ),
  ]
}

function buildAdvanceWrites(
  { members }: SeededOrganization,
  { id, phaseAgesDays }: DemoProject,
): DocumentWrite[] {
  const advances = zip(PHASES, phaseAgesDays).slice(1, phaseAgesDays.length)
  return advances.map(([phase, ageDays]) =>
    buildAuditWrite(
      "advancePhase",
      members.owner,
      { mutationId: `advance-to-${phase}`, editedAt: getTimeDaysAgo(ageDays) },
      { subjectIds: [id], summary: describeAdvance(phase) },
    ),
  )
}

export async function seedLifecycleDemo(organization: SeededOrganization): Promise<void> {
  for (const project of Object.values(DEMO_PROJECTS)) {
    await seedDocuments({ orgId: organization.orgId, projectId: project.id }, [
      ...DEFAULT_CHECKLIST.flatMap((item) => buildItemWrites(organization, project, item)),
      ...buildAdvanceWrites(organization, project),
      ...(await createProjectMedia(organization, project)),
    ])
  }
}

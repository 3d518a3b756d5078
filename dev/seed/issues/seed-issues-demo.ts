import type { IssueStatus } from "@acrewatt/domain/issues/issue"
import { describeStatusChange, setIssueStatus } from "@acrewatt/domain/issues/set-issue-status"
import { buildCreate, type DocumentWrite } from "@acrewatt/domain/sync/document-write"
import { compact, groupBy } from "es-toolkit"
import { buildAuditWrite } from "../../../apps/backend/src/core/audit"
import { createDemoPhoto } from "../photos/demo-photos"
import { seedDocuments } from "../seed-documents"
import type { SeededMember, SeededOrganization } from "../seed-organization"
import { ISSUE_DEFINITIONS, type IssueDefinition } from "./demo-issue-definitions"
import { buildDemoIssue, getWorkTime } from "./demo-issues"

function buildStatusEntry(
  definition: IssueDefinition,
  status: IssueStatus,
  actor: SeededMember,
): DocumentWrite {
  const { id, title } = definition
  return buildAuditWrite(
    setIssueStatus.name,
    actor,
    {
      mutationId: `${id}-${status}`,
      editedAt: getWorkTime(definition, status === "closed" ? 1 : 0.85),
    },
    { subjectIds: [id], summary: describeStatusChange(title, status), details: { status } },
  )
}

function buildIssueWrites(
  organization: SeededOrganization,
  definition: IssueDefinition,
): DocumentWrite[] {
  const { members } = organization
  const { projectId, status, reporter, assignee = reporter, comments = [] } = definition
  const { id, ...fields } = buildDemoIssue(organization, definition)
  const commentWrites = comments.map(([author, text], index) =>
    buildCreate("comments", `${id}-comment-${index}`, {
      projectId,
      issueId: id,
      text,
      createdBy: members[author].id,
      createdAt: getWorkTime(definition, (0.8 * (index + 1)) / comments.length),
    }),
  )
  return compact([
    buildCreate("issues", id, fields),
    ...commentWrites,
    status !== "open" && buildStatusEntry(definition, "ready_for_review", members[assignee]),
    status === "closed" && buildStatusEntry(definition, "closed", members[reporter]),
  ])
}

async function createIssuePhotos(
  { orgId, members }: SeededOrganization,
  definition: IssueDefinition,
): Promise<DocumentWrite[]> {
  const { id, projectId, reporter, photos = [] } = definition
  const writesByPhoto = await Promise.all(
    photos.map((scene, index) =>
      createDemoPhoto(
        { orgId, projectId },
        {
          id: `${id}-photo-${index}`,
          scene,
          ownerType: "issue",
          ownerId: id,
          createdBy: members[reporter].id,
          capturedAt: getWorkTime(definition, 0),
        },
      ),
    ),
  )
  return writesByPhoto.flat()
}

export async function seedIssuesDemo(organization: SeededOrganization): Promise<void> {
  const definitionsByProject = groupBy(ISSUE_DEFINITIONS, (definition) => definition.projectId)
  for (const [projectId, definitions] of Object.entries(definitionsByProject)) {
    const writes = definitions.flatMap((definition) => buildIssueWrites(organization, definition))
    for (const definition of definitions)
      writes.push(...(await createIssuePhotos(organization, definition)))
    await seedDocuments({ orgId: organization.orgId, projectId }, writes)
  }
}

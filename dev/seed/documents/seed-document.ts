import type { DocumentStatus } from "@acrewatt/domain/documents/document"
import {
  addDocumentVersion,
  describeStatusChange,
  describeUpload,
  setDocumentVersionStatus,
} from "@acrewatt/domain/documents/version-transitions"
import { getZoneClock } from "@acrewatt/domain/operation/zone-clock"
import { buildCreate, type DocumentWrite } from "@acrewatt/domain/sync/document-write"
import { add } from "date-fns"
import { compact, pick } from "es-toolkit"
import { buildAuditWrite } from "../../../apps/backend/src/core/audit"
import { queryDocuments } from "../../../apps/backend/src/core/documents"
import { COUNTY_TIME_ZONE, DEMO_PROJECTS } from "../demo-projects"
import { getTimeDaysAgo } from "../demo-values"
import { seedDocuments } from "../seed-documents"
import type { SeededOrganization } from "../seed-organization"
import type { DemoDocument } from "./demo-documents"
import { storeDemoFile } from "./demo-file"
import { renderDemoPdf } from "./demo-pdfs"

const LINKED_RECORD_COUNT = 2

/** Returns an instant from 09:00 to 11:00 county time, `dayCount` days ago and never in the future. */
function getWorkingTime(dayCount: number): number {
  const clock = getZoneClock(COUNTY_TIME_ZONE)
  const dayStart = clock.getDayStart(clock.getDate(getTimeDaysAgo(dayCount)))
  return Math.min(add(dayStart, { hours: 9, minutes: (dayCount * 37) % 120 }).getTime(), Date.now())
}

async function createVersion(
  { orgId, members }: SeededOrganization,
  projectId: string,
  document: DemoDocument,
  { version, status, ageDays }: { version: number; status: DocumentStatus; ageDays: number },
): Promise<DocumentWrite[]> {
  const { id: documentId, title } = document
  const id = `${documentId}-v${version}`
  const author = members[document.author]
  const wasApproved = status === "approved" || status === "superseded"
  const uploadedAt = getWorkingTime(ageDays)
  const approvedAt = getWorkingTime(ageDays - 1)
  const project =
    Object.values(DEMO_PROJECTS).find((demo) => demo.id === projectId) ?? DEMO_PROJECTS.cedarRidge
  const media = await storeDemoFile(
    { orgId, projectId },
    {
      id,
      kind: "document",
      fileName: `${title} rev ${version}.pdf`,
      mimeType: "application/pdf",
      ownerType: "document",
      ownerId: documentId,
      createdBy: author.id,
      createdAt: uploadedAt,
    },
    await renderDemoPdf(project, document, version),
  )
  const subjectIds = [documentId]

  return compact([
    buildCreate("media", id, media),
    buildCreate("documentVersions", id, {
      ...pick(media, ["projectId", "storageKey", "sizeBytes", "mimeType"]),
      documentId,
      mediaId: id,
      version,
      status,
      statusChangedAt: wasApproved ? approvedAt : uploadedAt,
      fieldEdits: {},
      uploadedBy: author.id,
      uploadedAt,
      approvedBy: wasApproved ? members.admin.id : null,
    }),
    buildAuditWrite(
      addDocumentVersion.name,
      author,
      { mutationId: `${id}-upload`, editedAt: uploadedAt },
      { subjectIds, summary: describeUpload(version, title) },
    ),
    wasApproved &&
      buildAuditWrite(
        setDocumentVersionStatus.name,
        members.admin,
        { mutationId: `${id}-approval`, editedAt: approvedAt },
        { subjectIds, summary: describeStatusChange("approved", version, title) },
      ),
  ])
}

/** Creates a document with a PDF for each version. Version `n` has the id `{document.id}-v{n}`. */
export async function seedVersionedDocument(
  organization: SeededOrganization,
  projectId: string,
  overrides: Partial<DemoDocument> = {},
): Promise<void> {
  const document: DemoDocument = {
    id: "site-layout",
    title: "Site layout",
    discipline: "civil",
    author: "owner",
    versions: [["approved", 10]],
    ...overrides,
  }
  const scope = { orgId: organization.orgId, projectId }
  const versions = document.versions.map(([status, ageDays], index) => ({
    version: index + 1,
    status,
    ageDays,
  }))
  const versionWrites = await Promise.all(
    versions.map((version) => createVersion(organization, projectId, document, version)),
  )
  const records = document.linkedTemplateId
    ? await queryDocuments(scope, "records", {
        field: "templateId",
        value: document.linkedTemplateId,
      })
    : []

  await seedDocuments(scope, [
    buildCreate("documents", document.id, {
      ...pick(document, ["title", "discipline"]),
      projectId,
      linkedRecordIds: records.slice(0, LINKED_RECORD_COUNT).map((record) => record.id),
      status: versions.at(-1)?.status ?? "draft",
      currentVersion: versions.length,
      createdBy: organization.members[document.author].id,
      createdAt: getWorkingTime(versions[0]?.ageDays ?? 0),
    }),
    ...versionWrites.flat(),
  ])
}

import { getTemplateDocumentId } from "@acrewatt/domain/forms/template-catalog"
import { ORG_SCOPE } from "@acrewatt/domain/sync/collections"
import { buildCreate, type DocumentWrite } from "@acrewatt/domain/sync/document-write"
import { groupBy } from "es-toolkit"
import { listDemoParcels } from "../land/demo-parcels"
import { createDemoPhoto } from "../photos/demo-photos"
import { seedDocuments } from "../seed-documents"
import type { SeededOrganization } from "../seed-organization"
import { DEMO_TEMPLATE, listConstructionRecords } from "./construction-records"
import { buildRecordFields, type DemoRecord, getDemoPhotoId } from "./demo-record"
import { listLandRecords } from "./land-records"
import { listSurveyRecords } from "./survey-records"

/** Returns the records of all demo projects, inspections aside. Their ids are the same on every call. */
export function listDemoRecords(organization: SeededOrganization): DemoRecord[] {
  const { surveyor, contractor } = organization.members
  const parcels = listDemoParcels(organization)
  return [
    ...listLandRecords(parcels),
    ...listSurveyRecords(parcels, surveyor.id),
    ...listConstructionRecords(parcels, contractor.id),
  ]
}

async function createRecordWrites(
  { orgId, members }: SeededOrganization,
  record: DemoRecord,
): Promise<DocumentWrite[]> {
  const photoWrites = await Promise.all(
    record.photos.map((photo, index) =>
      createDemoPhoto(
        { orgId, projectId: record.projectId },
        {
          ...photo,
          id: getDemoPhotoId(record, index),
          ownerType: "record",
          ownerId: record.id,
          createdBy: record.authorId,
          capturedAt: record.createdAt + index,
          location: record.point,
        },
      ),
    ),
  )
  return [
    buildCreate("records", record.id, buildRecordFields(record, members.admin.id)),
    ...photoWrites.flat(),
  ]
}

export async function seedFormsDemo(organization: SeededOrganization): Promise<void> {
  const { orgId } = organization
  await seedDocuments({ orgId, projectId: ORG_SCOPE }, [
    buildCreate("templates", getTemplateDocumentId(DEMO_TEMPLATE), {
      ...DEMO_TEMPLATE,
      orgId,
      isArchived: false,
    }),
  ])
  const recordsByProject = groupBy(listDemoRecords(organization), (record) => record.projectId)
  for (const [projectId, records] of Object.entries(recordsByProject)) {
    const writes = await Promise.all(
      records.map((record) => createRecordWrites(organization, record)),
    )
    await seedDocuments({ orgId, projectId }, writes.flat())
  }
}

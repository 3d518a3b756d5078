import { describeLeaseChanges, updateLease } from "@acrewatt/domain/land/update-lease"
import { buildCreate, type DocumentWrite } from "@acrewatt/domain/sync/document-write"
import { groupBy } from "es-toolkit"
import { buildAuditWrite } from "../../../apps/backend/src/core/audit"
import { seedDocuments } from "../seed-documents"
import type { SeededOrganization } from "../seed-organization"
import { type DemoParcel, listDemoParcels } from "./demo-parcels"

function buildParcelWrites(
  { members }: SeededOrganization,
  { id, statusChanges, ...fields }: DemoParcel,
): DocumentWrite[] {
  const actor =
    Object.values(members).find((member) => member.id === fields.assigneeId) ?? members.admin
  const auditWrites = statusChanges.map(({ leaseStatus, at }) =>
    buildAuditWrite(
      updateLease.name,
      actor,
      { mutationId: `${id}-${leaseStatus}`, editedAt: at },
      {
        subjectIds: [id],
        summary: describeLeaseChanges(fields.parcelNumber, { leaseStatus }),
        details: { leaseStatus, recordId: null, isStatusSuperseded: false },
      },
    ),
  )
  return [buildCreate("parcels", id, fields), ...auditWrites]
}

export async function seedLandDemo(organization: SeededOrganization): Promise<void> {
  const parcelsByProject = groupBy(listDemoParcels(organization), (parcel) => parcel.projectId)
  for (const [projectId, parcels] of Object.entries(parcelsByProject)) {
    const writes = parcels.flatMap((parcel) => buildParcelWrites(organization, parcel))
    await seedDocuments({ orgId: organization.orgId, projectId }, writes)
  }
}

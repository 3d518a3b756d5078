import { NEW_PARCEL_STATE } from "@acrewatt/domain/land/parcel"
import { buildCreate } from "@acrewatt/domain/sync/document-write"
import { range } from "es-toolkit"
import { getFirestore } from "firebase-admin/firestore"
import { onTestFinished } from "vitest"
import { waitUntil } from "@/test-support/test-client"
import { DEMO_PROJECTS } from "../../../../dev/seed/demo-projects"
import { seedDocuments } from "../../../../dev/seed/seed-documents"
import { seedOrganization } from "../../../../dev/seed/seed-organization"
import { seedProject } from "../../../../dev/seed/seed-project"
import { getCollection, type Scope } from "../../../backend/src/core/documents"
import type { FaultKind, FaultObserver } from "./faulty-services"
import { ModelPhone } from "./model-phone"

/** A mutation whose save resolved, so that the user was told it is safe. */
export interface AcceptedMutation {
  id: string
  phone: ModelPhone
  kind: "record" | "createComment" | "editComment" | "deleteComment" | "lease" | "forbidden"
  documentId: string
  mediaIds?: string[]
  /** False if an incorrect device clock makes its order relative to other edits undefined. */
  hasReliableTime: boolean
}

/** The cost of each query in the emulator grows with all the documents that it holds. */
async function deleteRoundDocuments(scope: Scope) {
  for (const collection of [
    "records",
    "comments",
    "media",
    "mediaPreviews",
    "auditEntries",
  ] as const) {
    const batch = getFirestore().batch()
    const { docs } = await getCollection(scope, collection).select().get()
    for (const { ref } of docs) batch.delete(ref)
    await batch.commit()
  }
}

/** Three phones, of which two belong to one admin, in a project with `parcelCount` parcels. */
export async function createModelWorld(parcelCount: number) {
  const organization = await seedOrganization()
  const { members } = organization
  const scope = await seedProject(organization)
  onTestFinished(() => deleteRoundDocuments(scope))
  const parcel = {
    ...NEW_PARCEL_STATE,
    projectId: scope.projectId,
    createdBy: members.landman.id,
    createdAt: 1,
    parcelNumber: "1",
    ownerRef: "",
    geometry: DEMO_PROJECTS.cedarRidge.boundary,
  }
  await seedDocuments(
    scope,
    range(parcelCount).map((index) => buildCreate("parcels", `parcel-${index}`, parcel)),
  )

  const faultKinds: FaultKind[] = []
  /** `{mutationId} {documentId}` for each direct write that the server committed. */
  const commits: string[] = []
  const observer: FaultObserver = {
    onFault: (kind) => faultKinds.push(kind),
    onCommit: ({ path, fields }) =>
      commits.push(`${String(fields.mutationId)} ${path.split("/").at(-1)}`),
  }
  const phones = [members.admin, members.admin, members.landman].map(
    (member) => new ModelPhone(member, scope.projectId, observer),
  )
  for (const phone of phones) {
    onTestFinished(() => phone.dispose())
    await phone.signIn(phone.member)
    await waitUntil(() => phone.workspace.cursors.listItems().length === 2)
  }

  return {
    members,
    scope,
    phones,
    faultKinds,
    commits,
    accepted: [] as AcceptedMutation[],
    isLandmanDemoted: false,
    isPlanExpired: false,
  }
}

export type ModelWorld = Awaited<ReturnType<typeof createModelWorld>>

export interface ModelStep {
  /** How often the step occurs in each cycle. */
  weight: number
  /** `choice` is a random integer from 0 to 99. */
  run: (world: ModelWorld, phone: ModelPhone, choice: number) => unknown
}

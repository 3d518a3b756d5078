import { ORG_SCOPE } from "@acrewatt/domain/sync/collections"
import {
  type CollectionReference,
  type DocumentReference,
  getFirestore,
} from "firebase-admin/firestore"
import { getCollection, type Scope } from "../core/documents"
import type { BackendDependencies } from "../dependencies"

export type PurgeDependencies = Pick<BackendDependencies, "removeProjectMedia">

/** `recursiveDelete` holds up to 5,000 pending deletions for each collection. */
export const PURGE_OPTIONS = { timeoutSeconds: 540, memory: "512MiB" } as const

/** Holds the scope of each deleted project or organisation that `finishDeletions` still purges. */
export function getPendingPurges(): CollectionReference {
  return getFirestore().collection("pendingProjectPurges")
}

export function getPendingPurge({ orgId, projectId }: Scope): DocumentReference {
  return getPendingPurges().doc(`${orgId}.${projectId}`)
}

/** Keeps the project's tombstone. */
async function purgeProject(scope: Scope, dependencies: PurgeDependencies): Promise<void> {
  const collections = await getCollection(scope, "projects").doc(scope.projectId).listCollections()
  await Promise.all(collections.map((collection) => getFirestore().recursiveDelete(collection)))
  await dependencies.removeProjectMedia(scope.orgId, scope.projectId)
}

/** Removes the files first, because their keys are known only while the projects are listed. */
async function purgeOrganization(scope: Scope, dependencies: PurgeDependencies): Promise<void> {
  for (const { id } of await getCollection(scope, "projects").listDocuments()) {
    await dependencies.removeProjectMedia(scope.orgId, id)
  }
  await getFirestore().recursiveDelete(getCollection(scope, "orgs").doc(scope.orgId))
}

/** Removes the files and documents of a deleted project or organisation. It is idempotent. */
export async function purgeScope(scope: Scope, dependencies: PurgeDependencies): Promise<void> {
  if (scope.projectId === ORG_SCOPE) await purgeOrganization(scope, dependencies)
  else await purgeProject(scope, dependencies)
}

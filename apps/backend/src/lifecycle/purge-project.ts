import {
  type CollectionReference,
  type DocumentReference,
  getFirestore,
} from "firebase-admin/firestore"
import { getCollection, type Scope } from "../core/documents"
import type { BackendDependencies } from "../dependencies"

export type PurgeDependencies = Pick<BackendDependencies, "removeProjectMedia">

/** Holds the scope of each deleted project whose content has not been removed completely. */
export function getPendingPurges(): CollectionReference {
  return getFirestore().collection("pendingProjectPurges")
}

export function getPendingPurge({ orgId, projectId }: Scope): DocumentReference {
  return getPendingPurges().doc(`${orgId}.${projectId}`)
}

/** Removes the files and child documents of a deleted project. It is idempotent. */
export async function purgeProject(scope: Scope, dependencies: PurgeDependencies): Promise<void> {
  const collections = await getCollection(scope, "projects").doc(scope.projectId).listCollections()
  await Promise.all(collections.map((collection) => getFirestore().recursiveDelete(collection)))
  await dependencies.removeProjectMedia(scope.orgId, scope.projectId)
  await getPendingPurge(scope).delete()
}

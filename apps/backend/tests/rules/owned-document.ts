import { randomUUID } from "node:crypto"
import { type CollectionName, getCollectionPath } from "@acrewatt/domain/sync/collections"
import { OWNED_COLLECTIONS } from "./owned-collections"
import { type RulesOrganization, writeAsServer } from "./rules-environment"

/** Returns the path and the valid fields of a new document of `userId`. */
export async function prepareDocument(
  { orgId, projectId }: RulesOrganization,
  collection: CollectionName,
  userId: string,
) {
  const id = randomUUID()
  if (collection === "mediaPreviews") {
    await writeAsServer(`${getCollectionPath(orgId, projectId, "media")}/${id}`, {
      createdBy: userId,
    })
  }
  const { buildFields } = OWNED_COLLECTIONS.find((entry) => entry.collection === collection)!
  return {
    path: `${getCollectionPath(orgId, projectId, collection)}/${id}`,
    fields: buildFields({ orgId, projectId, id, userId }),
  }
}

/** Stores a valid document of `userId` and returns its path. */
export async function seedDocument(
  organization: RulesOrganization,
  collection: CollectionName,
  userId: string,
  overrides = {},
) {
  const { path, fields } = await prepareDocument(organization, collection, userId)
  await writeAsServer(path, { ...fields, ...overrides })
  return path
}

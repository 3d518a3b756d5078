import { type CollectionName, ORG_SCOPE } from "@acrewatt/domain/sync/collections"
import { buildUpdate } from "@acrewatt/domain/sync/document-write"
import { getCollection, type Scope } from "../../apps/backend/src/core/documents"
import { DEMO_PROJECTS } from "../../dev/seed/demo-projects"
import { seedDocuments } from "../../dev/seed/seed-documents"

const NAME_LENGTH = 80
const SUFFIX = " of the Upper Little Blue River Valley, North of the Alder County Line Extension"

const ORG_NAME_FIELDS = { users: "displayName", projects: "name" }
const PROJECT_NAME_FIELDS = {
  sites: "name",
  constraintLayers: "name",
  parcels: "ownerRef",
  issues: "title",
  documents: "title",
  assets: "label",
}

async function lengthenFields(scope: Scope, fields: Partial<Record<CollectionName, string>>) {
  for (const [collection, field] of Object.entries(fields)) {
    const { docs } = await getCollection(scope, collection).select(field).get()
    const writes = docs.map((doc) =>
      buildUpdate(collection, doc.id, { [field]: doc.get(field).padEnd(NAME_LENGTH, SUFFIX) }),
    )
    await seedDocuments(scope, writes)
  }
}

/** Pads the names in the demo data of `orgId` to 80 characters. */
export async function lengthenNames(orgId: string) {
  const orgScope = { orgId, projectId: ORG_SCOPE }
  const name = "Tallgrass Renewables".padEnd(NAME_LENGTH, SUFFIX)
  await seedDocuments(orgScope, [buildUpdate("orgs", orgId, { name })])
  await lengthenFields(orgScope, ORG_NAME_FIELDS)
  for (const { id } of Object.values(DEMO_PROJECTS))
    await lengthenFields({ orgId, projectId: id }, PROJECT_NAME_FIELDS)
}

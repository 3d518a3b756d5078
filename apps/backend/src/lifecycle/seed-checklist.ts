import {
  buildDefaultItemWrite,
  listUnseededItems,
} from "@acrewatt/domain/lifecycle/default-checklist"
import { getFirestore } from "firebase-admin/firestore"
import { onDocumentCreated } from "firebase-functions/v2/firestore"
import { createServerStamp } from "../core/audit"
import { addWrites, getCollection, readDocument } from "../core/documents"

/** Gives a new project the default checklists. A repeated event does not change existing items. */
export const seedChecklist = onDocumentCreated(
  { document: "orgs/{orgId}/projects/{projectId}", retry: true },
  ({ params: scope }) =>
    getFirestore().runTransaction(async (transaction) => {
      const project = await readDocument(scope, "projects", scope.projectId, transaction)
      if (project?.deletedAt !== null) return
      const { docs } = await transaction.get(getCollection(scope, "checklistItems").select())
      const writes = listUnseededItems(docs).map((item) => buildDefaultItemWrite(project.id, item))
      addWrites(transaction, scope, writes, createServerStamp())
    }),
)

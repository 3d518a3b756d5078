import type { Template } from "@acrewatt/domain/forms/template"
import { listLatestVersions } from "@acrewatt/domain/forms/template-catalog"
import type { Transaction } from "firebase-admin/firestore"
import { queryDocuments, type Scope } from "../core/documents"

export async function readLatestTemplate(
  scope: Scope,
  templateId: string,
  transaction: Transaction,
): Promise<Template | undefined> {
  const versions = await queryDocuments(
    scope,
    "templates",
    { field: "templateId", value: templateId },
    transaction,
  )
  return listLatestVersions(versions)[0]
}

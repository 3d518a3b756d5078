import type { SeededOrganization } from "../seed-organization"
import { DEMO_DOCUMENTS } from "./demo-documents"
import { seedVersionedDocument } from "./seed-document"

export async function seedDocumentsDemo(organization: SeededOrganization): Promise<void> {
  for (const [projectId, documents] of Object.entries(DEMO_DOCUMENTS)) {
    await Promise.all(
      documents.map((document) => seedVersionedDocument(organization, projectId, document)),
    )
  }
}

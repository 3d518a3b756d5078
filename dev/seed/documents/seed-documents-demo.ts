import type { SeededOrganization } from "../seed-organization"

export async function seedDocumentsDemo(_organization: SeededOrganization): Promise<void> {}

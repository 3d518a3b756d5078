import type { SeededOrganization } from "../seed-organization"

export async function seedFormsDemo(_organization: SeededOrganization): Promise<void> {}

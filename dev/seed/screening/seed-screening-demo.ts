import type { SeededOrganization } from "../seed-organization"

export async function seedScreeningDemo(_organization: SeededOrganization): Promise<void> {}

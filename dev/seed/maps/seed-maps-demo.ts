import type { SeededOrganization } from "../seed-organization"

export async function seedMapsDemo(_organization: SeededOrganization): Promise<void> {}

import type { SeededOrganization } from "../seed-organization"

export async function seedLandDemo(_organization: SeededOrganization): Promise<void> {}

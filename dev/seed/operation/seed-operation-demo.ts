import type { SeededOrganization } from "../seed-organization"

export async function seedOperationDemo(_organization: SeededOrganization): Promise<void> {}

import type { SeededOrganization } from "../seed-organization"

export async function seedDashboardDemo(_organization: SeededOrganization): Promise<void> {}

import type { SeededOrganization } from "../seed-organization"

export async function seedIssuesDemo(_organization: SeededOrganization): Promise<void> {}

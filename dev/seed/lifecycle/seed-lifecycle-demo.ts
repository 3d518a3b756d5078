import type { SeededOrganization } from "../seed-organization"

export async function seedLifecycleDemo(_organization: SeededOrganization): Promise<void> {}

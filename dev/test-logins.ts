import type { Role } from "@acrewatt/domain/accounts/user"

export const TEST_PASSWORD = "windy-acres-42"

export const TEST_USER_NAMES: Record<Role, string> = {
  owner: "Maya Lindqvist",
  admin: "Daniel Okafor",
  landman: "Ray Kowalski",
  surveyor: "Priya Raman",
  contractor: "Luis Herrera",
  operator: "Hannah Becker",
  viewer: "Tom Whitfield",
}

/** The demo company's logins have no `tag`. Each test organisation has its own. */
export function getTestEmail(role: Role, tag?: string): string {
  return tag ? `${role}.${tag}@acrewatt.test` : `${role}@acrewatt.test`
}

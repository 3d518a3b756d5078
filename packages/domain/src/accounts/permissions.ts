import { type Role, ROLES } from "./user"

const OWNER: readonly Role[] = ["owner"]
const MANAGERS: readonly Role[] = ["owner", "admin"]
const LAND_ROLES: readonly Role[] = [...MANAGERS, "landman", "surveyor"]
const PLANT_ROLES: readonly Role[] = [...MANAGERS, "operator", "contractor"]
const CONTRIBUTORS: readonly Role[] = ROLES.filter((role) => role !== "viewer")

/** firestore.rules repeats the rows that allow a direct write. */
const ROLES_BY_ACTION = {
  buyPlan: OWNER,
  advancePhase: OWNER,
  deleteProject: OWNER,
  transferOrganization: OWNER,
  editProjects: MANAGERS,
  editOrganization: MANAGERS,
  manageMembers: MANAGERS,
  removeMembers: MANAGERS,
  manageTemplates: MANAGERS,
  manageChecklists: MANAGERS,
  revertPhase: MANAGERS,
  reviewRecords: MANAGERS,
  approveDocuments: MANAGERS,
  shortlistSites: MANAGERS,
  assignParcels: MANAGERS,
  editSites: LAND_ROLES,
  editParcels: LAND_ROLES,
  editConstraintLayers: LAND_ROLES,
  updateLeases: LAND_ROLES,
  editAssets: PLANT_ROLES,
  addReadings: PLANT_ROLES,
  addDroneFlights: PLANT_ROLES,
  logInspections: PLANT_ROLES,
  addRecords: CONTRIBUTORS,
  editIssues: CONTRIBUTORS,
  editDocuments: CONTRIBUTORS,
  addMedia: CONTRIBUTORS,
  editOwnViews: ROLES,
} satisfies Record<string, readonly Role[]>

export type Action = keyof typeof ROLES_BY_ACTION

const ROLE_GROUP_NAMES: Record<Role, string> = {
  owner: "the owner",
  admin: "admins",
  landman: "landmen",
  surveyor: "surveyors",
  contractor: "contractors",
  operator: "operators",
  viewer: "viewers",
}

export function hasPermission(role: Role, action: Action): boolean {
  return ROLES_BY_ACTION[action].includes(role)
}

/** Returns the sentence that tells a user who may perform `action`. */
export function describeRequiredRoles(action: Action): string {
  const roles = ROLES_BY_ACTION[action]
  if (roles === CONTRIBUTORS) return "Viewers can read and export, but not make changes."
  const names = roles.map((role) => ROLE_GROUP_NAMES[role]).join(", ")
  return `Only ${names.replace(/, (\w+)$/, " and $1")} can do this.`
}

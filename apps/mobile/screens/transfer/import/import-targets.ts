import type { Action } from "@acrewatt/domain/accounts/permissions"

export const PROJECT_IMPORT_TARGETS = ["sites", "parcels", "constraints", "assets"] as const

export type ProjectImportTarget = (typeof PROJECT_IMPORT_TARGETS)[number]

export type ImportTarget = ProjectImportTarget | "boundary"

interface ImportTargetInfo {
  title: string
  /** What one feature becomes, in the singular. */
  noun: string
  action: Action
  contentHint: string
  repeatHint: string
}

export const IMPORT_TARGETS: Record<ImportTarget, ImportTargetInfo> = {
  boundary: {
    title: "Import boundary",
    noun: "area",
    action: "editProjects",
    contentHint: "One area, or several to join, becomes the project boundary.",
    repeatHint: "You see the outline on the map before it replaces the current one.",
  },
  sites: {
    title: "Import sites",
    noun: "site",
    action: "editSites",
    contentHint: "Each area inside the project boundary becomes a candidate site.",
    repeatHint: "Importing again updates your sites by name and keeps their status.",
  },
  parcels: {
    title: "Import parcels",
    noun: "parcel",
    action: "editParcels",
    contentHint: "Bring in parcel outlines from the county or from your own GIS.",
    repeatHint:
      "Importing again updates your parcels by number and keeps lease status, contacts and notes.",
  },
  constraints: {
    title: "Import constraints",
    noun: "feature",
    action: "editConstraintLayers",
    contentHint:
      "Homes, roads, power lines, protected land and exclusion areas count in screening.",
    repeatHint: "Importing again under the same name replaces your layer.",
  },
  assets: {
    title: "Import assets",
    noun: "asset",
    action: "editAssets",
    contentHint: "Bring in a layout or a list of turbines, inverters, substations or met masts.",
    repeatHint: "Importing again updates your assets by label and keeps their history.",
  },
}

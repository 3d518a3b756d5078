import type { GeoPoint } from "@acrewatt/domain/geometry"
import { toPointGeometry } from "@acrewatt/geo/positions"
import type { Point } from "geojson"
import type { Tone } from "@/lib/tones"
import { getDisplayName } from "@/stores/member-name"
import type { Workspace } from "@/sync/workspace"

export interface ExportContext {
  workspace: Workspace
  projectId: string
  getColor: (tone: Tone) => string
}

export function getMemberName({ workspace }: ExportContext, userId: string | null): string | null {
  if (userId === null) return null
  return getDisplayName(workspace.view, userId)
}

export function getLocationGeometry(location: GeoPoint | null): Point | null {
  return location && toPointGeometry(location)
}

export function formatInstant(epochMs: number | null): string | null {
  return epochMs === null ? null : new Date(epochMs).toISOString().replace(/\.\d+/, "")
}

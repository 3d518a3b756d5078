import type { Asset } from "@acrewatt/domain/operation/asset"
import { applyInspections } from "@acrewatt/domain/operation/asset-health"
import { type FleetOutput, getFleetOutput } from "@acrewatt/domain/operation/fleet-output"
import type { Project } from "@acrewatt/domain/projects/project"
import { useMemo } from "react"
import { useDocuments } from "./use-documents"

/** Returns a project's assets. Their health includes inspections that have not synced yet. */
export function useAssets(projectId: string): readonly Asset[] {
  const assets = useDocuments(projectId, "assets")
  const records = useDocuments(projectId, "records")
  return useMemo(() => applyInspections(assets, records), [assets, records])
}

export function useFleetOutput({ id, timeZone }: Project): FleetOutput | null {
  const assets = useDocuments(id, "assets")
  return useMemo(() => getFleetOutput(assets, timeZone), [assets, timeZone])
}

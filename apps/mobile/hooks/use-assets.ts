import type { Asset } from "@acrewatt/domain/operation/asset"
import { applyInspections } from "@acrewatt/domain/operation/asset-health"
import { type FleetOutput, getFleetOutput } from "@acrewatt/domain/operation/fleet-output"
import type { Project } from "@acrewatt/domain/projects/project"
import { memoize } from "es-toolkit"
import { useMemo } from "react"
import { memoizeByIdentity } from "@/lib/memoize-by-identity"
import { useDocuments, useProject } from "./use-documents"

/** Returns a project's assets. Their health includes inspections that have not synced yet. */
export function useAssets(projectId: string): readonly Asset[] {
  const assets = useDocuments(projectId, "assets")
  const records = useDocuments(projectId, "records")
  const timeZone = useProject(projectId)?.timeZone ?? "UTC"
  return useMemo(() => applyInspections(assets, records, timeZone), [assets, records, timeZone])
}

const getOutputByTimeZone = memoizeByIdentity((assets: readonly Asset[]) =>
  memoize((timeZone: string) => getFleetOutput(assets, timeZone)),
)

export function useFleetOutput({ id, timeZone }: Project): FleetOutput | null {
  return getOutputByTimeZone(useDocuments(id, "assets"))(timeZone)
}

import type { Computation } from "@acrewatt/geo/computation"
import type { ParcelCapacity } from "@acrewatt/geo/lease/lease-capacity"
import { useMemo } from "react"
import {
  computeLeaseEstimate,
  computeParcelCapacities,
  computeShortlistEstimate,
  type LeaseEstimate,
  type LeaseInputs,
  type ShortlistEstimate,
} from "@/sync/lease-calculator"
import { useComputation } from "./use-computation"
import { useDocuments, useLoadStatus, useProject } from "./use-documents"
import { useProjectConstraints } from "./use-project-constraints"

function useLeaseComputation<Result>(
  projectId: string,
  compute: (inputs: LeaseInputs) => Computation<Result>,
): Result | null {
  const project = useProject(projectId)
  const sites = useDocuments(projectId, "sites")
  const parcels = useDocuments(projectId, "parcels")
  const { constraints } = useProjectConstraints(projectId)
  const isLoading = useLoadStatus(projectId) === "loading"
  const createComputation = useMemo(
    () =>
      project && constraints && !isLoading
        ? () => compute({ project, sites, parcels, constraints })
        : null,
    [compute, project, sites, parcels, constraints, isLoading],
  )
  return useComputation(createComputation).result
}

/** Returns the capacity under signed lease, unsent leases included, or null until it is first computed. */
export function useLeaseCapacity(projectId: string): LeaseEstimate | null {
  return useLeaseComputation(projectId, computeLeaseEstimate)
}

/** Returns the capacity of the shortlisted sites, or null until it is first computed. */
export function useShortlistCapacity(projectId: string): ShortlistEstimate | null {
  return useLeaseComputation(projectId, computeShortlistEstimate)
}

/** Returns each parcel's figures by its id, or null until they are first computed. */
export function useParcelCapacities(projectId: string): ReadonlyMap<string, ParcelCapacity> | null {
  return useLeaseComputation(projectId, computeParcelCapacities)
}

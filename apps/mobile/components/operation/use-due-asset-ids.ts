import { getLastFlightDates, isFlightDue } from "@acrewatt/domain/operation/flight-schedule"
import type { Project } from "@acrewatt/domain/projects/project"
import { useMemo } from "react"
import { useDocuments } from "@/hooks/use-documents"
import { useToday } from "@/hooks/use-today"

/** Returns the ids of the assets that are due for a drone flight. */
export function useDueAssetIds({
  id: projectId,
  timeZone,
  flightIntervalDays,
}: Project): ReadonlySet<string> {
  const assets = useDocuments(projectId, "assets")
  const flights = useDocuments(projectId, "droneFlights")
  const media = useDocuments(projectId, "media")
  const today = useToday(timeZone)

  return useMemo(() => {
    const lastDates = getLastFlightDates(flights, media)
    const assetIds = assets.map(({ id }) => id)
    return new Set(
      assetIds.filter((id) => isFlightDue(lastDates.get(id), flightIntervalDays, today)),
    )
  }, [assets, flights, media, flightIntervalDays, today])
}

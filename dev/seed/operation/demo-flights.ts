import { getZoneClock } from "@acrewatt/domain/operation/zone-clock"
import { buildCreate, type DocumentWrite } from "@acrewatt/domain/sync/document-write"
import { millisecondsInHour, millisecondsInMinute } from "date-fns/constants"
import type { Scope } from "../../../apps/backend/src/core/documents"
import { COUNTY_TIME_ZONE } from "../demo-projects"
import { getTimeDaysAgo } from "../demo-values"
import { createDemoPhoto, type DemoPhoto } from "../photos/demo-photos"
import { type DemoAsset, PRAIRIE_GATE_ASSETS } from "./demo-assets"

/** About 70 m. */
const STAND_OFF_DEGREES = 0.0007

const CLOSE_UP_ASSET_IDS = ["t04", "t12", "t17"]
const POSTPONED_ASSET_IDS = ["t22", "t23", "t24"]

export const DEMO_FLIGHTS = [
  {
    id: "baseline-flight",
    ageDays: 204,
    notes: "Baseline survey of the whole plant. Light wind, clear.",
    assets: PRAIRIE_GATE_ASSETS,
  },
  {
    id: "warranty-flight",
    ageDays: 88,
    notes: "First-year warranty survey. Rain stopped it before T22 to T24.",
    assets: PRAIRIE_GATE_ASSETS.filter(({ id }) => !POSTPONED_ASSET_IDS.includes(id)),
  },
]

function listViews({ id, label, type }: DemoAsset): Pick<DemoPhoto, "scene" | "caption">[] {
  if (type !== "turbine")
    return [{ scene: type === "substation" ? "electrical" : "landscape", caption: label }]
  const overview = { scene: "aerialTurbine", caption: `${label} from above` } as const
  if (!CLOSE_UP_ASSET_IDS.includes(id)) return [overview]
  return [
    overview,
    { scene: "blade", caption: `${label}, blade B` },
    { scene: "turbines", caption: `${label} from the south` },
  ]
}

export async function createFlightWrites(
  scope: Scope,
  { id, ageDays, notes, assets }: (typeof DEMO_FLIGHTS)[number],
  createdBy: string,
): Promise<DocumentWrite[]> {
  const clock = getZoneClock(COUNTY_TIME_ZONE)
  const flownAt = clock.getDate(getTimeDaysAgo(ageDays))
  const createdAt = clock.getDayStart(flownAt) + 9 * millisecondsInHour
  const photos = assets
    .flatMap((asset) => listViews(asset).map((view) => ({ asset, view })))
    .map(({ asset, view }, index): DemoPhoto => ({
      ...view,
      id: `${id}-${index}`,
      kind: "drone",
      ownerType: "asset",
      ownerId: asset.id,
      createdBy,
      capturedAt: createdAt + index * 11 * millisecondsInMinute,
      location: {
        latitude: asset.location.latitude + STAND_OFF_DEGREES * Math.cos(index * 2),
        longitude: asset.location.longitude + STAND_OFF_DEGREES * Math.sin(index * 2),
      },
    }))
  const photoWrites = await Promise.all(photos.map((photo) => createDemoPhoto(scope, photo)))
  const mediaIds = photos.map((photo) => photo.id)
  return [
    buildCreate("droneFlights", id, {
      projectId: scope.projectId,
      flownAt,
      notes,
      mediaIds,
      createdBy,
      createdAt,
    }),
    ...photoWrites.flat(),
  ]
}

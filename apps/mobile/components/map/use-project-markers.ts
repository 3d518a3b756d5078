import { isOpenIssue } from "@acrewatt/domain/issues/issue"
import { getInteriorPoint } from "@acrewatt/geo/point-in-area"
import { sortBy } from "es-toolkit"
import Ban from "lucide-react-native/icons/ban"
import Eye from "lucide-react-native/icons/eye"
import PowerOff from "lucide-react-native/icons/power-off"
import Star from "lucide-react-native/icons/star"
import TriangleAlert from "lucide-react-native/icons/triangle-alert"
import { useMemo } from "react"
import { ASSET_HEALTH_TONES } from "@/lib/tones"
import type { MapLabel } from "./map-labels"
import { getLayerOpacity, type MapSettings } from "./map-layers"
import { DENSE_ASSET_COUNT } from "./overlays/asset-overlay"
import { createPins, type MapPin } from "./pin-clusters"
import type { MapData } from "./use-map-data"

const ASSET_LABEL_OFFSET = 22
/** A dense plant labels its healthy assets only when zoomed in to this scale. */
const DENSE_LABEL_METRES_PER_POINT = 4
/** A rejected site is labelled only once it is about this wide on screen, in points. */
const MIN_REJECTED_SITE_WIDTH = 64
const HECTARE_SIDE_M = 100
/** Of two overlapping labels, the one with the lower value is shown. */
const SITE_LABEL_ORDER = { shortlisted: 0, candidate: 1, rejected: 2 }
const SITE_ICONS = { candidate: undefined, shortlisted: Star, rejected: Ban }
const ASSET_ICONS = { ok: undefined, watch: Eye, fault: TriangleAlert, offline: PowerOff }

export function useProjectPins({ records, issues }: MapData, settings: MapSettings): MapPin[] {
  const showsRecords = getLayerOpacity(settings, "records") > 0
  const showsIssues = getLayerOpacity(settings, "issues") > 0
  const showsAssets = getLayerOpacity(settings, "assets") > 0

  return useMemo(() => {
    // The pins of an asset's records would cover it. Its own screen lists them.
    const visibleRecords = records.filter(
      (record) => showsRecords && !(showsAssets && record.assetId),
    )
    const visibleIssues = issues.filter((issue) => showsIssues && isOpenIssue(issue))
    return [...createPins("record", visibleRecords), ...createPins("issue", visibleIssues)]
  }, [records, issues, showsRecords, showsIssues, showsAssets])
}

export function useProjectLabels(
  { sites, assets }: MapData,
  settings: MapSettings,
  onSelect: (key: { kind: "asset" | "site"; id: string }) => void,
): MapLabel[] {
  const showsSites = getLayerOpacity(settings, "sites") > 0
  const showsAssets = getLayerOpacity(settings, "assets") > 0

  return useMemo(() => {
    const isDense = assets.length >= DENSE_ASSET_COUNT
    const assetLabels = sortBy(showsAssets ? assets : [], [(asset) => asset.health === "ok"]).map(
      ({ id, location, label, health }) => ({
        id: `asset-${id}`,
        point: location,
        text: label,
        icon: ASSET_ICONS[health],
        iconTone: ASSET_HEALTH_TONES[health],
        offsetY: ASSET_LABEL_OFFSET,
        maxMetresPerPoint: isDense && health === "ok" ? DENSE_LABEL_METRES_PER_POINT : undefined,
        onPress: () => onSelect({ kind: "asset", id }),
      }),
    )
    const sortedSites = sortBy(showsSites ? sites : [], [({ status }) => SITE_LABEL_ORDER[status]])
    const siteLabels = sortedSites.map(({ id, geometry, areaHa, name, status }) => ({
      id: `site-${id}`,
      point: getInteriorPoint(geometry),
      text: name,
      icon: SITE_ICONS[status],
      maxMetresPerPoint:
        status === "rejected"
          ? (Math.sqrt(areaHa) * HECTARE_SIDE_M) / MIN_REJECTED_SITE_WIDTH
          : undefined,
      onPress: () => onSelect({ kind: "site", id }),
    }))
    return [...assetLabels, ...siteLabels]
  }, [sites, assets, showsSites, showsAssets, onSelect])
}

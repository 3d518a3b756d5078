import {
  type Asset,
  ASSET_HEALTH_LABELS,
  ASSET_HEALTH_STATES,
  type AssetHealth,
  matchesHealthOrType,
} from "@acrewatt/domain/operation/asset"
import { listDailyEnergyMwh, sumEnergyKwh } from "@acrewatt/domain/operation/fleet-output"
import { formatDate } from "@/lib/format-date"
import { ASSET_HEALTH_TONES } from "@/lib/tones"
import { getEnergyQuantity } from "@/lib/units"
import {
  buildBreakdown,
  buildCounter,
  buildProgressCounter,
  type StatusScheme,
} from "./widget-content"
import { defineWidget } from "./widget-definition"

const GROUP = "Assets and readings"

const ASSET_SCHEME: StatusScheme<AssetHealth> = {
  statuses: ASSET_HEALTH_STATES,
  labels: ASSET_HEALTH_LABELS,
  tones: ASSET_HEALTH_TONES,
  getLink: (health) => ({ route: "Assets", health }),
  emptyMessage: "Health is shown here once assets are added.",
}

function countAssets(assets: readonly Asset[], health: AssetHealth): number {
  return assets.filter((asset) => matchesHealthOrType(asset, health)).length
}

export const ASSET_WIDGETS = [
  defineWidget({
    kind: "counter",
    source: "assets/ok",
    title: "Assets rated OK",
    group: GROUP,
    inputNames: ["assets"],
    computeContent: ({ assets }) =>
      buildProgressCounter(countAssets(assets, "ok"), assets.length, ASSET_SCHEME.getLink("ok")),
  }),
  defineWidget({
    kind: "counter",
    source: "assets/fault",
    title: "Assets with a fault",
    group: GROUP,
    inputNames: ["assets"],
    computeContent: ({ assets }) =>
      buildCounter(countAssets(assets, "fault"), ASSET_SCHEME.getLink("fault")),
  }),
  defineWidget({
    kind: "status_breakdown",
    source: "assets",
    title: "Assets by health",
    group: GROUP,
    inputNames: ["assets"],
    computeContent: ({ assets }) =>
      buildBreakdown(ASSET_SCHEME, assets.length, (health) => countAssets(assets, health)),
  }),
  defineWidget({
    kind: "counter",
    source: "readings/energy",
    title: "Energy produced",
    group: GROUP,
    inputNames: ["fleetOutput"],
    computeContent({ fleetOutput }) {
      const link = ASSET_SCHEME.getLink()
      if (!fleetOutput) return { type: "counter", value: "–", caption: "No readings yet", link }
      const { dailyTotals, dateRange } = fleetOutput
      return {
        type: "counter",
        ...getEnergyQuantity(sumEnergyKwh(fleetOutput)),
        caption: `${dailyTotals.length} days to ${formatDate(dateRange.endDate)}`,
        link,
      }
    },
  }),
  defineWidget({
    kind: "timeseries",
    source: "readings/energy",
    title: "Energy a day",
    group: GROUP,
    inputNames: ["fleetOutput"],
    computeContent({ fleetOutput }) {
      const link = ASSET_SCHEME.getLink()
      if (!fleetOutput) {
        return {
          type: "empty",
          message: "Energy is shown here once readings are imported in Assets.",
          link,
        }
      }
      return {
        type: "series",
        variant: "line",
        axisTitle: "MWh from assets with readings",
        days: listDailyEnergyMwh(fleetOutput),
        unit: "MWh",
        link,
      }
    },
  }),
]

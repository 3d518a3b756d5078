import type { AreaGeometry, GeoPoint } from "@acrewatt/domain/geometry"
import {
  type Asset,
  ASSET_TYPE_LABELS,
  type AssetType,
  MAX_ASSET_LABEL_LENGTH,
  NEW_ASSET_STATE,
} from "@acrewatt/domain/operation/asset"
import { UserFacingError } from "@acrewatt/domain/user-facing-error"
import { getInteriorPoint, isPointInArea } from "@acrewatt/geo/point-in-area"
import {
  getGeometryParts,
  toAreaGeometry,
  toGeoPoint,
  toPointGeometry,
} from "@acrewatt/geo/positions"
import { compact } from "es-toolkit"
import type { Geometry } from "geojson"
import type { LayerFeature } from "../features/feature-layer"
import { getColumnText, getCreationFields, type ImportPlan, type PlanContext } from "./import-plan"
import { planDocuments } from "./plan-documents"
import { parseRatedPowerKw, type PowerUnit } from "./rated-power"

const ASSET_TYPE_PATTERNS: [AssetType, RegExp][] = [
  ["turbine", /turbine|^wtg$|^wea$/i],
  ["inverter_block", /inverter|^pcs$/i],
  ["substation", /substation/i],
  ["met_mast", /\bmast|^met([\W_]|$)/i],
]

interface AssetImportSettings {
  labelColumn: string | null
  typeColumn: string | null
  /** The type of a new asset for which `typeColumn` names none. */
  defaultType: AssetType
  powerColumn: string | null
  powerUnit: PowerUnit
  /** Where given, only the assets inside it are imported. */
  filterArea: AreaGeometry | null
}

export function parseAssetType(text: string): AssetType | undefined {
  return ASSET_TYPE_PATTERNS.find(([, pattern]) => pattern.test(text))?.[0]
}

export function planAssets(
  features: LayerFeature[],
  settings: AssetImportSettings,
  assets: readonly Asset[],
  context: PlanContext,
): Promise<ImportPlan> {
  return planDocuments(
    features,
    {
      collection: "assets",
      documents: assets,
      labelColumn: settings.labelColumn,
      maxLabelLength: MAX_ASSET_LABEL_LENGTH,
      repeatedLabelPolicy: "number",
      defaultLabelPrefix: "Asset",
      getLabel: (asset) => asset.label,
      getGeometry: (asset) => toPointGeometry(asset.location),
      readContent: ([feature]) => {
        const location = getLocation(feature.geometry)
        if (settings.filterArea && !isPointInArea(location, settings.filterArea)) {
          throw new UserFacingError("It is outside the project boundary.")
        }
        const type = parseAssetType(getColumnText(feature, settings.typeColumn))
        const ratedPowerKw = parseRatedPowerKw(
          getColumnText(feature, settings.powerColumn),
          settings.powerUnit,
        )
        return {
          geometry: toPointGeometry(location),
          description: compact([
            type && ASSET_TYPE_LABELS[type],
            ratedPowerKw && `${ratedPowerKw.toLocaleString("en-US")} kW`,
          ]).join(" · "),
          geometryFields: { location },
          attributeFields: {
            ...(type && { type }),
            ...(ratedPowerKw !== null && { ratedPowerKw }),
          },
          buildNewFields: (label) => ({
            ...getCreationFields(context),
            ...NEW_ASSET_STATE,
            label,
            location,
            type: type ?? settings.defaultType,
            ratedPowerKw,
          }),
        }
      },
    },
    context,
  )
}

/** An asset that is drawn as its footprint is placed within it. */
function getLocation(geometry: Geometry): GeoPoint {
  const { points, polygons } = getGeometryParts(geometry)
  if (points[0] && points.length === 1) return toGeoPoint(points[0])
  if (polygons.length > 0) return getInteriorPoint(toAreaGeometry(polygons))
  throw new UserFacingError("It is a line or a group of points, not one position.")
}

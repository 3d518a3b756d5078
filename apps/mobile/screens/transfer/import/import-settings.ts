import { type AssetType, getDefaultAssetType } from "@acrewatt/domain/operation/asset"
import type { Project } from "@acrewatt/domain/projects/project"
import {
  type ConstraintKind,
  MAX_LAYER_NAME_LENGTH,
} from "@acrewatt/domain/screening/constraint-layer"
import type { Column, FeatureLayer } from "@acrewatt/formats/features/feature-layer"
import type { PowerUnit } from "@acrewatt/formats/import/rated-power"
import {
  suggestAssetTypeColumn,
  suggestColumn,
  suggestConstraintKind,
  suggestPowerUnit,
} from "@acrewatt/formats/import/suggest-columns"
import type { ProjectImportTarget } from "./import-targets"

/** The choices of the columns step. Each target uses some of them. */
export interface ImportSettings {
  target: ProjectImportTarget
  labelColumn: string | null
  ownerColumn: string | null
  isLimitedToBoundary: boolean
  typeColumn: string | null
  defaultType: AssetType
  powerColumn: string | null
  powerUnit: PowerUnit
  layerName: string
  constraintKind: ConstraintKind | null
}

export function suggestSettings(
  target: ProjectImportTarget,
  project: Project,
  layers: FeatureLayer[],
  columns: Column[],
): ImportSettings {
  const powerColumn = suggestColumn(columns, "power")
  const layerName = layers.map((layer) => layer.name.replaceAll("_", " ")).join(", ")
  return {
    target,
    labelColumn: suggestColumn(columns, target === "parcels" ? "parcelNumber" : "name"),
    ownerColumn: suggestColumn(columns, "owner"),
    isLimitedToBoundary: false,
    typeColumn: suggestAssetTypeColumn(columns),
    defaultType: getDefaultAssetType(project.technology),
    powerColumn,
    powerUnit: suggestPowerUnit(columns.find((column) => column.name === powerColumn)),
    layerName: layerName.slice(0, MAX_LAYER_NAME_LENGTH),
    constraintKind: suggestConstraintKind(layerName),
  }
}

import type { Asset, AssetType } from "@acrewatt/domain/operation/asset"
import { toGeoPoint } from "@acrewatt/geo/positions"
import { range } from "es-toolkit"
import { type CountyOffset, toCountyPosition } from "../demo-projects"

export type DemoAsset = Pick<Asset, "id" | "label" | "type" | "location" | "ratedPowerKw">

function buildAsset(
  id: string,
  label: string,
  type: AssetType,
  offset: CountyOffset,
  ratedPowerKw: number | null,
): DemoAsset {
  return { id, label, type, location: toGeoPoint(toCountyPosition(offset)), ratedPowerKw }
}

function padNumber(index: number): string {
  return String(index + 1).padStart(2, "0")
}

/** T01 to T24 (ids `t01` to `t24`), in four curved strings of six. */
export const PRAIRIE_GATE_TURBINES = range(24).map((index) => {
  const stringIndex = Math.floor(index / 6)
  const positionIndex = index % 6
  const eastKm = 7.9 + positionIndex * 0.7 + (stringIndex % 2) * 0.3
  const northKm = 6.1 + stringIndex * 1.25 + 0.22 * Math.sin(positionIndex * 0.8 + stringIndex)
  return buildAsset(
    `t${padNumber(index)}`,
    `T${padNumber(index)}`,
    "turbine",
    [eastKm, northKm],
    4000,
  )
})

const PRAIRIE_GATE_MET_MAST = buildAsset("met-mast", "Met mast M1", "met_mast", [7.25, 8.1], null)

export const PRAIRIE_GATE_ASSETS = [
  ...PRAIRIE_GATE_TURBINES,
  PRAIRIE_GATE_MET_MAST,
  buildAsset("substation", "Collector substation", "substation", [11.9, 5.5], null),
]

/** The blocks that are installed so far (ids `inv-01` to `inv-06`). */
export const WILLOW_FLATS_ASSETS = range(6).map((index) =>
  buildAsset(
    `inv-${padNumber(index)}`,
    `INV-${padNumber(index)}`,
    "inverter_block",
    [6.75 + (index % 3) * 0.45, -9.05 - Math.floor(index / 3) * 0.3],
    4400,
  ),
)

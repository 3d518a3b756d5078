import type { GeoPoint } from "@acrewatt/domain/geometry"
import { type Asset, getLabelSortKey } from "@acrewatt/domain/operation/asset"
import { sortByKeys } from "@acrewatt/domain/sort-by-keys"
import { getDistanceM } from "@acrewatt/geo/measurement"
import type { ReactNode } from "react"
import type { SelectOption } from "@/components/select-sheet"
import { useUnitSystem } from "@/hooks/use-workspace"
import { formatDistance } from "@/lib/units"
import { SelectField } from "./select-field"

interface AssetSelectProps {
  label: string
  assets: readonly Asset[]
  value: string | null
  onChange: (assetId: string | null) => void
  /** Names the choice of no asset. */
  noneLabel: string
  /** Shown in place of `noneLabel` while the list is closed. */
  placeholder?: string
  /** Lists the assets by their distance from this position, and otherwise by label. */
  origin?: GeoPoint | null
  className?: string
}

export function AssetSelect({
  assets,
  noneLabel,
  placeholder = noneLabel,
  origin,
  ...fieldProps
}: AssetSelectProps): ReactNode {
  const unitSystem = useUnitSystem()

  function listOptions(): SelectOption<string | null>[] {
    const getDistance = ({ location }: Asset): number =>
      origin ? getDistanceM(origin, location) : 0
    const assetOptions = sortByKeys(assets, (asset) => [
      getDistance(asset),
      getLabelSortKey(asset),
    ]).map((asset) => ({
      value: asset.id,
      label: asset.label,
      description: origin ? `${formatDistance(getDistance(asset), unitSystem)} away` : undefined,
    }))
    return [{ value: null, label: noneLabel }, ...assetOptions]
  }

  const valueLabel = assets.find(({ id }) => id === fieldProps.value)?.label ?? placeholder
  return <SelectField valueLabel={valueLabel} listOptions={listOptions} {...fieldProps} />
}

import { type Asset, INSPECTION_TEMPLATE_IDS } from "@acrewatt/domain/operation/asset"
import { useOpenForm } from "@/hooks/use-open-form"

/** Returns a function that opens the inspection form of `asset`, or a choice of forms. */
export function useLogInspection(asset: Asset): () => void {
  const openForm = useOpenForm("inspection", INSPECTION_TEMPLATE_IDS[asset.type])
  // The asset's position is the default location, since there is no GPS fix inside a tower.
  return () => openForm({ projectId: asset.projectId, assetId: asset.id, ...asset.location })
}

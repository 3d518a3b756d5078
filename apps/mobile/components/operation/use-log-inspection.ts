import { isBuiltInTemplate } from "@acrewatt/domain/forms/template-catalog"
import { type Asset, INSPECTION_TEMPLATE_IDS } from "@acrewatt/domain/operation/asset"
import { useNavigation } from "@react-navigation/native"
import { useActiveTemplates } from "@/hooks/use-templates"

/** Returns a function that opens the inspection form of `asset`, or a choice of forms. */
export function useLogInspection(asset: Asset): () => void {
  const navigation = useNavigation()
  const hasOwnTemplates = useActiveTemplates().some(
    ({ templateId, purpose }) => purpose === "inspection" && !isBuiltInTemplate(templateId),
  )
  // The asset's position is the default location, since there is no GPS fix inside a tower.
  const params = { projectId: asset.projectId, assetId: asset.id, ...asset.location }
  const templateId = INSPECTION_TEMPLATE_IDS[asset.type]

  return () => {
    if (hasOwnTemplates) navigation.navigate("TemplatePicker", { ...params, purpose: "inspection" })
    else navigation.navigate("FormFill", { ...params, templateId })
  }
}

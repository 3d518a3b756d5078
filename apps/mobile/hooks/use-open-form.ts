import type { TemplatePurpose } from "@acrewatt/domain/forms/template"
import { isBuiltInTemplate } from "@acrewatt/domain/forms/template-catalog"
import type { GeoPoint } from "@acrewatt/domain/geometry"
import { useNavigation } from "@react-navigation/native"
import { useActiveTemplates } from "./use-templates"

type OpenForm = (params: { projectId: string; assetId?: string } & Partial<GeoPoint>) => void

/** Opens the built-in `templateId`, or a choice if the organisation has its own form for `purpose`. */
export function useOpenForm(purpose: TemplatePurpose, templateId: string): OpenForm {
  const navigation = useNavigation()
  const hasOwnTemplate = useActiveTemplates().some(
    (template) => template.purpose === purpose && !isBuiltInTemplate(template.templateId),
  )

  return function openForm(params) {
    if (hasOwnTemplate) navigation.navigate("TemplatePicker", { ...params, purpose })
    else navigation.navigate("FormFill", { ...params, templateId })
  }
}

export function useOpenIssueForm(): OpenForm {
  return useOpenForm("issue", "issue-report")
}

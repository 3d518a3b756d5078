import type { GeoPoint } from "@acrewatt/domain/geometry"
import { useNavigation } from "@react-navigation/native"
import { useActiveTemplates } from "./use-templates"

type IssueFormParams = { projectId: string; assetId?: string } & Partial<GeoPoint>

/** Returns a function that opens the issue report, or the choice of forms if there are several. */
export function useOpenIssueForm(): (params: IssueFormParams) => void {
  const navigation = useNavigation()
  const templates = useActiveTemplates().filter(({ purpose }) => purpose === "issue")

  return function openIssueForm(params) {
    if (templates.length > 1) navigation.navigate("TemplatePicker", { ...params, purpose: "issue" })
    else navigation.navigate("FormFill", { ...params, templateId: "issue-report" })
  }
}

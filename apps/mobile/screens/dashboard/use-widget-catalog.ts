import { useMemo } from "react"
import { useSavedViews } from "@/hooks/use-saved-views"
import { useOrgTemplates } from "@/hooks/use-templates"
import { listDataWidgets, listMapWidgets } from "./catalog/widget-catalog"
import type { WidgetDefinition } from "./catalog/widget-definition"

/** Returns every widget that the signed-in user can have in a project. */
export function useWidgetCatalog(projectId: string): WidgetDefinition[] {
  const orgTemplates = useOrgTemplates()
  const { views } = useSavedViews(projectId)
  const dataWidgets = useMemo(() => listDataWidgets(orgTemplates), [orgTemplates])
  return [...dataWidgets, ...listMapWidgets(views)]
}

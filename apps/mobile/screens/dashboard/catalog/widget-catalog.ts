import { listAnswerSources } from "@acrewatt/domain/dashboard/answer-statistics"
import { isSameWidget, type WidgetKey } from "@acrewatt/domain/dashboard/widget"
import type { Template, TemplateDefinition } from "@acrewatt/domain/forms/template"
import { BUILT_IN_TEMPLATES } from "@acrewatt/domain/forms/template-catalog"
import type { MapView } from "@acrewatt/domain/maps/map-view"
import { isAssetPhase } from "@acrewatt/domain/operation/asset"
import type { Phase } from "@acrewatt/domain/projects/project"
import { listAnswerWidgets } from "./answer-widgets"
import { ASSET_WIDGETS } from "./asset-widgets"
import { CHECKLIST_WIDGETS } from "./checklist-widgets"
import { DOCUMENT_WIDGETS } from "./document-widgets"
import { ISSUE_WIDGETS } from "./issue-widgets"
import { LAND_WIDGETS } from "./land-widgets"
import { RECORD_WIDGETS } from "./record-widgets"
import { defineWidget, type WidgetDefinition } from "./widget-definition"

/** Includes the fields of archived templates, whose widgets keep working. */
export function listDataWidgets(orgTemplates: readonly Template[]): WidgetDefinition[] {
  return [
    ...RECORD_WIDGETS,
    ...ISSUE_WIDGETS,
    ...LAND_WIDGETS,
    ...DOCUMENT_WIDGETS,
    ...CHECKLIST_WIDGETS,
    ...ASSET_WIDGETS,
    ...listAnswerSources([...orgTemplates, ...BUILT_IN_TEMPLATES]).flatMap(listAnswerWidgets),
  ]
}

export function listMapWidgets(savedViews: readonly MapView[]): WidgetDefinition[] {
  return [null, ...savedViews].map((view) =>
    defineWidget({
      kind: "map_snapshot",
      source: view ? `views/${view.id}` : "project",
      title: view?.name ?? "Project map",
      group: view ? "Your saved views" : "Whole project",
      inputNames: [],
      computeContent: () => ({ type: "map", view, link: { route: "Map", viewId: view?.id } }),
    }),
  )
}

/** Returns undefined once the widget's map view or template field has been deleted. */
export function findDefinition(
  catalog: readonly WidgetDefinition[],
  key: WidgetKey,
): WidgetDefinition | undefined {
  return catalog.find((definition) => isSameWidget(definition, key))
}

/** Returns false for asset widgets before construction, and for fields of archived templates. */
export function isWidgetOffered(
  definition: WidgetDefinition,
  phase: Phase,
  activeTemplates: readonly TemplateDefinition[],
): boolean {
  const template = definition.answerSource?.template
  if (template) return activeTemplates.some(({ templateId }) => templateId === template.templateId)
  return isAssetPhase(phase) || !ASSET_WIDGETS.includes(definition)
}

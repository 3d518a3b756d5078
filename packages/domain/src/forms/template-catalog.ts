import { orderBy, uniqBy } from "es-toolkit"
import { CONSTRUCTION_TEMPLATES } from "./built-in/construction-templates"
import { INSPECTION_TEMPLATES } from "./built-in/inspection-templates"
import { LAND_TEMPLATES } from "./built-in/land-templates"
import { SURVEY_TEMPLATES } from "./built-in/survey-templates"
import type { FieldRecord } from "./field-record"
import type { Template, TemplateDefinition } from "./template"

/** Records refer to these versions, so add a new version instead of changing a released one. */
export const BUILT_IN_TEMPLATES: readonly TemplateDefinition[] = [
  ...LAND_TEMPLATES,
  ...SURVEY_TEMPLATES,
  ...CONSTRUCTION_TEMPLATES,
  ...INSPECTION_TEMPLATES,
]

export type TemplateReference = Pick<FieldRecord, "templateId" | "templateVersion">

export function isBuiltInTemplate(templateId: string): boolean {
  return BUILT_IN_TEMPLATES.some((template) => template.templateId === templateId)
}

export function getTemplateDocumentId({
  templateId,
  version,
}: Pick<TemplateDefinition, "templateId" | "version">): string {
  return `${templateId}-v${version}`
}

/** Returns the version that a record or draft was filled in with, even if it is archived. */
export function findTemplate(
  orgTemplates: readonly Template[],
  { templateId, templateVersion }: TemplateReference,
): TemplateDefinition | undefined {
  const isMatch = (template: TemplateDefinition): boolean =>
    template.templateId === templateId && template.version === templateVersion
  return BUILT_IN_TEMPLATES.find(isMatch) ?? orgTemplates.find(isMatch)
}

export function listLatestVersions<Version extends TemplateDefinition>(
  templates: readonly Version[],
): Version[] {
  return uniqBy(orderBy(templates, ["version"], ["desc"]), (template) => template.templateId)
}

/** Returns the templates that a new record can use: the organisation's own, then the built-in ones. */
export function listActiveTemplates(orgTemplates: readonly Template[]): TemplateDefinition[] {
  const ownTemplates = listLatestVersions(orgTemplates).filter((template) => !template.isArchived)
  return [...orderBy(ownTemplates, ["name"], ["asc"]), ...listLatestVersions(BUILT_IN_TEMPLATES)]
}

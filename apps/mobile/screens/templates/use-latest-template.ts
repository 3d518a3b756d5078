import type { Template, TemplateDefinition } from "@acrewatt/domain/forms/template"
import { BUILT_IN_TEMPLATES, listLatestVersions } from "@acrewatt/domain/forms/template-catalog"
import { useOrgTemplates } from "@/hooks/use-templates"

/** Returns the latest version of an own or built-in template, even if it is archived. */
export function useLatestTemplate(
  templateId: string | undefined,
): Template | TemplateDefinition | undefined {
  const templates = listLatestVersions([...useOrgTemplates(), ...BUILT_IN_TEMPLATES])
  return templates.find((template) => template.templateId === templateId)
}

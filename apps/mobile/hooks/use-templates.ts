import type { Template, TemplateDefinition } from "@acrewatt/domain/forms/template"
import {
  findTemplate,
  listActiveTemplates,
  type TemplateReference,
} from "@acrewatt/domain/forms/template-catalog"
import { ORG_SCOPE } from "@acrewatt/domain/sync/collections"
import { useMemo } from "react"
import { useDocuments } from "./use-documents"

/** Returns every published version of the organisation's own templates. */
export function useOrgTemplates(): readonly Template[] {
  return useDocuments(ORG_SCOPE, "templates")
}

/** Returns the latest version of each built-in or own template that is not archived. */
export function useActiveTemplates(): TemplateDefinition[] {
  const orgTemplates = useOrgTemplates()
  return useMemo(() => listActiveTemplates(orgTemplates), [orgTemplates])
}

/** Returns the template version of a record or draft. */
export function useTemplate(
  reference: TemplateReference | undefined,
): TemplateDefinition | undefined {
  const orgTemplates = useOrgTemplates()
  return reference && findTemplate(orgTemplates, reference)
}

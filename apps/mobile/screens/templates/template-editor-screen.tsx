import type { TemplateContent } from "@acrewatt/domain/forms/template"
import { ORG_SCOPE } from "@acrewatt/domain/sync/collections"
import type { StaticScreenProps } from "@react-navigation/native"
import { pick } from "es-toolkit"
import type { ReactNode } from "react"
import { MissingItemScreen } from "@/components/load-states"
import { NoAccessScreen } from "@/components/no-access-screen"
import { FormSkeleton } from "@/components/ui/skeleton"
import { useAccess } from "@/hooks/use-access"
import { TemplateEditor } from "./template-editor"
import { useLatestTemplate } from "./use-latest-template"

const BLANK_CONTENT: TemplateContent = {
  name: "",
  discipline: "civil",
  purpose: "general",
  fields: [],
}

/** Edits `templateId`, clones `sourceId`, or with neither starts from `BLANK_CONTENT`. */
export function TemplateEditorScreen({
  route,
}: StaticScreenProps<{ templateId?: string; sourceId?: string } | undefined>): ReactNode {
  const { templateId, sourceId = templateId } = route.params ?? {}
  const source = useLatestTemplate(sourceId)
  const access = useAccess("manageTemplates")

  if (!access.isAllowed) return <NoAccessScreen title="Templates" reason={access.reason} />
  if (!sourceId) return <TemplateEditor initialContent={BLANK_CONTENT} />
  if (!source)
    return <MissingItemScreen scopeId={ORG_SCOPE} noun="template" skeleton={<FormSkeleton />} />

  const name = templateId ? source.name : `${source.name} (copy)`
  const content = { ...pick(source, ["discipline", "purpose", "fields"]), name }
  return <TemplateEditor key={sourceId} templateId={templateId} initialContent={content} />
}

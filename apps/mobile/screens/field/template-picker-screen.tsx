import type { TemplateDefinition, TemplatePurpose } from "@acrewatt/domain/forms/template"
import { isBuiltInTemplate } from "@acrewatt/domain/forms/template-catalog"
import { INSPECTION_TEMPLATE_IDS, isAssetPhase } from "@acrewatt/domain/operation/asset"
import { ORG_SCOPE } from "@acrewatt/domain/sync/collections"
import { StackActions, type StaticScreenProps, useNavigation } from "@react-navigation/native"
import { compact, uniq } from "es-toolkit"
import type { ReactNode } from "react"
import { TemplateList } from "@/components/form/template-list"
import { MissingItemScreen } from "@/components/load-states"
import { NoAccessScreen } from "@/components/no-access-screen"
import { Screen } from "@/components/ui/screen"
import { CloseButton, ScreenHeader } from "@/components/ui/screen-header"
import { Text } from "@/components/ui/text"
import { useAccess, useActor } from "@/hooks/use-access"
import { useDocument, useProject } from "@/hooks/use-documents"
import { useRecordEntries } from "@/hooks/use-records"
import { useActiveTemplates } from "@/hooks/use-templates"
import type { NewRecordParams } from "./use-initial-draft"

const RECENT_TEMPLATE_COUNT = 2

export function TemplatePickerScreen({
  route,
}: StaticScreenProps<NewRecordParams & { purpose?: TemplatePurpose }>): ReactNode {
  const { purpose, ...recordParams } = route.params
  const { projectId, assetId } = recordParams
  const navigation = useNavigation()
  const project = useProject(projectId)
  const asset = useDocument(projectId, "assets", assetId)
  const activeTemplates = useActiveTemplates()
  const entries = useRecordEntries(projectId)
  const actor = useActor()
  const access = useAccess("addRecords")
  const inspectionAccess = useAccess("logInspections")
  if (!project) return <MissingItemScreen scopeId={ORG_SCOPE} noun="project" />
  if (!access.isAllowed) return <NoAccessScreen title="New record" reason={access.reason} />

  const roleNote = inspectionAccess.isAllowed
    ? null
    : `Inspections are not listed. ${inspectionAccess.reason}`
  const inspectionNote = isAssetPhase(project.phase)
    ? roleNote
    : "Inspections open when the project reaches construction."

  function isOffered({ templateId, purpose: templatePurpose }: TemplateDefinition): boolean {
    if (purpose && templatePurpose !== purpose) return false
    if (templatePurpose !== "inspection") return true
    const suitsAsset =
      !asset || !isBuiltInTemplate(templateId) || templateId === INSPECTION_TEMPLATE_IDS[asset.type]
    return inspectionNote === null && suitsAsset
  }

  function openForm({ templateId }: TemplateDefinition): void {
    navigation.dispatch(StackActions.replace("FormFill", { ...recordParams, templateId }))
  }

  const templates = activeTemplates.filter(isOffered)
  const usedIds = uniq(
    entries.filter((entry) => entry.authorId === actor.id).map((entry) => entry.templateId),
  )
  const recentTemplates = compact(
    usedIds.map((id) => templates.find(({ templateId }) => templateId === id)),
  ).slice(0, RECENT_TEMPLATE_COUNT)
  const otherTemplates = templates.filter((template) => !recentTemplates.includes(template))

  return (
    <Screen>
      <ScreenHeader
        title={purpose === "issue" ? "Raise issue" : "New record"}
        subtitle={asset?.label ?? project.name}
        leading={<CloseButton />}
      />
      <TemplateList
        sections={[
          { title: "Recently used", templates: recentTemplates },
          {
            title: recentTemplates.length > 0 ? "Other forms" : "Choose a form",
            templates: otherTemplates,
          },
        ]}
        onSelect={openForm}
        footer={
          inspectionNote && purpose !== "issue" ? (
            <Text variant="secondary">{inspectionNote}</Text>
          ) : null
        }
      />
    </Screen>
  )
}

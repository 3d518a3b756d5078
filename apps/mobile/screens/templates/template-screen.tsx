import { PURPOSE_DESCRIPTIONS } from "@acrewatt/domain/forms/purpose-fields"
import { DISCIPLINE_LABELS } from "@acrewatt/domain/forms/template"
import { ORG_SCOPE } from "@acrewatt/domain/sync/collections"
import { type StaticScreenProps, useNavigation } from "@react-navigation/native"
import Archive from "lucide-react-native/icons/archive"
import ArchiveRestore from "lucide-react-native/icons/archive-restore"
import Copy from "lucide-react-native/icons/copy"
import Pencil from "lucide-react-native/icons/pencil"
import type { ReactNode } from "react"
import { View } from "react-native"
import { MissingItemScreen } from "@/components/load-states"
import { MenuButton } from "@/components/ui/action-sheet"
import { Button } from "@/components/ui/button"
import { Chip } from "@/components/ui/chip"
import { BottomBar, Screen, ScreenScrollView } from "@/components/ui/screen"
import { ScreenHeader } from "@/components/ui/screen-header"
import { FormSkeleton } from "@/components/ui/skeleton"
import { useAccess } from "@/hooks/use-access"
import { useAction } from "@/hooks/use-action"
import { useServices } from "@/hooks/use-services"
import { showToast } from "@/lib/toast"
import { runWithTimeout } from "@/sync/timeout"
import { TemplateAccessBanner } from "./template-access-banner"
import { TemplatePreview } from "./template-preview"
import { useLatestTemplate } from "./use-latest-template"

export function TemplateScreen({ route }: StaticScreenProps<{ templateId: string }>): ReactNode {
  const { templateId } = route.params
  const navigation = useNavigation()
  const { functions } = useServices()
  const template = useLatestTemplate(templateId)
  const access = useAccess("manageTemplates")
  const setArchived = useAction(async (isArchived: boolean) => {
    await runWithTimeout(() => functions.call("setTemplateArchived", { templateId, isArchived }))
    showToast(isArchived ? "Template archived" : "Template restored")
  })
  if (!template)
    return <MissingItemScreen scopeId={ORG_SCOPE} noun="template" skeleton={<FormSkeleton />} />

  const isOwn = "isArchived" in template
  const isArchived = isOwn && template.isArchived
  const purposeDescription = PURPOSE_DESCRIPTIONS[template.purpose]
  const cloneAction = {
    label: "Clone",
    icon: Copy,
    onPress: () => navigation.navigate("TemplateEditor", { sourceId: templateId }),
  }
  const editAction = {
    label: "Edit",
    icon: Pencil,
    onPress: () => navigation.navigate("TemplateEditor", { templateId }),
  }
  const restoreAction = {
    label: "Restore",
    icon: ArchiveRestore,
    onPress: () => setArchived.run(false),
  }
  const archiveAction = {
    label: "Archive",
    description: "No new records can be started. You can restore it.",
    icon: Archive,
    onPress: () => setArchived.run(true),
  }
  const ownAction = isArchived ? restoreAction : editAction

  return (
    <Screen>
      <ScreenHeader
        title={template.name}
        subtitle={isOwn ? `Version ${template.version}` : "Built in"}
        trailing={
          access.isAllowed &&
          isOwn && (
            <MenuButton
              title={template.name}
              actions={[cloneAction, !isArchived && archiveAction]}
            />
          )
        }
      />
      <ScreenScrollView className="gap-3">
        <View className="flex-row flex-wrap gap-1.5">
          {isArchived && <Chip label="Archived" tone="warning" icon={Archive} />}
          <Chip label={DISCIPLINE_LABELS[template.discipline]} />
          {purposeDescription ? <Chip label={purposeDescription} tone="info" /> : null}
        </View>
        <TemplateAccessBanner access={access} />
        <TemplatePreview key={template.version} fields={template.fields} />
      </ScreenScrollView>
      {access.isAllowed && (
        <BottomBar>
          <Button
            {...(isOwn ? ownAction : cloneAction)}
            isLoading={setArchived.isPending}
            className="flex-1"
          />
        </BottomBar>
      )}
    </Screen>
  )
}

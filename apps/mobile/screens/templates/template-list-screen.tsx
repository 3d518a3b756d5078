import type { TemplateDefinition } from "@acrewatt/domain/forms/template"
import { BUILT_IN_TEMPLATES, listLatestVersions } from "@acrewatt/domain/forms/template-catalog"
import { ORG_SCOPE } from "@acrewatt/domain/sync/collections"
import { useNavigation } from "@react-navigation/native"
import { partition, sortBy } from "es-toolkit"
import type { ReactNode } from "react"
import { TemplateList } from "@/components/form/template-list"
import { DownloadBanner } from "@/components/load-states"
import { Banner } from "@/components/ui/banner"
import { FloatingButton } from "@/components/ui/floating-button"
import { Screen } from "@/components/ui/screen"
import { ScreenHeader } from "@/components/ui/screen-header"
import { useAccess } from "@/hooks/use-access"
import { useLoadStatus } from "@/hooks/use-documents"
import { useOrgTemplates } from "@/hooks/use-templates"
import { TemplateAccessBanner } from "./template-access-banner"

export function TemplateListScreen(): ReactNode {
  const navigation = useNavigation()
  const access = useAccess("manageTemplates")
  const isLoaded = useLoadStatus(ORG_SCOPE) === "ready"
  const ownTemplates = sortBy(listLatestVersions(useOrgTemplates()), ["name"])
  const [archivedTemplates, activeTemplates] = partition(
    ownTemplates,
    (template) => template.isArchived,
  )

  function openTemplate({ templateId }: TemplateDefinition): void {
    navigation.navigate("Template", { templateId })
  }

  return (
    <Screen>
      <ScreenHeader title="Templates" />
      <TemplateList
        sections={[
          { title: "Your organisation", templates: activeTemplates },
          { title: "Built in", templates: listLatestVersions(BUILT_IN_TEMPLATES) },
          { title: "Archived", templates: archivedTemplates },
        ]}
        onSelect={openTemplate}
        header={
          <>
            <DownloadBanner scopeId={ORG_SCOPE} />
            <TemplateAccessBanner access={access} />
            {access.isAllowed && isLoaded && ownTemplates.length === 0 && (
              <Banner message="Make a form of your own: clone a built-in template, or build one field by field." />
            )}
          </>
        }
      />
      {access.isAllowed && (
        <FloatingButton
          label="New template"
          onPress={() => navigation.navigate("TemplateEditor")}
        />
      )}
    </Screen>
  )
}

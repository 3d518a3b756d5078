import { type CandidateSite, MAX_SITE_NAME_LENGTH } from "@acrewatt/domain/screening/candidate-site"
import { buildUpdate } from "@acrewatt/domain/sync/document-write"
import { useNavigation } from "@react-navigation/native"
import Columns3 from "lucide-react-native/icons/columns-3"
import PenTool from "lucide-react-native/icons/pen-tool"
import Pencil from "lucide-react-native/icons/pencil"
import Trash2 from "lucide-react-native/icons/trash-2"
import { type ReactNode, useState } from "react"
import { TextPromptSheet } from "@/components/text-prompt-sheet"
import { MenuButton } from "@/components/ui/action-sheet"
import { useAction } from "@/hooks/use-action"
import { useCreatorAccess } from "@/hooks/use-creator-access"
import { useWorkspace } from "@/hooks/use-workspace"
import { useSiteActions } from "./use-site-actions"

export function SiteMenu({ site }: { site: CandidateSite }): ReactNode {
  const { projectId, id: siteId } = site
  const navigation = useNavigation()
  const { writer } = useWorkspace()
  const access = useCreatorAccess("editSites", site.createdBy)
  const { deleteSites } = useSiteActions(projectId, [site])
  const [isRenaming, setIsRenaming] = useState(false)

  async function renameSite(name: string): Promise<void> {
    await writer.saveWrites({
      projectId,
      label: `Renamed ${site.name} to ${name}`,
      writes: [buildUpdate("sites", siteId, { name })],
    })
    setIsRenaming(false)
  }

  const deleteSite = useAction(async () => {
    if (await deleteSites()) navigation.goBack()
  })

  return (
    <>
      <MenuButton
        title={site.name}
        note={access.isAllowed ? undefined : access.reason}
        actions={[
          {
            label: "Compare with other sites",
            icon: Columns3,
            onPress: () => navigation.navigate("SiteComparison", { projectId, siteIds: [siteId] }),
          },
          access.isAllowed && { label: "Rename", icon: Pencil, onPress: () => setIsRenaming(true) },
          access.isAllowed && {
            label: "Edit outline",
            icon: PenTool,
            onPress: () => navigation.navigate("SiteEditor", { projectId, siteId }),
          },
          access.isAllowed && {
            label: "Delete",
            icon: Trash2,
            isDestructive: true,
            onPress: deleteSite.run,
          },
        ]}
      />
      <TextPromptSheet
        isOpen={isRenaming}
        onClose={() => setIsRenaming(false)}
        title="Rename site"
        fieldLabel="Name"
        initialText={site.name}
        maxLength={MAX_SITE_NAME_LENGTH}
        requiredMessage="Enter a name."
        submitLabel="Save"
        onSubmit={renameSite}
      />
    </>
  )
}

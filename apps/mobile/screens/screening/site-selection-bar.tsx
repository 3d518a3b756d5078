import type { CandidateSite } from "@acrewatt/domain/screening/candidate-site"
import { useNavigation } from "@react-navigation/native"
import Columns3 from "lucide-react-native/icons/columns-3"
import Trash2 from "lucide-react-native/icons/trash-2"
import type { ReactNode } from "react"
import { View } from "react-native"
import { Button } from "@/components/ui/button"
import { BottomBar } from "@/components/ui/screen"
import { useAccess, useActor } from "@/hooks/use-access"
import { useAction } from "@/hooks/use-action"
import { showErrorToast } from "@/lib/toast"
import { MAX_COMPARED_SITE_COUNT } from "./comparison-table"
import { SiteStatusButtons } from "./site-status-buttons"
import { useSiteActions } from "./use-site-actions"

interface SiteSelectionBarProps {
  projectId: string
  sites: CandidateSite[]
  onDone: () => void
}

/** The actions on the selected rows of the site list. */
export function SiteSelectionBar({ projectId, sites, onDone }: SiteSelectionBarProps): ReactNode {
  const navigation = useNavigation()
  const actor = useActor()
  const editAccess = useAccess("editSites")
  const { deleteSites } = useSiteActions(projectId, sites)
  const canCompare = sites.length >= 2 && sites.length <= MAX_COMPARED_SITE_COUNT

  const deletion = useAction(async () => {
    const colleagueSite = sites.find(({ createdBy }) => createdBy !== actor.id)
    if (colleagueSite)
      showErrorToast(`Only the member who added ${colleagueSite.name} can delete it.`)
    else if (await deleteSites()) onDone()
  })

  return (
    <BottomBar className="flex-col gap-1 pt-1">
      <View className="flex-row gap-3">
        <Button
          label={canCompare ? "Compare" : "Compare 2 or 3"}
          icon={Columns3}
          variant="ghost"
          size="small"
          isDisabled={!canCompare}
          onPress={() =>
            navigation.navigate("SiteComparison", { projectId, siteIds: sites.map(({ id }) => id) })
          }
          className="flex-1 px-0"
        />
        {editAccess.isAllowed && (
          <Button
            label="Delete"
            icon={Trash2}
            variant="ghost"
            size="small"
            isDisabled={sites.length === 0}
            onPress={deletion.run}
            className="flex-1 px-0"
          />
        )}
      </View>
      <View className="flex-row gap-3">
        <SiteStatusButtons projectId={projectId} sites={sites} onSaved={onDone} />
      </View>
    </BottomBar>
  )
}

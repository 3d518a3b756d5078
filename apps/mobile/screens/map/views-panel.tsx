import { type MapView, MAX_VIEW_NAME_LENGTH } from "@acrewatt/domain/maps/map-view"
import Bookmark from "lucide-react-native/icons/bookmark"
import BookmarkPlus from "lucide-react-native/icons/bookmark-plus"
import Trash2 from "lucide-react-native/icons/trash-2"
import { type ReactNode, useState } from "react"
import { View } from "react-native"
import { SyncBadge } from "@/components/sync-badge"
import { TextPromptSheet } from "@/components/text-prompt-sheet"
import { Button } from "@/components/ui/button"
import { IconTile } from "@/components/ui/icon"
import { IconButton } from "@/components/ui/icon-button"
import { ListRow } from "@/components/ui/list-row"
import { Text } from "@/components/ui/text"
import { useAccess } from "@/hooks/use-access"
import { useAction } from "@/hooks/use-action"
import { useSavedViews, type ViewContent } from "@/hooks/use-saved-views"
import { requestConfirmation } from "@/lib/confirmation"
import { MapPanel, PanelScrollView } from "./map-panel"

interface ViewsPanelProps {
  projectId: string
  getCurrentView: () => ViewContent
  onOpenView: (view: ViewContent) => void
  onClose: () => void
}

export function ViewsPanel({
  projectId,
  getCurrentView,
  onOpenView,
  onClose,
}: ViewsPanelProps): ReactNode {
  const access = useAccess("editOwnViews")
  const { views, saveView, deleteView } = useSavedViews(projectId)
  const [viewToName, setViewToName] = useState<ViewContent | null>(null)

  const remove = useAction(async (view: MapView) => {
    const isConfirmed = await requestConfirmation({
      title: `Delete “${view.name}”?`,
      message: "Only the view is deleted. Everything on the map stays.",
      confirmLabel: "Delete view",
      isDestructive: true,
    })
    if (isConfirmed) await deleteView(view)
  })

  return (
    <MapPanel
      title="Saved views"
      subtitle="A view keeps an area of the map and its layers."
      onClose={onClose}
      footer={
        access.isAllowed && (
          <Button
            label="Save this view"
            icon={BookmarkPlus}
            onPress={() => setViewToName(getCurrentView())}
            className="flex-1"
          />
        )
      }
    >
      <PanelScrollView className="gap-0 px-0">
        {views.map((view) => (
          <View key={view.id} className="flex-row items-center pr-1">
            <ListRow
              title={view.name}
              leading={<IconTile icon={Bookmark} />}
              trailing={<SyncBadge projectId={projectId} collection="mapViews" id={view.id} />}
              onPress={() => onOpenView(view)}
              className="flex-1 py-2"
            />
            {access.isAllowed && (
              <IconButton
                icon={Trash2}
                label={`Delete ${view.name}`}
                onPress={() => remove.run(view)}
              />
            )}
          </View>
        ))}
        {!access.isAllowed && (
          <Text variant="secondary" className="px-4 pt-2">
            {access.reason}
          </Text>
        )}
      </PanelScrollView>
      {viewToName && (
        <TextPromptSheet
          title="Name this view"
          isOpen
          onClose={() => setViewToName(null)}
          fieldLabel="View name"
          maxLength={MAX_VIEW_NAME_LENGTH}
          requiredMessage="Enter a name."
          submitLabel="Save view"
          onSubmit={async (name) => {
            await saveView(name, viewToName)
            setViewToName(null)
          }}
        />
      )}
    </MapPanel>
  )
}

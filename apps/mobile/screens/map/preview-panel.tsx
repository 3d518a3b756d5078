import type { CollectionName } from "@acrewatt/domain/sync/collections"
import type { ProjectChild } from "@acrewatt/domain/sync/synced-document"
import type { ReactNode } from "react"
import { View } from "react-native"
import { SyncBadge } from "@/components/sync-badge"
import { Button, type ButtonProps } from "@/components/ui/button"
import { useIsPending } from "@/hooks/use-documents"
import { MapPanel, PanelScrollView } from "./map-panel"

interface PreviewPanelProps {
  collection: CollectionName
  document: ProjectChild
  title: string
  subtitle: string | undefined
  status: ReactNode
  children?: ReactNode
  onOpen: () => void
  /** The primary action. Without one, "Details" is primary. */
  action?: ButtonProps | false
  onClose: () => void
}

export function PreviewPanel({
  collection,
  document,
  status,
  children,
  onOpen,
  action,
  ...panelProps
}: PreviewPanelProps): ReactNode {
  const isPending = useIsPending(document.projectId, collection, document.id)
  const footer = (
    <>
      <Button
        variant={action ? "secondary" : "primary"}
        label="Details"
        onPress={onOpen}
        className="flex-1 px-1"
      />
      {action && <Button className="flex-1 px-1" {...action} />}
    </>
  )

  return (
    <MapPanel trailing={status} footer={footer} {...panelProps}>
      {isPending || children ? (
        <PanelScrollView>
          {isPending && (
            <View className="flex-row">
              <SyncBadge projectId={document.projectId} collection={collection} id={document.id} />
            </View>
          )}
          {children}
        </PanelScrollView>
      ) : null}
    </MapPanel>
  )
}

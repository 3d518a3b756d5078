import {
  CONSTRAINT_KIND_LABELS,
  type ConstraintLayer,
  isPartial,
  MAX_LAYER_NAME_LENGTH,
  splitLayerWrites,
} from "@acrewatt/domain/screening/constraint-layer"
import { buildDelete, buildUpdate, type DocumentWrite } from "@acrewatt/domain/sync/document-write"
import { sumBy } from "es-toolkit"
import Pencil from "lucide-react-native/icons/pencil"
import Trash2 from "lucide-react-native/icons/trash-2"
import { type ReactNode, useState } from "react"
import { View } from "react-native"
import { SyncBadge } from "@/components/sync-badge"
import { TextPromptSheet } from "@/components/text-prompt-sheet"
import { ActionSheet } from "@/components/ui/action-sheet"
import { Chip } from "@/components/ui/chip"
import { IconTile } from "@/components/ui/icon"
import { ListRow } from "@/components/ui/list-row"
import { useAction } from "@/hooks/use-action"
import { useCreatorAccess } from "@/hooks/use-creator-access"
import { useMemberName } from "@/hooks/use-documents"
import { useWorkspace } from "@/hooks/use-workspace"
import { requestConfirmation } from "@/lib/confirmation"
import { formatDate } from "@/lib/format-date"
import { formatCount } from "@/lib/format-number"
import { CONSTRAINT_ICONS } from "./constraint-display"

/** One of the project's own layers. A large import consists of several documents, its `parts`. */
export function LayerRow({
  layer,
  parts,
}: {
  layer: ConstraintLayer
  parts: ConstraintLayer[]
}): ReactNode {
  const { projectId, name, kind } = layer
  const { writer } = useWorkspace()
  const access = useCreatorAccess("editConstraintLayers", layer.createdBy)
  const creatorName = useMemberName(layer.createdBy)
  const [openSheet, setOpenSheet] = useState<"actions" | "rename" | null>(null)
  const content =
    layer.origin === "sketch"
      ? "Drawn"
      : formatCount(
          sumBy(parts, (part) => part.features.length),
          "feature",
        )

  function savePartWrites(label: string, partWrites: DocumentWrite[]): Promise<void> {
    return writer.saveBatches({ projectId, label, batches: splitLayerWrites(partWrites) })
  }

  async function renameLayer(newName: string): Promise<void> {
    const writes = parts.map(({ id }) => buildUpdate("constraintLayers", id, { name: newName }))
    await savePartWrites(`Renamed ${name} to ${newName}`, writes)
    setOpenSheet(null)
  }

  const deleteLayer = useAction(async () => {
    const isConfirmed = await requestConfirmation({
      title: `Delete ${name}?`,
      message: "Scores and buildable areas are recalculated without it, for everyone.",
      confirmLabel: "Delete layer",
      isDestructive: true,
    })
    if (!isConfirmed) return
    const writes = parts.map(({ id }) => buildDelete("constraintLayers", id))
    await savePartWrites(`Deleted ${name}`, writes)
  })

  return (
    <>
      <ListRow
        title={name}
        subtitle={`${content} · ${creatorName} · ${formatDate(layer.createdAt)}`}
        leading={<IconTile icon={CONSTRAINT_ICONS[kind]} />}
        onPress={() => setOpenSheet("actions")}
      >
        <View className="mt-1 flex-row flex-wrap gap-1.5">
          <Chip label={CONSTRAINT_KIND_LABELS[kind]} />
          {parts.some(isPartial) && <Chip label="Incomplete" tone="warning" />}
          <SyncBadge projectId={projectId} collection="constraintLayers" id={layer.id} />
        </View>
      </ListRow>
      <ActionSheet
        isOpen={openSheet === "actions"}
        onClose={() => setOpenSheet(null)}
        title={name}
        note={access.isAllowed ? undefined : access.reason}
        actions={[
          access.isAllowed && {
            label: "Rename",
            icon: Pencil,
            onPress: () => setOpenSheet("rename"),
          },
          access.isAllowed && {
            label: "Delete",
            icon: Trash2,
            isDestructive: true,
            onPress: deleteLayer.run,
          },
        ]}
      />
      <TextPromptSheet
        isOpen={openSheet === "rename"}
        onClose={() => setOpenSheet(null)}
        title="Rename layer"
        fieldLabel="Name"
        initialText={name}
        maxLength={MAX_LAYER_NAME_LENGTH}
        requiredMessage="Enter a name."
        submitLabel="Save"
        onSubmit={renameLayer}
      />
    </>
  )
}

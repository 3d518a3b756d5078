import { toCalendarDate } from "@acrewatt/domain/calendar-date"
import type { ProjectDocument } from "@acrewatt/domain/documents/document"
import type { PhaseChecklistItem } from "@acrewatt/domain/lifecycle/checklist-item"
import { setChecklistItemDone } from "@acrewatt/domain/lifecycle/checklist-transitions"
import type { Project } from "@acrewatt/domain/projects/project"
import { useNavigation } from "@react-navigation/native"
import Ellipsis from "lucide-react-native/icons/ellipsis"
import Paperclip from "lucide-react-native/icons/paperclip"
import { type ReactNode, useState } from "react"
import { Pressable, View } from "react-native"
import { SyncBadge } from "@/components/sync-badge"
import { Chip } from "@/components/ui/chip"
import { guardAgainstDoubleTap } from "@/components/ui/double-tap-guard"
import { IconButton } from "@/components/ui/icon-button"
import { Text } from "@/components/ui/text"
import { CheckMark } from "@/components/ui/toggle-rows"
import { useIsTextLarge } from "@/components/ui/use-is-text-large"
import { useAccess } from "@/hooks/use-access"
import { useAction } from "@/hooks/use-action"
import { useDocument, useMemberName } from "@/hooks/use-documents"
import { useWorkspace } from "@/hooks/use-workspace"
import { cn } from "@/lib/cn"
import { requestConfirmation } from "@/lib/confirmation"
import { formatDate } from "@/lib/format-date"
import { playSelectionHaptic } from "@/lib/haptics"
import { ChecklistItemSheet } from "./checklist-item-sheet"
import { EvidenceChip } from "./evidence-chip"

function DocumentLink({ document }: { document: ProjectDocument }): ReactNode {
  const navigation = useNavigation()
  return (
    <Pressable
      role="button"
      aria-label={`Open ${document.title}`}
      hitSlop={12}
      onPress={guardAgainstDoubleTap(() =>
        navigation.navigate("Document", { projectId: document.projectId, documentId: document.id }),
      )}
      className="max-w-full active:opacity-70"
    >
      <Chip label={document.title} icon={Paperclip} tone="info" />
    </Pressable>
  )
}

export function ChecklistRow({
  project,
  item,
}: {
  project: Project
  item: PhaseChecklistItem
}): ReactNode {
  const { writer } = useWorkspace()
  const canEdit = useAccess("manageChecklists").isAllowed
  const linkedDocument = useDocument(project.id, "documents", item.documentId)
  const completerName = useMemberName(item.completedBy ?? "")
  const [isSheetOpen, setIsSheetOpen] = useState(false)
  // With large text a long word needs the full width, so the options button moves under the check mark.
  const isTextLarge = useIsTextLarge()

  function confirmReopening(): Promise<boolean> {
    return requestConfirmation({
      title: `Reopen “${item.label}”?`,
      message: `${completerName} marked it as done. That stays in the activity.`,
      confirmLabel: "Reopen",
    })
  }

  const toggle = useAction(async () => {
    playSelectionHaptic()
    if (item.done && !(await confirmReopening())) return
    await writer.saveTransition(setChecklistItemDone, project.id, {
      itemId: item.id,
      done: !item.done,
    })
  })

  return (
    <View className="pb-1">
      <View className={cn("flex-row items-start", isTextLarge && canEdit && "min-h-24")}>
        <Pressable
          role="checkbox"
          aria-checked={item.done}
          disabled={!canEdit}
          onPress={() => toggle.run()}
          className={cn(
            "flex-1 flex-row gap-3 py-3 active:opacity-70",
            isTextLarge ? "pl-3" : "pr-1 pl-4",
          )}
        >
          <CheckMark isChecked={item.done} />
          <View className="flex-1">
            <Text className="font-medium">{item.label}</Text>
            {item.completedAt !== null && (
              <Text variant="secondary">
                {`${completerName} · ${formatDate(toCalendarDate(item.completedAt, project.timeZone))}`}
              </Text>
            )}
          </View>
        </Pressable>
        {canEdit && (
          <IconButton
            icon={Ellipsis}
            label={`Options for ${item.label}`}
            onPress={() => setIsSheetOpen(true)}
            className={cn(isTextLarge && "absolute top-12 left-0")}
          />
        )}
      </View>
      <View className="-mt-1.5 mb-1.5 flex-row flex-wrap gap-1.5 pr-4 pl-13">
        <EvidenceChip project={project} itemId={item.id} />
        {linkedDocument && <DocumentLink document={linkedDocument} />}
        <SyncBadge projectId={project.id} collection="checklistItems" id={item.id} />
      </View>
      <ChecklistItemSheet item={item} isOpen={isSheetOpen} onClose={() => setIsSheetOpen(false)} />
    </View>
  )
}

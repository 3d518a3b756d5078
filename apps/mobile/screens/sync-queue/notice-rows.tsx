import FileExclamationPoint from "lucide-react-native/icons/file-exclamation-point"
import FilePen from "lucide-react-native/icons/file-pen"
import PenOff from "lucide-react-native/icons/pen-off"
import Trash from "lucide-react-native/icons/trash"
import X from "lucide-react-native/icons/x"
import type { ReactNode } from "react"
import { IconTile } from "@/components/ui/icon"
import { IconButton } from "@/components/ui/icon-button"
import { ListRow } from "@/components/ui/list-row"
import { Text } from "@/components/ui/text"
import { useAction } from "@/hooks/use-action"
import { useTemplate } from "@/hooks/use-templates"
import { useWorkspace } from "@/hooks/use-workspace"
import { confirmDraftDeletion } from "@/lib/drafts"
import type { Draft } from "@/stores/draft-store"
import type { Notice } from "@/stores/notice-store"
import { deleteDraft } from "@/sync/submit-draft"
import { useOriginText } from "./use-origin-text"

const OUTCOME_MESSAGES: Record<Notice["outcome"], string> = {
  superseded: "A later change was made before yours arrived, so the later one was kept.",
  deleted: "It was deleted before your change arrived, so it stays deleted.",
  locked: "The record had already been sent, so this change was not made.",
}

export function NoticeRow({ notice }: { notice: Notice }): ReactNode {
  const originText = useOriginText(notice.projectId, notice.editedAt)
  const dismiss = useAction(useWorkspace().notices.removeItem)
  return (
    <ListRow
      title={notice.label}
      subtitle={originText}
      leading={<IconTile icon={PenOff} tone="danger" />}
      trailing={<IconButton icon={X} label="Dismiss" onPress={() => dismiss.run(notice.id)} />}
      className="items-start pr-1"
    >
      <Text className="text-sm">{OUTCOME_MESSAGES[notice.outcome]}</Text>
    </ListRow>
  )
}

export function OrphanedDraftRow({ draft }: { draft: Draft }): ReactNode {
  const workspace = useWorkspace()
  const template = useTemplate(draft)
  const originText = useOriginText(draft.projectId, draft.createdAt)
  const remove = useAction(async () => {
    if (await confirmDraftDeletion()) await deleteDraft(workspace, draft)
  })
  return (
    <ListRow
      title={`Draft: ${template?.name ?? "Field record"}`}
      subtitle={originText}
      leading={<IconTile icon={FilePen} tone="danger" />}
      trailing={<IconButton icon={Trash} label="Delete draft" onPress={remove.run} />}
      className="items-start pr-1"
    >
      <Text className="text-sm">Its project has been deleted. You can still export the draft.</Text>
    </ListRow>
  )
}

export function UnreadableFilesRow({ paths }: { paths: string[] }): ReactNode {
  const { preferences } = useWorkspace()
  const dismiss = useAction(() =>
    preferences.saveChanges({ reportedPaths: [...preferences.getState().reportedPaths, ...paths] }),
  )
  return (
    <ListRow
      title="A save was interrupted"
      subtitle="Everything before it is safe, and the damaged file has been kept. Check your latest entry."
      leading={<IconTile icon={FileExclamationPoint} tone="danger" />}
      trailing={<IconButton icon={X} label="Dismiss" onPress={dismiss.run} />}
      className="items-start pr-1"
    />
  )
}

import FileExclamationPoint from "lucide-react-native/icons/file-exclamation-point"
import GitCompareArrows from "lucide-react-native/icons/git-compare-arrows"
import X from "lucide-react-native/icons/x"
import type { ReactNode } from "react"
import { IconTile } from "@/components/ui/icon"
import { IconButton } from "@/components/ui/icon-button"
import { ListRow } from "@/components/ui/list-row"
import { useAction } from "@/hooks/use-action"
import { useWorkspace } from "@/hooks/use-workspace"
import type { Notice } from "@/stores/notice-store"

const OUTCOME_MESSAGES: Record<Notice["outcome"], string> = {
  superseded: "A later change was made before yours arrived, so the later one was kept.",
  deleted: "It was deleted before your change arrived, so it stays deleted.",
}

export function NoticeRow({ notice }: { notice: Notice }): ReactNode {
  const dismiss = useAction(useWorkspace().notices.removeItem)
  return (
    <ListRow
      title={notice.label}
      subtitle={OUTCOME_MESSAGES[notice.outcome]}
      leading={<IconTile icon={GitCompareArrows} tone="danger" />}
      trailing={<IconButton icon={X} label="Dismiss" onPress={() => dismiss.run(notice.id)} />}
      className="items-start pr-1"
    />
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

import type { Comment } from "@acrewatt/domain/issues/issue"
import { buildDelete } from "@acrewatt/domain/sync/document-write"
import Trash from "lucide-react-native/icons/trash"
import type { ReactNode } from "react"
import { View } from "react-native"
import { SyncBadge } from "@/components/sync-badge"
import { Avatar } from "@/components/ui/avatar"
import { IconButton } from "@/components/ui/icon-button"
import { Text } from "@/components/ui/text"
import { useAction } from "@/hooks/use-action"
import { useCreatorAccess } from "@/hooks/use-creator-access"
import { useMemberName } from "@/hooks/use-documents"
import { useWorkspace } from "@/hooks/use-workspace"
import { requestConfirmation } from "@/lib/confirmation"
import { formatDateTime } from "@/lib/format-date"

export function CommentRow({ comment }: { comment: Comment }): ReactNode {
  const { id, projectId, createdBy } = comment
  const { writer } = useWorkspace()
  const authorName = useMemberName(createdBy)
  const canDelete = useCreatorAccess("editIssues", createdBy).isAllowed

  const deleteComment = useAction(async () => {
    const isConfirmed = await requestConfirmation({
      title: "Delete this comment?",
      message: "It is removed for everyone. This cannot be undone.",
      confirmLabel: "Delete",
      isDestructive: true,
    })
    if (isConfirmed)
      await writer.saveWrites({
        projectId,
        label: "Deleted a comment",
        writes: [buildDelete("comments", id)],
      })
  })

  return (
    <View className="flex-row items-start gap-3 py-2">
      <Avatar name={authorName} />
      <View className="flex-1 items-start gap-1">
        <View className="flex-row flex-wrap items-baseline gap-x-2">
          <Text variant="label">{authorName}</Text>
          <Text variant="caption">{formatDateTime(comment.createdAt)}</Text>
        </View>
        <Text selectable className="self-stretch">
          {comment.text}
        </Text>
        <SyncBadge projectId={projectId} collection="comments" id={id} />
      </View>
      {canDelete && (
        <IconButton
          icon={Trash}
          label="Delete comment"
          onPress={deleteComment.run}
          className="-mx-3"
        />
      )}
    </View>
  )
}

import type { Comment } from "@acrewatt/domain/issues/issue"
import Trash from "lucide-react-native/icons/trash"
import type { ReactNode } from "react"
import { View } from "react-native"
import { SyncBadge } from "@/components/sync-badge"
import { Avatar } from "@/components/ui/avatar"
import { IconButton } from "@/components/ui/icon-button"
import { Text } from "@/components/ui/text"
import { useCreatorAccess } from "@/hooks/use-creator-access"
import { useDeleteDocument } from "@/hooks/use-delete-document"
import { useMemberName } from "@/hooks/use-documents"
import { formatDateTime } from "@/lib/format-date"

export function CommentRow({ comment }: { comment: Comment }): ReactNode {
  const { id, projectId, createdBy } = comment
  const authorName = useMemberName(createdBy)
  const canDelete = useCreatorAccess("editIssues", createdBy).isAllowed

  const deleteComment = useDeleteDocument({
    projectId,
    collection: "comments",
    id,
    label: "Deleted a comment",
    title: "Delete this comment?",
    message: "It is removed for everyone. This cannot be undone.",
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
        <IconButton icon={Trash} label="Delete comment" onPress={deleteComment} className="-mx-3" />
      )}
    </View>
  )
}

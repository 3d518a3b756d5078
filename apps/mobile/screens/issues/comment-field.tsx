import { type Issue, MAX_ISSUE_TEXT_LENGTH } from "@acrewatt/domain/issues/issue"
import { buildCreate } from "@acrewatt/domain/sync/document-write"
import SendHorizontal from "lucide-react-native/icons/send-horizontal"
import { type ReactNode, useState } from "react"
import { IconButton } from "@/components/ui/icon-button"
import { TextField } from "@/components/ui/text-field"
import { useAction } from "@/hooks/use-action"
import { useDiscardPrompt } from "@/hooks/use-discard-prompt"
import { useWorkspace } from "@/hooks/use-workspace"

interface CommentFieldProps {
  issue: Issue
  onDraftChange: (hasDraft: boolean) => void
}

export function CommentField({
  issue: { id: issueId, projectId, title },
  onDraftChange,
}: CommentFieldProps): ReactNode {
  const { writer, clock, userId, services } = useWorkspace()
  const [input, setInput] = useState("")
  const text = input.trim()
  useDiscardPrompt(text !== "")

  function changeInput(value: string): void {
    setInput(value)
    onDraftChange(value.trim() !== "")
  }

  const postComment = useAction(async () => {
    const comment = { projectId, issueId, text, createdBy: userId, createdAt: clock.getTimeMs() }
    await writer.saveWrites({
      projectId,
      label: `Comment on “${title}”`,
      writes: [buildCreate("comments", services.createId(), comment)],
    })
    changeInput("")
  })

  return (
    <TextField
      label="Add a comment"
      value={input}
      onChangeText={changeInput}
      multiline
      maxLength={MAX_ISSUE_TEXT_LENGTH}
      trailing={
        <IconButton
          icon={SendHorizontal}
          label="Post comment"
          variant="filled"
          isDisabled={text === ""}
          onPress={postComment.run}
          className="m-2 self-end"
        />
      }
    />
  )
}

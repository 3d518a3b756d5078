import { type Issue, MAX_ISSUE_TEXT_LENGTH } from "@acrewatt/domain/issues/issue"
import SendHorizontal from "lucide-react-native/icons/send-horizontal"
import { type ReactNode, useState } from "react"
import { IconButton } from "@/components/ui/icon-button"
import { TextField } from "@/components/ui/text-field"
import { useAction } from "@/hooks/use-action"
import { useDiscardPrompt } from "@/hooks/use-discard-prompt"
import { usePostComment } from "./use-post-comment"

interface CommentFieldProps {
  issue: Issue
  onDraftChange: (hasDraft: boolean) => void
}

export function CommentField({ issue, onDraftChange }: CommentFieldProps): ReactNode {
  const postComment = usePostComment(issue)
  const [input, setInput] = useState("")
  const text = input.trim()
  useDiscardPrompt(text !== "")

  function changeInput(value: string): void {
    setInput(value)
    onDraftChange(value.trim() !== "")
  }

  const submitComment = useAction(async () => {
    await postComment(text)
    changeInput("")
  })

  return (
    <TextField
      label="Add a comment"
      value={input}
      onChangeText={changeInput}
      className="mt-2"
      multiline
      maxLength={MAX_ISSUE_TEXT_LENGTH}
      trailing={
        <IconButton
          icon={SendHorizontal}
          label="Post comment"
          variant="filled"
          isDisabled={text === ""}
          onPress={submitComment.run}
          className="m-2 self-end"
        />
      }
    />
  )
}

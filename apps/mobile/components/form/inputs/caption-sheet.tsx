import { MAX_CAPTION_LENGTH, MEDIA_KIND_NOUNS } from "@acrewatt/domain/media/media-item"
import { upperFirst } from "es-toolkit"
import { type ReactNode, useState } from "react"
import { MediaThumbnail } from "@/components/media/media-thumbnail"
import { Button } from "@/components/ui/button"
import { Sheet } from "@/components/ui/sheet"
import { TextField } from "@/components/ui/text-field"
import { formatDateTime } from "@/lib/format-date"
import { formatBytes } from "@/lib/format-number"
import type { FormFile } from "./input-props"

interface CaptionSheetProps {
  projectId: string
  file: FormFile
  onChangeCaption: (caption: string) => void
  onRemove: () => void
  onClose: () => void
}

function CaptionField({
  file: { attachment, isLocked },
  onChangeCaption,
}: CaptionSheetProps): ReactNode {
  const [caption, setCaption] = useState(attachment.caption)

  function changeCaption(text: string): void {
    setCaption(text)
    onChangeCaption(text.trim())
  }

  return (
    <TextField
      label="Caption"
      hint={`${formatDateTime(attachment.capturedAt)} · ${formatBytes(attachment.sizeBytes)}`}
      maxLength={MAX_CAPTION_LENGTH}
      readOnly={isLocked}
      value={caption}
      onChangeText={changeCaption}
    />
  )
}

export function CaptionSheet(props: CaptionSheetProps): ReactNode {
  const { projectId, file, onRemove, onClose } = props

  function removeFile(): void {
    onClose()
    onRemove()
  }

  const buttons = (
    <>
      <Button label="Remove" variant="destructive" onPress={removeFile} className="flex-1" />
      <Button label="Done" onPress={onClose} className="flex-1" />
    </>
  )
  return (
    <Sheet
      isOpen
      title={upperFirst(MEDIA_KIND_NOUNS[file.attachment.kind])}
      onClose={onClose}
      footer={buttons}
    >
      <CaptionField {...props} />
      <MediaThumbnail
        projectId={projectId}
        media={file.attachment}
        contentFit="contain"
        className="h-67 w-full"
      />
    </Sheet>
  )
}

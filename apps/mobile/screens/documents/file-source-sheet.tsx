import { MAX_MEDIA_BYTES } from "@acrewatt/domain/media/media-item"
import Camera from "lucide-react-native/icons/camera"
import FileUp from "lucide-react-native/icons/file-up"
import { type ReactNode, useState } from "react"
import { AddMediaSheet } from "@/components/media/add-media-sheet"
import { ActionSheet } from "@/components/ui/action-sheet"
import { useServices } from "@/hooks/use-services"
import { formatBytes } from "@/lib/format-number"
import type { PickedFile } from "@/services/file-picker"

interface FileSourceSheetProps {
  title: string
  isOpen: boolean
  onClose: () => void
  allowsMultiple?: boolean
  onSelectSource: (pickFiles: () => Promise<PickedFile[]>) => void
}

export function FileSourceSheet({
  allowsMultiple,
  onSelectSource,
  ...sheetProps
}: FileSourceSheetProps): ReactNode {
  const { filePicker } = useServices()
  const [isPhotoSheetOpen, setIsPhotoSheetOpen] = useState(false)

  return (
    <>
      <ActionSheet
        {...sheetProps}
        actions={[
          {
            label: "Choose a file",
            description: `A PDF or any other file up to ${formatBytes(MAX_MEDIA_BYTES.document)}`,
            icon: FileUp,
            onPress: () => onSelectSource(() => filePicker.pickFiles({ allowsMultiple })),
          },
          {
            label: "Use a photo",
            description: "Of a signed page or a marked-up drawing",
            icon: Camera,
            onPress: () => setIsPhotoSheetOpen(true),
          },
        ]}
      />
      <AddMediaSheet
        type="photo"
        isOpen={isPhotoSheetOpen}
        onClose={() => setIsPhotoSheetOpen(false)}
        onSelectSource={onSelectSource}
      />
    </>
  )
}

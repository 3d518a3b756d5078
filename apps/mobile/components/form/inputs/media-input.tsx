import { toAnswerList } from "@acrewatt/domain/forms/answers"
import { compact } from "es-toolkit"
import Camera from "lucide-react-native/icons/camera"
import Video from "lucide-react-native/icons/video"
import { type ReactNode, useState } from "react"
import { View } from "react-native"
import { AddMediaSheet } from "@/components/media/add-media-sheet"
import { AddMediaTile } from "@/components/media/add-media-tile"
import { MediaThumbnail } from "@/components/media/media-thumbnail"
import { FormField } from "@/components/ui/form-field"
import { Text } from "@/components/ui/text"
import { CaptionSheet } from "./caption-sheet"
import { getFormFieldProps, type InputProps } from "./input-props"

/** Photos or video. */
export function MediaInput(props: InputProps): ReactNode {
  const { field, value, error, host } = props
  const [isAddSheetOpen, setIsAddSheetOpen] = useState(false)
  const [selectedId, setSelectedId] = useState<string | null>(null)
  const type = field.type === "video" ? "video" : "photo"
  const files = compact(toAnswerList(value).map(host.findFile))
  const selectedFile = files.find(({ attachment }) => attachment.id === selectedId)

  return (
    <FormField {...getFormFieldProps(props)}>
      <View className="flex-row flex-wrap gap-1.75">
        {files.map(({ attachment }) => (
          <MediaThumbnail
            key={attachment.id}
            projectId={host.projectId}
            media={attachment}
            onPress={() => setSelectedId(attachment.id)}
          >
            {attachment.caption ? (
              <Text
                numberOfLines={1}
                className="absolute inset-x-0 bottom-0 bg-black/70 px-1.5 py-0.5 text-xs text-white"
              >
                {attachment.caption}
              </Text>
            ) : null}
          </MediaThumbnail>
        ))}
        <AddMediaTile
          accessibilityLabel={`Add: ${field.label}`}
          icon={type === "video" ? Video : Camera}
          isLoading={host.attachingKey === field.key}
          hasError={Boolean(error)}
          onPress={() => setIsAddSheetOpen(true)}
        />
      </View>
      <AddMediaSheet
        type={type}
        isOpen={isAddSheetOpen}
        onClose={() => setIsAddSheetOpen(false)}
        onSelectSource={(pickFiles) => host.addFiles(field, pickFiles)}
      />
      {selectedFile && (
        <CaptionSheet
          projectId={host.projectId}
          file={selectedFile}
          onChangeCaption={(caption) => host.setCaption(selectedFile.attachment.id, caption)}
          onRemove={() => host.removeFile(field, selectedFile.attachment.id)}
          onClose={() => setSelectedId(null)}
        />
      )}
    </FormField>
  )
}

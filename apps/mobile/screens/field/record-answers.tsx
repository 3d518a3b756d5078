import {
  isLocationAnswer,
  isSignatureAnswer,
  listVisibleFields,
  toAnswerList,
} from "@acrewatt/domain/forms/answers"
import type { FieldValue, FieldValues } from "@acrewatt/domain/forms/field-record"
import type { TemplateField } from "@acrewatt/domain/forms/template"
import type { MediaItem } from "@acrewatt/domain/media/media-item"
import { useNavigation } from "@react-navigation/native"
import FileText from "lucide-react-native/icons/file-text"
import type { ReactNode } from "react"
import { View } from "react-native"
import { AccuracyChip } from "@/components/form/accuracy-chip"
import { SignatureImage } from "@/components/form/signature-image"
import { MediaGrid } from "@/components/media/media-grid"
import { IconTile } from "@/components/ui/icon"
import { ListRow } from "@/components/ui/list-row"
import { Panel } from "@/components/ui/section"
import { Text } from "@/components/ui/text"
import { formatAnswer } from "@/lib/format-answer"
import { formatBytes } from "@/lib/format-number"

function DocumentList({ mediaItems }: { mediaItems: MediaItem[] }): ReactNode {
  const navigation = useNavigation()
  return (
    <Panel>
      {mediaItems.map(({ id, projectId, fileName, sizeBytes }) => (
        <ListRow
          key={id}
          title={fileName}
          subtitle={formatBytes(sizeBytes)}
          leading={<IconTile icon={FileText} />}
          onPress={() => navigation.navigate("MediaViewer", { projectId, mediaId: id })}
        />
      ))}
    </Panel>
  )
}

interface AnswerValueProps {
  field: TemplateField
  value: FieldValue
  mediaItems: MediaItem[]
}

function AnswerValue({ field, value, mediaItems }: AnswerValueProps): ReactNode {
  const files = mediaItems.filter(({ id }) => toAnswerList(value).includes(id))
  if (files.length > 0) {
    return field.type === "document" ? (
      <DocumentList mediaItems={files} />
    ) : (
      <MediaGrid mediaItems={files} />
    )
  }
  if (isSignatureAnswer(value)) return <SignatureImage signature={value} />
  return (
    <View className="flex-row flex-wrap items-center gap-2">
      <Text selectable className="shrink">
        {formatAnswer(field, value)}
      </Text>
      {isLocationAnswer(value) && <AccuracyChip location={value} />}
    </View>
  )
}

interface RecordAnswersProps {
  fields: TemplateField[]
  values: FieldValues
  mediaItems: MediaItem[]
}

export function RecordAnswers({ fields, values, mediaItems }: RecordAnswersProps): ReactNode {
  const visibleFields = listVisibleFields(fields, values)
  const blankLabels = visibleFields
    .filter(({ key }) => values[key] === undefined)
    .map(({ label }) => label)

  return (
    <View className="gap-4">
      {visibleFields.map((field) => {
        const value = values[field.key]
        if (value === undefined) return null
        return (
          <View key={field.key} className="gap-1">
            <Text variant="secondary">{field.label}</Text>
            <AnswerValue field={field} value={value} mediaItems={mediaItems} />
          </View>
        )
      })}
      {blankLabels.length > 0 && (
        <Text variant="caption">{`Not answered: ${blankLabels.join(" · ")}`}</Text>
      )}
    </View>
  )
}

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
import { useUnitSystem } from "@/hooks/use-workspace"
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

interface AnswerRowProps {
  field: TemplateField
  value: FieldValue
  mediaItems: MediaItem[]
}

function AnswerRow({ field, value, mediaItems }: AnswerRowProps): ReactNode {
  const unitSystem = useUnitSystem()
  const label = (
    <Text variant="secondary" className="max-w-full">
      {field.label}
    </Text>
  )
  const files = mediaItems.filter(({ id }) => toAnswerList(value).includes(id))
  const FileList = field.type === "document" ? DocumentList : MediaGrid

  if (files.length > 0 || isSignatureAnswer(value)) {
    return (
      <View className="gap-2 border-t border-border py-3">
        {label}
        {isSignatureAnswer(value) ? (
          <SignatureImage signature={value} />
        ) : (
          <FileList mediaItems={files} />
        )}
      </View>
    )
  }
  // A short answer sits beside its label, and a long one wraps beneath it.
  return (
    <View className="flex-row flex-wrap items-center justify-between gap-x-6 gap-y-1 border-t border-border py-3">
      {label}
      <View className="max-w-full flex-row items-center gap-2">
        <Text selectable className="shrink font-medium">
          {formatAnswer(field, value, unitSystem)}
        </Text>
        {isLocationAnswer(value) && <AccuracyChip location={value} />}
      </View>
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
    <View>
      {visibleFields.map((field) => {
        const value = values[field.key]
        if (value === undefined) return null
        return <AnswerRow key={field.key} field={field} value={value} mediaItems={mediaItems} />
      })}
      {blankLabels.length > 0 && (
        <Text variant="caption">{`Not answered: ${blankLabels.join(" · ")}`}</Text>
      )}
    </View>
  )
}

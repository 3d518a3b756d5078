import { toAnswerList } from "@acrewatt/domain/forms/answers"
import { compact } from "es-toolkit"
import FileText from "lucide-react-native/icons/file-text"
import Paperclip from "lucide-react-native/icons/paperclip"
import X from "lucide-react-native/icons/x"
import type { ReactNode } from "react"
import { AddMediaTile } from "@/components/media/add-media-tile"
import { FormField } from "@/components/ui/form-field"
import { IconTile } from "@/components/ui/icon"
import { IconButton } from "@/components/ui/icon-button"
import { ListRow } from "@/components/ui/list-row"
import { Panel } from "@/components/ui/section"
import { useServices } from "@/hooks/use-services"
import { formatBytes } from "@/lib/format-number"
import { getFormFieldProps, type InputProps } from "./input-props"

export function DocumentInput(props: InputProps): ReactNode {
  const { field, value, error, host } = props
  const { filePicker } = useServices()
  const files = compact(toAnswerList(value).map(host.findFile))

  return (
    <FormField {...getFormFieldProps(props)}>
      {files.length > 0 && (
        <Panel>
          {files.map(({ attachment: { id, fileName, sizeBytes } }) => (
            <ListRow
              key={id}
              title={fileName}
              subtitle={formatBytes(sizeBytes)}
              leading={<IconTile icon={FileText} />}
              trailing={
                <IconButton
                  icon={X}
                  label={`Remove ${fileName}`}
                  onPress={() => host.removeFile(field, id)}
                />
              }
              className="pr-1 pl-3"
            />
          ))}
        </Panel>
      )}
      <AddMediaTile
        label="Attach a file"
        accessibilityLabel={`Attach a file: ${field.label}`}
        icon={Paperclip}
        isLoading={host.attachingKey === field.key}
        hasError={Boolean(error)}
        onPress={() => host.addFiles(field, () => filePicker.pickFiles({ allowsMultiple: true }))}
        className="min-h-13 flex-row gap-2 self-stretch"
      />
    </FormField>
  )
}

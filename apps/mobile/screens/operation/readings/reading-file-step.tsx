import type { SourceFile } from "@acrewatt/formats/features/read-features"
import { MAX_FILE_BYTES } from "@acrewatt/formats/limits"
import type { ReactNode } from "react"
import { View } from "react-native"
import { ErrorBanner } from "@/components/error-banner"
import { FormStep } from "@/components/import/form-step"
import { ASSET_TYPE_ICONS } from "@/components/operation/asset-type-icons"
import { Banner } from "@/components/ui/banner"
import { IconTile } from "@/components/ui/icon"
import { ListRow } from "@/components/ui/list-row"
import { Panel } from "@/components/ui/section"
import { Text } from "@/components/ui/text"
import { useFormAction } from "@/hooks/use-form-action"
import { useImportFile } from "@/hooks/use-import-file"
import { formatBytes } from "@/lib/format-number"

const SOURCES = [
  {
    icon: ASSET_TYPE_ICONS.turbine,
    title: "Turbine SCADA",
    subtitle: "Power, wind speed, availability",
  },
  {
    icon: ASSET_TYPE_ICONS.inverter_block,
    title: "Inverter portal",
    subtitle: "Power, daily yield or meter totals",
  },
  {
    icon: ASSET_TYPE_ICONS.met_mast,
    title: "Met-mast logger",
    subtitle: "Wind, irradiance, temperature",
  },
]

export function ReadingFileStep({ onPick }: { onPick: (file: SourceFile) => void }): ReactNode {
  const pickFile = useImportFile()
  const { run: chooseFile, errorMessage } = useFormAction(async () => {
    const file = await pickFile()
    if (file) onPick(file)
  })

  return (
    <FormStep
      title="Start from an export"
      message="A CSV or Excel file with a date on each row, for one asset or many."
      submitLabel="Choose file"
      onSubmit={chooseFile}
    >
      <ErrorBanner message={errorMessage} />
      <View className="gap-2">
        <Panel>
          {SOURCES.map(({ icon, ...row }) => (
            <ListRow key={row.title} leading={<IconTile icon={icon} />} {...row} />
          ))}
        </Panel>
        <Text variant="secondary">{`Up to ${formatBytes(MAX_FILE_BYTES)}. No signal needed.`}</Text>
      </View>
      <Banner message="Importing the same readings again changes nothing." />
    </FormStep>
  )
}

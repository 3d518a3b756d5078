import type { SourceFile } from "@acrewatt/formats/features/read-features"
import { MAX_FEATURE_COUNT, MAX_FILE_BYTES } from "@acrewatt/formats/limits"
import Earth from "lucide-react-native/icons/earth"
import FileUp from "lucide-react-native/icons/file-up"
import Layers from "lucide-react-native/icons/layers"
import Satellite from "lucide-react-native/icons/satellite"
import Table from "lucide-react-native/icons/table"
import type { ReactNode } from "react"
import { View } from "react-native"
import { ErrorBanner } from "@/components/error-banner"
import { StepHeading } from "@/components/import/step-heading"
import { Banner } from "@/components/ui/banner"
import { Button } from "@/components/ui/button"
import { IconTile } from "@/components/ui/icon"
import { ListRow } from "@/components/ui/list-row"
import { BottomBar, ScreenScrollView } from "@/components/ui/screen"
import { Panel } from "@/components/ui/section"
import { Text } from "@/components/ui/text"
import { useFormAction } from "@/hooks/use-form-action"
import { useImportFile } from "@/hooks/use-import-file"
import { formatBytes, formatCount } from "@/lib/format-number"
import { IMPORT_TARGETS, type ImportTarget } from "./import-targets"

const SOURCES = [
  { icon: Earth, title: "Google Earth", subtitle: "KML or KMZ" },
  { icon: Layers, title: "GIS and county data", subtitle: "Zipped shapefile or GeoJSON" },
  { icon: Table, title: "Spreadsheet", subtitle: "Excel or CSV with coordinates" },
  { icon: Satellite, title: "GPS unit", subtitle: "GPX waypoints and tracks" },
]

interface FileStepProps {
  target: ImportTarget
  onPick: (file: SourceFile) => void
}

export function FileStep({ target, onPick }: FileStepProps): ReactNode {
  const pickFile = useImportFile()
  const chooseFile = useFormAction(async () => {
    const file = await pickFile()
    if (file) onPick(file)
  })

  return (
    <>
      <ScreenScrollView>
        <ErrorBanner message={chooseFile.errorMessage} />
        <StepHeading title="Start from a file" message={IMPORT_TARGETS[target].contentHint} />
        <View className="gap-2">
          <Panel>
            {SOURCES.map(({ icon, ...row }) => (
              <ListRow
                key={row.title}
                leading={<IconTile icon={icon} />}
                onPress={chooseFile.run}
                {...row}
              />
            ))}
          </Panel>
          <Text variant="secondary">
            {`Up to ${formatBytes(MAX_FILE_BYTES)} and ${formatCount(MAX_FEATURE_COUNT, "feature")}. Works offline.`}
          </Text>
        </View>
        <Banner message={IMPORT_TARGETS[target].repeatHint} />
      </ScreenScrollView>
      <BottomBar>
        <Button
          label="Choose file"
          icon={FileUp}
          onPress={chooseFile.run}
          isLoading={chooseFile.isPending}
          className="flex-1"
        />
      </BottomBar>
    </>
  )
}

import type { PortfolioEntry } from "@acrewatt/domain/portfolio/portfolio-entry"
import { EXPORT_MIME_TYPES } from "@acrewatt/formats/writers/write-layer"
import { lightFormat } from "date-fns"
import Share from "lucide-react-native/icons/share"
import type { ReactNode } from "react"
import { IconButton } from "@/components/ui/icon-button"
import { useAction } from "@/hooks/use-action"
import { useServices } from "@/hooks/use-services"
import { useWorkspace } from "@/hooks/use-workspace"
import { writePortfolioCsv } from "./portfolio-csv"

interface ExportButtonProps {
  entries: readonly PortfolioEntry[]
  /** The file name without its date and extension. */
  baseName: string
}

export function ExportButton({ entries, baseName }: ExportButtonProps): ReactNode {
  const { fileSharing } = useServices()
  const { clock } = useWorkspace()
  const exportCsv = useAction(() => {
    const fileName = `${baseName} ${lightFormat(clock.getTimeMs(), "yyyy-MM-dd")}.csv`
    return fileSharing.shareContent(
      { fileName, mimeType: EXPORT_MIME_TYPES.csv },
      async (writeChunk) => writeChunk(await writePortfolioCsv(entries)),
    )
  })

  if (entries.length === 0) return null
  return (
    <IconButton
      icon={Share}
      label="Export as CSV"
      onPress={exportCsv.run}
      isDisabled={exportCsv.isPending}
    />
  )
}
